import { type Language, languageSchema, reminderTimeSchema } from "@savana/core";
import { z } from "zod";
import type { StorageArea } from "./storage/storageArea";
import type { StoredValue } from "./storage/storedValue";

/** The settings in force on this phone. */
export interface Settings {
  hasOnboarded: StoredValue<boolean>;
  language: StoredValue<Language>;
  wifiOnly: StoredValue<boolean>;
  /** Null while the reminder is off. */
  reminderTime: StoredValue<string | null>;
}

export function createSettings(phoneStorage: StorageArea): Settings {
  return {
    hasOnboarded: phoneStorage.value("hasOnboarded", z.boolean(), false),
    language: phoneStorage.value("language", languageSchema, "si"),
    wifiOnly: phoneStorage.value("wifiOnly", z.boolean(), true),
    reminderTime: phoneStorage.value("reminderTime", reminderTimeSchema.nullable(), null),
  };
}
