import { z } from "zod";
import { idSchema } from "../api/values";

/** A phone sends the accounts whose data it holds, and is told which of them have been deleted. */
export const accountIdsSchema = z.object({
  accountIds: z.array(z.unknown()).max(100, "too_long").pipe(z.array(idSchema)),
});
export type AccountIds = z.infer<typeof accountIdsSchema>;
