import { z } from "zod";
import { pageOf } from "../api/paging";
import { daySchema, listSchema } from "../api/values";
import { quoteSchema } from "../quotes/schemas";
import { translationSchema, versionSchema } from "./fields";
import { isUnreadableSinhala } from "./oldFonts";

export const QUOTE_TEXT_MAX = 1000;
export const QUOTE_SOURCE_MAX = 200;
export const MAX_QUOTES_AT_ONCE = 1000;

export const quoteFieldsSchema = z
  .object({
    showOn: daySchema,
    textSi: translationSchema(QUOTE_TEXT_MAX).default(null),
    textEn: translationSchema(QUOTE_TEXT_MAX).default(null),
    sourceSi: translationSchema(QUOTE_SOURCE_MAX).default(null),
    /** In English. */
    source: translationSchema(QUOTE_SOURCE_MAX).default(null),
  })
  .refine((quote) => quote.textSi ?? quote.textEn, { path: ["textSi"], error: "required" })
  .refine((quote) => quote.sourceSi ?? quote.source, { path: ["source"], error: "required" })
  .refine((quote) => !isUnreadableSinhala(quote.textSi), { path: ["textSi"], error: "invalid" });
export type QuoteFields = z.infer<typeof quoteFieldsSchema>;

export const quoteChangeSchema = quoteFieldsSchema.safeExtend({
  version: versionSchema.optional(),
});
export type QuoteChange = z.infer<typeof quoteChangeSchema>;

export const editorQuoteSchema = quoteSchema.extend({ version: versionSchema });
export type EditorQuote = z.infer<typeof editorQuoteSchema>;
export const editorQuotePageSchema = pageOf(editorQuoteSchema);

/** A month, such as "2027-01". */
export const quoteMonthSchema = z.object({
  month: z.string().refine((month) => daySchema.safeParse(`${month}-01`).success),
});
export type QuoteMonth = z.infer<typeof quoteMonthSchema>;

export const quoteDaysSchema = z.object({
  days: listSchema(daySchema, MAX_QUOTES_AT_ONCE),
});
export type QuoteDays = z.infer<typeof quoteDaysSchema>;

export const quoteImportSchema = z.object({
  quotes: listSchema(quoteFieldsSchema, MAX_QUOTES_AT_ONCE),
});
export type QuoteImport = z.infer<typeof quoteImportSchema>;
