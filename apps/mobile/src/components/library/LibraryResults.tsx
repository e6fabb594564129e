import type { ContentSummary } from "@savana/core";
import type { FlashListRef } from "@shopify/flash-list";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useLibrary } from "../../hooks/library/useLibrary";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { LibraryFilter } from "../../services/library/offlineLibrary";
import { EmptyState } from "../common/EmptyState";
import { OfflineBanner } from "../common/OfflineBanner";
import { PagedList } from "../common/PagedList";
import { ItemRow } from "./ItemRow";
import { NothingDownloaded } from "./NothingDownloaded";
import { NothingPublished } from "./NothingPublished";

interface LibraryResultsProps {
  filter: LibraryFilter;
  onClearFilters(): void;
}

/** While a new search or topic loads, the rows from before it stay, dimmed. */
export function LibraryResults({ filter, onClearFilters }: LibraryResultsProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const list = useLibrary(filter);
  const isNarrowed = Boolean(filter.q ?? filter.topic);

  const [shown, setShown] = useState(list.items);
  if (list.items && list.items !== shown) setShown(list.items);
  // Once the filters are cleared, an empty result would read as an empty library.
  const canStandIn = shown !== undefined && (shown.length > 0 || isNarrowed);
  const isStale = !list.items && !list.error && canStandIn;

  const rows = useRef<FlashListRef<ContentSummary>>(null);
  useEffect(() => {
    rows.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter.q, filter.topic]);

  const noMatches = (
    <EmptyState
      scene="lotus"
      title={t("library.noMatches")}
      message={t("library.noMatchesHint")}
      action={{ label: t("filter.clear"), onPress: onClearFilters }}
    />
  );
  const nothing = isOnline ? (
    <NothingPublished onCheckAgain={list.refresh} />
  ) : (
    <NothingDownloaded kind={filter.kind} />
  );

  return (
    <View aria-busy={isStale} className="flex-1" style={{ opacity: isStale ? 0.5 : 1 }}>
      <PagedList
        ref={rows}
        list={isStale ? { ...list, items: shown } : list}
        empty={isNarrowed ? noMatches : nothing}
        ListHeaderComponent={<OfflineBanner message={t("library.offline")} />}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <ItemRow item={item} />}
      />
    </View>
  );
}
