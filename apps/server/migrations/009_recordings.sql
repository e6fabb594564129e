-- The 32 kbit/s copy of the item's audio, once it has been made.
ALTER TABLE content_items ADD COLUMN small_media_key text;

CREATE FUNCTION clear_small_media_key() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.small_media_key := NULL;
  RETURN NEW;
END $$;

CREATE TRIGGER clear_small_media_key BEFORE UPDATE OF media_key ON content_items
  FOR EACH ROW WHEN (OLD.media_key IS DISTINCT FROM NEW.media_key)
  EXECUTE FUNCTION clear_small_media_key();

ALTER TABLE recordings
  -- The MP3 that was made from it.
  ADD COLUMN media_key text,
  -- Kept to notice a tag that a whole batch shares.
  ADD COLUMN title_tag text,
  -- Renewed by the instance that is converting it. Null while it waits in the queue.
  ADD COLUMN heartbeat_at timestamptz;

UPDATE recordings SET media_key = item.media_key
FROM content_items item WHERE item.id = recordings.item_id AND recordings.state = 'ready';

CREATE INDEX recordings_by_title_tag ON recordings (title_tag) WHERE title_tag IS NOT NULL;
