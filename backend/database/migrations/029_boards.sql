ALTER TABLE box_members ADD division text CHECK (division IN ('women', 'men'));
