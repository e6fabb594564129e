import type { Post } from "@savana/core";
import type { ApiClient } from "../api/apiClient";
import { blockMember, unblockMember } from "../api/moderationApi";
import type { CommunityCache } from "../community/communityCache";
import { communityKeys } from "../community/queryKeys";
import { inboxKeys } from "../inbox/queryKeys";
import { moderationKeys } from "./queryKeys";

export class Blocks {
  constructor(
    private readonly api: ApiClient,
    private readonly cache: CommunityCache,
  ) {}

  async add(memberId: string): Promise<void> {
    await blockMember(this.api, memberId);
    this.cache.changeLists<Post>(communityKeys.feeds, (posts) =>
      posts.filter((post) => post.author.id !== memberId),
    );
    this.cache.refreshAllButFeeds();
    this.cache.refresh(inboxKeys.all, moderationKeys.blocked);
  }

  async remove(memberId: string): Promise<void> {
    await unblockMember(this.api, memberId);
    this.cache.removeFromLists(moderationKeys.blocked, memberId);
    this.cache.refresh(communityKeys.all, inboxKeys.all);
  }
}
