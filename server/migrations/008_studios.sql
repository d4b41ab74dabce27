CREATE TABLE studios (
  owner_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  -- Both are { blocks, accent, font, creditedDesignerIds }. Null stands for the starter page.
  draft_content jsonb,
  live_content jsonb,
  draft_version integer NOT NULL DEFAULT 0,
  published_at timestamptz,
  taken_down_at timestamptz
);
CREATE INDEX ON studios (published_at, owner_id) WHERE taken_down_at IS NULL;

CREATE TABLE studio_designers (
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  designer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (owner_id, designer_id)
);
CREATE INDEX ON studio_designers (designer_id, created_at, owner_id);

-- How often each person has saved the draft since it last equalled the live page.
CREATE TABLE studio_edits (
  owner_id uuid NOT NULL REFERENCES studios ON DELETE CASCADE,
  editor_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  change_count integer NOT NULL DEFAULT 1,
  PRIMARY KEY (owner_id, editor_id)
);
CREATE INDEX ON studio_edits (editor_id);

CREATE TABLE follows (
  follower_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  followee_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The follower is in the followee's Inner Circle.
  is_inner boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (follower_id, followee_id),
  CHECK (follower_id <> followee_id)
);
CREATE INDEX ON follows (followee_id, created_at, follower_id);
CREATE INDEX ON follows (follower_id, created_at, followee_id);
CREATE INDEX ON follows (followee_id, created_at, follower_id) WHERE is_inner;

-- Kept by a trigger, so that reading a count takes the same time for any audience.
CREATE TABLE follower_counts (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  follower_count integer NOT NULL
);

CREATE FUNCTION update_follower_count() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'INSERT' THEN
    INSERT INTO follower_counts VALUES (NEW.followee_id, 1)
    ON CONFLICT (user_id) DO UPDATE SET follower_count = follower_counts.follower_count + 1;
  ELSE
    UPDATE follower_counts SET follower_count = follower_count - 1 WHERE user_id = OLD.followee_id;
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER update_count AFTER INSERT OR DELETE ON follows
  FOR EACH ROW EXECUTE FUNCTION update_follower_count();

CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  file_id uuid NOT NULL REFERENCES files ON DELETE CASCADE,
  title text NOT NULL,
  note text NOT NULL,
  -- From then on every follower has access. Null keeps the post in the Inner Circle.
  opens_at timestamptz,
  is_opening_announced boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON posts (author_id, created_at, id);
CREATE INDEX ON posts (file_id);
CREATE INDEX ON posts (opens_at) WHERE NOT is_opening_announced;

CREATE TABLE post_listens (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (post_id, user_id)
);
CREATE INDEX ON post_listens (post_id, created_at, user_id);
CREATE INDEX ON post_listens (user_id, post_id);

CREATE TABLE post_comments (
  id uuid PRIMARY KEY,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ON post_comments (post_id, created_at, id);
CREATE INDEX ON post_comments (author_id);

-- The same value for two users in either order.
CREATE FUNCTION build_user_pair(first_id uuid, second_id uuid) RETURNS uuid[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY[least(first_id, second_id), greatest(first_id, second_id)];

CREATE TABLE messages (
  id uuid PRIMARY KEY,
  from_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  to_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  body text NOT NULL,
  status text NOT NULL CHECK (status IN ('delivered', 'needsApproval')),
  created_at timestamptz NOT NULL DEFAULT clock_timestamp()
);
CREATE INDEX ON messages (build_user_pair(from_id, to_id), created_at, id);
CREATE INDEX ON messages (from_id, to_id, status);
CREATE INDEX ON messages (to_id);

-- One user's side of a conversation.
CREATE TABLE conversations (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  other_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  mailbox text NOT NULL CHECK (mailbox IN ('inbox', 'requests', 'declined')),
  -- The other user's messages are delivered even if they do not follow this user.
  is_approved boolean NOT NULL DEFAULT false,
  unread_count integer NOT NULL DEFAULT 0,
  updated_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, other_user_id)
);
CREATE INDEX ON conversations (user_id, mailbox, updated_at, other_user_id);
CREATE INDEX ON conversations (user_id) WHERE unread_count > 0;
CREATE INDEX ON conversations (other_user_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  reported_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  subject_type text NOT NULL CHECK (subject_type IN ('user', 'message', 'studio', 'product')),
  subject_id uuid NOT NULL,
  reason text NOT NULL,
  note text NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now(),
  resolved_at timestamptz
);
CREATE INDEX ON reports (created_at) WHERE resolved_at IS NULL;
CREATE INDEX ON reports (reporter_id);
CREATE INDEX ON reports (reported_user_id);
