import { DESCRIPTION_MAX, type EditorItem, isAudioKind, LANGUAGES, TITLE_MAX } from "@savana/core";
import type { ReactElement } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useItemEditor } from "../../hooks/useItemEditor";
import type { UnsavedWork } from "../../stores/unsavedWork";
import { Card } from "../common/Card";
import { BilingualField, FieldPair } from "../common/Field";
import { ConflictDialog } from "./ConflictDialog";
import { CoverCard } from "./CoverCard";
import { DetailsCard } from "./DetailsCard";
import { ItemHeader } from "./ItemHeader";
import { MarkdownField } from "./MarkdownField";
import { PhonePreview } from "./PhonePreview";
import { RecordingCard } from "./RecordingCard";
import { SaveBar } from "./SaveBar";

interface ItemFormProps {
  item: EditorItem;
  unsaved?: UnsavedWork | null;
}

export function ItemForm({ item, unsaved }: ItemFormProps): ReactElement {
  const { t } = useTranslation();
  const editor = useItemEditor(item, unsaved);
  const edited = { ...item, ...editor.values };
  const outcome = editor.saving.data;

  return (
    <FormProvider {...editor.form}>
      <ItemHeader item={item} />
      <div className="flex flex-col gap-gutter xl:flex-row xl:items-start">
        <div className="min-w-0 grow space-y-3">
          {isAudioKind(item.kind) && <RecordingCard item={item} />}
          <Card title={t("item.words")}>
            <BilingualField name="title" label={t("item.title")} max={TITLE_MAX} />
            <BilingualField
              name="description"
              label={t("item.description")}
              max={DESCRIPTION_MAX}
              rows={4}
            />
          </Card>
          {!isAudioKind(item.kind) && (
            <Card title={t("item.body")}>
              <p className="text-secondary text-muted">{t("body.hint")}</p>
              <FieldPair>
                {LANGUAGES.map((language) => (
                  <MarkdownField key={language} language={language} />
                ))}
              </FieldPair>
            </Card>
          )}
          <DetailsCard isAudio={isAudioKind(item.kind)} />
          <CoverCard owner="content" item={item} />
        </div>
        <PhonePreview item={edited} />
      </div>
      <SaveBar item={edited} editor={editor} />
      {outcome?.conflicts[0] && (
        <ConflictDialog
          mine={editor.values}
          theirs={outcome.latest}
          conflicts={outcome.conflicts}
          onResolve={(theirFields) => editor.resolveConflict(outcome.latest, theirFields)}
          onClose={editor.saving.reset}
        />
      )}
    </FormProvider>
  );
}
