import { z } from "zod";
import { listSchema } from "../api/values";

export const CRASH_REPORT_DAYS_KEPT = 90;
export const MOST_CRASH_FRAMES = 20;

/** A place in our code, as `function@line:column`: the form that metro-symbolicate reads. */
const framesSchema = listSchema(
  z.string().regex(/^[\w$.]{1,80}@\d{1,9}:\d{1,9}$/),
  MOST_CRASH_FRAMES,
);

export const errorNameSchema = z.string().regex(/^\w{1,40}$/);

/** It has no field that could hold a sentence, an address or a path, and so names nobody. */
export const crashReportSchema = z.object({
  /** A screen failed to draw, the app failed to start, it had to close, or it carried on. */
  kind: z.enum(["screen", "start", "fatal", "background"]),
  errorName: errorNameSchema,
  frames: framesSchema,
  /** The components that were being drawn, innermost first. */
  components: framesSchema,
  appVersion: z.string().regex(/^\d[\w.+-]{0,19}$/),
  /** Such as "android 34" or "ios 18.2". */
  system: z.string().regex(/^[a-z]{1,10}( [\d.]{1,10})?$/),
});
export type CrashReport = z.infer<typeof crashReportSchema>;
