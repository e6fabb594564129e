import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useUnfinishedTexts } from "../../hooks/reader/useUnfinishedTexts";
import { SectionHeading } from "../common/SectionHeading";
import { ItemRow } from "../library/ItemRow";

export function ContinueReading(): ReactNode {
  const { t } = useTranslation();
  const items = useUnfinishedTexts();
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeading title={t("reader.continueReading")} />
      {items.map((item) => (
        <ItemRow key={item.id} item={item} />
      ))}
    </>
  );
}
