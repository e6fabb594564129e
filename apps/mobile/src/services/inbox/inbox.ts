import type { QueryClient } from "@tanstack/react-query";
import type { Owner } from "../../stores/owner";
import type { ApiClient } from "../api/apiClient";
import { fetchUnreadCount, markInboxRead } from "../api/inboxApi";
import type { CommunityCache } from "../community/communityCache";
import { inboxKeys } from "./queryKeys";

interface Dependencies {
  api: ApiClient;
  owner: Owner;
  queryClient: QueryClient;
}

export class Inbox {
  constructor(
    private readonly deps: Dependencies,
    private readonly cache: CommunityCache,
  ) {}

  /** News also reaches an inbox that was left open. A closed one fetches nothing. */
  async countUnread(): Promise<number> {
    const { api, owner } = this.deps;
    const count = owner.isGuest ? 0 : await fetchUnreadCount(api);
    if (count > 0) this.cache.refresh(inboxKeys.entries);
    return count;
  }

  checkForNews(): void {
    this.cache.refresh(inboxKeys.unreadCount);
  }

  async markRead(upToId: number): Promise<void> {
    try {
      await markInboxRead(this.deps.api, upToId);
      this.checkForNews();
    } catch {
      // The dot stays, and the next visit tries again.
    }
  }

  /** No entry outlives a visit, since its text may be hidden before the next. */
  endVisit(): void {
    this.deps.queryClient.removeQueries({ queryKey: inboxKeys.entries });
  }
}
