import { z } from "zod";
import { profileSchema, roleSchema } from "../accounts/profile";
import { pageOf, pageQuerySchema } from "../api/paging";
import { SEARCH_LIMITS } from "../content/schemas";
import { textSchema } from "../text/text";

export const memberSummarySchema = profileSchema.pick({
  id: true,
  email: true,
  displayName: true,
  role: true,
});
export type MemberSummary = z.infer<typeof memberSummarySchema>;
export const memberPageSchema = pageOf(memberSummarySchema);

/** `q` is part of an e-mail address. Without it, the list is the editors and moderators. */
export const memberQuerySchema = pageQuerySchema.extend({
  q: textSchema(SEARCH_LIMITS).toLowerCase().optional(),
});
export type MemberQuery = z.infer<typeof memberQuerySchema>;

export const roleChangeSchema = z.object({ role: roleSchema });
export type RoleChange = z.infer<typeof roleChangeSchema>;
