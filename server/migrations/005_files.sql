-- File versions and purchases refer to these rows. The bytes go when nothing refers to them.
CREATE TABLE stored_objects (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  storage_key text NOT NULL UNIQUE,
  size_bytes bigint NOT NULL,
  content_type text NOT NULL,
  media_type text NOT NULL DEFAULT 'other'
    CHECK (media_type IN ('audio', 'video', 'image', 'other')),
  duration_ms integer,
  -- Waveform amplitudes from 0 to 1.
  peaks real[],
  loudness_lufs real,
  sample_rate integer,
  bit_depth integer,
  -- Width divided by height.
  aspect_ratio real,
  -- Derived copies, as { "stream" | "preview": { sizeBytes, contentType } }.
  variants jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL DEFAULT now()
);

-- Every folder of a tree has the same owner.
CREATE TABLE folders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  parent_id uuid REFERENCES folders ON DELETE CASCADE,
  -- From the top-level folder down to the parent.
  ancestor_ids uuid[] NOT NULL DEFAULT '{}',
  path_ids uuid[] GENERATED ALWAYS AS (array_append(ancestor_ids, id)) STORED,
  name text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON folders (owner_id, fold_text(name), id);
CREATE INDEX ON folders (parent_id, fold_text(name), id);
CREATE INDEX ON folders USING gin (path_ids);
CREATE TRIGGER delete_shares AFTER DELETE ON folders
  FOR EACH ROW EXECUTE FUNCTION delete_resource_shares('folder');

-- Sorts "Take 2" before "Take 10".
CREATE COLLATION natural_order (provider = icu, locale = 'und-u-kn');

CREATE TABLE files (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- A collaborator's file outlives the shared folder that held it.
  folder_id uuid REFERENCES folders ON DELETE SET NULL,
  session_id uuid REFERENCES sessions ON DELETE SET NULL,
  name text NOT NULL,
  folded_name text GENERATED ALWAYS AS (fold_text(name)) STORED,
  kind text NOT NULL CHECK (kind IN ('take', 'stem', 'roll', 'draft', 'other')),
  -- The number, bytes and size of the current version.
  version integer NOT NULL DEFAULT 1,
  stored_object_id uuid NOT NULL REFERENCES stored_objects,
  current_size_bytes bigint NOT NULL DEFAULT 0,
  -- The file's part of users.storage_used_bytes: the size of its distinct stored objects.
  charged_bytes bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now(),
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON files (owner_id, updated_at, id);
CREATE INDEX ON files (owner_id, (name COLLATE natural_order), id);
CREATE INDEX ON files (owner_id, current_size_bytes, id);
CREATE INDEX ON files (owner_id, kind, updated_at, id) INCLUDE (charged_bytes);
CREATE INDEX ON files (folder_id, updated_at, id);
CREATE INDEX ON files (folder_id, (name COLLATE natural_order), id);
CREATE INDEX ON files (folder_id, current_size_bytes, id);
CREATE INDEX ON files (session_id, updated_at, id);
CREATE INDEX ON files (stored_object_id);
CREATE TRIGGER delete_shares AFTER DELETE ON files
  FOR EACH ROW EXECUTE FUNCTION delete_resource_shares('file');

CREATE TABLE file_versions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  file_id uuid NOT NULL REFERENCES files ON DELETE CASCADE,
  version integer NOT NULL,
  stored_object_id uuid NOT NULL REFERENCES stored_objects,
  uploader_id uuid REFERENCES users ON DELETE SET NULL,
  -- The uploader's idempotency key.
  upload_id text,
  uploaded_name text NOT NULL,
  markers_ms integer[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (file_id, version),
  UNIQUE (uploader_id, upload_id)
);
CREATE INDEX ON file_versions (file_id, version, id);
CREATE INDEX ON file_versions (stored_object_id);

-- An upload in progress. It holds space, and names the bytes to delete should its process die.
CREATE TABLE storage_reservations (
  storage_key text PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  upload_id text NOT NULL,
  size_bytes bigint NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON storage_reservations (owner_id);

-- Bought space that has moved from the giver's storage_quota_bytes to the recipient's.
CREATE TABLE storage_allocations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  giver_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  recipient_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  size_bytes bigint NOT NULL CHECK (size_bytes > 0),
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (giver_id, recipient_id)
);
CREATE INDEX ON storage_allocations (recipient_id);

CREATE TABLE review_links (
  id uuid PRIMARY KEY,
  file_id uuid NOT NULL REFERENCES files ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  allows_download boolean NOT NULL,
  expires_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON review_links (file_id, created_at, id);

CREATE TABLE file_comments (
  id uuid PRIMARY KEY,
  file_id uuid NOT NULL REFERENCES files ON DELETE CASCADE,
  version_id uuid REFERENCES file_versions ON DELETE SET NULL,
  -- The review link whose visitors see this comment.
  review_link_id uuid REFERENCES review_links ON DELETE SET NULL,
  author_id uuid REFERENCES users ON DELETE CASCADE,
  guest_name text,
  text text NOT NULL,
  time_ms integer,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK ((author_id IS NULL) <> (guest_name IS NULL))
);
CREATE INDEX ON file_comments (file_id, created_at, id);
CREATE INDEX ON file_comments (review_link_id);
CREATE INDEX ON file_comments (version_id);
CREATE INDEX ON file_comments (author_id);

CREATE TABLE file_approvals (
  version_id uuid NOT NULL REFERENCES file_versions ON DELETE CASCADE,
  guest_name text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (version_id, guest_name)
);
