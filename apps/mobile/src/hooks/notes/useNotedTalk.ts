import type { ContentSummary } from "@savana/core";
import { useQuery } from "@tanstack/react-query";
import { hasStatus } from "../../services/api/apiError";
import { notedTalkQuery } from "../../services/notes/notedTalk";
import { useIsOnline } from "../useIsOnline";
import { useServices } from "../useServices";
import { useSettledValue } from "../useSettledValue";

interface NotedTalk {
  talk: ContentSummary | undefined;
  isUnpublished: boolean;
}

/** What is known of the talk that a note was written on. */
export function useNotedTalk(itemId: string): NotedTalk {
  const { api, downloads, playback } = useServices();
  const isOnline = useIsOnline();
  // A recycled row that only flies past in a scroll spends none of the listener's data.
  const isAtRest = useSettledValue(itemId) === itemId;
  const { data, error } = useQuery({
    ...notedTalkQuery(api, itemId),
    enabled: isOnline && isAtRest,
  });
  return {
    talk: data ?? downloads.downloadedItem(itemId) ?? playback.recentTalks.get(itemId),
    isUnpublished: hasStatus(error, 404),
  };
}
