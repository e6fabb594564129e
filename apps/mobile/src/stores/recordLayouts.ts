import type { RecordKind, SyncRecords } from "@savana/core";

/** How one kind of record is stored. */
export interface RecordLayout<Value> {
  name: string;
  keyField: keyof Value;
  /** The order that the other fields are stored in. It never changes. */
  fields: (keyof Value)[];
  /** Stored after those. A field that a later release adds goes at the end. */
  optionalFields?: (keyof Value)[];
  isHistory?: boolean;
}

export const LAYOUTS: { [Kind in RecordKind]: RecordLayout<SyncRecords[Kind]> } = {
  notes: {
    name: "notes",
    keyField: "id",
    fields: ["itemId", "positionSec", "text", "createdAt", "updatedAt", "deletedAt"],
    optionalFields: ["itemTitleSi", "itemTitleEn"],
    isHistory: true,
  },
  listeningLogs: {
    name: "logs",
    keyField: "id",
    fields: ["itemId", "seconds", "day"],
    isHistory: true,
  },
  meditationSessions: {
    name: "sittings",
    keyField: "id",
    fields: ["itemId", "plannedSec", "actualSec", "endedAt", "day"],
    isHistory: true,
  },
  playbackStates: {
    name: "places",
    keyField: "itemId",
    fields: ["positionSec", "completed", "updatedAt"],
    optionalFields: ["kind"],
  },
  readingPositions: { name: "reading", keyField: "itemId", fields: ["locator", "updatedAt"] },
  returnPoints: {
    name: "points",
    keyField: "id",
    fields: ["itemId", "positionSec", "reason", "cleared", "updatedAt"],
  },
  favourites: { name: "favourites", keyField: "itemId", fields: ["isFavourite", "updatedAt"] },
  sadhuMarks: {
    name: "sadhu",
    keyField: "itemId",
    fields: ["positionSec", "isMarked", "updatedAt"],
  },
};
