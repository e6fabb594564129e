-- Kept by address, since the account may not exist until a code is used.
CREATE TABLE sign_in_codes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  email text NOT NULL,
  code_hash text NOT NULL,
  language text NOT NULL CHECK (language IN ('si', 'en')),
  expires_at timestamptz(3) NOT NULL
);

CREATE INDEX sign_in_codes_by_email ON sign_in_codes (email, id);

-- One row for each signed-in phone or browser: its newest token, and the one before it.
CREATE TABLE refresh_tokens (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  previous_hash text UNIQUE,
  expires_at timestamptz(3) NOT NULL
);

CREATE INDEX refresh_tokens_by_user ON refresh_tokens (user_id);
