import { useIsOnline } from "../useIsOnline";
import { useSuspendedUntil } from "./useSuspendedUntil";

/** Whether the controls that post, comment or react are on. A guest's lead to sign-in. */
export function useCanRespond(): boolean {
  const isSuspended = useSuspendedUntil() !== null;
  return useIsOnline() && !isSuspended;
}
