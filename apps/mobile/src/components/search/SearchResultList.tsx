import { type ContentKind, type ContentSummary, ITEMS_PER_SEARCH_GROUP } from "@savana/core";
import { Fragment, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useLibrary } from "../../hooks/library/useLibrary";
import { type Found, useSearch } from "../../hooks/library/useSearch";
import { EmptyState } from "../common/EmptyState";
import { ErrorState } from "../common/ErrorState";
import { PagedList } from "../common/PagedList";
import { SectionHeading } from "../common/SectionHeading";
import { SkeletonRows } from "../common/SkeletonRows";
import { Text } from "../common/Text";
import { SeriesRow, TeacherRow } from "../library/BrowseRows";
import { ItemRow } from "../library/ItemRow";
import { PillRow } from "../library/PillRow";

interface Section {
  title: string;
  count: number;
  /** A kind's section holds only its first rows. The others are fetched when it is opened. */
  kind?: ContentKind;
  rows: ReactNode[];
}

function FoundItem({ item }: { item: ContentSummary }): ReactNode {
  return <ItemRow item={item} byline={item.seriesId ? "series" : "teacher"} />;
}

function useSections({ teachers, series, groups }: Found): Section[] {
  const { t } = useTranslation();
  const sections: Section[] = [
    {
      title: t("library.facets.teachers"),
      count: teachers.length,
      rows: teachers.map((teacher) => <TeacherRow key={teacher.name} teacher={teacher} />),
    },
    {
      title: t("library.facets.series"),
      count: series.length,
      rows: series.map((each) => <SeriesRow key={each.id} series={each} />),
    },
    ...groups.map(({ kind, count, items }) => ({
      title: t(`library.kinds.${kind}`),
      count,
      kind,
      rows: items.map((item) => <FoundItem key={item.id} item={item} />),
    })),
  ];
  return sections.filter(({ count }) => count > 0);
}

function Page({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="pb-4"
    >
      {children}
    </ScrollView>
  );
}

function NoMatches(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState scene="lotus" title={t("library.noMatches")} message={t("library.noMatchesHint")} />
  );
}

function NearMatches({ found }: { found: Found }): ReactNode {
  const { t } = useTranslation();
  const rows = [
    ...useSections(found).flatMap((section) => section.rows.slice(0, ITEMS_PER_SEARCH_GROUP)),
    ...found.nearMatches.map((item) => <FoundItem key={item.id} item={item} />),
  ];
  if (rows.length === 0) return <NoMatches />;
  return (
    <>
      <SectionHeading title={t("search.nearMatches")} />
      <Text variant="secondary" tone="muted" className="px-gutter pb-2">
        {t("search.nearMatchesHint")}
      </Text>
      {rows}
    </>
  );
}

function MatchesOfKind({ kind, query }: { kind: ContentKind; query: string }): ReactNode {
  return (
    <PagedList
      list={useLibrary({ kind, q: query })}
      empty={<NoMatches />}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <FoundItem item={item} />}
    />
  );
}

function Matches({ found, query }: { found: Found; query: string }): ReactNode {
  const { t } = useTranslation();
  const sections = useSections(found);
  const [openTitle, setOpenTitle] = useState<string>();
  const open = sections.find(({ title }) => title === openTitle);
  const total = sections.reduce((sum, { count }) => sum + count, 0);
  const pills = [
    { value: undefined, label: `${t("library.all")} ${total}` },
    ...sections.map(({ title, count }) => ({ value: title, label: `${title} ${count}` })),
  ];

  const overview = sections.map(({ title, count, rows }) => (
    <Fragment key={title}>
      <SectionHeading
        title={title}
        onSeeAll={count > ITEMS_PER_SEARCH_GROUP ? () => setOpenTitle(title) : undefined}
      />
      {rows.slice(0, ITEMS_PER_SEARCH_GROUP)}
    </Fragment>
  ));

  return (
    <>
      <PillRow options={pills} selected={open?.title} onSelect={setOpenTitle} />
      {/* The key starts each new list at its top. */}
      <Fragment key={`${open?.title} ${query}`}>
        {open?.kind ? (
          <MatchesOfKind kind={open.kind} query={query} />
        ) : (
          <Page>{open?.rows ?? overview}</Page>
        )}
      </Fragment>
    </>
  );
}

/** While a new query loads, the results from before it stay, dimmed. */
export function SearchResultList({ query }: { query: string }): ReactNode {
  const { found, isLoading, error, retry } = useSearch(query);
  if (!found)
    return <Page>{error ? <ErrorState error={error} onRetry={retry} /> : <SkeletonRows />}</Page>;
  return (
    <View aria-busy={isLoading} className="flex-1" style={{ opacity: isLoading ? 0.5 : 1 }}>
      {found.groups.length > 0 ? (
        <Matches found={found} query={query} />
      ) : (
        <Page key={query}>
          <NearMatches found={found} />
        </Page>
      )}
    </View>
  );
}
