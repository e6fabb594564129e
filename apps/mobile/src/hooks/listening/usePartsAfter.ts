import { type ContentSummary, partAfter } from "@savana/core";
import { useQueries } from "@tanstack/react-query";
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

/** The next part of each talk's series, if it has one. Offline, the next that is downloaded. */
export function usePartsAfter(talks: ContentSummary[]): ContentSummary[] {
  const services = useServices();
  const isOnline = useIsOnline();
  const parts = talks.flatMap(({ id, seriesId }) => (seriesId ? { id, seriesId } : []));
  const replies = useQueries({
    queries: parts.map(({ seriesId }) => seriesQuery(services, seriesId)),
  });
  return useDownloads((downloads) =>
    parts.flatMap(({ id, seriesId }, index) => {
      const streamable = isOnline ? replies[index]?.data?.items : undefined;
      return partAfter(streamable ?? downloadedParts(downloads, seriesId), id) ?? [];
    }),
  );
}

/** What to offer once a talk is over: the first of Up next, or else its series' next part. */
export function useNextTalk(item: ContentSummary): NextTalk | undefined {
  const { isAtEnd } = useTalkProgress(item);
  const isCurrent = usePlayerState((state) => state.item?.id === item.id);
  const [queued] = useAvailableItems(useUpNext());
  const [part] = usePartsAfter(isAtEnd ? [item] : []);
  if (isAtEnd && isCurrent && queued && item.kind !== "meditation") {
    return { item: queued, source: "upNext" };
  }
  return part && { item: part, source: "series" };
}
