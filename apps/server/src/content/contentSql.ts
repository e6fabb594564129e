/** The columns of a `ContentSummary`, read from `SUMMARY_TABLES`. */
export const SUMMARY_COLUMNS = `
  item.id, item.kind, item.title_si AS "titleSi", item.title_en AS "titleEn", item.speaker,
  coalesce(speaker.name_si, item.speaker) AS "speakerSi",
  coalesce(speaker.name_en, item.speaker) AS "speakerEn",
  to_json(item.topics) AS topics, item.spoken_language AS "spokenLanguage",
  item.duration_sec AS "durationSec", item.reading_minutes AS "readingMinutes",
  item.media_key AS "mediaKey", item.media_bytes AS "mediaBytes", item.cover_key AS "coverKey",
  item.small_media_key AS "smallMediaKey",
  item.series_id AS "seriesId", item.series_position AS "seriesPosition",
  series_title_si AS "seriesTitleSi", series_title_en AS "seriesTitleEn",
  series_cover_key AS "seriesCoverKey",
  item.given_on AS "givenOn", item.published_at AS "publishedAt"`;

/** An item with its speaker and its series. No joined column has the name of one of the item's. */
export const SUMMARY_TABLES = `
  content_items item
  LEFT JOIN (SELECT name, name_si, name_en FROM labels WHERE type = 'speaker') speaker
    ON speaker.name = item.speaker
  LEFT JOIN (
    SELECT id AS series_id, title_si AS series_title_si, title_en AS series_title_en,
      cover_key AS series_cover_key
    FROM series
  ) item_series USING (series_id)`;

/** The columns of a `Label` for the column `topic`, read with `JOIN_TOPIC_LABEL`. */
export const TOPIC_COLUMNS = `
  topic AS name, coalesce(label.name_si, topic) AS "nameSi", coalesce(label.name_en, topic) AS "nameEn"`;
export const JOIN_TOPIC_LABEL = `LEFT JOIN labels label ON label.type = 'topic' AND label.name = topic`;

/** A summary with its descriptions and its topics' labels. */
export const DETAIL_COLUMNS = `
  ${SUMMARY_COLUMNS}, item.description_si AS "descriptionSi", item.description_en AS "descriptionEn",
  (SELECT coalesce(json_agg(labelled), '[]') FROM (
     SELECT ${TOPIC_COLUMNS}
     FROM unnest(item.topics) WITH ORDINALITY AS listed (topic, position) ${JOIN_TOPIC_LABEL}
     ORDER BY position
   ) labelled) AS "topicLabels"`;
