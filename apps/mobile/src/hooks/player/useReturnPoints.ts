import { type ContentSummary, livePointsOf, pointsToOffer, type ReturnPoint } from "@savana/core";
import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { livePosition } from "../../services/playback/playerState";
import { useServices } from "../useServices";
import { useRecord, useRecords } from "../useStored";
import { usePlayerState } from "./usePlayer";

/** The positions to offer going back to, the latest first. */
export function useReturnPoints({ id, durationSec }: ContentSummary): ReturnPoint[] {
  const { records } = useServices();
  const all = useRecords(records.returnPoints);
  const points = useMemo(() => livePointsOf(all, id), [all, id]);
  const savedSec = useRecord(records.playbackStates, id)?.positionSec ?? 0;
  return usePlayerState(
    useShallow((state) =>
      pointsToOffer(points, livePosition(state, id) ?? savedSec, durationSec ?? 0),
    ),
  );
}
