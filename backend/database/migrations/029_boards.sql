ALTER TABLE box_members ADD division text CHECK (division IN ('women', 'men'));

-- { women, men }, each { elite, advanced } or null. They replace the workout's own for that division.
ALTER TABLE workouts ADD division_bands jsonb;
