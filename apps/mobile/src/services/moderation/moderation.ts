import { type NewReport, type Profile, roleIncludes } from "@savana/core";
import { fetchWaitingCount, sendReport } from "../api/moderationApi";
import type { CommunityCache } from "../community/communityCache";
import { communityKeys } from "../community/queryKeys";
import type { Foundation } from "../foundation";
import { Blocks } from "./blocks";
import { Decisions } from "./decisions";
import { Suspensions } from "./suspensions";

export interface Moderation {
  blocks: Blocks;
  decisions: Decisions;
  suspensions: Suspensions;
  report(report: NewReport): Promise<void>;
  countWaiting(): Promise<number>;
}

export function isModerator(profile: Profile | null): boolean {
  return profile !== null && roleIncludes(profile.role, "moderator");
}

export function createModeration(foundation: Foundation, cache: CommunityCache): Moderation {
  const { api, owner } = foundation;
  return {
    blocks: new Blocks(api, cache),
    decisions: new Decisions(api, cache),
    suspensions: new Suspensions(api, cache),
    // This report may be the one that hides the item, or be refused because others already have.
    report: (report) => sendReport(api, report).finally(() => cache.refresh(communityKeys.all)),
    countWaiting: async () => (isModerator(owner.profile.get()) ? fetchWaitingCount(api) : 0),
  };
}
