import { type ContentSummary, toMinutes } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useTalkProgress } from "../../hooks/player/useTalkProgress";
import { Icon } from "../common/Icon";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";

/** A talk's length, or what is left of it, and whether it has been finished. */
export function TalkFacts({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const { isCompleted, isUnderWay, fraction, secondsLeft } = useTalkProgress(item);
  return (
    <>
      <Icon name="clock-outline" size={16} tone="muted" />
      <Text variant="secondary" tone="muted">
        {isUnderWay
          ? t("common.minutesLeft", { count: toMinutes(secondsLeft) })
          : t("common.minutes", { count: toMinutes(item.durationSec ?? 0) })}
      </Text>
      {isUnderWay && <ProgressBar fraction={fraction} className="w-12" />}
      {isCompleted && (
        <Icon name="check-circle" size={18} tone="muted" label={t("library.completed")} />
      )}
    </>
  );
}
