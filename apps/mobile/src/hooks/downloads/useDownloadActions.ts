import { type ContentSummary, formatBytes, inLanguage, isUnderWay } from "@savana/core";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { progressOf } from "../../services/downloads/downloadsState";
import type { Action } from "../action";
import { useFavouriteIds } from "../listening/useFavourites";
import { useUpNext } from "../listening/useUpNext";
import { usePlayerState } from "../player/usePlayer";
import { useLanguage } from "../useLanguage";
import { useServices } from "../useServices";
import { useDownloadedItems, useDownloadProgress, useDownloads } from "./useDownloads";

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

/** Many listeners never have Wi-Fi, so `onHeldUp` lets the way round be shown without another tap. */
export function useStartDownload(items: ContentSummary[], onHeldUp: () => void): () => void {
  const { downloads } = useServices();
  return async () => {
    await downloads.add(items);
    const { status } = progressOf(downloads.state, items);
    if (status === "waitingForWifi" || status === "noSpace") onHeldUp();
  };
}

/** A menu's row: download the item, delete its download, or see how that stands. */
export function useDownloadAction(item: ContentSummary, openSheet: () => void): Action {
  const { t } = useTranslation();
  const title = inLanguage(item, "title", useLanguage());
  const start = useStartDownload([item], openSheet);
  const deleteDownloads = useDeleteDownloads();
  const { status, bytes } = useDownloadProgress([item]);

  if (status === "none") {
    const label = t("downloads.download", { size: formatBytes(bytes) });
    return { icon: "tray-arrow-down", label, onPress: start };
  }
  if (status === "done") {
    const onPress = (): void => deleteDownloads([item], t("downloads.deleteQuestion", { title }));
    return { icon: "trash-can-outline", label: t("downloads.delete"), onPress };
  }
  return { icon: "progress-download", label: t(`downloads.status.${status}`), onPress: openSheet };
}

/** Downloads heard to their end, but for favourites and talks that are wanted again. */
export function useHeardDownloads(): ContentSummary[] {
  const downloaded = useDownloadedItems();
  const wantedIds = new Set([...useFavouriteIds(), ...useUpNext().map(({ id }) => id)]);
  const loadedId = usePlayerState(({ item, positionSec }) => positionSec !== null && item?.id);
  return useStore(
    useServices().records.playbackStates.store,
    useShallow((entries) =>
      downloaded.filter(({ id, durationSec }) => {
        const state = entries[id]?.record;
        const isHeard = state?.completed && !isUnderWay(state.positionSec, durationSec ?? 0);
        return isHeard && !wantedIds.has(id) && id !== loadedId;
      }),
    ),
  );
}
