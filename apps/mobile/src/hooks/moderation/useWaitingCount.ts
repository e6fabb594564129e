import { moderationKeys } from "../../services/moderation/queryKeys";
import { useNewsCount } from "../inbox/useNewsCount";
import { useServices } from "../useServices";
import { useIsModerator } from "./useIsModerator";

export function useWaitingCount(): number {
  const { moderation } = useServices().community;
  const count = useNewsCount(moderationKeys.waitingCount, moderation.countWaiting);
  return useIsModerator() ? count : 0;
}
