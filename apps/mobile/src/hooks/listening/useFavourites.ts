import type { ContentSummary } from "@savana/core";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { Action } from "../action";
import { useServices } from "../useServices";
import { useRecord, useRecords } from "../useStored";

/** The latest first. */
export function useFavouriteIds(): string[] {
  const records = useRecords(useServices().records.favourites);
  return useMemo(
    () =>
      records
        .filter(({ isFavourite }) => isFavourite)
        .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt))
        .map(({ itemId }) => itemId),
    [records],
  );
}

export function useIsFavourite(itemId: string): boolean {
  return useRecord(useServices().records.favourites, itemId)?.isFavourite ?? false;
}

export function useFavouriteAction(item: ContentSummary): Action {
  const { t } = useTranslation();
  const { device, favourites } = useServices();
  const isFavourite = useIsFavourite(item.id);
  return {
    icon: isFavourite ? "heart-off-outline" : "heart-outline",
    label: t(isFavourite ? "favourites.remove" : "favourites.add"),
    onPress() {
      device.tapLightly();
      favourites.set(item.id, !isFavourite);
    },
  };
}
