import type { ModerationItem } from "@savana/core";
import type { ReactNode } from "react";
import { useItemList } from "../../hooks/moderation/useModerationList";
import type { ItemListName } from "../../services/api/moderationApi";
import { PagedList } from "../common/PagedList";
import { CardSkeleton } from "./CardSkeleton";
import { EmptyList } from "./EmptyList";
import { ItemCard } from "./ItemCard";

function belongsIn(name: ItemListName, item: ModerationItem): boolean {
  return name === "waiting" ? item.waitingSince !== null : item.status === name;
}

export function ItemList({ name }: { name: ItemListName }): ReactNode {
  const list = useItemList(name);
  return (
    <PagedList
      list={list}
      skeleton={<CardSkeleton />}
      empty={<EmptyList name={name} />}
      keyExtractor={({ targetType, targetId }) => `${targetType}/${targetId}`}
      renderItem={({ item }) => <ItemCard item={item} isJustDecided={!belongsIn(name, item)} />}
    />
  );
}
