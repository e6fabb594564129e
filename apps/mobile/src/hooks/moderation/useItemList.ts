import { type ModerationItem, moderationPageSchema } from "@savana/core";
import { fetchItemList, type ItemListName } from "../../services/api/moderationApi";
import { moderationKeys } from "../../services/moderation/queryKeys";
import type { PagedItems } from "../usePagedQuery";
import { useServices } from "../useServices";
import { useModerationList } from "./useModerationList";

export function useItemList(name: ItemListName): PagedItems<ModerationItem> {
  const { cache } = useServices().community;
  return useModerationList(moderationKeys.itemList(name), moderationPageSchema, (api, cursor) => {
    // The count stands right above the queue, so the two must agree.
    if (name === "waiting" && !cursor) cache.refresh(moderationKeys.waitingCount);
    return fetchItemList(api, name, cursor);
  });
}
