import type { Profile } from "@savana/core";
import { useServices } from "../useServices";
import { useStoredValue } from "../useStored";

/** The signed-in account, or null for a guest. */
export function useProfile(): Profile | null {
  return useStoredValue(useServices().owner.profile);
}
