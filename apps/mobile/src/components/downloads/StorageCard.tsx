import { formatBytes } from "@savana/core";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDeleteDownloads } from "../../hooks/downloads/useDownloadActions";
import { useDownloads } from "../../hooks/downloads/useDownloads";
import { useServices } from "../../hooks/useServices";
import { allDownloads, usedBytes } from "../../services/downloads/downloadsState";
import { Pill } from "../common/Pill";
import { Text } from "../common/Text";

/** The room that downloads take, the room that is left, and a way to have it all back. */
export function StorageCard(): ReactNode {
  const { t } = useTranslation();
  const { device, downloads } = useServices();
  const deleteDownloads = useDeleteDownloads();
  const used = useDownloads((state) => formatBytes(usedBytes(state)));
  const { data: freeBytes } = useQuery({
    queryKey: ["downloads", "freeBytes", used],
    queryFn: () => device.files.freeBytes(),
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 0,
  });

  return (
    <View className="mx-gutter my-2 flex-row flex-wrap items-center justify-between gap-x-3 rounded-card bg-faint px-4 py-3">
      <View className="max-w-full">
        <Text variant="heading">{t("downloads.used", { size: used })}</Text>
        {freeBytes !== undefined && (
          <Text variant="secondary" tone="muted">
            {t("downloads.free", { size: formatBytes(freeBytes) })}
          </Text>
        )}
      </View>
      <Pill
        role="button"
        isOnTint
        icon="trash-can-outline"
        label={t("downloads.deleteAll")}
        onPress={() =>
          deleteDownloads(allDownloads(downloads.state), t("downloads.deleteAllQuestion"))
        }
      />
    </View>
  );
}
