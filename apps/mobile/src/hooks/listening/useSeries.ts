import type { Series } from "@savana/core";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { withDownloadedMedia } from "../../services/downloads/downloadsState";
import { seriesQuery } from "../../services/library/seriesQuery";
import { useServices } from "../useServices";

export function useSeries(seriesId: string): UseQueryResult<Series> {
  const services = useServices();
  return useQuery({
    ...seriesQuery(services, seriesId),
    select: (series) => ({
      ...series,
      items: series.items.map((item) => withDownloadedMedia(services.downloads.state, item)),
    }),
  });
}
