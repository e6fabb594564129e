import { type ContentSummary, parseLocator, percentRead } from "@savana/core";
import { useTranslation } from "react-i18next";
import { useServices } from "../useServices";
import { useRecord } from "../useStored";

const MOST_MINUTES_SHOWN = 90;

interface ReadingTime {
  /** How long the text takes, or what is left of it. Empty for an item saved without its length. */
  label: string;
  fraction: number;
  isUnderWay: boolean;
  isFinished: boolean;
}

export function useReadingTime(item: ContentSummary): ReadingTime {
  const { t } = useTranslation();
  const position = parseLocator(
    useRecord(useServices().records.readingPositions, item.id)?.locator,
  );
  const fraction = position ? percentRead(position, position.length) / 100 : 0;
  const isUnderWay = fraction > 0 && fraction < 1;

  const minutes = Math.ceil((item.readingMinutes ?? 0) * (isUnderWay ? 1 - fraction : 1));
  const wording = isUnderWay ? "readingTimeLeft" : "readingTime";
  const label =
    minutes > MOST_MINUTES_SHOWN
      ? t(`library.${wording}.hours`, { count: Math.round(minutes / 60) })
      : t(`library.${wording}.minutes`, { count: minutes });
  return { label: minutes > 0 ? label : "", fraction, isUnderWay, isFinished: fraction === 1 };
}
