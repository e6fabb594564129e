import { z } from "zod";
import { idSchema, instantSchema } from "../api/values";
import { type Language, languageSchema } from "../text/language";
import { lineSchema } from "../text/text";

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
  /** When the name or a setting last changed. */
  changedAt: instantSchema.nullable().default(null),
});
export type Profile = z.infer<typeof profileSchema>;

/** True if a phone's copy has a change that the server's lacks, which means a restore lost it. */
export function hasLostChange(onPhone: Profile, onServer: Profile): boolean {
  return (onPhone.changedAt ?? "") > (onServer.changedAt ?? "");
}

export const DISPLAY_NAME_LIMITS = { min: 2, max: 40 };
export const displayNameSchema = lineSchema(DISPLAY_NAME_LIMITS);

/** A new account's name. Others can see it, so it is never made from the address. */
export const NEUTRAL_NAMES: Record<Language, string> = { si: "දහම් මිතුරෙක්", en: "Dhamma friend" };

export function isNeutralName(displayName: string): boolean {
  return Object.values(NEUTRAL_NAMES).includes(displayName);
}

/** A field that is left out stays as it is. A null `reminderTime` switches the reminder off. */
export const profileChangesSchema = profileSchema
  .pick({ language: true, reminderTime: true, wifiOnly: true })
  .extend({
    displayName: displayNameSchema,
    /** Sent only with a change that a restore lost, so that it keeps its first time. */
    changedAt: instantSchema.nullable(),
  })
  .partial();
export type ProfileChanges = z.infer<typeof profileChangesSchema>;
