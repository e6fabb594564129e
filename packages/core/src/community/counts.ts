import { z } from "zod";

/** Unread entries and a talk's reflections are counted no further: show this many as "99+". */
export const HIGHEST_COUNT = 100;

/** The reply of `GET /posts/count`, `GET /inbox/unread` and `GET /moderation/waiting`. */
export const countReplySchema = z.object({ count: z.int() });
export type CountReply = z.infer<typeof countReplySchema>;
