import { z } from "zod";
import { idSchema } from "../api/values";
import { type TextLimits, textSchema } from "../text/text";

/** The post or comment that a report or a decision is about. */
export const targetSchema = z.object({
  targetType: z.enum(["post", "comment"]),
  targetId: idSchema,
});
export type Target = z.infer<typeof targetSchema>;

export const REPORT_REASONS = ["offensive", "spam", "off_topic", "other"] as const;
export const reportReasonSchema = z.enum(REPORT_REASONS);

export const REPORT_NOTE_LIMITS: TextLimits = { min: 0, max: 500 };

export const reportFormSchema = z.object({
  reason: reportReasonSchema,
  note: textSchema(REPORT_NOTE_LIMITS).nullish(),
});
export type ReportForm = z.infer<typeof reportFormSchema>;

/** `POST /reports`. The same text again changes nothing, and gets 409 `already_reviewed` once decided. */
export const newReportSchema = targetSchema.extend(reportFormSchema.shape);
export type NewReport = z.infer<typeof newReportSchema>;
