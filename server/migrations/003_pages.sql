CREATE TABLE pages (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  title text NOT NULL,
  -- JSON stored as text, because jsonb reorders keys.
  content text NOT NULL,
  hidden boolean NOT NULL DEFAULT false,
  is_session_plan boolean NOT NULL DEFAULT false,
  version integer NOT NULL,
  updated_by uuid REFERENCES users ON DELETE SET NULL,
  updated_at timestamptz NOT NULL DEFAULT now()
);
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

-- Files that their owners placed in a page. Whoever can read the page can play them.
CREATE TABLE page_files (
  page_id uuid NOT NULL REFERENCES pages ON DELETE CASCADE,
  file_id uuid NOT NULL,
  PRIMARY KEY (page_id, file_id)
);
CREATE INDEX ON page_files (file_id);
