import {
  mdiFileImport,
  mdiFormatBold,
  mdiFormatItalic,
  mdiFormatListBulleted,
  mdiFormatQuoteClose,
  mdiFormatTitle,
} from "@mdi/js";
import { BODY_MAX, type ItemFields, type Language } from "@savana/core";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useImperativeHandle, useRef } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { OldFontProblem, readDocument } from "../../services/files/readDocument";
import { applyMark, type Mark } from "../../services/items/markdown";
import { ErrorAlert } from "../common/Alert";
import { IconButton } from "../common/Button";
import { ConfirmDialog } from "../common/ConfirmDialog";
import { Field, FIELD_SUFFIXES } from "../common/Field";
import { FileButton } from "../common/FileButton";
import { OldFontAlert, OldFontParagraphs } from "./OldFontAlert";

const TOOLS: [Mark, string][] = [
  ["heading", mdiFormatTitle],
  ["bold", mdiFormatBold],
  ["italic", mdiFormatItalic],
  ["quote", mdiFormatQuoteClose],
  ["list", mdiFormatListBulleted],
];

// A PDF or an old Word file can be chosen, so that its owner is told what to do with it.
const OFFERED_FILES = ".docx,.txt,.md,.markdown,.pdf,.doc";

function scrollIntoView(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: "center" });
}

/** It is scrolled to, because it would often appear behind the save bar. */
function ImportProblem({ error }: { error: Error }): ReactElement {
  return (
    <div ref={scrollIntoView}>
      {error instanceof OldFontProblem ? (
        <OldFontParagraphs paragraphs={error.paragraphs} />
      ) : (
        <ErrorAlert error={error} />
      )}
    </div>
  );
}

export function MarkdownField({ language }: { language: Language }): ReactElement {
  const { t } = useTranslation();
  const { control, register, getValues, setValue } = useFormContext<ItemFields>();
  const name = `body${FIELD_SUFFIXES[language]}` as const;
  const body = useWatch({ control, name });
  const box = useRef<HTMLTextAreaElement>(null);
  const { ref, ...registration } = register(name);
  useImperativeHandle(ref, () => box.current);

  const importing = useMutation({ mutationFn: (file: File) => readDocument(file, language) });

  function takeImport(text: string): void {
    setValue(name, text);
    importing.reset();
  }

  function importFile(file: File | undefined): void {
    if (file) importing.mutate(file, { onSuccess: (text) => !getValues(name) && takeImport(text) });
  }

  function mark(kind: Mark): void {
    const area = box.current;
    if (!area) return;
    const { start, end, text } = applyMark(
      kind,
      area.value,
      area.selectionStart,
      area.selectionEnd,
    );
    area.focus();
    area.setSelectionRange(start, end);
    // The only way to change a text box that keeps its undo history.
    document.execCommand("insertText", false, text);
  }

  return (
    <div className="min-w-0 space-y-2" onDrop={(event) => importFile(event.dataTransfer.files[0])}>
      <Field name={name} label={t("item.body")} language={language} max={BODY_MAX}>
        {(area) => (
          <>
            <div className="flex rounded-t-control border border-b-0 border-idle bg-grouped px-1">
              {TOOLS.map(([kind, icon]) => (
                <IconButton
                  key={kind}
                  icon={icon}
                  label={t(`body.${kind}`)}
                  onClick={() => mark(kind)}
                />
              ))}
            </div>
            <textarea
              ref={box}
              rows={16}
              className="field rounded-t-none border-t-line"
              {...area}
              {...registration}
            />
          </>
        )}
      </Field>
      {language === "si" && <OldFontAlert text={body} />}
      {importing.error && <ImportProblem error={importing.error} />}
      <FileButton
        variant="soft"
        icon={mdiFileImport}
        className="w-full"
        accept={OFFERED_FILES}
        isBusy={importing.isPending}
        onFiles={([file]) => importFile(file)}
      >
        {t("common.inLanguage", { field: t("body.import"), language: t(`languages.${language}`) })}
      </FileButton>
      {importing.isSuccess && (
        <ConfirmDialog
          title={t("body.replaceTitle")}
          text={t("body.replaceText")}
          action={t("body.replace")}
          onConfirm={() => takeImport(importing.data)}
          onClose={importing.reset}
        />
      )}
    </div>
  );
}
