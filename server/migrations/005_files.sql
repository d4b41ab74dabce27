-- File versions and purchases refer to these rows. The bytes go when nothing refers to them.
CREATE TABLE stored_objects (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  storage_key text NOT NULL UNIQUE,
  size_bytes bigint NOT NULL,
  content_type text NOT NULL,
  duration_ms integer,
  -- Waveform amplitudes from 0 to 1.
  peaks real[],
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE folders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  parent_id uuid REFERENCES folders ON DELETE CASCADE,
  name text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE TRIGGER delete_shares AFTER DELETE ON folders
  FOR EACH ROW EXECUTE FUNCTION delete_resource_shares('folder');

CREATE TABLE files (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  folder_id uuid REFERENCES folders ON DELETE CASCADE,
  session_id uuid REFERENCES sessions ON DELETE SET NULL,
  name text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('take', 'stem', 'roll', 'draft', 'other')),
  version integer NOT NULL DEFAULT 1,
  -- The bytes of the current version.
  stored_object_id uuid NOT NULL REFERENCES stored_objects,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE TRIGGER delete_shares AFTER DELETE ON files
  FOR EACH ROW EXECUTE FUNCTION delete_resource_shares('file');
