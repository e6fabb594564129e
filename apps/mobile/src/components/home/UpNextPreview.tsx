import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAvailableItems } from "../../hooks/downloads/useDownloads";
import { useUpNext } from "../../hooks/listening/useUpNext";
import { SectionHeading } from "../common/SectionHeading";
import { ItemRow } from "../library/ItemRow";
import { ShortDetails } from "../library/ShortDetails";

const ROWS_SHOWN = 2;

export function UpNextPreview(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queue = useAvailableItems(useUpNext());
  if (queue.length === 0) return null;
  return (
    <>
      <SectionHeading
        title={t("upNext.title")}
        onSeeAll={() => navigation.navigate("UpNext", {})}
      />
      {queue.slice(0, ROWS_SHOWN).map((item) => (
        <ItemRow key={item.id} item={item} details={<ShortDetails item={item} />} />
      ))}
    </>
  );
}
