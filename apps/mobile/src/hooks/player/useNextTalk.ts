import { type ContentSummary, partAfter } from "@savana/core";
import { useQuery } from "@tanstack/react-query";
import { useStore } from "zustand";
import { downloadedParts } from "../../services/downloads/downloadsState";
import { seriesQuery } from "../../services/library/seriesQuery";
import { useAvailableItems, useDownloads } from "../downloads/useDownloads";
import { useUpNext } from "../listening/useUpNext";
import { useIsOnline } from "../useIsOnline";
import { useServices } from "../useServices";
import { usePlayerState } from "./usePlayer";
import { useTalkProgress } from "./useTalkProgress";

export interface NextTalk {
  item: ContentSummary;
  source: "upNext" | "series";
}

/** Offline, it is the next part that is downloaded. */
function usePartAfter(part: ContentSummary | undefined): ContentSummary | undefined {
  const seriesId = part?.seriesId ?? "";
  const { data: series } = useQuery({
    ...seriesQuery(useServices(), seriesId),
    enabled: seriesId !== "",
  });
  const downloaded = useDownloads((state) => downloadedParts(state, seriesId));
  const parts = useIsOnline() && series ? series.items : downloaded;
  return part && partAfter(parts, part.id);
}

/** What to offer once a talk is over: the first of Up next, or else its series' next part. */
export function useNextTalk(item: ContentSummary): NextTalk | undefined {
  const { isAtEnd } = useTalkProgress(item);
  const isCurrent = usePlayerState((state) => state.item?.id === item.id);
  const [queued] = useAvailableItems(useUpNext());
  const part = usePartAfter(isAtEnd ? item : undefined);
  if (isAtEnd && isCurrent && queued && item.kind !== "meditation") {
    return { item: queued, source: "upNext" };
  }
  return part && { item: part, source: "series" };
}

/**
 * The next part of the series that was heard last, once the part before it is over. `isLatest` says
 * that nothing else has been heard since.
 */
export function useNextPart(): { item: ContentSummary; isLatest: boolean } | undefined {
  const { all, underWay } = useStore(useServices().playback.continueListening.store);
  const last = all.find((talk) => talk.seriesId !== null);
  const isLoaded = usePlayerState(
    ({ item, positionSec }) => item?.id === last?.id && positionSec !== null,
  );
  const isOver = last !== undefined && !underWay.includes(last) && !isLoaded;
  const item = usePartAfter(isOver ? last : undefined);
  return item && { item, isLatest: last === all[0] };
}
