import type { ContentSummary, Speed } from "@savana/core";
import { useStore } from "zustand";
import type { PlayerStatus } from "../../services/playback/talkSession";
import { useServices } from "../useServices";

/** The talk in the mini player. */
export function useCurrentTalk(): ContentSummary | null {
  return useStore(useServices().playback.player.store, (nowPlaying) => nowPlaying.item);
}

/** Any talk but the current one is paused. */
export function useTalkStatus(itemId: string): PlayerStatus {
  const { store } = useServices().playback.player;
  return useStore(store, ({ item, status }) => (item?.id === itemId ? status : "paused"));
}

/** Changes every second while the talk plays, so use it only in the smallest component. */
export function usePosition(item: ContentSummary): number {
  const { playback, records } = useServices();
  const read = (): number => Math.floor(playback.player.positionOf(item));
  useStore(records.playbackStates.store, read);
  useStore(playback.player.store, read);
  useStore(playback.player.cue, read);
  return useStore(playback.player.ticks, read);
}

export function useSpeed(item: ContentSummary): Speed {
  const { speeds } = useServices().playback;
  useStore(speeds.lastChosen.store, () => speeds.of(item));
  return useStore(speeds.byItem.store, () => speeds.of(item));
}
