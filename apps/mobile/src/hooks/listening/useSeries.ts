import { type Series, seriesSchema } from "@savana/core";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { fetchSeries } from "../../services/api/contentApi";
import { withDownloadedMedia } from "../../services/downloads/downloadsState";
import { useServices } from "../useServices";

export function useSeries(seriesId: string): UseQueryResult<Series> {
  const { api, downloads, savedQueries } = useServices();
  return useQuery({
    ...savedQueries.options(["content", "series", seriesId], seriesSchema),
    queryFn: () => fetchSeries(api, seriesId),
    select: (series) => ({
      ...series,
      items: series.items.map((item) => withDownloadedMedia(downloads.state, item)),
    }),
  });
}
