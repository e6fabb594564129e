-- A deleted post or comment keeps its row, with the text erased, so that a late retry of the
-- request that made it cannot bring it back. `waiting_since` is set while a moderator is needed.
CREATE TABLE posts (
  id uuid PRIMARY KEY,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  title text,
  body text NOT NULL,
  linked_item_id uuid REFERENCES content_items ON DELETE SET NULL,
  linked_position_sec integer CHECK (linked_position_sec >= 0),
  status text NOT NULL CHECK (status IN ('pending', 'visible', 'hidden', 'removed', 'deleted')),
  was_approved boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  edited_at timestamptz(3),
  published_at timestamptz(3),
  status_changed_at timestamptz(3) NOT NULL DEFAULT now(),
  waiting_since timestamptz(3),
  sadhu_count integer NOT NULL DEFAULT 0,
  grateful_count integer NOT NULL DEFAULT 0,
  inspired_count integer NOT NULL DEFAULT 0,
  comment_count integer NOT NULL DEFAULT 0,
  CONSTRAINT visible_post_has_place CHECK (status <> 'visible' OR published_at IS NOT NULL),
  CONSTRAINT pending_post_waits CHECK (status <> 'pending' OR waiting_since IS NOT NULL)
);

CREATE INDEX posts_in_feed ON posts (published_at, id) WHERE status = 'visible';
CREATE INDEX posts_by_item ON posts (linked_item_id, published_at, id) WHERE linked_item_id IS NOT NULL;
CREATE INDEX posts_by_author ON posts (author_id, created_at, id);
CREATE INDEX posts_approved ON posts (author_id) WHERE was_approved;
CREATE INDEX posts_waiting ON posts (waiting_since, id) WHERE waiting_since IS NOT NULL;
CREATE INDEX posts_withheld ON posts (status, status_changed_at, id) WHERE status IN ('hidden', 'removed');

CREATE TABLE comments (
  id uuid PRIMARY KEY,
  -- Taken while the post is locked, so within a post it is the order of arrival.
  place bigint GENERATED ALWAYS AS IDENTITY,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  -- The comment that starts the thread, and the one in it that this reply answers.
  parent_id uuid REFERENCES comments ON DELETE CASCADE,
  answered_id uuid REFERENCES comments ON DELETE CASCADE,
  author_id uuid REFERENCES users ON DELETE SET NULL,
  body text NOT NULL,
  status text NOT NULL DEFAULT 'visible' CHECK (status IN ('visible', 'hidden', 'removed', 'deleted')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  edited_at timestamptz(3),
  status_changed_at timestamptz(3) NOT NULL DEFAULT now(),
  waiting_since timestamptz(3),
  reply_count integer NOT NULL DEFAULT 0,
  CONSTRAINT reply_answers_a_comment CHECK ((parent_id IS NULL) = (answered_id IS NULL))
);

CREATE INDEX comments_by_post ON comments (post_id, place) WHERE parent_id IS NULL;
CREATE INDEX comments_by_thread ON comments (parent_id, place) WHERE parent_id IS NOT NULL;
CREATE INDEX comments_by_answered ON comments (answered_id) WHERE answered_id IS NOT NULL;
CREATE INDEX comments_by_author ON comments (author_id, post_id);
CREATE INDEX comments_waiting ON comments (waiting_since, id) WHERE waiting_since IS NOT NULL;
CREATE INDEX comments_withheld ON comments (status, status_changed_at, id) WHERE status IN ('hidden', 'removed');

-- Posts and comments as reports and moderators see them.
CREATE VIEW discussion_items AS
  SELECT 'post' AS type, id, id AS post_id, NULL::uuid AS answered_id, author_id, title, body,
    status, created_at, edited_at, status_changed_at, waiting_since
  FROM posts
  UNION ALL
  SELECT 'comment', id, post_id, answered_id, author_id, NULL::text, body,
    status, created_at, edited_at, status_changed_at, waiting_since
  FROM comments;

CREATE TABLE reactions (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL CHECK (type IN ('sadhu', 'grateful', 'inspired')),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, post_id)
);

