import { lacksSinhalaLetters, type OldFontParagraph, oldFontParagraphs } from "@savana/core";
import { type ReactElement, useDeferredValue, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Alert } from "../common/Alert";

const MAX_NAMED = 10;

export function OldFontParagraphs({
  paragraphs,
}: {
  paragraphs: OldFontParagraph[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Alert>
      <p>{t("oldFont.explanation")}</p>
      <ul className="mt-2 space-y-1">
        {paragraphs.slice(0, MAX_NAMED).map(({ number, start, font }) => (
          <li key={number}>
            <span className="block font-semibold">
              {t("oldFont.paragraph", { number })}
              {font && ` · ${font}`}
            </span>
            <span lang="en" className="block truncate">
              {start}
            </span>
          </li>
        ))}
      </ul>
      {paragraphs.length > MAX_NAMED && (
        <p className="mt-2">{t("oldFont.more", { count: paragraphs.length - MAX_NAMED })}</p>
      )}
    </Alert>
  );
}

/** Says so if a phone would show all or part of a Sinhala field as Latin letters. */
export function OldFontAlert({ text }: { text: string | null }): ReactElement | null {
  const { t } = useTranslation();
  const settledText = useDeferredValue(text);
  const paragraphs = useMemo(() => oldFontParagraphs(settledText), [settledText]);

  if (paragraphs.length > 0) return <OldFontParagraphs paragraphs={paragraphs} />;
  return lacksSinhalaLetters(settledText) ? <Alert>{t("problems.old_font")}</Alert> : null;
}
