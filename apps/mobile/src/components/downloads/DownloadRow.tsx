import { type ContentSummary, formatBytes, inLanguage } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCancelDownloads, useNextStep } from "../../hooks/downloads/useDownloadActions";
import { useDownloadProgress } from "../../hooks/downloads/useDownloads";
import { useLanguage } from "../../hooks/useLanguage";
import { Button } from "../common/Button";
import { IconButton } from "../common/IconButton";
import { ItemRow } from "../library/ItemRow";
import { ShortDetails } from "../library/ShortDetails";
import { DownloadState } from "./DownloadState";

function UnfinishedRow({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const cancelDownloads = useCancelDownloads();
  const title = inLanguage(item, "title", useLanguage());
  return (
    <ItemRow
      item={item}
      details={<DownloadState items={[item]} />}
      trailing={
        <IconButton
          icon="close"
          tone="muted"
          label={t("downloads.cancelItem", { title })}
          onPress={() => cancelDownloads([item], t("downloads.cancelQuestion", { title }))}
        />
      }
    />
  );
}

export function DownloadRow({ item }: { item: ContentSummary }): ReactNode {
  const { status, bytes } = useDownloadProgress([item]);
  const nextStep = useNextStep([item]);
  return (
    <View>
      {status === "done" ? (
        <ItemRow item={item} details={<ShortDetails item={item} size={formatBytes(bytes)} />} />
      ) : (
        <UnfinishedRow item={item} />
      )}
      {nextStep && <Button variant="soft" size="small" className="mx-gutter mb-2" {...nextStep} />}
    </View>
  );
}
