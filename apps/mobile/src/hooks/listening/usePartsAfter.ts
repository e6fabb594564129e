import { type ContentSummary, partAfter } from "@savana/core";
import { useQueries } from "@tanstack/react-query";
import { downloadedParts } from "../../services/downloads/downloadsState";
import { seriesQuery } from "../../services/library/seriesQuery";
import { useDownloads } from "../downloads/useDownloads";
import { useIsOnline } from "../useIsOnline";
import { useServices } from "../useServices";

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
