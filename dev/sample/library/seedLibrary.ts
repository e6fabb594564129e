import { refreshSearchKeys } from "../../../apps/server/src/content/searchIndex";
import type { Sql } from "../../../apps/server/src/database/sql";
import { insertRow } from "../../../apps/server/test/support/builders";
import { dayOf, daysFromNow } from "./days";
import { SAMPLE_ITEMS } from "./items";
import { RAINS_RETREAT } from "./items/rainsRetreat";
import type { SampleItem } from "./items/sampleItem";
import { DESCRIPTIONS, SPEAKERS, TOPICS } from "./labels";
import quotes from "./quotes.json" with { type: "json" };
import { seedArchive } from "./seedArchive";
import { seedMonasteryDays } from "./seedMonasteryDays";
import { storeItemFiles } from "./storeItemFiles";

/** In days from today. The gaps give an editor something to fill. */
const QUOTE_DAYS = { first: -7, last: 35, gaps: [12, 19, 20, 31] };

export async function seedLibrary(sql: Sql, mediaDirectory: string): Promise<void> {
  await seedLabels(sql, "speaker", SPEAKERS);
  await seedLabels(sql, "topic", TOPICS);
  await insertRow(sql, "series", RAINS_RETREAT);
  await seedItems(sql, mediaDirectory);
  await seedQuotes(sql);
  await seedMonasteryDays(sql);
}

async function seedLabels(sql: Sql, type: string, names: Record<string, string>): Promise<void> {
  for (const [name, nameSi] of Object.entries(names)) {
    await insertRow(sql, "labels", { type, name, nameSi, nameEn: name, ...DESCRIPTIONS[name] });
  }
}

async function seedItems(sql: Sql, mediaDirectory: string): Promise<void> {
  for (const [name, item] of Object.entries(SAMPLE_ITEMS)) {
    const fromFiles = await storeItemFiles(mediaDirectory, name, item);
    await insertRow(sql, "content_items", { ...itemFields(item), ...fromFiles });
  }
  await seedArchive(sql);
  const { ids } = await sql.oneRow<{ ids: string[] }>(
    "SELECT json_agg(id) AS ids FROM content_items",
  );
  await refreshSearchKeys(sql, ids);
}

function itemFields(item: SampleItem): Record<string, unknown> {
  const moment = daysFromNow(-item.daysAgo);
  return {
    id: item.id,
    kind: item.kind,
    status: item.status ?? "published",
    titleSi: item.titleSi,
    titleEn: item.titleEn,
    descriptionSi: item.descriptionSi,
    descriptionEn: item.descriptionEn,
    speaker: item.speaker,
    topics: item.topics,
    spokenLanguage: item.recording?.language,
    seriesId: item.seriesPosition ? RAINS_RETREAT.id : null,
    seriesPosition: item.seriesPosition,
    givenOn: item.recording ? dayOf(moment) : null,
    publishedAt: item.status === "draft" ? null : moment,
    createdAt: moment,
  };
}

async function seedQuotes(sql: Sql): Promise<void> {
  for (let day = QUOTE_DAYS.first; day <= QUOTE_DAYS.last; day += 1) {
    if (QUOTE_DAYS.gaps.includes(day)) continue;
    // Today's is always the first in the file.
    const quote = quotes.at(day % quotes.length);
    await insertRow(sql, "quotes", { ...quote, showOn: dayOf(daysFromNow(day)) });
  }
}
