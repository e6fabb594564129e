import { type ContentSummary, formatBytes, inLanguage } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCancelDownloads, useNextStep } from "../../hooks/downloads/useDownloadActions";
import { useDownloadProgress } from "../../hooks/downloads/useDownloads";
import { useLanguage } from "../../hooks/useLanguage";
import { Button } from "../common/Button";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { ItemRow } from "../library/ItemRow";
import { DownloadState } from "./DownloadState";

function FinishedRow({ item, bytes }: { item: ContentSummary; bytes: number }): ReactNode {
  return (
    <ItemRow
      item={item}
      badge={
        <Text variant="secondary" strong tone="muted" className="pl-1">
          {formatBytes(bytes)}
        </Text>
      }
    />
  );
}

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
        <FinishedRow item={item} bytes={bytes} />
      ) : (
        <UnfinishedRow item={item} />
      )}
      {nextStep && <Button variant="soft" size="small" className="mx-gutter mb-2" {...nextStep} />}
    </View>
  );
}
