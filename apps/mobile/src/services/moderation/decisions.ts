import {
  type DecisionReason,
  type DiscussionStatus,
  MODERATION_ACTIONS,
  type ModerationAction,
  type ModerationItem,
  statusAfter,
} from "@savana/core";
import { createStore } from "zustand/vanilla";
import type { ApiClient } from "../api/apiClient";
import { hasStatus } from "../api/apiError";
import { sendDecision } from "../api/moderationApi";
import type { CommunityCache } from "../community/communityCache";
import { communityKeys } from "../community/queryKeys";
import { inboxKeys } from "../inbox/queryKeys";
import { moderationKeys } from "./queryKeys";

/** A post or a comment as the moderator saw it. Only their own lists say whether it is waiting. */
export type SeenItem = Pick<
  ModerationItem,
  "targetType" | "targetId" | "postId" | "author" | "status" | "editedAt"
> &
  Partial<Pick<ModerationItem, "waitingSince" | "authorRecord">>;

export class Decisions {
  /** The action on its way to the server, by its item's id. */
  readonly underWay = createStore<Record<string, ModerationAction | undefined>>(() => ({}));

  constructor(
    private readonly api: ApiClient,
    private readonly cache: CommunityCache,
  ) {}

  /** If the item is no longer as it was seen, this rejects and every screen fetches it again. */
  async make(action: ModerationAction, item: SeenItem, reason?: DecisionReason): Promise<void> {
    const { targetType, targetId, editedAt } = item;
    const seen = { editedAt, seenStatus: item.status, wasWaiting: Boolean(item.waitingSince) };
    this.underWay.setState({ [targetId]: action });
    try {
      const { status } = await sendDecision(this.api, {
        targetType,
        targetId,
        action,
        reason,
        ...seen,
      });
      this.showInCommunity(item, status);
      this.showInModeration(item, status);
    } catch (error) {
      const hasChanged = hasStatus(error, 409) || hasStatus(error, 404);
      if (hasChanged) this.cache.refresh(communityKeys.all, moderationKeys.all);
      throw error;
    } finally {
      this.underWay.setState({ [targetId]: undefined });
    }
  }

  private showInCommunity(item: SeenItem, status: DiscussionStatus): void {
    const { targetType, targetId, postId } = item;
    if (targetType === "comment") {
      this.cache.changeComment({ id: targetId, postId }, { status });
    } else {
      this.cache.changePost(postId, { status });
      if (status === "visible") this.cache.refresh(communityKeys.feeds);
      else this.cache.removeFromFeeds(postId);
    }
    this.cache.refresh(
      communityKeys.post(postId),
      communityKeys.reflectionCounts,
      inboxKeys.entries,
    );
  }

  /** The item keeps its place for now, so that a second tap cannot land on the one after it. */
  private showInModeration({ targetId }: SeenItem, status: DiscussionStatus): void {
    const outcome = { status, waitingSince: null, openReportCount: 0 };
    this.cache.changeLists<ModerationItem>(moderationKeys.itemLists, (items) =>
      items.map((item) => (item.targetId === targetId ? { ...item, ...outcome } : item)),
    );
    this.cache.refreshWhenNextShown(moderationKeys.itemLists);
    this.cache.refresh(moderationKeys.waitingCount, moderationKeys.history);
  }
}

/**
 * Approving and restoring both show an item, so only one is offered: approving while it waits.
 * An action that leaves the status as it is serves only to end the wait.
 */
export function offeredActions({
  status,
  waitingSince,
}: Pick<SeenItem, "status" | "waitingSince">): ModerationAction[] {
  const isWaiting = status === "pending" || Boolean(waitingSince);
  const possible = MODERATION_ACTIONS.filter((action) => statusAfter(action, status));
  return isWaiting
    ? possible.filter((action) => action !== "restore")
    : possible.filter((action) => action !== "approve" && statusAfter(action, status) !== status);
}
