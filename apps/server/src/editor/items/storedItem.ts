import { randomUUID } from "node:crypto";
import {
  BLANK_ITEM_FIELDS,
  type ContentKind,
  type ContentStatus,
  type EditorItem,
  isAudioKind,
  type ItemChange,
  type ItemFields,
  type PublishingGap,
  publishingGaps,
} from "@savana/core";
import { invalidInput, Refusal } from "../../http/refusal";

/** What an editor's work can change in a row of content_items. */
export type StoredItem = ItemFields &
  Pick<
    EditorItem,
    | "id"
    | "status"
    | "publishedAt"
    | "scheduledFor"
    | "mediaKey"
    | "mediaBytes"
    | "durationSec"
    | "coverKey"
    | "version"
  >;

const GAP_FIELDS: Record<PublishingGap, (keyof StoredItem)[]> = {
  title: ["titleSi", "titleEn"],
  speaker: ["speaker"],
  audio: ["mediaKey"],
  body: ["bodySi", "bodyEn"],
  sinhalaLetters: ["bodySi"],
};

export class NotPublishable extends Refusal {
  constructor(readonly gaps: PublishingGap[]) {
    const problems = gaps.flatMap((gap) => {
      const problem = gap === "sinhalaLetters" ? "invalid" : "required";
      return GAP_FIELDS[gap].map((field) => [field, problem] as const);
    });
    super(422, {
      code: "not_publishable",
      message: `A published item needs: ${gaps.join(", ")}.`,
      fields: Object.fromEntries(problems),
    });
  }
}

export function blankItem(kind: ContentKind, id: string = randomUUID()): StoredItem {
  return {
    ...BLANK_ITEM_FIELDS,
    id,
    kind,
    status: "draft",
    publishedAt: null,
    scheduledFor: null,
    mediaKey: null,
    mediaBytes: null,
    durationSec: null,
    coverKey: null,
    version: 0,
  };
}

/** An item keeps the moment it was first published, so that publishing again does not move it. */
function publishedAtAfter(
  item: StoredItem,
  status: ContentStatus,
  wanted?: string | null,
): string | null {
  if (status !== "published" && item.publishedAt === null) return null;
  return wanted ?? item.publishedAt ?? new Date().toISOString();
}

function scheduledForAfter(item: StoredItem, { status, scheduledFor }: ItemChange): string | null {
  if (scheduledFor === undefined) return status ? null : item.scheduledFor;
  const isPublished = (status ?? item.status) === "published";
  if (scheduledFor && (isPublished || scheduledFor <= new Date().toISOString())) {
    throw invalidInput({ scheduledFor: "invalid" });
  }
  return scheduledFor;
}

/** The item as a change leaves it, apart from its files. Refuses a change that breaks a rule. */
export function applyChange(item: StoredItem, change: ItemChange): StoredItem {
  const { mediaKey: _mediaKey, durationSec: _durationSec, ...fields } = change;
  const changed = {
    ...item,
    ...fields,
    publishedAt: publishedAtAfter(item, change.status ?? item.status, change.publishedAt),
    scheduledFor: scheduledForAfter(item, change),
    version: item.version + 1,
  };
  if (isAudioKind(changed.kind) !== isAudioKind(item.kind)) throw invalidInput({ kind: "invalid" });

  const gaps =
    changed.status === "published" || changed.scheduledFor ? publishingGaps(changed) : [];
  // An item published under older rules can still be edited, so it cannot block a whole import.
  const oldGaps = gaps.length > 0 && item.status === "published" ? publishingGaps(item) : [];
  if (gaps.some((gap) => !oldGaps.includes(gap))) throw new NotPublishable(gaps);
  return changed;
}
