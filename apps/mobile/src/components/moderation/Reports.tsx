import type { FiledReport, ModerationItem } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { WrittenAt } from "../community/WrittenAt";
import { Quotation } from "./Quotation";

function wordsOf({ title, body }: FiledReport | ModerationItem): string {
  return title === null ? body : `${title}\n${body}`;
}

/** It quotes the words that were reported only if they differ from those last shown above it. */
function Report({ report, wordsAbove }: { report: FiledReport; wordsAbove: string }): ReactNode {
  const { t } = useTranslation();
  const words = wordsOf(report);
  return (
    <View accessible className="gap-0.5">
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <Text variant="secondary" strong className="shrink">
          {t(`report.reasons.${report.reason}`)}
        </Text>
        <WrittenAt createdAt={report.createdAt} isShort />
      </View>
      {report.note !== null && <Text variant="secondary">{report.note}</Text>}
      {words !== wordsAbove && <Quotation label={t("moderation.asReported")} text={words} />}
    </View>
  );
}

export function Reports({ item }: { item: ModerationItem }): ReactNode {
  const { t } = useTranslation();
  const { reports, openReportCount: count } = item;
  if (reports.length === 0) return null;
  return (
    <View className="gap-2 rounded-control bg-faint p-3">
      <View className="flex-row items-center gap-1.5">
        <Icon name="flag-outline" size={18} tone="accentText" />
        <Text variant="secondary" strong tone="accentText" className="flex-1">
          {count > 0 ? t("moderation.reports", { count }) : t("moderation.settledReports")}
        </Text>
      </View>
      {reports.map((report, index) => (
        <Report key={index} report={report} wordsAbove={wordsOf(reports[index - 1] ?? item)} />
      ))}
    </View>
  );
}
