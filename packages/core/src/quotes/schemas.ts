import { z } from "zod";
import { pageOf } from "../api/paging";
import { daySchema, idSchema } from "../api/values";

export const quoteSchema = z.object({
  id: idSchema,
  textSi: z.string().nullable(),
  textEn: z.string().nullable(),
  /** In English, or in Sinhala if it has no other. Release 1 phones read only this. */
  source: z.string(),
  sourceSi: z.string().nullable().default(null),
  showOn: daySchema,
});
export type Quote = z.infer<typeof quoteSchema>;
export const quotePageSchema = pageOf(quoteSchema);

/** `date` is the phone's local day. Without it, the server takes its own. */
export const dateQuerySchema = z.object({ date: daySchema.optional() });
export type DateQuery = z.infer<typeof dateQuerySchema>;
