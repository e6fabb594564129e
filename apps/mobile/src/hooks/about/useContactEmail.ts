import { useEffect } from "react";
import { useIsOnline } from "../useIsOnline";
import { useServices } from "../useServices";
import { useStoredValue } from "../useStored";

/** The monastery's address as the phone last heard it, brought up to date when it can be. */
export function useContactEmail(): string | null {
  const { monastery } = useServices();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) void monastery.refresh();
  }, [isOnline, monastery]);
  return useStoredValue(monastery.contactEmail);
}
