import { type CachedStorage, parseJson, type StoredEntry } from "./cachedStorage";
import { isFormat1Offer, returnPointsFor } from "./migrateReturnPoints";

const FORMAT_KEY = "phone/format/value";
const FORMAT = "2";

/** Format 1 stored a synced record as a list: its sync status, then these fields but the first. */
const RECORD_LISTS: Record<string, { kind: string; fields: string }> = {
  notes: {
    kind: "notes",
    fields: "id itemId positionSec text createdAt updatedAt deletedAt itemTitleSi itemTitleEn",
  },
  logs: { kind: "listeningLogs", fields: "id itemId seconds day" },
  sittings: { kind: "meditationSessions", fields: "id itemId plannedSec actualSec endedAt day" },
  places: { kind: "playbackStates", fields: "itemId positionSec completed updatedAt kind" },
  reading: { kind: "readingPositions", fields: "itemId locator updatedAt" },
};
/** A list holds null where one of these was left out. */
const OPTIONAL_FIELDS = ["itemTitleSi", "itemTitleEn", "kind"];
const SYNC_STATUSES = ["synced", "queued", "rejected"];

const SETTINGS = ["hasOnboarded", "language", "wifiOnly", "reminderTime"];
const RENAMED: Record<string, string> = { heir: "mergeTarget" };
// Release 1 pulled past kinds of record that it did not know, so its cursor is dropped.
const DROPPED = ["since", "deleting"];

function namedRecord(fields: string, key: string, [status, ...values]: unknown[]): string {
  const named = fields
    .split(" ")
    .map((field, index) => [field, [key, ...values][index]] as const)
    .filter(([field, value]) => value !== null || !OPTIONAL_FIELDS.includes(field));
  return JSON.stringify({ record: Object.fromEntries(named), sync: SYNC_STATUSES[Number(status)] });
}

/** What replaces one entry of format 1, or null if it stays as it is. */
function convertEntry(fullKey: string, json: string): StoredEntry[] | null {
  const [owner, name = "", key = ""] = fullKey.split("/");
  if (SETTINGS.includes(name) || DROPPED.includes(name)) return [];
  if (name === "returnPoints" && isFormat1Offer(json)) return [];
  if (RENAMED[name]) return [[`${owner}/${RENAMED[name]}/${key}`, json]];

  const layout = RECORD_LISTS[name];
  const list = layout && parseJson(json);
  if (!layout || !Array.isArray(list)) return null;
  return [[`${owner}/${layout.kind}/${key}`, namedRecord(layout.fields, key, list)]];
}

function convertSettings(storage: CachedStorage): StoredEntry {
  const state = SETTINGS.map((name) => [name, parseJson(storage.get(`phone/${name}/value`))]);
  return ["phone/settings", JSON.stringify({ state: Object.fromEntries(state), version: 0 })];
}

/**
 * Converts format 1 to format 2. Old entries are removed only once the new ones are saved, and a
 * new entry is never overwritten, so after a kill or on a full phone it simply runs again.
 */
export async function migrateStorage(storage: CachedStorage): Promise<void> {
  if (storage.get(FORMAT_KEY) === FORMAT) return;

  const newEntries = [convertSettings(storage)];
  const oldKeys = new Set<string>();
  for (const key of storage.keys()) {
    const converted = convertEntry(key, storage.get(key) ?? "");
    if (converted === null) continue;
    newEntries.push(...converted, ...returnPointsFor(storage, key));
    oldKeys.add(key);
  }
  storage.write(newEntries.filter(([key]) => oldKeys.has(key) || storage.get(key) === undefined));
  for (const [key] of newEntries) oldKeys.delete(key);

  try {
    await storage.whenSaved();
    storage.remove(Array.from(oldKeys));
    await storage.whenSaved();
    storage.write([[FORMAT_KEY, FORMAT]]);
  } catch {
    // The phone is full. The app runs on the converted data in memory.
  }
}
