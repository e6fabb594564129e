import type { StaticScreenProps } from "@react-navigation/native";
import { type ContentKind, type Facets, inLanguage, type Teacher } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ErrorState } from "../../components/common/ErrorState";
import { PageHeader } from "../../components/common/PageHeader";
import { Screen } from "../../components/common/Screen";
import { SectionHeading } from "../../components/common/SectionHeading";
import { SkeletonRows } from "../../components/common/SkeletonRows";
import { Text } from "../../components/common/Text";
import { ItemList } from "../../components/library/ItemList";
import { KindPills } from "../../components/library/KindPills";
import { EmptyLibrary } from "../../components/library/EmptyLibrary";
import { PillRow } from "../../components/library/PillRow";
import { SeriesShelf } from "../../components/library/SeriesShelf";
import { TeacherInitial } from "../../components/library/TeacherInitial";
import { useCountLabel } from "../../hooks/library/useCountLabel";
import { useFacets } from "../../hooks/library/useFacets";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useLanguage } from "../../hooks/useLanguage";

/** Past this, the large name has scrolled away and the page's header shows it. */
const NAME_HEIGHT = 70;
const LONG_NAME_LENGTH = 16;

interface TeachingsProps {
  teacher: Teacher;
  kind: ContentKind;
}

/** Such as "145 talks · 9 series · 2015 to 2027". */
function useSummary({ kinds, series, years }: Partial<Facets> = {}): string {
  const { t } = useTranslation();
  const countLabel = useCountLabel();
  const [first, last] = [years?.at(-1)?.year, years?.[0]?.year];
  const parts = [
    ...(kinds ?? []).map(({ kind, count }) => countLabel(kind, count)),
    series?.length && countLabel("series", series.length),
    first === last ? first : t("library.yearRange", { first, last }),
  ];
  return parts.filter(Boolean).join(" · ");
}

function Introduction({ teacher, kind }: TeachingsProps): ReactNode {
  const language = useLanguage();
  const isTextLarge = useIsTextLarge();
  const name = inLanguage(teacher, "name", language);
  const summary = useSummary(useFacets({ speaker: teacher.name, kind }).facets);
  const description = inLanguage(teacher, "description", language);
  return (
    <View className="gap-3 bg-faint px-gutter pb-4">
      <View className="flex-row items-center gap-3.5">
        {!isTextLarge && <TeacherInitial teacher={teacher} className="h-[72px] w-[72px]" />}
        <View className="flex-1">
          <Text variant={name.length > LONG_NAME_LENGTH ? "heading" : "display"} role="heading">
            {name}
          </Text>
          <Text variant="secondary" tone="muted">
            {summary}
          </Text>
        </View>
      </View>
      {description !== "" && <Text>{description}</Text>}
    </View>
  );
}

function Teachings({
  teacher,
  kind,
  onNameHidden,
}: TeachingsProps & { onNameHidden(isHidden: boolean): void }): ReactNode {
  const { t } = useTranslation();
  const speaker = teacher.name;
  const [year, setYear] = useState<number>();
  const { facets } = useFacets({ speaker });
  const years = useFacets({ speaker, kind }).facets?.years ?? [];
  const yearOptions = [
    { value: undefined, label: t("library.allYears") },
    ...years.map(({ year: value }) => ({ value, label: String(value) })),
  ];
  return (
    <ItemList
      scope={{ speaker, kind, year }}
      onScroll={({ nativeEvent }) => onNameHidden(nativeEvent.contentOffset.y > NAME_HEIGHT)}
      header={
        <>
          <Introduction teacher={teacher} kind={kind} />
          <KindPills facets={facets} kind={kind} />
          <SeriesShelf speaker={speaker} kind={kind} />
          <SectionHeading title={t(`library.kinds.${kind}`)} />
          <PillRow options={yearOptions} selected={year} onSelect={setYear} />
        </>
      }
    />
  );
}

/** Without a `kind`, it opens on the kind that the teacher has most of. */
export function TeacherScreen({
  route,
}: StaticScreenProps<{ speaker: string; kind?: ContentKind }>): ReactNode {
  const language = useLanguage();
  const [isNameHidden, setIsNameHidden] = useState(false);
  const { facets, error, refresh } = useFacets({ speaker: route.params.speaker });
  const teacher = facets?.teachers[0];
  const kind = route.params.kind ?? facets?.kinds[0]?.kind ?? "talk";

  function body(): ReactNode {
    if (teacher)
      return <Teachings key={kind} teacher={teacher} kind={kind} onNameHidden={setIsNameHidden} />;
    if (error) return <ErrorState error={error} onRetry={refresh} />;
    if (!facets) return <SkeletonRows />;
    return <EmptyLibrary kind={kind} onCheckAgain={refresh} />;
  }

  return (
    <Screen background="faint">
      <PageHeader title={teacher && isNameHidden ? inLanguage(teacher, "name", language) : ""} />
      <View className="flex-1 bg-surface">{body()}</View>
    </Screen>
  );
}
