import { type EditorItem, isAudioKind, type Language } from "@savana/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../hooks/useLanguage";
import { LanguageChoice } from "../common/LanguageChoice";
import { PlayerPreview } from "./PlayerPreview";
import { ReaderPreview } from "./ReaderPreview";

export interface PreviewProps {
  item: EditorItem;
  language: Language;
}

/** The item as a listener of either language will see it, 360 points wide. */
export function PhonePreview({ item }: { item: EditorItem }): ReactElement {
  const { t } = useTranslation();
  const [language, setLanguage] = useState(useLanguage());
  const Screen = isAudioKind(item.kind) ? PlayerPreview : ReaderPreview;

  return (
    <section
      aria-label={t("preview.title")}
      className="mx-auto w-full max-w-[372px] shrink-0 space-y-3 xl:sticky xl:top-3"
    >
      <div className="flex flex-wrap items-center justify-between gap-2">
        <h2 className="font-display text-heading font-bold">{t("preview.title")}</h2>
        <LanguageChoice label={t("preview.language")} chosen={language} onChoose={setLanguage} />
      </div>
      <div
        lang={language}
        className="flex h-[clamp(420px,calc(100dvh-172px),720px)] flex-col overflow-hidden rounded-[32px] border-[6px] border-ink bg-surface shadow-card"
      >
        <Screen item={item} language={language} />
      </div>
    </section>
  );
}
