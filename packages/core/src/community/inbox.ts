import { z } from "zod";
import { pageOf } from "../api/paging";
import { idSchema, instantSchema } from "../api/values";
import { authorSchema } from "./members";
import { discussionStatusSchema, MODERATION_ACTIONS } from "./status";

/** A comment on my post, a reply to me, or what was decided about my post. */
const inboxKindSchema = z.enum(["comment", "reply", ...MODERATION_ACTIONS]);
type InboxKind = z.infer<typeof inboxKindSchema>;

export interface InboxNotice {
  userId: string;
  kind: InboxKind;
}

/** Each person hears of a new comment once, and its writer not at all. */
export function whoHearsOfComment(
  writerId: string,
  postAuthorId: string | null,
  answeredAuthorId?: string | null,
): InboxNotice[] {
  const notices: InboxNotice[] = [];
  if (answeredAuthorId) notices.push({ userId: answeredAuthorId, kind: "reply" });
  if (postAuthorId && postAuthorId !== answeredAuthorId) {
    notices.push({ userId: postAuthorId, kind: "comment" });
  }
  return notices.filter(({ userId }) => userId !== writerId);
}

/** A row of `GET /inbox`, newest first. */
const inboxEntrySchema = z.object({
  id: z.int(),
  kind: inboxKindSchema,
  postId: idSchema,
  /** A removed post cannot be opened. */
  postStatus: discussionStatusSchema,
  /** The post's title, or else its body. Null while it is hidden or removed. */
  postText: z.string().nullable(),
  /** Null in a decision. */
  comment: z.object({ id: idSchema, author: authorSchema, body: z.string() }).nullable(),
  isRead: z.boolean(),
  createdAt: instantSchema,
});
export type InboxEntry = z.infer<typeof inboxEntrySchema>;
export const inboxPageSchema = pageOf(inboxEntrySchema);

/** `POST /inbox/read` names the newest entry seen, so that one arriving meanwhile stays unread. */
export const markReadSchema = z.object({ upToId: z.int().min(0) });
export type MarkRead = z.infer<typeof markReadSchema>;
