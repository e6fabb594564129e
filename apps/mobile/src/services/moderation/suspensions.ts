import type { NewSuspension } from "@savana/core";
import type { ApiClient } from "../api/apiClient";
import { liftSuspension, suspendMember } from "../api/moderationApi";
import type { CommunityCache } from "../community/communityCache";
import { unlessGone } from "../community/unlessGone";
import { moderationKeys } from "./queryKeys";

export class Suspensions {
  constructor(
    private readonly api: ApiClient,
    private readonly cache: CommunityCache,
  ) {}

  async begin(suspension: NewSuspension): Promise<void> {
    await suspendMember(this.api, suspension);
    this.cache.refresh(moderationKeys.all);
  }

  async lift(memberId: string): Promise<void> {
    await liftSuspension(this.api, memberId).catch(unlessGone);
    this.cache.removeFromLists(moderationKeys.suspended, memberId);
    this.cache.refresh(moderationKeys.all);
  }
}
