import { z } from "zod";
import { pageOf } from "../api/paging";
import { daySchema, idSchema, instantSchema } from "../api/values";

export const CONTENT_KINDS = ["talk", "short_talk", "meditation", "book", "article"] as const;
export const contentKindSchema = z.enum(CONTENT_KINDS);
export type ContentKind = z.infer<typeof contentKindSchema>;

export function isAudioKind(kind: ContentKind): boolean {
  return kind !== "book" && kind !== "article";
}

export const contentStatusSchema = z.enum(["draft", "published", "unpublished"]);
export type ContentStatus = z.infer<typeof contentStatusSchema>;

/** ISO 639-1 codes: Sinhala, English and Pali. */
export const SPOKEN_LANGUAGES = ["si", "en", "pi"] as const;
export const spokenLanguageSchema = z.enum(SPOKEN_LANGUAGES);
export type SpokenLanguage = z.infer<typeof spokenLanguageSchema>;

const translation = z.string().nullable();

/** A topic or speaker as it is stored (`name`), with the form that each language shows. */
export const labelSchema = z.object({ name: z.string(), nameSi: z.string(), nameEn: z.string() });
export type Label = z.infer<typeof labelSchema>;

/**
 * What a list row needs. It leaves the long texts out to save the listener's data. A field with a
 * default may be missing from an item that an older release saved on the phone.
 */
export const contentSummarySchema = z.object({
  id: idSchema,
  kind: contentKindSchema,
  titleSi: translation,
  titleEn: translation,
  speaker: z.string(),
  speakerSi: z.string(),
  speakerEn: z.string(),
  topics: z.array(z.string()),
  spokenLanguage: spokenLanguageSchema.nullable().default(null),
  durationSec: z.int().nullable(),
  /** For a book or an article. */
  readingMinutes: z.int().nullable().default(null),
  mediaKey: z.string().nullable(),
  mediaBytes: z.int().nullable(),
  /** The same audio at 32 kbit/s, for mobile data. Null until the server has made it. */
  smallMediaKey: z.string().nullable().default(null),
  coverKey: z.string().nullable(),
  seriesId: idSchema.nullable(),
  seriesPosition: z.int().nullable(),
  seriesTitleSi: translation.default(null),
  seriesTitleEn: translation.default(null),
  seriesCoverKey: z.string().nullable().default(null),
  givenOn: daySchema.nullable(),
  publishedAt: instantSchema,
});
export type ContentSummary = z.infer<typeof contentSummarySchema>;

export const contentItemSchema = contentSummarySchema.extend({
  status: contentStatusSchema,
  descriptionSi: translation,
  descriptionEn: translation,
  /** An article's Markdown. A book's is in its media file: see `bookFileSchema`. */
  bodySi: translation,
  bodyEn: translation,
  topicLabels: z.array(labelSchema),
});
export type ContentItem = z.infer<typeof contentItemSchema>;

/** The JSON file behind a book's `mediaKey`. */
export const bookFileSchema = z.object({ bodySi: translation, bodyEn: translation });
export type BookFile = z.infer<typeof bookFileSchema>;

export const seriesSchema = z.object({
  id: idSchema,
  titleSi: translation,
  titleEn: translation,
  descriptionSi: translation,
  descriptionEn: translation,
  coverKey: z.string().nullable().default(null),
  items: z.array(contentSummarySchema),
});
export type Series = z.infer<typeof seriesSchema>;

export const SEARCH_LIMITS = { min: 0, max: 200 };

export const contentPageSchema = pageOf(contentSummarySchema);
