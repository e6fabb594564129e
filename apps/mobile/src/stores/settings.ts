import { languageSchema, reminderTimeSchema, spokenLanguageSchema } from "@savana/core";
import { z } from "zod";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import { THEME_CHOICES } from "../constants/colors";
import type { CachedStorage } from "./storage/cachedStorage";

/** A setting that is missing or damaged takes its default, and costs none of the others. */
const settingsSchema = z.object({
  hasOnboarded: z.boolean().catch(false),
  language: languageSchema.catch("si"),
  /** The Library lists only recordings in this language. Null lists them all. */
  spokenLanguage: spokenLanguageSchema.nullable().catch(null),
  theme: z.enum(THEME_CHOICES).catch("system"),
  wifiOnly: z.boolean().catch(true),
  /** Streams the 32 kbit/s copy on a metered network. */
  saveData: z.boolean().catch(true),
  /** The Player shows where others said Sadhu, and their reflections on the passage. */
  showOthers: z.boolean().catch(true),
  /** Null while the reminder is off. */
  reminderTime: reminderTimeSchema.nullable().catch(null),
});
export type SettingsState = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: SettingsState = settingsSchema.parse({});

/** The settings in force on this phone. */
export type Settings = StoreApi<SettingsState>;

export function createSettings(storage: CachedStorage): Settings {
  return createStore<SettingsState>()(
    persist(() => DEFAULT_SETTINGS, {
      name: "phone/settings",
      storage: createJSONStorage(() => ({
        getItem: (key) => storage.get(key) ?? null,
        setItem: (key, json) => storage.write([[key, json]]),
        removeItem: (key) => storage.remove([key]),
      })),
      merge: (stored) => settingsSchema.parse(stored ?? {}),
    }),
  );
}
