-- A user's chosen handles, the current one included. Links with any of them lead to that user.
CREATE TABLE claimed_handles (
  handle text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  claimed_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON claimed_handles (user_id, claimed_at);

INSERT INTO claimed_handles (handle, user_id)
SELECT handle, id FROM users WHERE has_completed_profile AND deleted_at IS NULL;
