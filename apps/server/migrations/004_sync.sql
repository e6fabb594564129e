-- Every write takes its `version` from its account's counter, and holds that row's lock until it
-- commits. So an account's versions rise in commit order, and a pull's cursor can skip nothing.
CREATE TABLE sync_counters (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  version bigint NOT NULL
);

CREATE TABLE notes (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  item_id uuid NOT NULL REFERENCES content_items ON DELETE CASCADE,
  position_sec integer NOT NULL CHECK (position_sec >= 0),
  text text COLLATE "C" NOT NULL,
  created_at timestamptz(3) NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  version bigint NOT NULL DEFAULT 0,
  CONSTRAINT only_deleted_note_is_empty CHECK ((text = '') = (deleted_at IS NOT NULL))
);

CREATE INDEX notes_by_version ON notes (user_id, version);
CREATE INDEX notes_by_item ON notes (item_id);

CREATE TABLE listening_logs (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  item_id uuid NOT NULL REFERENCES content_items ON DELETE CASCADE,
  seconds integer NOT NULL CHECK (seconds >= 0),
  day date NOT NULL,
  version bigint NOT NULL DEFAULT 0
);

CREATE INDEX listening_logs_by_version ON listening_logs (user_id, version);
CREATE INDEX listening_logs_by_day ON listening_logs (user_id, day) INCLUDE (seconds);
CREATE INDEX listening_logs_by_item ON listening_logs (item_id) INCLUDE (seconds);

CREATE TABLE meditation_sessions (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  item_id uuid REFERENCES content_items ON DELETE SET NULL,
  planned_sec integer NOT NULL CHECK (planned_sec >= 0),
  actual_sec integer NOT NULL CHECK (actual_sec >= 0),
  ended_at timestamptz(3) NOT NULL,
  day date NOT NULL,
  version bigint NOT NULL DEFAULT 0
);

CREATE INDEX meditation_sessions_by_version ON meditation_sessions (user_id, version);
CREATE INDEX meditation_sessions_by_day ON meditation_sessions (user_id, day) INCLUDE (actual_sec);
CREATE INDEX meditation_sessions_by_item ON meditation_sessions (item_id) INCLUDE (actual_sec)
  WHERE item_id IS NOT NULL;

CREATE TABLE playback_states (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  item_id uuid NOT NULL REFERENCES content_items ON DELETE CASCADE,
  position_sec integer NOT NULL CHECK (position_sec >= 0),
  completed boolean NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  version bigint NOT NULL DEFAULT 0,
  PRIMARY KEY (item_id, user_id)
);

CREATE INDEX playback_states_by_version ON playback_states (user_id, version);

CREATE TABLE reading_positions (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  item_id uuid NOT NULL REFERENCES content_items ON DELETE CASCADE,
  locator text COLLATE "C" NOT NULL,
  updated_at timestamptz(3) NOT NULL,
  version bigint NOT NULL DEFAULT 0,
  PRIMARY KEY (item_id, user_id)
);

CREATE INDEX reading_positions_by_version ON reading_positions (user_id, version);

CREATE TABLE user_milestones (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  code text NOT NULL,
  earned_at timestamptz(3) NOT NULL DEFAULT now(),
  version bigint NOT NULL,
  PRIMARY KEY (user_id, code)
);
