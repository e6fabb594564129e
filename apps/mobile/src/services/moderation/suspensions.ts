import type { NewSuspension } from "@savana/core";
import type { ApiClient } from "../api/apiClient";
import { ignoreNotFound } from "../api/apiError";
import { liftSuspension, suspendMember } from "../api/moderationApi";
import type { CommunityCache } from "../community/communityCache";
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
    await liftSuspension(this.api, memberId).catch(ignoreNotFound);
    this.cache.removeFromLists(moderationKeys.suspended, memberId);
    this.cache.refresh(moderationKeys.all);
  }
}
