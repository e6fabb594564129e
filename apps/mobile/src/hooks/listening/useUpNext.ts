import type { ContentSummary } from "@savana/core";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { QueueEnd } from "../../services/playback/upNext";
import type { Action } from "../action";
import { useCurrentTalk } from "../player/usePlayer";
import { useServices } from "../useServices";

export function useUpNext(): ContentSummary[] {
  const { upNext } = useServices().playback;
  return useStore(
    upNext.talks.store,
    useShallow(() => upNext.items()),
  );
}

/** The ways to queue an item. Only talks are queued, and never the one in the player. */
export function useQueueActions(item: ContentSummary): Action[] {
  const { t } = useTranslation();
  const { overlays, playback } = useServices();
  const isCurrent = useCurrentTalk()?.id === item.id;
  const isQueued = useStore(playback.upNext.talks.store, (talks) => item.id in talks);
  if (isCurrent || (item.kind !== "talk" && item.kind !== "short_talk")) return [];

  const add = (end: QueueEnd): void =>
    overlays.toast(t(playback.upNext.add(item, end) ? "upNext.added" : "upNext.full"));
  return [
    { icon: "playlist-play", label: t("upNext.playNext"), onPress: () => add("first") },
    isQueued
      ? {
          icon: "playlist-minus",
          label: t("upNext.remove"),
          onPress: () => playback.upNext.remove(item.id),
        }
      : { icon: "playlist-plus", label: t("upNext.add"), onPress: () => add("last") },
  ];
}
