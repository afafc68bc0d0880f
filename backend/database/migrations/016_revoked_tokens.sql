-- Why a device was signed out from elsewhere, to tell it at its next refresh. A row names nobody.
CREATE TABLE revoked_tokens (
  refresh_hash bytea PRIMARY KEY,
  reason text NOT NULL CHECK (reason IN ('password_changed', 'account_deleted')),
  -- When its login would have expired anyway.
  expires_at timestamptz NOT NULL
);
