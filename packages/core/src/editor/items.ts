import { z } from "zod";
import { pageQuerySchema } from "../api/paging";
import { daySchema, idSchema, instantSchema, listSchema, secondsSchema } from "../api/values";
import { contentFilterSchema } from "../content/browsing";
import {
  contentItemSchema,
  contentKindSchema,
  contentStatusSchema,
  contentSummarySchema,
  spokenLanguageSchema,
} from "../content/schemas";
import { lineSchema } from "../text/text";
import { translationSchema, versionSchema } from "./fields";
import { NAME_MAX, TITLE_MAX } from "./names";
import { PUBLISHING_GAPS } from "./publishing";
import { recordingSchema } from "./recordings";

export const DESCRIPTION_MAX = 5000;
export const BODY_MAX = 2_000_000;
export const MAX_TOPICS = 20;
export const MAX_COVER_BYTES = 20 * 1024 * 1024;
export const MAX_ITEMS_AT_ONCE = 100;

/** What an editor fills in. */
export const itemFieldsSchema = z.object({
  kind: contentKindSchema,
  titleSi: translationSchema(TITLE_MAX),
  titleEn: translationSchema(TITLE_MAX),
  descriptionSi: translationSchema(DESCRIPTION_MAX),
  descriptionEn: translationSchema(DESCRIPTION_MAX),
  bodySi: translationSchema(BODY_MAX),
  bodyEn: translationSchema(BODY_MAX),
  speaker: lineSchema({ min: 0, max: NAME_MAX }),
  topics: listSchema(lineSchema({ min: 1, max: NAME_MAX }), MAX_TOPICS).overwrite((topics) => [
    ...new Set(topics),
  ]),
  givenOn: daySchema.nullable(),
  spokenLanguage: spokenLanguageSchema.nullable(),
  seriesId: idSchema.nullable(),
  /** Null puts the item at the end of its series. Other parts move to make room for it. */
  seriesPosition: z.int().min(1).max(9999).nullable(),
});
export type ItemFields = z.infer<typeof itemFieldsSchema>;

export const BLANK_ITEM_FIELDS: Omit<ItemFields, "kind"> = {
  titleSi: null,
  titleEn: null,
  descriptionSi: null,
  descriptionEn: null,
  bodySi: null,
  bodyEn: null,
  speaker: "",
  topics: [],
  givenOn: null,
  spokenLanguage: null,
  seriesId: null,
  seriesPosition: null,
};

export const itemChangeSchema = itemFieldsSchema
  .extend({
    status: contentStatusSchema,
    publishedAt: instantSchema.nullable(),
    /** When to publish it. Null, or a change of status, cancels that. */
    scheduledFor: instantSchema.nullable(),
    /** An MP3 that is in the media folder already. An upload sets this and its length itself. */
    mediaKey: z.string().nullable(),
    durationSec: secondsSchema.nullable(),
    version: versionSchema,
  })
  .partial();
export type ItemChange = z.infer<typeof itemChangeSchema>;

export const newItemSchema = itemChangeSchema
  .omit({ version: true })
  .extend({ id: idSchema.optional(), kind: contentKindSchema });
export type NewItem = z.infer<typeof newItemSchema>;

const editorSummarySchema = contentSummarySchema.extend({
  status: contentStatusSchema,
  /** When it was first published. Null for an item that listeners have never seen. */
  publishedAt: instantSchema.nullable(),
  scheduledFor: instantSchema.nullable(),
  createdAt: instantSchema,
  version: versionSchema,
  lacksTranslation: z.boolean(),
  minutesHeard: z.int(),
  recording: recordingSchema.nullable(),
  /** The file that `mediaKey` names is not in the media folder. */
  isFileMissing: z.boolean(),
  /** Links that work before the item is published, for a day at least. */
  audioUrl: z.string().nullable(),
  coverUrl: z.string().nullable(),
});
export type EditorSummary = z.infer<typeof editorSummarySchema>;

export const editorPageSchema = z.object({
  items: z.array(editorSummarySchema),
  nextCursor: z.string().nullable(),
  /** How many items match, on all pages. */
  total: z.int(),
});
export type EditorPage = z.infer<typeof editorPageSchema>;

export const editorItemSchema = contentItemSchema
  .omit({ topicLabels: true })
  .extend(editorSummarySchema.shape);
export type EditorItem = z.infer<typeof editorItemSchema>;

/** The item that an upload belongs to. */
export const addedRecordingSchema = editorItemSchema.extend({ wasAddedBefore: z.boolean() });
export type AddedRecording = z.infer<typeof addedRecordingSchema>;

export const EDITOR_STATUSES = ["draft", "scheduled", "published", "unpublished"] as const;
export const EDITOR_ORDERS = [
  "added",
  "newest",
  "oldest",
  "titleSi",
  "titleEn",
  "fileName",
  "mostHeard",
] as const;
export type EditorOrder = (typeof EDITOR_ORDERS)[number];

export const editorFilterSchema = contentFilterSchema
  .pick({ q: true, kind: true, speaker: true, topic: true, seriesId: true, year: true })
  .extend({
    status: z.enum(EDITOR_STATUSES).optional(),
    /** "audio" is a conversion that failed, or a file that is not in the media folder. */
    missing: z.enum(["translation", "audio"]).optional(),
    order: z.enum(EDITOR_ORDERS).optional(),
  });
export type EditorFilter = z.infer<typeof editorFilterSchema>;

export const editorQuerySchema = editorFilterSchema.extend(pageQuerySchema.shape);
export type EditorQuery = z.infer<typeof editorQuerySchema>;

/** One change for many items. They join a series in the order that they are listed. */
export const bulkChangeSchema = z.object({
  items: listSchema(
    z.object({ id: idSchema, version: versionSchema.optional() }),
    MAX_ITEMS_AT_ONCE,
  ),
  speaker: lineSchema({ min: 1, max: NAME_MAX }).optional(),
  addTopic: lineSchema({ min: 1, max: NAME_MAX }).optional(),
  seriesId: idSchema.optional(),
  kind: contentKindSchema.optional(),
  spokenLanguage: spokenLanguageSchema.optional(),
  status: contentStatusSchema.optional(),
  scheduledFor: instantSchema.optional(),
});
export type BulkChange = z.infer<typeof bulkChangeSchema>;

const skipReasonSchema = z.enum([
  ...PUBLISHING_GAPS,
  "changed",
  "topics",
  "kind",
  "notAudio",
  "alreadyPublished",
]);
export type SkipReason = z.infer<typeof skipReasonSchema>;

export const bulkResultSchema = z.object({
  skipped: z.array(z.object({ id: idSchema, reasons: z.array(skipReasonSchema) })),
});
export type BulkResult = z.infer<typeof bulkResultSchema>;
