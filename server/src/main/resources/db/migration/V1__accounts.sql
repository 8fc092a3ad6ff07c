CREATE TABLE users (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  password_hash text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE deleted_accounts (
  user_id uuid PRIMARY KEY
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- How many times the refresh token has rotated.
  generation bigint NOT NULL,
  refreshed_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE mail_verifications (
  token_hash text PRIMARY KEY,
  code_hash text NOT NULL,
  purpose text NOT NULL,
  email text NOT NULL,
  -- A sign-up attempt has no user yet, and has a password of its own.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  password_hash text,
  failed_attempts integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON mail_verifications (email);
CREATE INDEX ON mail_verifications (user_id);

-- Unlogged, so that counting a request never waits for the disk. A crash of PostgreSQL resets the counts.
CREATE UNLOGGED TABLE rate_limits (
  key_hash text PRIMARY KEY,
  request_count integer NOT NULL,
  resets_at timestamptz NOT NULL
);
