import { formatDate, type Language, type NewSuspension, PERMANENT_SUSPENSION } from "@savana/core";
import type { TFunction } from "i18next";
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

export function suspensionWording(until: string, language: Language, t: TFunction): string {
  return until === PERMANENT_SUSPENSION
    ? t("suspensions.forGood")
    : t("suspensions.until", { date: formatDate(until, language) });
}
