import type { ContentKind } from "@savana/core";
import { useTranslation } from "react-i18next";

/** "item" counts items of several kinds. */
export type Counted = ContentKind | "series" | "part" | "item";

/** Gives such words as "2,022 talks". */
export function useCountLabel(): (counted: Counted, count: number) => string {
  const { t } = useTranslation();
  return (counted, count) =>
    t(`library.counts.${counted}`, { count, number: count.toLocaleString("en") });
}
