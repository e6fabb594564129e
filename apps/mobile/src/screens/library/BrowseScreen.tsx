import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { type ContentKind, inLanguage } from "@savana/core";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OfflineBanner } from "../../components/common/OfflineBanner";
import { PagedList } from "../../components/common/PagedList";
import { PageHeader } from "../../components/common/PageHeader";
import { RoundIcon } from "../../components/common/RoundIcon";
import { Screen } from "../../components/common/Screen";
import { BrowseRow, SeriesRow, TeacherRow } from "../../components/library/BrowseRows";
import { EmptyLibrary } from "../../components/library/EmptyLibrary";
import { useCountLabel } from "../../hooks/library/useCountLabel";
import { useFacets } from "../../hooks/library/useFacets";
import { useLanguage } from "../../hooks/useLanguage";
import { wholeList } from "../../hooks/usePagedQuery";

type BrowseParams = {
  facet: "teachers" | "series" | "topics" | "years";
  kind: ContentKind;
  speaker?: string;
};

/** All the teachers, series, topics or years of one kind. */
export function BrowseScreen({ route }: StaticScreenProps<BrowseParams>): ReactNode {
  const { facet, kind, speaker } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const countLabel = useCountLabel();
  const { facets, error, refresh } = useFacets({ kind, speaker });

  function listOf<Row>(rows: Row[] | undefined, draw: (row: Row) => ReactElement): ReactNode {
    return (
      <PagedList
        list={wholeList(rows, refresh, error)}
        ListHeaderComponent={rows?.length ? <OfflineBanner message={t("library.offline")} /> : null}
        empty={<EmptyLibrary kind={kind} onCheckAgain={refresh} />}
        renderItem={({ item }) => draw(item)}
      />
    );
  }

  return (
    <Screen>
      <PageHeader title={t(`library.facets.${facet}`)} />
      {facet === "teachers" &&
        listOf(facets?.teachers, (teacher) => <TeacherRow teacher={teacher} kind={kind} />)}
      {facet === "series" &&
        listOf(facets?.series, (series) => <SeriesRow series={series} kind={kind} />)}
      {facet === "topics" &&
        listOf(facets?.topics, (topic) => (
          <BrowseRow
            picture={<RoundIcon name="tag-outline" />}
            title={inLanguage(topic, "name", language)}
            details={countLabel(kind, topic.count)}
            onPress={() => navigation.navigate("TopicOrYear", { topic, kind })}
          />
        ))}
      {facet === "years" &&
        listOf(facets?.years, ({ year, count }) => (
          <BrowseRow
            picture={<RoundIcon name="calendar-blank-outline" />}
            title={String(year)}
            details={countLabel(kind, count)}
            onPress={() => navigation.navigate("TopicOrYear", { year, kind })}
          />
        ))}
    </Screen>
  );
}
