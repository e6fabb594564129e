CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- How a speaker or a topic is shown in each language. A name with no row is shown as it is.
CREATE TABLE labels (
  type text NOT NULL CHECK (type IN ('speaker', 'topic')),
  name text NOT NULL,
  name_si text,
  name_en text,
  PRIMARY KEY (type, name)
);

CREATE TABLE series (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title_si text,
  title_en text,
  description_si text,
  description_en text,
  CONSTRAINT series_has_title CHECK (num_nonnulls(title_si, title_en) > 0)
);

-- Moments are timestamptz(3) throughout, so that they pass through JSON and cursors unchanged.
CREATE TABLE content_items (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  kind text NOT NULL CHECK (kind IN ('talk', 'short_talk', 'meditation', 'book', 'article')),
  status text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'published', 'unpublished')),
  title_si text,
  title_en text,
  description_si text,
  description_en text,
  body_si text,
  body_en text,
  speaker text NOT NULL DEFAULT '',
  topics text[] NOT NULL DEFAULT '{}',
  duration_sec integer CHECK (duration_sec >= 0),
  media_key text,
  media_bytes integer CHECK (media_bytes > 0),
  cover_key text,
  series_id uuid REFERENCES series,
  series_position integer,
  given_on date,
  published_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  -- The library's order: the day it was taught, or else when it was published.
  listed_at timestamptz(3) GENERATED ALWAYS AS (
    coalesce(given_on::timestamp AT TIME ZONE 'UTC', published_at)
  ) STORED,
  -- Each field of the key starts with a space, so that the index can find prefix matches.
  search_key text COLLATE "C" NOT NULL DEFAULT '',
  search_title_length integer NOT NULL DEFAULT 0,
  CONSTRAINT series_has_position CHECK ((series_id IS NULL) = (series_position IS NULL)),
  CONSTRAINT published_item_is_whole CHECK (
    status <> 'published' OR (
      published_at IS NOT NULL
      AND num_nonnulls(title_si, title_en) > 0
      AND CASE kind
        WHEN 'article' THEN num_nonnulls(body_si, body_en) > 0
        WHEN 'book' THEN num_nulls(media_key, media_bytes) = 0
        ELSE num_nulls(media_key, media_bytes, duration_sec) = 0
      END
    )
  )
);

CREATE INDEX content_by_date ON content_items (listed_at DESC, id DESC) WHERE status = 'published';
CREATE INDEX content_by_kind ON content_items (kind, listed_at DESC, id DESC) WHERE status = 'published';
CREATE INDEX content_by_topic ON content_items USING gin (topics);
CREATE INDEX content_by_search_key ON content_items USING gin (search_key gin_trgm_ops) WITH (fastupdate = off);
CREATE INDEX content_by_title_length ON content_items (search_title_length, id) INCLUDE (kind, search_key)
  WHERE status = 'published';
CREATE INDEX content_by_series ON content_items (series_id, series_position) WHERE series_id IS NOT NULL;
CREATE INDEX content_by_media_key ON content_items (media_key);
CREATE INDEX content_by_cover_key ON content_items (cover_key) WHERE cover_key IS NOT NULL;

-- One row, which names the last transaction to change the library. Kept replies belong to a version.
CREATE TABLE library_version (version text NOT NULL);
INSERT INTO library_version VALUES ('');

CREATE FUNCTION renew_library_version() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  renewed text := pg_current_xact_id() || ' ' || now();
BEGIN
  UPDATE library_version SET version = renewed WHERE version <> renewed;
  RETURN NULL;
END $$;

-- Deferred, so that the row is the last thing a transaction locks and editors cannot deadlock on it.
CREATE CONSTRAINT TRIGGER renew_library_version AFTER INSERT OR UPDATE OR DELETE ON content_items
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION renew_library_version();
CREATE CONSTRAINT TRIGGER renew_library_version AFTER INSERT OR UPDATE OR DELETE ON labels
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION renew_library_version();
CREATE CONSTRAINT TRIGGER renew_library_version AFTER INSERT OR UPDATE OR DELETE ON series
  INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION renew_library_version();

CREATE TABLE quotes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  text_si text,
  text_en text,
  source text NOT NULL,
  show_on date NOT NULL UNIQUE,
  CONSTRAINT quote_has_text CHECK (num_nonnulls(text_si, text_en) > 0)
);
