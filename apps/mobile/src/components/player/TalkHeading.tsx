import { useNavigation } from "@react-navigation/native";
import { type ContentSummary, formatDate, inLanguage, listedAt } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSeries } from "../../hooks/listening/useSeries";
import { useLanguage } from "../../hooks/useLanguage";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { TeacherLink } from "../library/NameLinks";

const LONG_TITLE_LENGTH = 50;

function SeriesLink({ item, seriesId }: { item: ContentSummary; seriesId: string }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { data: series } = useSeries(seriesId);
  // The series' own copy of the part, since a saved item may be from before a reordering.
  const number = series?.items.find(({ id }) => id === item.id)?.seriesPosition;
  const label =
    series && number
      ? t(item.kind === "meditation" ? "series.partOf" : "series.talkOf", {
          series: inLanguage(series, "title", language),
          number,
          total: series.items.at(-1)?.seriesPosition,
        })
      : inLanguage(item, "seriesTitle", language) || t("series.title");
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate("Series", { seriesId })}
      className="min-h-target flex-row items-center self-start pt-5"
    >
      <Text variant="secondary" strong tone="accentText" numberOfLines={2} className="shrink">
        {label}
      </Text>
      <Icon name="chevron-right" size={18} tone="accentText" />
    </Touchable>
  );
}

export function TalkHeading({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const title = inLanguage(item, "title", language);
  const date = formatDate(listedAt(item), language);
  const spoken = item.spokenLanguage ?? language;
  return (
    <View className={item.seriesId ? "" : "pt-5"}>
      {item.seriesId && <SeriesLink item={item} seriesId={item.seriesId} />}
      <Text variant={title.length > LONG_TITLE_LENGTH ? "title" : "heading"} role="heading">
        {title}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <TeacherLink item={item} isInline />
        <Text variant="secondary" tone="muted" className="shrink">
          {spoken === language ? date : `${date} · ${t(`library.spokenIn.${spoken}`)}`}
        </Text>
      </View>
    </View>
  );
}
