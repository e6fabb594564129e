import type { ContentSummary } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useFavouriteAction, useIsFavourite } from "../../hooks/listening/useFavourites";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";

/** The heart on the Player. */
export function FavouriteButton({ item }: { item: ContentSummary }): ReactNode {
  const isFavourite = useIsFavourite(item.id);
  return (
    <IconButton
      {...useFavouriteAction(item)}
      variant="overScene"
      icon={isFavourite ? "heart" : "heart-outline"}
      iconSize={22}
      tone={isFavourite ? "accent" : undefined}
    />
  );
}

/** The small heart on a favourite's row. */
export function FavouriteMark({ itemId }: { itemId: string }): ReactNode {
  const { t } = useTranslation();
  if (!useIsFavourite(itemId)) return null;
  return <Icon name="heart" size={16} tone="accentIcon" label={t("favourites.mark")} />;
}
