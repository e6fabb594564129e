import { type ContentSummary, isNearEnd, toMinutes } from "@savana/core";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { livePosition } from "../../services/playback/playerState";
import { startingSpeed } from "../../services/playback/speeds";
import { useServices } from "../useServices";
import { useRecord, useStoredValue } from "../useStored";
import { usePlayerState, useSpeed } from "./usePlayer";

export interface TalkProgress {
  /** It has been heard to its end once. A second listen may be under way. */
  isCompleted: boolean;
  /** Play goes on from the middle. */
  isUnderWay: boolean;
  /** Play starts it again. */
  isAtEnd: boolean;
  fraction: number;
  /** How long Play would take to reach the end, at the talk's speed. */
  secondsLeft: number;
  /** "24 min left" while it is under way, and otherwise its length. */
  label: string;
}

/** What Play would do with a talk. It follows the saved position, so it changes every ten seconds. */
export function useTalkProgress(item: ContentSummary): TalkProgress {
  const { t } = useTranslation();
  const durationSec = item.durationSec ?? 0;
  const saved = useRecord(useServices().records.playbackStates, item.id);
  const savedSec = Math.min(saved?.positionSec ?? 0, durationSec);
  // From 95% on a talk starts again, unless it is still loaded or has been started again already.
  const resumeSec = usePlayerState((state) =>
    isNearEnd(savedSec, durationSec) ? livePosition(state, item.id) : savedSec,
  );
  const isUnderWay = resumeSec !== undefined && resumeSec > 0;
  const secondsLeft = (durationSec - (resumeSec ?? 0)) / useSpeed(item);
  return {
    isCompleted: saved?.completed ?? false,
    isUnderWay,
    isAtEnd: resumeSec === undefined,
    fraction: (resumeSec ?? durationSec) / (durationSec || 1),
    secondsLeft,
    label: isUnderWay
      ? t("common.minutesLeft", { count: toMinutes(secondsLeft) })
      : t("common.minutes", { count: toMinutes(durationSec) }),
  };
}

/** How long several talks would take, each from its saved position and at its own speed. */
export function useSecondsLeft(items: ContentSummary[]): number {
  const { playback, records } = useServices();
  const speeds = useStore(playback.speeds.byItem.store);
  const lastChosen = useStoredValue(playback.speeds.lastChosen);
  return useStore(records.playbackStates.store, (entries) =>
    items.reduce((sum, item) => {
      const durationSec = item.durationSec ?? 0;
      const savedSec = entries[item.id]?.record.positionSec ?? 0;
      const leftSec = isNearEnd(savedSec, durationSec) ? durationSec : durationSec - savedSec;
      return sum + leftSec / (speeds[item.id] ?? startingSpeed(item, lastChosen));
    }, 0),
  );
}
