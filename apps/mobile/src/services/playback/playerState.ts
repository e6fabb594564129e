import type { ContentSummary } from "@savana/core";

export type PlayerStatus = "paused" | "buffering" | "playing" | "failed" | "ended";

/** The exact second at which Play will start a talk. */
export interface Cue {
  itemId: string;
  positionSec: number;
  /** A seek is saved at once. A link's moment is saved only if it is played. */
  source: "seek" | "link";
}

export interface PlayerState {
  /** The talk in the mini player. */
  item: ContentSummary | null;
  status: PlayerStatus;
  /** Where its audio is. Null when Play must load it from the saved position. */
  positionSec: number | null;
  cue: Cue | null;
}

export function isSounding(status: PlayerStatus): boolean {
  return status === "playing" || status === "buffering";
}

export function cuedPosition({ cue }: PlayerState, itemId: string): number | undefined {
  return cue?.itemId === itemId ? cue.positionSec : undefined;
}

/** The second at which a talk plays or would go on. Undefined when its saved position decides. */
export function livePosition(state: PlayerState, itemId: string): number | undefined {
  const audioSec = state.item?.id === itemId ? state.positionSec : null;
  return cuedPosition(state, itemId) ?? audioSec ?? undefined;
}
