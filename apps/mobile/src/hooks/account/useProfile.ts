import type { Profile } from "@savana/core";
import { isModerator } from "../../services/moderation/moderation";
import { useServices } from "../useServices";
import { useStoredValue } from "../useStored";

/** The signed-in account, or null for a guest. */
export function useProfile(): Profile | null {
  return useStoredValue(useServices().owner.profile);
}

/** True for a member until this phone has pulled her whole account once. */
export function useIsAwaitingPull(): boolean {
  const hasPulledAll = useStoredValue(useServices().sync.hasPulledAll);
  return useProfile() !== null && !hasPulledAll;
}

export function useIsModerator(): boolean {
  return isModerator(useProfile());
}
