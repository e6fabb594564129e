import type { Sql } from "../../../apps/server/src/database/sql";
import { insertRow } from "../../../apps/server/test/support/builders";
import { ARCHIVE_SERIES, type ArchiveTalk, RECURRING_TALKS } from "./archive";
import { dayOf, daysFromNow } from "./days";
import { SHORT_TALKS } from "./items/shortTalks";
import { SPEAKERS } from "./labels";

// Every talk here is older than those with recordings of their own, which therefore head the lists.
const NEWEST_DAYS_AGO = 100;
const DAYS_BETWEEN_TALKS = 52;
const TIMES_EACH_SUBJECT = 7;

function talkRow([titleEn, titleSi, topic]: ArchiveTalk, daysAgo: number): object {
  return { titleEn, titleSi, topic, givenOn: dayOf(daysFromNow(-daysAgo)) };
}

function recurringRows(): object[] {
  const speakers = Object.keys(SPEAKERS);
  return Array.from({ length: TIMES_EACH_SUBJECT }, () => RECURRING_TALKS)
    .flat()
    .map((talk, index) => ({
      ...talkRow(talk, NEWEST_DAYS_AGO + index * DAYS_BETWEEN_TALKS),
      speaker: speakers[index % speakers.length],
    }));
}

/** Call it once the short talks are stored. */
export async function seedArchive(sql: Sql): Promise<void> {
  const rows = recurringRows();
  for (const { id: seriesId, titleEn, titleSi, speaker, yearsAgo, parts } of ARCHIVE_SERIES) {
    await insertRow(sql, "series", { id: seriesId, titleEn, titleSi });
    parts.forEach((talk, index) => {
      rows.push({
        ...talkRow(talk, yearsAgo * 365 - index * 7),
        speaker,
        seriesId,
        part: index + 1,
      });
    });
  }
  const sources = Object.values(SHORT_TALKS);
  const talks = rows.map((row, index) => ({
    ...row,
    sourceId: sources[index % sources.length]?.id,
  }));
  await sql.run(
    `INSERT INTO content_items (
       kind, status, title_en, title_si, speaker, topics, series_id, series_position,
       given_on, published_at, created_at, spoken_language, media_key, media_bytes, duration_sec
     )
     SELECT 'talk', 'published', "titleEn", "titleSi", talk.speaker, ARRAY[topic], "seriesId", part,
       "givenOn", "givenOn", "givenOn", spoken_language, media_key, media_bytes, duration_sec
     FROM json_to_recordset($1) AS talk (
       "titleEn" text, "titleSi" text, speaker text, topic text, "seriesId" uuid, part integer,
       "givenOn" date, "sourceId" uuid
     ) JOIN content_items source ON source.id = "sourceId"`,
    [JSON.stringify(talks)],
  );
}
