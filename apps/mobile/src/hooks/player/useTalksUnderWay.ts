import type { ContentSummary } from "@savana/core";
import { useStore } from "zustand";
import { useAvailableItems } from "../downloads/useDownloads";
import { useServices } from "../useServices";

/** The talks begun and not finished, the one heard last first. Offline, only downloads. */
export function useTalksUnderWay(): ContentSummary[] {
  const { store } = useServices().playback.continueListening;
  return useAvailableItems(useStore(store, (talks) => talks.underWay));
}
