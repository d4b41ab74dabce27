CREATE TABLE projects (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  folded_name text GENERATED ALWAYS AS (fold_text(name)) STORED,
  created_at timestamptz NOT NULL DEFAULT now(),
  -- The last rename, added item or assistant message.
  updated_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON projects (owner_id, updated_at, id);

CREATE TABLE project_items (
  project_id uuid NOT NULL REFERENCES projects ON DELETE CASCADE,
  item_type text NOT NULL CHECK (item_type IN ('page', 'session', 'file', 'product')),
  item_id uuid NOT NULL,
  -- Copies of item_id, so that each type has a foreign key.
  page_id uuid GENERATED ALWAYS AS (CASE item_type WHEN 'page' THEN item_id END) STORED
    REFERENCES pages ON DELETE CASCADE,
  session_id uuid GENERATED ALWAYS AS (CASE item_type WHEN 'session' THEN item_id END) STORED
    REFERENCES sessions ON DELETE CASCADE,
  file_id uuid GENERATED ALWAYS AS (CASE item_type WHEN 'file' THEN item_id END) STORED
    REFERENCES files ON DELETE CASCADE,
  product_id uuid GENERATED ALWAYS AS (CASE item_type WHEN 'product' THEN item_id END) STORED
    REFERENCES products ON DELETE CASCADE,
  PRIMARY KEY (project_id, item_type, item_id)
);
CREATE INDEX ON project_items (page_id) WHERE page_id IS NOT NULL;
CREATE INDEX ON project_items (session_id) WHERE session_id IS NOT NULL;
CREATE INDEX ON project_items (file_id) WHERE file_id IS NOT NULL;
CREATE INDEX ON project_items (product_id) WHERE product_id IS NOT NULL;

-- A search refreshes the stale rows that it needs, so that a page save does no folding.
CREATE TABLE page_search_texts (
  page_id uuid PRIMARY KEY REFERENCES pages ON DELETE CASCADE,
  page_version integer NOT NULL,
  -- The lines of pages.plain_text, then the title.
  folded_text text NOT NULL
);
-- A search reads every text of an account, so texts of up to 8 KB stay in the row, uncompressed.
ALTER TABLE page_search_texts SET (toast_tuple_target = 8160);

CREATE INDEX products_search_index ON products USING gin (fold_text(title) gin_trgm_ops);

-- Converts a position in fold_text(line) to the same position in `line`, by binary search.
CREATE FUNCTION find_unfolded_position(line text, folded_position integer) RETURNS integer
LANGUAGE plpgsql IMMUTABLE AS $$
DECLARE
  low integer := 0;
  high integer := length(line);
  middle integer;
BEGIN
  WHILE low < high LOOP
    middle := (low + high) / 2;
    IF length(fold_text(left(line, middle))) < folded_position THEN
      low := middle + 1;
    ELSE
      high := middle;
    END IF;
  END LOOP;
  RETURN low;
END $$;

-- Returns the part of plain_text's line around the first of `terms` that occurs, or null.
CREATE FUNCTION find_excerpt(plain_text text, folded_text text, terms text[]) RETURNS text
LANGUAGE plpgsql IMMUTABLE COST 1000 AS $$
DECLARE
  lead_length CONSTANT integer := 40;
  excerpt_length CONSTANT integer := 160;
  term text;
  match_position integer;
  leading_lines text[];
  line text;
  skipped_length integer;
BEGIN
  FOREACH term IN ARRAY terms LOOP
    match_position := strpos(folded_text, fold_text(term));
    CONTINUE WHEN match_position = 0;
    -- Folding can change the length of a line, but not its number.
    leading_lines := string_to_array(left(folded_text, match_position), E'\n');
    line := split_part(plain_text, E'\n', cardinality(leading_lines));
    skipped_length :=
      find_unfolded_position(line, length(leading_lines[cardinality(leading_lines)])) - lead_length;
    IF skipped_length > 0 THEN
      RETURN '…' || substr(line, skipped_length + 1, excerpt_length);
    END IF;
    RETURN nullif(left(line, excerpt_length), '');
  END LOOP;
  RETURN NULL;
END $$;

-- A request and its reply. A thread is a user's rows with the same project_id and page_id.
CREATE TABLE assistant_messages (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  project_id uuid REFERENCES projects ON DELETE CASCADE,
  page_id uuid REFERENCES pages ON DELETE CASCADE,
  request_text text NOT NULL,
  reply_text text NOT NULL,
  is_complete boolean NOT NULL,
  model_name text NOT NULL,
  -- The AssistantRefinement of the API. Null for a chat reply.
  refinement json,
  is_undone boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (project_id IS NULL OR page_id IS NULL)
);
CREATE INDEX ON assistant_messages (user_id, coalesce(project_id, page_id, user_id), created_at, id);
CREATE INDEX ON assistant_messages (project_id);
CREATE INDEX ON assistant_messages (page_id);

-- The pages that a reply is drawn from.
CREATE TABLE assistant_sources (
  message_id uuid NOT NULL REFERENCES assistant_messages ON DELETE CASCADE,
  page_id uuid NOT NULL REFERENCES pages ON DELETE CASCADE,
  -- Null for a page that reached the prompt only through an earlier reply.
  prompt_position integer,
  PRIMARY KEY (message_id, page_id)
);
CREATE INDEX ON assistant_sources (page_id);

CREATE FUNCTION delete_derived_message() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM assistant_messages WHERE id = OLD.message_id;
  RETURN NULL;
END $$;
CREATE TRIGGER delete_message AFTER DELETE ON assistant_sources
  FOR EACH ROW EXECUTE FUNCTION delete_derived_message();

-- A credit taken for a request in progress. It is refunded on expiry, should that process die.
CREATE TABLE credit_reservations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);
