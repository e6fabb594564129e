import { z } from "zod";
import { type Role, roleIncludes } from "../accounts/profile";
import { pageOf } from "../api/paging";
import { idSchema, instantSchema } from "../api/values";
import type { Language } from "../text/language";
import { DAY_MS } from "../time";

/** All that one member ever learns about another. */
export const memberSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  /** True for an editor. */
  isMonastery: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

/** A null id means a deleted account, whose name the app shows in the reader's language. */
export const authorSchema = memberSchema.extend({ id: idSchema.nullable() });
export type Author = z.infer<typeof authorSchema>;

export const FORMER_MEMBER_NAMES: Record<Language, string> = {
  si: "හිටපු සාමාජිකයෙක්",
  en: "Former member",
};

export const FORMER_MEMBER: Author = {
  id: null,
  displayName: FORMER_MEMBER_NAMES.en,
  isMonastery: false,
};

/** A row of `GET /blocks`. `PUT` and `DELETE /blocks/{userId}` change the list. */
const blockedMemberSchema = memberSchema.extend({ blockedAt: instantSchema });
export type BlockedMember = z.infer<typeof blockedMemberSchema>;
export const blockedMemberPageSchema = pageOf(blockedMemberSchema);

/** The `suspendedUntil` of a suspension that has no end. */
export const PERMANENT_SUSPENSION = "9999-12-31T00:00:00.000Z";

export function suspensionEnd(days: number | null, now: Date): string {
  if (days === null) return PERMANENT_SUSPENSION;
  return new Date(now.getTime() + days * DAY_MS).toISOString();
}

/** Only a higher role suspends or frees someone, so moderators cannot lock each other out. */
export function maySuspend(actor: Role, member: Role): boolean {
  return !roleIncludes(member, actor);
}
