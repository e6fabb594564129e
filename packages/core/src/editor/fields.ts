import { z } from "zod";
import { textSchema } from "../text/text";

/** One language's side of a field. Left blank, it is stored as null. */
export function translationSchema(max: number): z.ZodType<string | null, string | null> {
  return textSchema({ min: 0, max })
    .nullable()
    .overwrite((text) => text || null);
}

/** Sent with a change, it is the version that the editor loaded. An older one gets 409. */
export const versionSchema = z.int32().min(0);
