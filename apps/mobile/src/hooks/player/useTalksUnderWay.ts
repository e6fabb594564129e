import type { ContentSummary } from "@savana/core";
import { useStore } from "zustand";
import { useServices } from "../useServices";

/** The talks begun and not finished, the one heard last first. */
export function useTalksUnderWay(): ContentSummary[] {
  return useStore(useServices().playback.continueListening.store);
}
