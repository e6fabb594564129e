import { z } from "zod";
import { idSchema, instantSchema } from "../api/values";
import { languageSchema } from "../text/language";

/** In rising order: each role may do all that the ones before it may. */
export const ROLES = ["listener", "moderator", "editor"] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export function roleIncludes(held: Role, needed: Role): boolean {
  return ROLES.indexOf(held) >= ROLES.indexOf(needed);
}

/** A time of day on the phone's own clock, such as "05:30". */
export const reminderTimeSchema = z.iso.time({ precision: -1 });

export const profileSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  language: languageSchema,
  role: roleSchema,
  suspendedUntil: instantSchema.nullable(),
  reminderTime: reminderTimeSchema.nullable(),
  wifiOnly: z.boolean(),
  createdAt: instantSchema,
});
export type Profile = z.infer<typeof profileSchema>;
