ALTER TABLE comments RENAME COLUMN place TO number;

-- The number of the comment that starts the thread. With `number`, it gives the reading order.
ALTER TABLE comments ADD COLUMN thread_number bigint;
UPDATE comments comment
SET thread_number = coalesce((SELECT number FROM comments WHERE id = comment.parent_id), number);
ALTER TABLE comments ALTER COLUMN thread_number SET NOT NULL;

CREATE FUNCTION set_thread_number() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.thread_number := coalesce((SELECT number FROM comments WHERE id = NEW.parent_id), NEW.number);
  RETURN NEW;
END $$;

CREATE TRIGGER set_thread_number BEFORE INSERT ON comments
  FOR EACH ROW EXECUTE FUNCTION set_thread_number();

CREATE INDEX comments_in_reading_order ON comments (post_id, thread_number, number)
  INCLUDE (author_id, status);
CREATE INDEX comments_in_arrival_order ON comments (post_id, number);

-- It tells a phone that the comments which it has saved hold words that are no longer shown.
ALTER TABLE posts ADD COLUMN withdrawn_comment_count integer NOT NULL DEFAULT 0;

CREATE FUNCTION count_withdrawn_comment() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE posts SET withdrawn_comment_count = withdrawn_comment_count + 1 WHERE id = NEW.post_id;
  RETURN NULL;
END $$;

CREATE TRIGGER count_withdrawn_comment AFTER UPDATE OF status ON comments FOR EACH ROW
  WHEN (OLD.status <> NEW.status AND NEW.status <> 'visible')
  EXECUTE FUNCTION count_withdrawn_comment();

CREATE TABLE comment_sadhus (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  comment_id uuid NOT NULL REFERENCES comments ON DELETE CASCADE,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, comment_id)
);

CREATE INDEX sadhus_by_comment ON comment_sadhus (comment_id, created_at, user_id);

-- A talk's Sadhu counts, as they were last counted.
CREATE TABLE sadhu_counts (
  item_id uuid PRIMARY KEY REFERENCES content_items ON DELETE CASCADE,
  counts json NOT NULL,
  counted_at timestamptz NOT NULL DEFAULT now()
);

CREATE FUNCTION clear_sadhu_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM sadhu_counts;
  RETURN NULL;
END $$;

-- A suspended or deleted member stops counting at once.
CREATE TRIGGER clear_sadhu_counts AFTER UPDATE OF suspended_until OR DELETE ON users
  FOR EACH STATEMENT EXECUTE FUNCTION clear_sadhu_counts();

-- How far a member has read a post's comments, and whether they follow them.
CREATE TABLE post_visits (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  read_up_to bigint NOT NULL,
  subscription text CHECK (subscription IN ('following', 'muted')),
  PRIMARY KEY (user_id, post_id)
);

CREATE INDEX visits_by_post ON post_visits (post_id, subscription);

-- Whoever has written in a discussion follows it, with nothing in it new.
INSERT INTO post_visits (user_id, post_id, read_up_to, subscription)
SELECT author_id, post_id,
  (SELECT coalesce(max(number), 0) FROM comments WHERE post_id = item.post_id), 'following'
FROM discussion_items item WHERE author_id IS NOT NULL AND status <> 'deleted'
GROUP BY author_id, post_id;

CREATE TABLE pinned_post (
  is_only_row boolean PRIMARY KEY DEFAULT true CHECK (is_only_row),
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE
);

-- The server fills the key when it starts. Spare room in each page lets a reaction update a post
-- without rewriting its entries in the search index.
ALTER TABLE posts ADD COLUMN search_key text COLLATE "C" NOT NULL DEFAULT '', SET (fillfactor = 80);

CREATE INDEX posts_by_search_key ON posts USING gin (search_key gin_trgm_ops)
  WITH (fastupdate = off);

CREATE INDEX posts_by_moment ON posts (linked_item_id, coalesce(linked_position_sec, 2147483647), id)
  WHERE linked_item_id IS NOT NULL;

ALTER TABLE moderation_history
  ADD COLUMN reason text CHECK (reason IN ('unkind', 'off_topic', 'advertising', 'privacy')),
  DROP CONSTRAINT moderation_history_action_check,
  ADD CHECK (action IN (
    'approve', 'hide', 'restore', 'remove', 'close', 'auto_hide', 'suspend', 'lift_suspension'
  ));

-- A 'comment' or 'reply' entry stands for the post's comments from `first_number` to `last_number`.
-- `comment_id` now names the comment that a decision is about.
ALTER TABLE inbox_entries
  ADD COLUMN first_number bigint,
  ADD COLUMN last_number bigint,
  ADD COLUMN reason text CHECK (reason IN ('unkind', 'off_topic', 'advertising', 'privacy', 'reported')),
  ALTER COLUMN post_id DROP NOT NULL,
  DROP CONSTRAINT inbox_entries_kind_check,
  ADD CHECK (kind IN ('comment', 'reply', 'approve', 'hide', 'restore', 'remove', 'suspend'));

UPDATE inbox_entries entry
SET first_number = comment.number, last_number = comment.number, comment_id = NULL
FROM comments comment WHERE comment.id = entry.comment_id;

-- A post's unread comments become one entry.
WITH grouped AS (
  SELECT user_id, post_id, max(id) AS id, min(first_number) AS first_number
  FROM inbox_entries WHERE kind = 'comment' AND NOT is_read GROUP BY user_id, post_id
), widened AS (
  UPDATE inbox_entries entry SET first_number = grouped.first_number
  FROM grouped WHERE (entry.user_id, entry.id) = (grouped.user_id, grouped.id)
)
DELETE FROM inbox_entries entry USING grouped
WHERE (entry.user_id, entry.post_id) = (grouped.user_id, grouped.post_id)
  AND entry.kind = 'comment' AND NOT entry.is_read AND entry.id < grouped.id;

CREATE UNIQUE INDEX inbox_one_unread_group ON inbox_entries (user_id, post_id)
  WHERE kind = 'comment' AND NOT is_read;
