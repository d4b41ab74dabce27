CREATE TABLE rooms (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  -- The form in which names are compared.
  name_key text NOT NULL,
  is_archived boolean NOT NULL DEFAULT false,
  CONSTRAINT rooms_name_unique UNIQUE (owner_id, name_key)
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- No foreign key: templates are data files of the sessionTemplates module.
  template_id uuid NOT NULL,
  name text NOT NULL,
  folded_name text GENERATED ALWAYS AS (fold_text(name)) STORED,
  plan_page_id uuid UNIQUE REFERENCES pages ON DELETE SET NULL,
  room_id uuid REFERENCES rooms ON DELETE SET NULL,
  status text NOT NULL DEFAULT 'draft'
    CHECK (status IN ('draft', 'booked', 'live', 'done', 'cancelled')),
  -- A scheduled session blocks its room and appears on calendars.
  is_scheduled boolean GENERATED ALWAYS AS (status IN ('booked', 'live', 'done')) STORED,
  start_at timestamptz,
  end_at timestamptz,
  time_zone text NOT NULL,
  -- When the owner started and ended the clock, as opposed to the booked times above.
  started_at timestamptz,
  ended_at timestamptz,
  -- The iCalendar SEQUENCE: calendar apps keep the copy of an event with the highest one.
  revision integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now(),
  CHECK (end_at > start_at),
  CHECK (NOT is_scheduled OR (start_at IS NOT NULL AND end_at IS NOT NULL)),
  -- The range is half-open, so back-to-back bookings do not overlap.
  CONSTRAINT sessions_room_overlap
    EXCLUDE USING gist (room_id WITH =, tstzrange(start_at, end_at) WITH &&) WHERE (is_scheduled)
);
CREATE INDEX ON sessions (owner_id, coalesce(start_at, created_at), id);
CREATE INDEX ON sessions (owner_id, coalesce(start_at, 'infinity'), id)
  WHERE status IN ('draft', 'booked', 'live');
CREATE INDEX ON sessions USING gist (owner_id, tstzrange(start_at, end_at)) WHERE is_scheduled;
CREATE INDEX ON sessions (room_id);
CREATE TRIGGER delete_shares AFTER DELETE ON sessions
  FOR EACH ROW EXECUTE FUNCTION delete_resource_shares('session');

CREATE TABLE session_members (
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL,
  can_see_files boolean NOT NULL,
  can_edit_plan boolean NOT NULL,
  status text NOT NULL DEFAULT 'invited' CHECK (status IN ('invited', 'accepted', 'declined')),
  -- clock_timestamp() keeps the order of members who are added in one transaction.
  created_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (session_id, user_id)
);
CREATE INDEX ON session_members (user_id, session_id);

CREATE TABLE session_pages (
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  page_id uuid NOT NULL REFERENCES pages ON DELETE CASCADE,
  -- The session's owner, when the page is someone else's. Null for the owner's own page.
  host_id uuid REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (session_id, page_id)
);
CREATE INDEX ON session_pages (host_id) WHERE host_id IS NOT NULL;
CREATE INDEX ON session_pages (page_id);

-- Everyone with access to a session, one row each. Page, file and mix access build on this view.
CREATE VIEW session_participants AS
SELECT id AS session_id, owner_id AS user_id, true AS is_owner, true AS can_see_files,
  true AS can_edit_plan
FROM sessions
UNION ALL
SELECT session_id, user_id, false, can_see_files, can_edit_plan
FROM session_members
WHERE status <> 'declined'
UNION ALL
-- A membership takes precedence, so a share cannot override can_see_files = false.
SELECT resource_id, user_id, false, true, permission = 'edit'
FROM shares
WHERE resource_type = 'session' AND NOT EXISTS (
  SELECT FROM session_members
  WHERE session_id = shares.resource_id AND user_id = shares.user_id AND status <> 'declined'
);

CREATE TABLE calendar_feeds (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  token_hash text NOT NULL UNIQUE,
  created_at timestamptz NOT NULL DEFAULT now()
);
