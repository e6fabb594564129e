import { fetchUnreadCount, markInboxRead } from "../api/inboxApi";
import type { CommunityCache } from "../community/communityCache";
import type { Foundation } from "../foundation";
import { inboxKeys } from "./queryKeys";

export class Inbox {
  constructor(
    private readonly foundation: Foundation,
    private readonly cache: CommunityCache,
  ) {}

  /** News also reaches an inbox that was left open. A closed one fetches nothing. */
  async countUnread(): Promise<number> {
    const { api, owner } = this.foundation;
    const count = owner.isGuest ? 0 : await fetchUnreadCount(api);
    if (count > 0) this.cache.refresh(inboxKeys.entries);
    return count;
  }

  checkForNews(): void {
    this.cache.refresh(inboxKeys.unreadCount);
  }

  async markRead(upToId: number): Promise<void> {
    try {
      await markInboxRead(this.foundation.api, upToId);
      this.checkForNews();
    } catch {
      // The dot stays, and the next visit tries again.
    }
  }

  /** No entry outlives a visit, since its text may be hidden before the next. */
  endVisit(): void {
    this.foundation.queryClient.removeQueries({ queryKey: inboxKeys.entries });
  }
}
