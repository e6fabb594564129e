import { z } from "zod";
import { idSchema } from "../api/values";
import { lineSchema, textSchema } from "../text/text";
import { translationSchema, versionSchema } from "./fields";

export const NAME_MAX = 120;
export const TITLE_MAX = 200;
export const TEACHER_DESCRIPTION_MAX = 1000;
export const SERIES_DESCRIPTION_MAX = 2000;

const labelTypeSchema = z.enum(["speaker", "topic"]);
export type LabelType = z.infer<typeof labelTypeSchema>;

export const labelFieldsSchema = z
  .object({
    nameSi: translationSchema(NAME_MAX),
    nameEn: translationSchema(NAME_MAX),
    descriptionSi: translationSchema(TEACHER_DESCRIPTION_MAX).default(null),
    descriptionEn: translationSchema(TEACHER_DESCRIPTION_MAX).default(null),
  })
  .refine((label) => label.nameSi ?? label.nameEn, { path: ["nameSi"], error: "required" });
export type LabelFields = z.infer<typeof labelFieldsSchema>;

/** `name` is what items store. Version 0 stands for a name that has no label yet. */
export const labelChangeSchema = labelFieldsSchema.safeExtend({
  type: labelTypeSchema,
  name: lineSchema({ min: 1, max: NAME_MAX }),
  version: versionSchema.optional(),
});
export type LabelChange = z.infer<typeof labelChangeSchema>;

/** Gives every item of the name `from` the name `into`, and removes `from`. */
export const labelMergeSchema = z
  .object({
    type: labelTypeSchema,
    from: textSchema({ min: 1, max: NAME_MAX }),
    into: lineSchema({ min: 1, max: NAME_MAX }),
  })
  .refine(({ from, into }) => from !== into, { path: ["into"], error: "invalid" });
export type LabelMerge = z.infer<typeof labelMergeSchema>;

export const seriesFieldsSchema = z
  .object({
    titleSi: translationSchema(TITLE_MAX),
    titleEn: translationSchema(TITLE_MAX),
    descriptionSi: translationSchema(SERIES_DESCRIPTION_MAX),
    descriptionEn: translationSchema(SERIES_DESCRIPTION_MAX),
  })
  .refine((series) => series.titleSi ?? series.titleEn, { path: ["titleSi"], error: "required" });
export type SeriesFields = z.infer<typeof seriesFieldsSchema>;

export const seriesChangeSchema = seriesFieldsSchema.safeExtend({
  version: versionSchema.optional(),
});
export type SeriesChange = z.infer<typeof seriesChangeSchema>;

const usage = { version: versionSchema, itemCount: z.int() };

const editorLabelSchema = z.object({ ...labelChangeSchema.shape, ...usage });
export type EditorLabel = z.infer<typeof editorLabelSchema>;

const editorSeriesSchema = z.object({
  id: idSchema,
  ...seriesFieldsSchema.shape,
  ...usage,
  coverKey: z.string().nullable(),
  coverUrl: z.string().nullable(),
});
export type EditorSeries = z.infer<typeof editorSeriesSchema>;

/** Every speaker, topic and series, most used first. */
export const namesSchema = z.object({
  labels: z.array(editorLabelSchema),
  series: z.array(editorSeriesSchema),
  /** The years that have items, latest first. */
  years: z.array(z.int()),
});
export type Names = z.infer<typeof namesSchema>;
