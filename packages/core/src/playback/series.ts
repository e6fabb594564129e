import { type ContentSummary, isAudioKind } from "../content/schemas";
import type { PlaybackState } from "../sync/records";

export function hasOneTeacher(items: ContentSummary[]): boolean {
  return new Set(items.map((item) => item.speaker)).size === 1;
}

export interface SeriesProgress {
  talkCount: number;
  finishedCount: number;
  totalSec: number;
  heardSec: number;
  /** The first unfinished talk from the one heard last on, or else from the start. */
  next: ContentSummary | undefined;
}

export function seriesProgress(
  items: ContentSummary[],
  stateOf: (itemId: string) => PlaybackState | undefined,
): SeriesProgress {
  const talks = items
    .filter((item) => isAudioKind(item.kind))
    .map((item) => {
      const { completed = false, positionSec = 0, updatedAt = "" } = stateOf(item.id) ?? {};
      const durationSec = item.durationSec ?? 0;
      const heardSec = completed ? durationSec : Math.min(positionSec, durationSec);
      return { item, completed, updatedAt, durationSec, heardSec };
    });
  const lastHeardAt = talks
    .map((talk) => talk.updatedAt)
    .sort()
    .pop();
  const fromLastHeard = talks.slice(talks.findIndex((talk) => talk.updatedAt === lastHeardAt));
  return {
    talkCount: talks.length,
    finishedCount: talks.filter((talk) => talk.completed).length,
    totalSec: talks.reduce((sum, talk) => sum + talk.durationSec, 0),
    heardSec: talks.reduce((sum, talk) => sum + talk.heardSec, 0),
    next: [...fromLastHeard, ...talks].find((talk) => !talk.completed)?.item,
  };
}

/** The recording that follows a part, among a series' items in their order. */
export function partAfter(items: ContentSummary[], itemId: string): ContentSummary | undefined {
  const parts = items.filter(({ kind }) => isAudioKind(kind));
  return parts.find((_part, index) => parts[index - 1]?.id === itemId);
}
