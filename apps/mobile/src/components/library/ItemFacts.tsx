import { type ContentSummary, isAudioKind } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useReadingTime } from "../../hooks/library/useReadingTime";
import { useTalkProgress } from "../../hooks/player/useTalkProgress";
import { useLanguage } from "../../hooks/useLanguage";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";

interface ItemFactsProps {
  item: ContentSummary;
  date: string;
}

/** Each fact is a text of its own, so that a line breaks only between two. */
function Facts({ facts, finishedLabel }: { facts: string[]; finishedLabel?: string }): ReactNode {
  const shown = facts.filter(Boolean);
  return (
    <>
      {shown.map((fact, index) => (
        <Text key={fact} variant="secondary" tone="muted" className="shrink">
          {index < shown.length - 1 ? `${fact} ·` : fact}
        </Text>
      ))}
      {finishedLabel && <Icon name="check-circle" size={18} tone="muted" label={finishedLabel} />}
    </>
  );
}

function TalkFacts({ item, date }: ItemFactsProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isCompleted, label } = useTalkProgress(item);
  const spoken = item.spokenLanguage ?? language;
  return (
    <Facts
      facts={[date, label, spoken === language ? "" : t(`library.languages.${spoken}`)]}
      finishedLabel={isCompleted ? t("library.completed") : undefined}
    />
  );
}

function TextFacts({ item, date }: ItemFactsProps): ReactNode {
  const { t } = useTranslation();
  const { label, isFinished } = useReadingTime(item);
  return (
    <Facts
      facts={[item.kind === "book" ? "" : date, label]}
      finishedLabel={isFinished ? t("reader.finished") : undefined}
    />
  );
}

/** An item's date, its length or what is left of it, and whether it has been finished. */
export function ItemFacts(props: ItemFactsProps): ReactNode {
  return isAudioKind(props.item.kind) ? <TalkFacts {...props} /> : <TextFacts {...props} />;
}
