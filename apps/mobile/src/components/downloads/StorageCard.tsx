import { formatBytes } from "@savana/core";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDeleteDownloads, useHeardDownloads } from "../../hooks/downloads/useDownloadActions";
import { useDownloads } from "../../hooks/downloads/useDownloads";
import { useServices } from "../../hooks/useServices";
import { usedBytes } from "../../services/downloads/downloadsState";
import { Pill } from "../common/Pill";
import { Text } from "../common/Text";

/** The room that downloads take, the room that is left, and a way to free some. */
export function StorageCard(): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const deleteDownloads = useDeleteDownloads();
  const heard = useHeardDownloads();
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
      {heard.length > 0 && (
        <Pill
          role="button"
          isOnTint
          icon="broom"
          label={t("downloads.removeHeard", { count: heard.length })}
          onPress={() => deleteDownloads(heard, t("downloads.removeHeardQuestion"))}
        />
      )}
    </View>
  );
}
