import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useAvailableItems } from "../../hooks/downloads/useDownloads";
import { useItemsById } from "../../hooks/library/useItemsById";
import { useFavouriteIds } from "../../hooks/listening/useFavourites";
import { Shelf } from "../common/Shelf";
import { TalkCard } from "./TalkCard";

const CARDS_SHOWN = 12;

export function FavouritesShelf(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ids = useFavouriteIds();
  const { items } = useItemsById(useMemo(() => ids.slice(0, CARDS_SHOWN), [ids]));
  const favourites = useAvailableItems(items);
  if (favourites.length === 0) return null;
  return (
    <Shelf title={t("favourites.title")} onSeeAll={() => navigation.navigate("Favourites")}>
      {favourites.map((item) => (
        <TalkCard key={item.id} item={item} />
      ))}
    </Shelf>
  );
}
