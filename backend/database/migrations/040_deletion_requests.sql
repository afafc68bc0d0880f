-- A code serves only the purpose that it was sent for, and replaces only one of that purpose.
ALTER TABLE sign_in_codes
  ADD purpose text NOT NULL DEFAULT 'sign_in' CHECK (purpose IN ('sign_in', 'deletion')),
  DROP CONSTRAINT sign_in_codes_pkey,
  ADD PRIMARY KEY (user_id, purpose);

-- A visit to the deletion page, whether or not its address has an account.
CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY,
  -- NULL once this request has deleted the account.
  email text,
  asked_at timestamptz NOT NULL
);
