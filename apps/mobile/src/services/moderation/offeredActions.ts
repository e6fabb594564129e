import { MODERATION_ACTIONS, type ModerationAction, statusAfter } from "@savana/core";
import type { SeenItem } from "./decisions";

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
