-- In the link that turns a kind of mail off. Every mail repeats it, so it cannot be kept as a hash.
ALTER TABLE users ADD unsubscribe_token uuid NOT NULL UNIQUE DEFAULT gen_random_uuid();

-- An address that a signed-in person is proving: their own, or the one that they are moving to.
CREATE TABLE email_codes (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  email text NOT NULL,
  -- NULL until the mail leaves.
  code_hash text,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

-- An address that an account has left, until it has been told.
CREATE TABLE former_emails (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  email text NOT NULL,
  email_proved boolean NOT NULL,
  changed_at timestamptz NOT NULL
);
CREATE INDEX ON former_emails (user_id);

-- The last day's mail to addresses that are not proved. It outlives an account, so signing up again resets nothing.
CREATE TABLE unproved_mail (
  address_hash bytea NOT NULL,
  allowance text NOT NULL,
  mail_id uuid NOT NULL,
  sent_at timestamptz NOT NULL,
  PRIMARY KEY (address_hash, allowance, mail_id)
);
