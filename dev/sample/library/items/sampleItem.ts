import type { ContentKind, ContentStatus, Language } from "@savana/core";
import type { SPEAKERS, TOPICS } from "../labels";

/** An item's key in `SAMPLE_ITEMS` names its files in texts/, covers/ and audio/clips/. */
export interface SampleItem {
  /** Its last six digits also decide the scene shown for an item that has no cover. */
  id: string;
  kind: ContentKind;
  /** Published, unless given. */
  status?: ContentStatus;
  titleEn?: string;
  titleSi?: string;
  descriptionEn?: string;
  descriptionSi?: string;
  speaker: keyof typeof SPEAKERS;
  topics: (keyof typeof TOPICS)[];
  daysAgo: number;
  /** Its place in the Rains retreat. */
  seriesPosition?: number;
  hasCover?: boolean;
  recording?: Recording;
}

export interface Recording {
  language: Language;
  durationSec: number;
}
