import { cappedCount, type InboxEntry } from "@savana/core";
import type { TFunction } from "i18next";
import { authorName } from "../community/authorName";

export function inboxHeadline(
  { kind, comment, commentCount, decision }: InboxEntry,
  t: TFunction,
): string {
  if (kind === "suspend") return t("inbox.kinds.suspend");
  if (kind !== "comment" && kind !== "reply") {
    return t(`inbox.decisions.${decision?.target?.targetType ?? "post"}.${kind}`);
  }
  const name = comment ? authorName(comment.author, t) : "";
  if (commentCount <= 1) return t(`inbox.kinds.${kind}`, { name });
  return t("inbox.kinds.comments", { name, number: cappedCount(commentCount) });
}
