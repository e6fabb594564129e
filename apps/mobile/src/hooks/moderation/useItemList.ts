import { type ModerationItem, moderationPageSchema } from "@savana/core";
import { useEffect } from "react";
import { fetchItemList, type ItemListName } from "../../services/api/moderationApi";
import { moderationKeys } from "../../services/moderation/queryKeys";
import type { PagedItems } from "../usePagedQuery";
import { useServices } from "../useServices";
import { useModerationList } from "./useModerationList";

export function useItemList(name: ItemListName): PagedItems<ModerationItem> {
  const { cache } = useServices().community;
  const queryKey = moderationKeys.itemList(name);
  const list = useModerationList(queryKey, moderationPageSchema, (api, cursor) =>
    fetchItemList(api, name, cursor),
  );

  // The waiting count stands right above the list, so a visit or a pull renews both.
  useEffect(() => cache.refresh(moderationKeys.waitingCount), [cache]);
  return {
    ...list,
    refresh() {
      cache.refresh(moderationKeys.waitingCount);
      return list.refresh();
    },
  };
}
