import { type Milestone, MILESTONES } from "@savana/core";
import { useSyncExternalStore } from "react";
import { useStore } from "zustand";
import { isSounding } from "../../services/playback/playerState";
import { useSitting } from "../meditation/useSitting";
import { useServices } from "../useServices";
import { useStoredValue } from "../useStored";

/** The next award to announce, once someone is looking and is not meditating. */
export function useMilestoneToShow(): Milestone | undefined {
  const { device, overlays, playback, practice } = useServices();
  const { onForegroundChange, isForeground } = device.lifecycle;
  const unseen = useStoredValue(practice.awards.unseen);
  const reasonsToWait = [
    !useSyncExternalStore(onForegroundChange, isForeground),
    useSitting(({ status }) => status !== "over"),
    useStore(practice.awards.isHeldBack),
    useStore(
      playback.player.store,
      ({ item, status }) => item?.kind === "meditation" && isSounding(status),
    ),
    useStore(overlays.store, ({ question }) => question !== null),
  ];
  if (reasonsToWait.includes(true)) return undefined;
  return MILESTONES.find(({ code }) => unseen.includes(code));
}
