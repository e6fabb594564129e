-- Editors enter these, because official Poya dates cannot be computed from the moon.
CREATE TABLE monastery_days (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  held_on date NOT NULL,
  is_poya boolean NOT NULL,
  title_si text,
  title_en text,
  description_si text,
  description_en text,
  item_id uuid REFERENCES content_items ON DELETE SET NULL,
  version integer NOT NULL DEFAULT 1,
  CONSTRAINT day_has_title CHECK (num_nonnulls(title_si, title_en) > 0)
);

CREATE INDEX monastery_days_by_date ON monastery_days (held_on);

-- `source` stays as the English or only source, which is the one that release 1 phones read.
ALTER TABLE quotes ADD COLUMN source_si text;
UPDATE quotes SET source_si = source WHERE source ~ '[\u0D80-\u0DFF]';

ALTER TABLE content_items
  ADD COLUMN scheduled_for timestamptz(3),
  ADD CONSTRAINT scheduled_item_is_unpublished CHECK (scheduled_for IS NULL OR status <> 'published');

CREATE INDEX content_by_schedule ON content_items (scheduled_for) WHERE scheduled_for IS NOT NULL;

-- Release 1 let two parts of a series share a position. Each later part moves up as far as it must,
-- so the order that listeners saw is kept, and so is a gap that was left for a missing part.
WITH ranked AS (
  SELECT id, series_id, series_position,
    row_number() OVER (PARTITION BY series_id ORDER BY series_position, listed_at, id) AS rank
  FROM content_items WHERE series_id IS NOT NULL
), mended AS (
  SELECT id, rank + max(series_position - rank) OVER (PARTITION BY series_id ORDER BY rank) AS position
  FROM ranked
)
UPDATE content_items item SET series_position = mended.position
FROM mended WHERE item.id = mended.id AND item.series_position <> mended.position;
