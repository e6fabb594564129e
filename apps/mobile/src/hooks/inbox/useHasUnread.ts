import { inboxKeys } from "../../services/inbox/queryKeys";
import { useServices } from "../useServices";
import { useNewsCount } from "./useNewsCount";

export function useHasUnread(): boolean {
  const { inbox } = useServices().community;
  return useNewsCount(inboxKeys.unreadCount, () => inbox.countUnread()) > 0;
}
