CREATE TABLE mixes (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- Without a session, a mix is private to its owner.
  session_id uuid REFERENCES sessions ON DELETE SET NULL,
  content jsonb NOT NULL,
  -- These three are derived from content, so that a list does not read it.
  name text NOT NULL,
  track_count integer NOT NULL,
  frame_count integer NOT NULL,
  version integer NOT NULL DEFAULT 1,
  updated_at timestamptz NOT NULL
);
CREATE INDEX ON mixes (owner_id, updated_at, id);
CREATE INDEX ON mixes (session_id, updated_at, id);

-- The saves that have been applied, so that a replay changes nothing.
CREATE TABLE mix_saves (
  mix_id uuid NOT NULL REFERENCES mixes ON DELETE CASCADE,
  mutation_id uuid NOT NULL,
  has_conflict boolean NOT NULL,
  PRIMARY KEY (mix_id, mutation_id)
);
