-- The server fills the new keys when it starts, because search_foldings has no row for them yet.
ALTER TABLE content_items
  ADD COLUMN search_title_key text COLLATE "C" NOT NULL DEFAULT '',
  ADD COLUMN search_description_key text COLLATE "C" NOT NULL DEFAULT '';

-- A hash of the folding that made each table's search keys. Deleting a row refreshes those keys.
CREATE TABLE search_foldings (
  table_name text PRIMARY KEY,
  folding_hash text NOT NULL
);

DROP INDEX content_by_title_length;
CREATE INDEX content_by_title_key ON content_items
  USING gin (search_title_key gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX content_by_description_key ON content_items
  USING gin (search_description_key gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX content_by_speaker ON content_items (speaker, listed_at DESC, id DESC)
  INCLUDE (kind, series_id) WHERE status = 'published';
CREATE INDEX content_by_length ON content_items
  (kind, coalesce(duration_sec, reading_minutes * 60, 0), id) WHERE status = 'published';
