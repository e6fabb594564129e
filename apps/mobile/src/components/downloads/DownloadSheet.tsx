import { useNavigation } from "@react-navigation/native";
import { type ContentSummary, formatBytes } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDeleteDownloads, useNextStep } from "../../hooks/downloads/useDownloadActions";
import { useDownloadProgress } from "../../hooks/downloads/useDownloads";
import { useServices } from "../../hooks/useServices";
import { Button, type ButtonProps } from "../common/Button";
import { Sheet } from "../common/Sheet";
import { DownloadState } from "./DownloadState";

interface DownloadSheetProps {
  items: ContentSummary[];
  title: string;
  onClose(): void;
}

/** Says how a download stands, and offers all that can be done with it. */
export function DownloadSheet({ items, title, onClose }: DownloadSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { downloads } = useServices();
  const deleteDownloads = useDeleteDownloads();
  const nextStep = useNextStep(items);
  const { status, bytes, receivedBytes } = useDownloadProgress(items);

  const choices: ButtonProps[] = nextStep ? [{ ...nextStep, variant: "primary" }] : [];
  if (status === "waitingForWifi") {
    choices.push({ icon: "wifi", label: t("downloads.waitForWifi"), onPress: onClose });
  }
  if (status === "noSpace") {
    choices.push({ label: t("downloads.manage"), onPress: () => navigation.navigate("Downloads") });
  }
  if (status === "done") {
    choices.push({
      icon: "trash-can-outline",
      label: t("downloads.delete"),
      onPress: () => deleteDownloads(items, t("downloads.deleteQuestion", { title })),
    });
  } else if (status !== "none") {
    choices.push({
      variant: "plain",
      label: t("downloads.cancel"),
      onPress: () => void downloads.cancel(items),
    });
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View className="gap-2 px-gutter">
        <DownloadState items={items} className="pb-3" />
        {status === "none" && (
          <Button
            icon="tray-arrow-down"
            label={t("downloads.download", { size: formatBytes(bytes - receivedBytes) })}
            onPress={() => downloads.add(items)}
          />
        )}
        {choices.map((choice) => (
          <Button
            key={choice.label}
            variant="neutral"
            {...choice}
            onPress={() => {
              onClose();
              choice.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
