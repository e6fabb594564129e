import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useDownloadedItems } from "../../hooks/downloads/useDownloads";
import { OfflineBanner } from "../common/OfflineBanner";
import { SectionHeading } from "../common/SectionHeading";
import { ItemRow } from "../library/ItemRow";
import { NothingDownloaded } from "../library/NothingDownloaded";

/** Home's shelf while offline: the latest downloads of every kind. */
export function DownloadedItems({ count }: { count: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const items = useDownloadedItems();
  if (items.length === 0) return <NothingDownloaded />;
  return (
    <>
      <SectionHeading
        title={t("downloads.onThisPhone")}
        onSeeAll={() => navigation.navigate("Downloads")}
      />
      <OfflineBanner message={t("library.offline")} />
      {items.slice(0, count).map((item) => (
        <ItemRow key={item.id} item={item} />
      ))}
    </>
  );
}
