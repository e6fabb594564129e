import { type Language, LANGUAGES } from "@savana/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../hooks/useLanguage";
import { Choices } from "./Choices";

interface LanguageChoiceProps {
  label: string;
  chosen: Language;
  onChoose: (language: Language) => void;
}

/** Each language is named in its own letters. */
export function LanguageChoice(props: LanguageChoiceProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Choices
      look="pills"
      values={LANGUAGES}
      textOf={(language) => t(`languages.${language}`, { lng: language })}
      {...props}
    />
  );
}

export function ConsoleLanguage(): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <LanguageChoice
      label={t("frame.language")}
      chosen={useLanguage()}
      onChoose={(language) => void i18n.changeLanguage(language)}
    />
  );
}