CREATE INDEX reactions_by_post ON reactions (post_id, created_at, user_id);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  target_type text NOT NULL CHECK (target_type IN ('post', 'comment')),
  target_id uuid NOT NULL,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  reporter_id uuid REFERENCES users ON DELETE SET NULL,
  reason text NOT NULL CHECK (reason IN ('offensive', 'spam', 'off_topic', 'other')),
  note text,
  -- The text as it was when reported.
  title text,
  body text NOT NULL,
  status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'resolved')),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE UNIQUE INDEX reports_once_per_text
  ON reports (target_id, target_type, reporter_id, md5(coalesce(title, '')), md5(body));
CREATE INDEX reports_by_post ON reports (post_id);
CREATE INDEX reports_by_reporter ON reports (reporter_id);

CREATE TABLE blocks (
  blocker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (blocker_id, blocked_id),
  CONSTRAINT block_is_of_another CHECK (blocker_id <> blocked_id)
);

CREATE INDEX blocks_by_blocked ON blocks (blocked_id);

-- An entry holds no text of its own, so it cannot show what was later hidden or deleted.
CREATE TABLE inbox_entries (
  id bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('comment', 'reply', 'approve', 'hide', 'restore', 'remove')),
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  comment_id uuid REFERENCES comments ON DELETE CASCADE,
  is_read boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, id)
);

CREATE INDEX inbox_unread ON inbox_entries (user_id, id) WHERE NOT is_read;
CREATE INDEX inbox_by_comment ON inbox_entries (comment_id);

CREATE TABLE moderation_history (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  action text NOT NULL CHECK (
    action IN ('approve', 'hide', 'restore', 'remove', 'auto_hide', 'suspend', 'lift_suspension')
  ),
  moderator_id uuid REFERENCES users ON DELETE SET NULL,
  member_id uuid REFERENCES users ON DELETE SET NULL,
  target_type text CHECK (target_type IN ('post', 'comment')),
  target_id uuid,
  post_id uuid REFERENCES posts ON DELETE CASCADE,
  suspended_until timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX history_by_moderator ON moderation_history (moderator_id);
CREATE INDEX history_by_member ON moderation_history (member_id, action);

-- The last day on which each moderator was told that something waits.
CREATE TABLE queue_reminders (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  sent_on date NOT NULL
);

CREATE INDEX users_suspended ON users (suspended_until, id) WHERE suspended_until IS NOT NULL;
CREATE INDEX users_who_moderate ON users (id) WHERE role <> 'listener';

-- Triggers keep the counts, so that they also follow the deletion of an account.
CREATE FUNCTION count_change(was text, becomes text, counted text) RETURNS integer
LANGUAGE sql IMMUTABLE AS $$
  SELECT (becomes IS NOT DISTINCT FROM counted)::integer - (was IS NOT DISTINCT FROM counted)::integer
$$;

CREATE FUNCTION count_reaction() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts SET
    sadhu_count = sadhu_count + count_change(OLD.type, NEW.type, 'sadhu'),
    grateful_count = grateful_count + count_change(OLD.type, NEW.type, 'grateful'),
    inspired_count = inspired_count + count_change(OLD.type, NEW.type, 'inspired')
  WHERE id = coalesce(NEW.post_id, OLD.post_id);
  RETURN NULL;
END $$;

CREATE TRIGGER count_reaction AFTER INSERT OR UPDATE OF type OR DELETE ON reactions
  FOR EACH ROW EXECUTE FUNCTION count_reaction();

CREATE FUNCTION count_comment() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  change integer := count_change(OLD.status, NEW.status, 'visible');
BEGIN
  UPDATE posts SET comment_count = comment_count + change WHERE id = NEW.post_id;
  UPDATE comments SET reply_count = reply_count + change WHERE id = NEW.parent_id;
  RETURN NULL;
END $$;

-- A comment's row goes only when its post is deleted, and then nobody reads the counts.
CREATE TRIGGER count_comment AFTER INSERT OR UPDATE OF status ON comments
  FOR EACH ROW EXECUTE FUNCTION count_comment();

-- Deleting an account locks the member and then their posts, while answering them locks a post and
-- then the member. So that the two cannot deadlock, a deletion first waits for the community's
-- writers and holds off new ones until it is done. Reading goes on.
CREATE FUNCTION pause_community_writes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  LOCK TABLE posts IN EXCLUSIVE MODE;
  RETURN NULL;
END $$;

CREATE TRIGGER pause_community_writes BEFORE DELETE ON users
  FOR EACH STATEMENT EXECUTE FUNCTION pause_community_writes();
