-- `version` counts editors' saves, so that a save made from an older copy can be refused.
ALTER TABLE content_items ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE labels ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE series ADD COLUMN version integer NOT NULL DEFAULT 1;
ALTER TABLE quotes ADD COLUMN version integer NOT NULL DEFAULT 1;

CREATE INDEX content_by_creation ON content_items (created_at DESC, id DESC);
CREATE INDEX users_by_email_part ON users USING gin (email gin_trgm_ops);
CREATE INDEX users_with_duties ON users (email) WHERE role <> 'listener';

-- An uploaded original. Its id is its file's name in the originals folder.
CREATE TABLE recordings (
  id uuid PRIMARY KEY,
  item_id uuid NOT NULL REFERENCES content_items ON DELETE CASCADE,
  file_name text NOT NULL,
  state text NOT NULL DEFAULT 'converting' CHECK (state IN ('converting', 'ready', 'failed', 'replaced')),
  failure text,
  CONSTRAINT failure_has_cause CHECK ((state = 'failed') = (failure IS NOT NULL))
);

CREATE UNIQUE INDEX current_recording ON recordings (item_id) WHERE state <> 'replaced';

-- Listening with no names. Each growth of a log adds a row, so that listeners of one talk never
-- wait on each other's writes. An hourly job folds the rows into one for each item.
CREATE TABLE seconds_heard (
  item_id uuid NOT NULL,
  seconds bigint NOT NULL
);

CREATE INDEX seconds_heard_by_item ON seconds_heard (item_id);

CREATE FUNCTION count_listening() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO seconds_heard VALUES (NEW.item_id, NEW.seconds - coalesce(OLD.seconds, 0));
  RETURN NULL;
END
$$;

CREATE TRIGGER count_listening AFTER INSERT OR UPDATE OF seconds ON listening_logs
  FOR EACH ROW EXECUTE FUNCTION count_listening();

CREATE FUNCTION count_guided_meditation() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO seconds_heard VALUES (NEW.item_id, NEW.actual_sec - coalesce(OLD.actual_sec, 0));
  RETURN NULL;
END
$$;

CREATE TRIGGER count_guided_meditation AFTER INSERT OR UPDATE OF actual_sec ON meditation_sessions
  FOR EACH ROW WHEN (NEW.item_id IS NOT NULL) EXECUTE FUNCTION count_guided_meditation();
