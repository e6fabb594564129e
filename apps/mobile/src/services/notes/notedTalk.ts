import type { ContentSummary } from "@savana/core";
import type { FetchQueryOptions, QueryClient } from "@tanstack/react-query";
import type { ApiClient } from "../api/apiClient";
import { unreachable } from "../api/apiError";
import { fetchContentItem } from "../api/contentApi";
import type { Connection } from "../connection";
import type { Downloads } from "../downloads/downloads";
import type { Playback } from "../playback/playback";
import { isSounding } from "../playback/playerState";

const FRESH_MS = 10 * 60_000;

/** Not saved on the phone, where a long list of talks would crowd out the other screens' replies. */
export function notedTalkQuery(api: ApiClient, itemId: string): FetchQueryOptions<ContentSummary> {
  return {
    queryKey: ["notes", "talk", itemId],
    queryFn: () => fetchContentItem(api, itemId),
    staleTime: FRESH_MS,
  };
}

interface Dependencies {
  api: ApiClient;
  connection: Connection;
  downloads: Downloads;
  playback: Playback;
  queryClient: QueryClient;
}

/** Fails when the talk cannot be heard now, so that a tap on its note disturbs nothing. */
export async function findPlayableTalk(
  { api, connection, downloads, playback, queryClient }: Dependencies,
  itemId: string,
): Promise<ContentSummary> {
  const { item, status } = playback.player.store.getState();
  if (item?.id === itemId && isSounding(status)) return item;

  const downloaded = downloads.downloadedItem(itemId);
  if (downloaded) return downloaded;

  if (!connection.isOnline) throw unreachable();
  return queryClient.fetchQuery(notedTalkQuery(api, itemId));
}
