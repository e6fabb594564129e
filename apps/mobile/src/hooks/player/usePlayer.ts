import { type ContentSummary, shownPosition, type Speed } from "@savana/core";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { NextTalkSource } from "../../services/playback/nextTalk";
import {
  livePosition,
  type PlayerState,
  type PlayerStatus,
} from "../../services/playback/playerState";
import { startingSpeed } from "../../services/playback/speeds";
import { useServices } from "../useServices";
import { useRecord, useStoredValue } from "../useStored";

export function usePlayerState<Value>(select: (state: PlayerState) => Value): Value {
  return useStore(useServices().playback.player.store, select);
}

/** The talk in the mini player. */
export function useCurrentTalk(): ContentSummary | null {
  return usePlayerState((state) => state.item);
}

export interface TalkOffer {
  item: ContentSummary;
  source: NextTalkSource;
}

/** The next talk, once the current one is over. */
export function useNextTalkOffer(): TalkOffer | undefined {
  return useStore(
    useServices().playback.nextTalk.store,
    useShallow(({ item, source, isCurrentOver }) =>
      isCurrentOver && item ? { item, source } : undefined,
    ),
  );
}

/** Any talk but the current one is paused. */
export function useTalkStatus(itemId: string): PlayerStatus {
  return usePlayerState(({ item, status }) => (item?.id === itemId ? status : "paused"));
}

/** Changes every second while the talk plays, so use it only in the smallest component. */
export function usePosition(item: ContentSummary): number {
  const liveSec = usePlayerState((state) => livePosition(state, item.id));
  const saved = useRecord(useServices().records.playbackStates, item.id);
  return Math.floor(liveSec ?? shownPosition(saved?.positionSec ?? 0, item.durationSec ?? 0));
}

export function useSpeed(item: ContentSummary): Speed {
  const { speeds } = useServices().playback;
  const lastChosen = useStoredValue(speeds.lastChosen);
  return useStore(
    speeds.byItem.store,
    (byItem) => byItem[item.id] ?? startingSpeed(item, lastChosen),
  );
}
