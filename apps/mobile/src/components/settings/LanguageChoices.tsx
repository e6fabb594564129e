import { type Language, LANGUAGES } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { Choice } from "../common/Choice";

// Each in its own script, so that it can be found from the other language.
const NAMES: Record<Language, string> = { si: "සිංහල", en: "English" };

export function LanguageChoices({ className = "" }: { className?: string }): ReactNode {
  const { t } = useTranslation();
  const { settings } = useServices();
  const current = useLanguage();
  return (
    <View role="radiogroup" aria-label={t("settings.language")} className={`gap-3 ${className}`}>
      {LANGUAGES.map((language) => (
        <Choice
          key={language}
          label={NAMES[language]}
          isSelected={language === current}
          onPress={() => settings.setState({ language })}
        />
      ))}
    </View>
  );
}
