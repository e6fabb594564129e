import { type ContentSummary, livePointsOf, pointsToOffer, type ReturnPoint } from "@savana/core";
import { useMemo } from "react";
import { useServices } from "../useServices";
import { useRecords } from "../useStored";
import { usePosition } from "./usePlayer";

/** The positions to offer going back to, the latest first. */
export function useReturnPoints(item: ContentSummary): ReturnPoint[] {
  const all = useRecords(useServices().records.returnPoints);
  const points = useMemo(() => livePointsOf(all, item.id), [all, item.id]);
  return pointsToOffer(points, usePosition(item), item.durationSec ?? 0);
}
