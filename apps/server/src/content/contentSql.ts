/** The columns of a `ContentSummary`, read from `ITEM_WITH_SPEAKER`. */
export const SUMMARY_COLUMNS = `
  item.id, item.kind, item.title_si AS "titleSi", item.title_en AS "titleEn", item.speaker,
  coalesce(speaker.name_si, item.speaker) AS "speakerSi",
  coalesce(speaker.name_en, item.speaker) AS "speakerEn",
  to_json(item.topics) AS topics, item.duration_sec AS "durationSec",
  item.media_key AS "mediaKey", item.media_bytes AS "mediaBytes", item.cover_key AS "coverKey",
  item.series_id AS "seriesId", item.series_position AS "seriesPosition",
  item.given_on AS "givenOn", item.published_at AS "publishedAt"`;

export const JOIN_SPEAKER = `
  LEFT JOIN labels speaker ON speaker.type = 'speaker' AND speaker.name = item.speaker`;

export const ITEM_WITH_SPEAKER = `content_items item ${JOIN_SPEAKER}`;
