import { useProfile } from "../account/useProfile";
import { useNow } from "../useNow";
import { useServices } from "../useServices";

/** Null unless the member is suspended now. A suspension ends by itself when its time comes. */
export function useSuspendedUntil(): string | null {
  const { clock } = useServices();
  const until = useProfile()?.suspendedUntil;
  return useNow(() => (until && Date.parse(until) > clock.nowMs() ? until : "")) || null;
}
