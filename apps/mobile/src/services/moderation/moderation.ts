import { type NewReport, type Profile, roleIncludes } from "@savana/core";
import type { QueryClient } from "@tanstack/react-query";
import type { Owner } from "../../stores/owner";
import type { ApiClient } from "../api/apiClient";
import { fetchWaitingCount, sendReport } from "../api/moderationApi";
import type { CommunityCache } from "../community/communityCache";
import { Blocks } from "./blocks";
import { Decisions } from "./decisions";
import { moderationKeys } from "./queryKeys";
import { Suspensions } from "./suspensions";

interface Dependencies {
  api: ApiClient;
  owner: Owner;
  queryClient: QueryClient;
}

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

export function createModeration(deps: Dependencies, cache: CommunityCache): Moderation {
  const { api, owner, queryClient } = deps;
  return {
    blocks: new Blocks(api, cache),
    decisions: new Decisions(api, cache),
    suspensions: new Suspensions(api, cache),

    async report(report) {
      await sendReport(api, report);
      // This report may be the one that hides the item.
      cache.refreshAllButFeeds();
    },

    async countWaiting() {
      const count = isModerator(owner.profile.get()) ? await fetchWaitingCount(api) : 0;
      const lastCount = queryClient.getQueryData<number>(moderationKeys.waitingCount) ?? count;
      // A queue that was left open shows what has arrived.
      if (count > lastCount) cache.refresh(moderationKeys.itemList("waiting"));
      return count;
    },
  };
}
