import { type ContentSummary, isAudioKind } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useReadingTime } from "../../hooks/library/useReadingTime";
import { useTalkProgress } from "../../hooks/player/useTalkProgress";
import { useLanguage } from "../../hooks/useLanguage";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { DownloadBadge } from "../downloads/DownloadBadge";
import { FavouriteMark } from "../favourites/FavouriteButton";

interface ItemFactsProps {
  item: ContentSummary;
  /** What stands before the length, such as the date. Empty ones are left out. */
  facts?: string[];
}

/** A line breaks only between two facts, and the marks stay with the last. */
export function Facts({
  item,
  facts = [],
  finishedLabel,
}: ItemFactsProps & { finishedLabel?: string }): ReactNode {
  const shown = facts.filter(Boolean);
  return (
    <View className="flex-row flex-wrap gap-x-1">
      {shown.slice(0, -1).map((fact, index) => (
        <Text key={index} variant="secondary" tone="muted" className="shrink">
          {`${fact}\u00A0·`}
        </Text>
      ))}
      <View className="shrink flex-row items-center gap-x-1">
        <Text variant="secondary" tone="muted" className="shrink">
          {shown.at(-1)}
        </Text>
        {finishedLabel && <Icon name="check-circle" size={18} tone="muted" label={finishedLabel} />}
        <FavouriteMark itemId={item.id} />
        <DownloadBadge item={item} />
      </View>
    </View>
  );
}

function TalkFacts({ item, facts = [] }: ItemFactsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isCompleted, label } = useTalkProgress(item);
  const spoken = item.spokenLanguage ?? language;
  return (
    <Facts
      item={item}
      facts={[...facts, label, spoken === language ? "" : t(`library.languages.${spoken}`)]}
      finishedLabel={isCompleted ? t("library.completed") : undefined}
    />
  );
}

function TextFacts({ item, facts = [] }: ItemFactsProps): ReactNode {
  const { t } = useTranslation();
  const { label, isFinished } = useReadingTime(item);
  return (
    <Facts
      item={item}
      facts={[...facts, label]}
      finishedLabel={isFinished ? t("reader.finished") : undefined}
    />
  );
}

/** An item's length or what is left of it, and whether it is finished, a favourite or downloaded. */
export function ItemFacts(props: ItemFactsProps): ReactNode {
  return isAudioKind(props.item.kind) ? <TalkFacts {...props} /> : <TextFacts {...props} />;
}
