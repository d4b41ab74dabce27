CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  plan_page_id uuid UNIQUE REFERENCES pages ON DELETE SET NULL,
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'booked', 'live', 'done', 'cancelled')),
  start_at timestamptz,
  end_at timestamptz,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE TRIGGER delete_shares AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION delete_resource_shares('session');

CREATE TABLE session_members (
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL,
  can_see_files boolean NOT NULL,
  can_edit_plan boolean NOT NULL,
  status text NOT NULL DEFAULT 'invited' CHECK (status IN ('invited', 'accepted', 'declined')),
  PRIMARY KEY (session_id, user_id)
);
CREATE INDEX ON session_members (user_id);

CREATE TABLE session_pages (
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  page_id uuid NOT NULL REFERENCES pages ON DELETE CASCADE,
  PRIMARY KEY (session_id, page_id)
);
CREATE INDEX ON session_pages (page_id);

-- Everyone with access to a session, one row each. Page, file and mix access build on this view.
CREATE VIEW session_participants AS
SELECT id AS session_id, owner_id AS user_id, true AS is_owner, true AS can_see_files,
  true AS can_edit_plan
FROM sessions
UNION ALL
SELECT session_id, user_id, false, can_see_files, can_edit_plan
FROM session_members
WHERE status <> 'declined';
