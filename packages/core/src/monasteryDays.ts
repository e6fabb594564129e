import dayjs from "dayjs";
import { z } from "zod";
import { pageOf } from "./api/paging";
import { daySchema, idSchema } from "./api/values";
import { contentSummarySchema } from "./content/schemas";
import { translationSchema, versionSchema } from "./editor/fields";

export const DAY_TITLE_MAX = 80;
export const DAY_DESCRIPTION_MAX = 1000;
const ANNOUNCED_DAYS_AHEAD = 7;

const monasteryDayShape = {
  heldOn: daySchema,
  isPoya: z.boolean(),
  titleSi: translationSchema(DAY_TITLE_MAX),
  titleEn: translationSchema(DAY_TITLE_MAX),
  descriptionSi: translationSchema(DAY_DESCRIPTION_MAX),
  descriptionEn: translationSchema(DAY_DESCRIPTION_MAX),
};

/** A Poya day or another day at the monastery. `item` is its talk, while that is published. */
export const monasteryDaySchema = z.object({
  id: idSchema,
  ...monasteryDayShape,
  item: contentSummarySchema.nullable(),
});
export type MonasteryDay = z.infer<typeof monasteryDaySchema>;
export const monasteryDayPageSchema = pageOf(monasteryDaySchema);

export const dayFieldsSchema = z
  .object({
    ...monasteryDayShape,
    heldOn: z.string("required").min(1, "required").pipe(daySchema),
    itemId: idSchema.nullable(),
  })
  .refine((day) => day.titleSi ?? day.titleEn, { path: ["titleSi"], error: "required" });
export type DayFields = z.infer<typeof dayFieldsSchema>;

export const dayChangeSchema = dayFieldsSchema.safeExtend({ version: versionSchema.optional() });
export type DayChange = z.infer<typeof dayChangeSchema>;

const editorDaySchema = z.object({
  id: idSchema,
  ...dayFieldsSchema.shape,
  itemTitleSi: z.string().nullable(),
  itemTitleEn: z.string().nullable(),
  version: versionSchema,
});
export type EditorDay = z.infer<typeof editorDaySchema>;
export const editorDayPageSchema = pageOf(editorDaySchema);

export const yearQuerySchema = z.object({ year: z.coerce.number().int().min(1900).max(9999) });
export type YearQuery = z.infer<typeof yearQuerySchema>;

export function daysUntil(day: Pick<MonasteryDay, "heldOn">, today: string): number {
  return dayjs(day.heldOn).diff(today, "day");
}

/** The next day, from a week before it. `days` must be in order of their dates. */
export function announcedDay(days: MonasteryDay[], today: string): MonasteryDay | undefined {
  const next = days.find((day) => day.heldOn >= today);
  return next && daysUntil(next, today) <= ANNOUNCED_DAYS_AHEAD ? next : undefined;
}
