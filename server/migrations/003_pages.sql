CREATE TABLE pages (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- JSON stored as text, because jsonb reorders keys. The next five columns are derived from it.
  content text NOT NULL,
  title text NOT NULL,
  -- The form in which an import compares titles.
  title_key text NOT NULL DEFAULT '',
  kind text NOT NULL DEFAULT 'blank',
  -- The text of every block, for search.
  plain_text text NOT NULL DEFAULT '',
  -- What page_due_cards and page_files were last written from, so that most saves skip them.
  references_json text NOT NULL DEFAULT '{"dueCards":[],"fileIds":[]}',
  hidden boolean NOT NULL DEFAULT false,
  is_session_plan boolean NOT NULL DEFAULT false,
  version integer NOT NULL,
  updated_by uuid REFERENCES users ON DELETE SET NULL,
  updated_at timestamptz NOT NULL DEFAULT now(),
  -- The origin of the current version.
  origin text NOT NULL DEFAULT 'edit',
  -- The newest version by anyone but updated_by.
  other_author_version integer NOT NULL DEFAULT 0
);
CREATE INDEX ON pages (owner_id, updated_at, id);
CREATE TRIGGER delete_shares AFTER DELETE ON pages
  FOR EACH ROW EXECUTE FUNCTION delete_resource_shares('page');

-- The Kanban cards that have a due date, rewritten when a save changes them.
CREATE TABLE page_due_cards (
  page_id uuid NOT NULL REFERENCES pages ON DELETE CASCADE,
  card_id text NOT NULL,
  title text NOT NULL,
  due_date date NOT NULL,
  PRIMARY KEY (page_id, card_id)
);

-- The files in a page. Whoever can read the page can play those that were placed by their owner.
CREATE TABLE page_files (
  page_id uuid NOT NULL REFERENCES pages ON DELETE CASCADE,
  -- No foreign key: a take can be placed in a page before its upload finishes.
  file_id uuid NOT NULL,
  placed_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (page_id, file_id)
);
CREATE INDEX ON page_files (file_id);

-- The drive file to which each user saves a page. It may have been deleted since.
CREATE TABLE page_drive_files (
  page_id uuid NOT NULL REFERENCES pages ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  file_id uuid NOT NULL,
  PRIMARY KEY (page_id, user_id)
);

-- Rows that have left page_files. Restoring a version brings back only these grants.
CREATE TABLE removed_page_files (
  page_id uuid NOT NULL REFERENCES pages ON DELETE CASCADE,
  file_id uuid NOT NULL,
  placed_by uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (page_id, placed_by, file_id)
);

-- Keeps a delayed save from creating a deleted page again.
CREATE TABLE deleted_pages (id uuid PRIMARY KEY);

CREATE FUNCTION record_deleted_page() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO deleted_pages VALUES (OLD.id) ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;
CREATE TRIGGER record_deletion AFTER DELETE ON pages
  FOR EACH ROW EXECUTE FUNCTION record_deleted_page();

CREATE TABLE page_versions (
  page_id uuid NOT NULL REFERENCES pages ON DELETE CASCADE,
  version integer NOT NULL,
  -- Deflated content JSON for versions 1, 26, 51 and so on; else a delta from the previous version.
  data bytea NOT NULL,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  origin text NOT NULL CHECK (origin IN ('edit', 'import', 'restore', 'assistant')),
  -- True for the first version of a group in the history.
  starts_group boolean NOT NULL,
  -- True when this version merges the previous one, as submitted, with the one before that.
  is_merge boolean NOT NULL,
  has_conflict boolean NOT NULL,
  -- Set on the last version that a client's save wrote, to answer its replay.
  mutation_id text,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (page_id, version),
  UNIQUE (page_id, mutation_id)
);
CREATE INDEX ON page_versions (page_id, version) WHERE starts_group;

CREATE TABLE page_views (
  page_id uuid NOT NULL REFERENCES pages ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  last_seen_version integer NOT NULL,
  -- Block id to true (folded) or false (unfolded). A missing block follows the owner's choice.
  fold_state jsonb NOT NULL,
  PRIMARY KEY (page_id, user_id)
);
CREATE INDEX ON page_views (user_id, page_id);

CREATE TABLE page_comments (
  id uuid PRIMARY KEY,
  page_id uuid NOT NULL REFERENCES pages ON DELETE CASCADE,
  -- Both null for a comment on the page itself.
  block_id text,
  card_id text,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  body text NOT NULL,
  is_resolved boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON page_comments (page_id, created_at, id);
CREATE INDEX ON page_comments (author_id);

CREATE TABLE font_looks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  font_look json NOT NULL,
  UNIQUE (user_id, name)
);
