CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- The form in which searches compare text. Immutable, so that it can be indexed.
CREATE FUNCTION fold_text(value text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN lower(unaccent('unaccent'::regdictionary, normalize(value, NFC)));

-- Escapes after folding, because folding can turn other characters into LIKE wildcards.
CREATE FUNCTION build_contains_pattern(query text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN '%' || regexp_replace(fold_text(query), '([%_\\])', '\\\1', 'g') || '%';

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null once the account is deleted. The row stays for accounting records.
  email text UNIQUE,
  handle text NOT NULL CONSTRAINT users_handle_unique UNIQUE,
  display_name text NOT NULL,
  bio text NOT NULL DEFAULT '',
  avatar_id uuid UNIQUE,
  has_completed_profile boolean NOT NULL DEFAULT false,
  storage_quota_bytes bigint NOT NULL DEFAULT 524288000,
  storage_used_bytes bigint NOT NULL DEFAULT 0 CHECK (storage_used_bytes >= 0),
  ai_credits integer NOT NULL DEFAULT 20 CHECK (ai_credits >= 0),
  created_at timestamptz NOT NULL DEFAULT now(),
  -- Null for an address that was invited and has not signed in yet.
  activated_at timestamptz,
  deleted_at timestamptz,
  -- The UserSummary of the API. Join users and select this column wherever a person is shown.
  summary json NOT NULL
);
CREATE INDEX users_search_index ON users
  USING gin (fold_text(handle || ' ' || display_name) gin_trgm_ops);

CREATE FUNCTION update_user_summary() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.summary := json_build_object(
    'id', NEW.id,
    'handle', NEW.handle,
    'displayName', NEW.display_name,
    'avatarPath', '/avatars/' || NEW.avatar_id,
    'isInvited', NEW.activated_at IS NULL
  );
  RETURN NEW;
END $$;
CREATE TRIGGER update_summary
  BEFORE INSERT OR UPDATE OF handle, display_name, avatar_id, activated_at ON users
  FOR EACH ROW EXECUTE FUNCTION update_user_summary();

CREATE TABLE auth_codes (
  email text PRIMARY KEY,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz NOT NULL
);

CREATE TABLE auth_tokens (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  device_name text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON auth_tokens (user_id, created_at, id);

CREATE TABLE passkeys (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  credential_id text NOT NULL UNIQUE,
  public_key bytea NOT NULL,
  signature_count bigint NOT NULL,
  device_name text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  last_used_at timestamptz
);
CREATE INDEX ON passkeys (user_id);

CREATE TABLE passkey_challenges (
  challenge_hash text PRIMARY KEY,
  -- Null for a sign-in, where the passkey identifies the user.
  user_id uuid REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

-- The layout that rate-limiter-flexible expects.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE user_blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id)
);
CREATE INDEX ON user_blocks (blocker_id, created_at, blocked_id);
CREATE INDEX ON user_blocks (blocked_id);
