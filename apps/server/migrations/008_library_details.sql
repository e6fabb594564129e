ALTER TABLE content_items
  ADD COLUMN spoken_language text CHECK (spoken_language IN ('si', 'en', 'pi')),
  -- 1,000 characters a minute is about 180 English words, or 150 Sinhala ones.
  ADD COLUMN reading_minutes integer GENERATED ALWAYS AS (
    ceil(greatest(char_length(body_si), char_length(body_en)) / 1000.0)
  ) STORED;

ALTER TABLE series ADD COLUMN cover_key text;

-- A few words about a teacher.
ALTER TABLE labels ADD COLUMN description_si text, ADD COLUMN description_en text;
