-- Ordered, so that permissions compare with >= and combine with greatest() and max().
CREATE TYPE permission AS ENUM ('view', 'comment', 'edit', 'owner');

CREATE TABLE shares (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  resource_type text NOT NULL CHECK (resource_type IN ('page', 'file', 'folder', 'session')),
  resource_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  permission permission NOT NULL CHECK (permission <> 'owner'),
  created_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (resource_type, resource_id, user_id)
);
CREATE INDEX ON shares (user_id, resource_type, resource_id);

-- resource_id cannot have a foreign key, so each shareable table calls this after a delete.
CREATE FUNCTION delete_resource_shares() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM shares WHERE resource_type = TG_ARGV[0] AND resource_id = OLD.id;
  RETURN NULL;
END $$;

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  actor_id uuid REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  link_path text NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON notifications (user_id, created_at, id);
CREATE INDEX ON notifications (user_id) WHERE NOT is_read;
CREATE INDEX ON notifications (actor_id);
