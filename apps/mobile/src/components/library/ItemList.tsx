import { type ContentSummary, yearOf } from "@savana/core";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { ScrollViewProps } from "react-native";
import { type Filters, type Scope, useFilters } from "../../hooks/library/useFilters";
import { useLibrary } from "../../hooks/library/useLibrary";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { EmptyState } from "../common/EmptyState";
import { OfflineBanner } from "../common/OfflineBanner";
import { PagedList } from "../common/PagedList";
import { Subheading } from "../common/SectionHeading";
import { BookCard } from "./BookCard";
import { FilterBar } from "./FilterBar";
import { ItemRow } from "./ItemRow";
import { EmptyLibrary } from "./EmptyLibrary";

function NoItems({ filters, onRefresh }: { filters: Filters; onRefresh(): unknown }): ReactNode {
  const { t } = useTranslation();
  if (filters.hasChoices) {
    return (
      <EmptyState
        scene="lotus"
        title={t("library.noMatches")}
        message={t("filter.noMatchesHint")}
        action={{ label: t("filter.clear"), onPress: filters.clear }}
      />
    );
  }
  return <EmptyLibrary kind={filters.filter.kind} onCheckAgain={onRefresh} />;
}

interface ItemListProps extends Pick<ScrollViewProps, "onScroll"> {
  scope: Scope;
  /** Stands above the filters, and scrolls away with the list. */
  header: ReactNode;
}

/** The items of one kind, with their count and filters. A teacher's are headed by their years. */
export function ItemList({ scope, header, onScroll }: ItemListProps): ReactNode {
  const { t } = useTranslation();
  const filters = useFilters(scope);
  const list = useLibrary(filters.filter);
  const isGrid = !useIsTextLarge() && scope.kind === "book";
  const { order = "newest" } = filters.filter;
  const hasYearHeadings = !scope.year && (order === "newest" || order === "oldest");

  function renderItem({ item, index }: { item: ContentSummary; index: number }): ReactElement {
    if (isGrid)
      return <BookCard book={item} className={index % 2 ? "pl-2 pr-gutter" : "pl-gutter pr-2"} />;
    if (!scope.speaker) return <ItemRow item={item} />;
    const previous = list.items?.[index - 1];
    const startsYear = !previous || yearOf(previous) !== yearOf(item);
    return (
      <>
        {hasYearHeadings && startsYear && <Subheading title={String(yearOf(item))} />}
        <ItemRow item={item} byline="series" />
      </>
    );
  }

  return (
    <PagedList
      list={list}
      numColumns={isGrid ? 2 : 1}
      onScroll={onScroll}
      empty={<NoItems filters={filters} onRefresh={list.refresh} />}
      ListHeaderComponent={
        <>
          {header}
          {(filters.hasChoices || list.items?.length !== 0) && (
            <>
              <OfflineBanner message={t("library.offline")} />
              <FilterBar filters={filters} />
            </>
          )}
        </>
      }
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
    />
  );
}
