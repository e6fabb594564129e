import type { Language } from "@savana/core";
import { createInstance, type i18n as I18n } from "i18next";
import * as english from "./en";
import * as sinhala from "./si";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: {
      en: { translation: { ...english } },
      si: { translation: { ...sinhala } satisfies typeof english },
    },
    initAsync: false,
    // Strings are drawn as text, never as HTML.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
