import type { Standing } from "@savana/core";
import { useQuery } from "@tanstack/react-query";
import { fetchStanding } from "../../services/api/communityApi";
import { communityKeys } from "../../services/community/queryKeys";
import { useProfile } from "../account/useProfile";
import { useIsOnline } from "../useIsOnline";
import { useNow } from "../useNow";
import { useServices } from "../useServices";

/** For a signed-in member: whether their posts wait for approval, and why they are suspended. */
export function useStanding(): Standing | undefined {
  const { api } = useServices();
  const queryKey = communityKeys.standing;
  return useQuery({ queryKey, queryFn: () => fetchStanding(api), staleTime: 0 }).data;
}

/** Null unless the member is suspended now. A suspension ends by itself when its time comes. */
export function useSuspendedUntil(): string | null {
  const { clock } = useServices();
  const until = useProfile()?.suspendedUntil;
  return useNow(() => (until && Date.parse(until) > clock.nowMs() ? until : "")) || null;
}

/** Whether the controls that post, comment or react are on. A guest's lead to sign-in. */
export function useCanRespond(): boolean {
  const isSuspended = useSuspendedUntil() !== null;
  return useIsOnline() && !isSuspended;
}
