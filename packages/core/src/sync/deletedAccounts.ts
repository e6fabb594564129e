import { z } from "zod";
import { profileSchema } from "../accounts/profile";
import { idSchema, listSchema } from "../api/values";

/** A phone sends the accounts whose data it holds, and is told which of them have been deleted. */
export const heldAccountsSchema = z.object({
  accounts: listSchema(profileSchema.pick({ id: true, createdAt: true }), 100),
});
export type HeldAccounts = z.infer<typeof heldAccountsSchema>;

export const accountIdsSchema = z.object({ accountIds: z.array(idSchema) });
export type AccountIds = z.infer<typeof accountIdsSchema>;
