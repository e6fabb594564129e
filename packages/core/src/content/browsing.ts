// The requests and replies of the routes that list, count, browse and search the library.
import { z } from "zod";
import { pageOf, pageQuerySchema } from "../api/paging";
import { idSchema } from "../api/values";
import { textSchema } from "../text/text";
import {
  contentKindSchema,
  contentSummarySchema,
  labelSchema,
  SEARCH_LIMITS,
  seriesSchema,
  spokenLanguageSchema,
} from "./schemas";

export const LENGTHS = ["short", "medium", "long"] as const;
export type Length = (typeof LENGTHS)[number];

/** In whole minutes, as rows show them. Both ends are included. */
export const LENGTH_MINUTES: Record<Length, { min: number; max: number }> = {
  short: { min: 0, max: 19 },
  medium: { min: 20, max: 45 },
  long: { min: 46, max: 100_000 },
};

export const ORDERS = ["newest", "oldest", "shortest", "longest"] as const;
export type Order = (typeof ORDERS)[number];

const searchTextSchema = textSchema(SEARCH_LIMITS);

/** Which published items are meant. They are listed by best match for `q`, or else by `order`. */
export const contentFilterSchema = z
  .object({
    kind: contentKindSchema,
    q: searchTextSchema,
    topic: searchTextSchema,
    speaker: searchTextSchema,
    seriesId: idSchema,
    year: z.coerce.number().int().min(1900).max(9999),
    length: z.enum(LENGTHS),
    spokenLanguage: spokenLanguageSchema,
    order: z.enum(ORDERS),
  })
  .partial();
export type ContentFilter = z.infer<typeof contentFilterSchema>;

export const contentQuerySchema = contentFilterSchema.extend({
  ...pageQuerySchema.shape,
  /** Only these items. The ids are separated by commas. */
  ids: z
    .string()
    .refine((ids) => idSchema.array().max(100).safeParse(ids.split(",")).success)
    .optional(),
});
export type ContentQuery = z.infer<typeof contentQuerySchema>;

export const contentCountSchema = z.object({ count: z.int() });
export type ContentCount = z.infer<typeof contentCountSchema>;

export const contentIdsSchema = z.object({ ids: z.array(z.string()) });
export type ContentIds = z.infer<typeof contentIdsSchema>;

const topicSchema = labelSchema.extend({ count: z.int() });
export type Topic = z.infer<typeof topicSchema>;
export const topicPageSchema = pageOf(topicSchema);

const teacherSchema = labelSchema.extend({
  descriptionSi: z.string().nullable(),
  descriptionEn: z.string().nullable(),
  count: z.int(),
});
export type Teacher = z.infer<typeof teacherSchema>;

const seriesSummarySchema = seriesSchema
  .pick({ id: true, titleSi: true, titleEn: true, coverKey: true })
  .extend({
    /** Null when its parts have several teachers. */
    speaker: z.string().nullable(),
    count: z.int(),
  });
export type SeriesSummary = z.infer<typeof seriesSummarySchema>;

/** The ways into the items of a filter, each with the number of items that it leads to. */
export const facetsSchema = z.object({
  kinds: z.array(z.object({ kind: contentKindSchema, count: z.int() })),
  /** Teachers and topics have the largest count first. Series and years have the latest first. */
  teachers: z.array(teacherSchema),
  topics: z.array(topicSchema),
  series: z.array(seriesSummarySchema),
  years: z.array(z.object({ year: z.int(), count: z.int() })),
});
export type Facets = z.infer<typeof facetsSchema>;

export const searchQuerySchema = z.object({ q: textSchema({ ...SEARCH_LIMITS, min: 1 }) });
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const ITEMS_PER_SEARCH_GROUP = 3;

export const searchResultsSchema = z.object({
  /** One group for each kind that matches, with its best items. The best match's group is first. */
  groups: z.array(
    z.object({ kind: contentKindSchema, count: z.int(), items: z.array(contentSummarySchema) }),
  ),
  /** The nearest titles, when there are no groups. */
  nearMatches: z.array(contentSummarySchema),
});
export type SearchResults = z.infer<typeof searchResultsSchema>;
