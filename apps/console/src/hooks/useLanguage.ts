import { type Bilingual, inLanguage, type Language, languageSchema } from "@savana/core";
import { useTranslation } from "react-i18next";

export function useLanguage(): Language {
  return languageSchema.parse(useTranslation().i18n.language);
}

export function useTitleOf(): (item: Bilingual<"title">) => string {
  const { t } = useTranslation();
  const language = useLanguage();
  return (item) => inLanguage(item, "title", language) || t("library.untitled");
}
