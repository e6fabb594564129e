import { type Language, languageSchema } from "@savana/core";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import * as catalogue from "./catalogue";
import * as common from "./common";
import * as days from "./days";
import * as item from "./item";
import * as library from "./library";
import * as people from "./people";
import * as problems from "./problems";
import * as quotes from "./quotes";
import * as recordings from "./recordings";
import * as series from "./series";
import * as texts from "./texts";

const STORAGE_KEY = "savana-console-language";

const en = {
  ...catalogue.en,
  ...common.en,
  ...days.en,
  ...item.en,
  ...library.en,
  ...people.en,
  ...problems.en,
  ...quotes.en,
  ...recordings.en,
  ...series.en,
  ...texts.en,
};
const si = {
  ...catalogue.si,
  ...common.si,
  ...days.si,
  ...item.si,
  ...library.si,
  ...people.si,
  ...problems.si,
  ...quotes.si,
  ...recordings.si,
  ...series.si,
  ...texts.si,
};

export const TRANSLATIONS = { en, si };

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export async function startTranslations(): Promise<void> {
  const browserLanguage: Language = navigator.language.startsWith("si") ? "si" : "en";
  i18next.on("languageChanged", (language) => {
    document.documentElement.lang = language;
    localStorage.setItem(STORAGE_KEY, language);
  });
  await i18next.use(initReactI18next).init({
    lng: languageSchema.catch(browserLanguage).parse(localStorage.getItem(STORAGE_KEY)),
    resources: { en: { translation: en }, si: { translation: si } },
    // React escapes what it draws.
    interpolation: { escapeValue: false },
  });
}
