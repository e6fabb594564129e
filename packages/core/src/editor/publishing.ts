import { type ContentItem, isAudioKind } from "../content/schemas";
import { isUnreadableSinhala } from "./oldFonts";

export const PUBLISHING_GAPS = ["title", "speaker", "audio", "body", "sinhalaLetters"] as const;
export type PublishingGap = (typeof PUBLISHING_GAPS)[number];

export type Publishable = Pick<
  ContentItem,
  "kind" | "titleSi" | "titleEn" | "speaker" | "bodySi" | "bodyEn" | "mediaKey"
>;

function isFilled(text: string | null): text is string {
  return text !== null && /\S/.test(text);
}

/** What keeps an item from being published. One language is enough: the other falls back to it. */
export function publishingGaps(item: Publishable): PublishingGap[] {
  const isAudio = isAudioKind(item.kind);
  const isOpen: Record<PublishingGap, boolean> = {
    title: !isFilled(item.titleSi) && !isFilled(item.titleEn),
    speaker: isAudio && !isFilled(item.speaker),
    audio: isAudio && item.mediaKey === null,
    body: !isAudio && !isFilled(item.bodySi) && !isFilled(item.bodyEn),
    sinhalaLetters: !isAudio && isUnreadableSinhala(item.bodySi),
  };
  return PUBLISHING_GAPS.filter((gap) => isOpen[gap]);
}
