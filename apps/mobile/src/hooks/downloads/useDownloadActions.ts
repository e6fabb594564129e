import { type ContentSummary, formatBytes } from "@savana/core";
import { useTranslation } from "react-i18next";
import { progressOf } from "../../services/downloads/downloadsState";
import type { Action } from "../action";
import { useServices } from "../useServices";
import { useDownloadProgress, useDownloads } from "./useDownloads";

/** The one thing that would move these downloads on, if there is one. */
export function useNextStep(items: ContentSummary[]): Action | null {
  const { t } = useTranslation();
  const { downloads } = useServices();
  const { status, bytes, receivedBytes } = useDownloadProgress(items);
  const outdated = useDownloads(({ finished }) =>
    items.map((item) => finished[item.id]).find((download) => download?.newerBytes),
  );

  if (status === "waitingForWifi") {
    return {
      icon: "signal-cellular-3",
      label: t("downloads.useMobileData", { size: formatBytes(bytes - receivedBytes) }),
      onPress: () => downloads.allowMobileData(items),
    };
  }
  if (status === "failed" || status === "noSpace") {
    return { icon: "refresh", label: t("common.retry"), onPress: () => downloads.retry(items) };
  }
  if (status === "done" && outdated?.newerBytes) {
    return {
      icon: "update",
      label: t("downloads.getNewVersion", { size: formatBytes(outdated.newerBytes) }),
      onPress: () => void downloads.addNewVersion(outdated.item.id),
    };
  }
  return null;
}

type Deletion = (items: ContentSummary[], question: string) => void;

/** Asks before any bytes go: they cost data, and those of an unpublished item cannot be had again. */
function useDeletion(carryOut: (items: ContentSummary[]) => Promise<void>): Deletion {
  const { t } = useTranslation();
  const { downloads, overlays } = useServices();
  return async (items, question) => {
    const { receivedBytes } = progressOf(downloads.state, items);
    if (receivedBytes === 0) return carryOut(items);
    const isConfirmed = await overlays.confirm({
      title: question,
      message: t("downloads.deleteHint", { size: formatBytes(receivedBytes) }),
      confirmLabel: t("common.delete"),
      cancelLabel: t("downloads.keep"),
      isDestructive: true,
    });
    if (isConfirmed) await carryOut(items);
  };
}

export function useDeleteDownloads(): Deletion {
  const { downloads } = useServices();
  return useDeletion((items) => downloads.remove(items));
}

export function useCancelDownloads(): Deletion {
  const { downloads } = useServices();
  return useDeletion((items) => downloads.cancel(items));
}
