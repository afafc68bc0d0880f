CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- Instants inside JSON that SQL builds read the same as those that the driver converts.
CREATE FUNCTION iso(instant timestamptz) RETURNS text LANGUAGE sql STABLE PARALLEL SAFE
RETURN to_char(instant AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  name text NOT NULL,
  -- The name and address with no case, accents or spaces.
  name_key text NOT NULL,
  email_key text NOT NULL,
  password_hash text NOT NULL,
  email_proved boolean NOT NULL DEFAULT false,
  weight_unit text NOT NULL DEFAULT 'kg' CHECK (weight_unit IN ('kg', 'lb')),
  photo_id uuid,
  created_at timestamptz NOT NULL
);
CREATE INDEX users_search ON users USING gin (name_key gin_trgm_ops, email_key gin_trgm_ops) WITH (fastupdate = off);

-- One per signed-in device.
CREATE TABLE logins (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON logins (user_id);

-- Each refresh adds a pair one generation on from the pair that asked for it.
CREATE TABLE login_tokens (
  token_hash bytea PRIMARY KEY,
  refresh_hash bytea NOT NULL UNIQUE,
  login_id uuid NOT NULL REFERENCES logins ON DELETE CASCADE,
  generation integer NOT NULL,
  token_expires_at timestamptz NOT NULL
);
CREATE INDEX ON login_tokens (login_id);

CREATE TABLE sign_in_codes (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash text NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  key_hash bytea NOT NULL,
  status smallint NOT NULL,
  body text,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key_hash)
);

-- The shape that rate-limiter-flexible asks for.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- The shape that @socket.io/postgres-adapter asks for.
CREATE TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
