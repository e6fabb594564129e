import { z } from "zod";
import { idSchema, listSchema } from "../api/values";

/** A phone sends the accounts whose data it holds, and is told which of them have been deleted. */
export const accountIdsSchema = z.object({
  accountIds: listSchema(idSchema, 100),
});
export type AccountIds = z.infer<typeof accountIdsSchema>;
