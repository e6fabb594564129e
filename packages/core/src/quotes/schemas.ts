import { z } from "zod";
import { daySchema, idSchema } from "../api/values";

export const quoteSchema = z.object({
  id: idSchema,
  textSi: z.string().nullable(),
  textEn: z.string().nullable(),
  source: z.string(),
  showOn: daySchema,
});
export type Quote = z.infer<typeof quoteSchema>;
