import { z } from "zod";
import { idSchema } from "../api/values";
import { contentKindSchema } from "../content/schemas";
import { textSchema } from "../text/text";

export const MAX_RECORDING_BYTES = 2 * 1024 ** 3;

const conversionFailureSchema = z.enum([
  "not_audio",
  "empty",
  "silent",
  "too_long",
  "cut_short",
  "disk_full",
  "original_missing",
  "ffmpeg_missing",
  "unknown",
]);
export type ConversionFailure = z.infer<typeof conversionFailureSchema>;

/** An item's latest upload. Until it is ready, the item keeps the audio that it had. */
export const recordingSchema = z.object({
  fileName: z.string(),
  state: z.enum(["converting", "ready", "failed"]),
  failure: conversionFailureSchema.nullable(),
});

/** Gives a finished upload to an item, or without `itemId` to a new draft of `kind`. */
export const newRecordingSchema = z.object({
  uploadId: idSchema,
  /** For a file in a dropped folder, its path: "Rains/CD 1/Track 1.mp3". */
  fileName: textSchema({ min: 1, max: 4096 }),
  itemId: idSchema.optional(),
  kind: contentKindSchema.exclude(["book", "article"]).optional(),
});
export type NewRecording = z.infer<typeof newRecordingSchema>;
