import { useNavigation } from "@react-navigation/native";
import { type ContentKind, inLanguage, type SeriesSummary, type Teacher } from "@savana/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useCountLabel } from "../../hooks/library/useCountLabel";
import { useFacets } from "../../hooks/library/useFacets";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useLanguage } from "../../hooks/useLanguage";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { Cover } from "./Cover";
import { TeacherInitial } from "./TeacherInitial";

interface BrowseRowProps {
  picture: ReactNode;
  title: string;
  details: string;
  onPress(): void;
}

/** A row that leads to a list. */
export function BrowseRow({ picture, title, details, onPress }: BrowseRowProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable onPress={() => onPress()} className="flex-row items-center gap-3 px-gutter py-2">
      {!isTextLarge && picture}
      <View className="flex-1">
        <Text strong>{title}</Text>
        <Text variant="secondary" tone="muted">
          {details}
        </Text>
      </View>
      <Icon name="chevron-right" tone="muted" />
    </Touchable>
  );
}

/** `kind` is what the count is of. Without it, the count is of every kind. */
export function TeacherRow({ teacher, kind }: { teacher: Teacher; kind?: ContentKind }): ReactNode {
  const navigation = useNavigation();
  const countLabel = useCountLabel();
  return (
    <BrowseRow
      picture={<TeacherInitial teacher={teacher} className="h-14 w-14" />}
      title={inLanguage(teacher, "name", useLanguage())}
      details={countLabel(kind ?? "item", teacher.count)}
      onPress={() => navigation.navigate("Teacher", { speaker: teacher.name, kind })}
    />
  );
}

export function SeriesRow({
  series,
  kind,
}: {
  series: SeriesSummary;
  kind?: ContentKind;
}): ReactNode {
  const language = useLanguage();
  const navigation = useNavigation();
  const count = useCountLabel()(kind ?? "part", series.count);
  const teacher = useFacets({ kind }).facets?.teachers.find(({ name }) => name === series.speaker);
  return (
    <BrowseRow
      picture={<Cover item={series} className="h-14 w-14 rounded-thumbnail" />}
      title={inLanguage(series, "title", language)}
      details={teacher ? `${inLanguage(teacher, "name", language)} · ${count}` : count}
      onPress={() => navigation.navigate("Series", { seriesId: series.id })}
    />
  );
}
