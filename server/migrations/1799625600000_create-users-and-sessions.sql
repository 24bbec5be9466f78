-- Up Migration

CREATE TABLE users (
  -- The `sub` claim of the Google ID token. Unlike the email address, it never changes.
  id text PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- One row per sign-in, so that signing out on one phone leaves the others signed in.
CREATE TABLE sessions (
  id uuid PRIMARY KEY,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  -- A refresh token works only with the OAuth client that obtained it.
  google_client_id text NOT NULL,
  encrypted_refresh_token bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL
);

CREATE INDEX sessions_user_id_index ON sessions (user_id);
CREATE INDEX sessions_expires_at_index ON sessions (expires_at);

-- Down Migration

DROP TABLE sessions;
DROP TABLE users;
