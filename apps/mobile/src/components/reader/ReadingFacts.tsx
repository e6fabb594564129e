import {
  type ContentSummary,
  formatBytes,
  formatDate,
  parseLocator,
  percentRead,
} from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { useRecord } from "../../hooks/useStored";
import { Icon } from "../common/Icon";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";

/** How much has been read. Before and after that, a book's size or an article's date. */
export function ReadingFacts({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const place = parseLocator(useRecord(useServices().records.readingPositions, item.id)?.locator);
  const percent = place ? percentRead(place, place.length) : 0;
  const isUnderWay = percent > 0 && percent < 100;
  const isBook = item.kind === "book";
  const fact = isBook
    ? formatBytes(item.mediaBytes ?? 0)
    : formatDate(item.givenOn ?? item.publishedAt, language);
  return (
    <>
      <Icon name={isBook ? "book-open-outline" : "text-box-outline"} size={16} tone="muted" />
      <Text variant="secondary" tone="muted">
        {isUnderWay ? t("reader.percentRead", { percent }) : fact}
      </Text>
      {isUnderWay && <ProgressBar fraction={percent / 100} className="w-12" />}
      {place?.isFinished && (
        <Icon name="check-circle" size={18} tone="muted" label={t("reader.finished")} />
      )}
    </>
  );
}
