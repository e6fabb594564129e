import type { RecordKind, SyncRecord, SyncRecords } from "./records";

/** The order in which PostgreSQL's "C" collation sorts text. */
function codePoints(text: string): number[] {
  return Array.from(text, (character) => character.codePointAt(0) ?? 0);
}

/** The later version. Equal stamps go by `tieBreak`, so that arrival order never decides. */
function later<Version extends { updatedAt: string }>(
  held: Version,
  incoming: Version,
  tieBreak: (version: Version) => number[],
): Version {
  if (held.updatedAt !== incoming.updatedAt) {
    return incoming.updatedAt > held.updatedAt ? incoming : held;
  }
  const heldRank = tieBreak(held);
  const differences = tieBreak(incoming).map((value, place) => value - (heldRank[place] ?? -1));
  return (differences.find((difference) => difference !== 0) ?? 0) > 0 ? incoming : held;
}

type MergeRules = {
  [Kind in RecordKind]: (held: SyncRecords[Kind], incoming: SyncRecords[Kind]) => SyncRecords[Kind];
};

const MERGE_RULES: MergeRules = {
  notes: (held, incoming) => {
    const { positionSec, text, updatedAt, deletedAt } = later(held, incoming, (note) => [
      note.deletedAt === null ? 0 : 1,
      note.positionSec,
      ...codePoints(note.text),
    ]);
    return { ...held, positionSec, text, updatedAt, deletedAt };
  },
  listeningLogs: (held, incoming) => ({
    ...held,
    seconds: Math.max(held.seconds, incoming.seconds),
  }),
  meditationSessions: (held, { actualSec, endedAt }) =>
    actualSec > held.actualSec ? { ...held, actualSec, endedAt } : held,
  playbackStates: (held, incoming) => ({
    ...later(held, incoming, (state) => [state.positionSec]),
    completed: held.completed || incoming.completed,
    kind: held.kind ?? incoming.kind,
  }),
  readingPositions: (held, incoming) =>
    later(held, incoming, (position) => codePoints(position.locator)),
};

/** What a record becomes when another version of it arrives. Merging twice changes nothing. */
export function mergeRecords<Kind extends RecordKind>(
  kind: Kind,
  held: SyncRecords[Kind] | undefined,
  incoming: SyncRecords[Kind],
): SyncRecords[Kind] {
  return held ? MERGE_RULES[kind](held, incoming) : incoming;
}

const STAMPS = ["createdAt", "updatedAt", "deletedAt", "endedAt"];

/** Without this, one write from a phone whose clock runs ahead would beat every later one. */
export function cutFutureStamps<Version extends SyncRecord>(record: Version, now: string): Version {
  const cuts = Object.entries(record)
    .filter(([field, value]) => STAMPS.includes(field) && typeof value === "string" && value > now)
    .map(([field]) => [field, now] as const);
  return { ...record, ...Object.fromEntries(cuts) };
}
