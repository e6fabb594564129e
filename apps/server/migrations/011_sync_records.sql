ALTER TABLE notes
  ADD seen_texts text[],
  ADD is_conflict_copy boolean NOT NULL DEFAULT false;

ALTER TABLE playback_states ADD completed_changed_at timestamptz(3);

ALTER TABLE meditation_sessions
  ADD is_manual boolean NOT NULL DEFAULT false,
  ADD deleted_at timestamptz(3),
  ADD CONSTRAINT removed_session_has_no_length CHECK (deleted_at IS NULL OR actual_sec = 0);

CREATE TABLE return_points (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  item_id uuid NOT NULL REFERENCES content_items ON DELETE CASCADE,
  position_sec integer NOT NULL CHECK (position_sec >= 0),
  reason text NOT NULL CHECK (reason IN ('listening', 'sleep', 'skippedToEnd')),
  cleared boolean NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  version bigint NOT NULL
);

-- Each position saved so far becomes a return point, with a new version so that phones pull it.
INSERT INTO return_points (id, user_id, item_id, position_sec, reason, cleared, updated_at, version)
SELECT gen_random_uuid(), user_id, item_id, position_sec, 'listening', false, updated_at,
  sync_counters.version + row_number() OVER (PARTITION BY user_id)
FROM playback_states JOIN sync_counters USING (user_id)
WHERE position_sec >= 20;

UPDATE sync_counters SET version = latest.version
FROM (SELECT user_id, max(version) AS version FROM return_points GROUP BY user_id) latest
WHERE latest.user_id = sync_counters.user_id;

CREATE INDEX return_points_by_version ON return_points (user_id, version);
CREATE INDEX return_points_by_item ON return_points (item_id);

CREATE TABLE favourites (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  item_id uuid NOT NULL REFERENCES content_items ON DELETE CASCADE,
  is_favourite boolean NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (item_id, user_id)
);

CREATE INDEX favourites_by_version ON favourites (user_id, version);

CREATE TABLE sadhu_marks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  item_id uuid NOT NULL REFERENCES content_items ON DELETE CASCADE,
  position_sec integer NOT NULL CHECK (position_sec >= 0),
  half_minute integer GENERATED ALWAYS AS (position_sec / 30) STORED,
  is_marked boolean NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  version bigint NOT NULL,
  PRIMARY KEY (item_id, user_id, half_minute)
);

CREATE INDEX sadhu_marks_by_version ON sadhu_marks (user_id, version);

-- One row for each restore from a backup. Its id is the time in milliseconds: a sequence would be
-- restored too, and give the same id twice.
CREATE TABLE restores (
  id bigint PRIMARY KEY DEFAULT extract(epoch FROM clock_timestamp()) * 1000
);

-- Lets a phone tell a deleted account, whose data it must erase, from one that a restore lost.
CREATE TABLE deleted_accounts (id uuid PRIMARY KEY);

CREATE FUNCTION remember_deleted_account() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO deleted_accounts VALUES (OLD.id) ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE TRIGGER remember_deleted_account AFTER DELETE ON users
  FOR EACH ROW EXECUTE FUNCTION remember_deleted_account();

-- 1.0.0 kept no record of deletions, so a missing account that is older than the upgrade was deleted.
-- An empty database gets no row: a server started on one by mistake must not make phones erase data.
CREATE TABLE unrecorded_deletions (created_before timestamptz NOT NULL);
INSERT INTO unrecorded_deletions SELECT now() WHERE EXISTS (SELECT FROM users);

-- When the name or a setting last changed. A phone that holds a later change sends it again.
ALTER TABLE users ADD changed_at timestamptz(3);

-- When each phone first had each edit of a note. The 1.0.0 app does not say what it has seen.
CREATE TABLE seen_edits (
  sign_in_id bigint NOT NULL REFERENCES refresh_tokens ON DELETE CASCADE,
  text_hash text NOT NULL,
  seen_at timestamptz(3) NOT NULL,
  PRIMARY KEY (sign_in_id, text_hash)
);
