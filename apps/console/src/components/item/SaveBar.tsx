import { mdiCheckCircle, mdiCircleEditOutline } from "@mdi/js";
import { type ContentStatus, type EditorItem, publishingGaps } from "@savana/core";
import { type ReactElement, useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ItemEditor } from "../../hooks/useItemEditor";
import type { Publishing } from "../../services/items/saveEdits";
import { Alert, ErrorAlert } from "../common/Alert";
import { Button, type ButtonProps } from "../common/Button";
import { ConfirmedButton } from "../common/ConfirmedButton";
import { Dock } from "../common/Dock";
import { Icon } from "../common/Icon";
import { ScheduleDialog } from "../library/ScheduleDialog";

interface SaveBarProps {
  /** With the edits in it. */
  item: EditorItem;
  editor: ItemEditor;
}

function SaveState({ editor }: { editor: ItemEditor }): ReactElement {
  const { t } = useTranslation();
  const unsavedText = t(editor.areEditsStored ? "item.unsaved" : "item.unsavedAndNotKept");
  return (
    <p className="flex grow basis-48 items-center gap-2 pl-2 text-secondary">
      {editor.hasEdits ? (
        <Icon path={mdiCircleEditOutline} className="text-accentText" />
      ) : (
        <Icon path={mdiCheckCircle} className="text-done" />
      )}
      {editor.hasEdits ? unsavedText : t("item.allSaved")}
    </p>
  );
}

export function SaveBar({ item, editor }: SaveBarProps): ReactElement {
  const { t } = useTranslation();
  const { errors } = useFormState();
  const [areGapsShown, setAreGapsShown] = useState(false);
  const [isScheduling, setIsScheduling] = useState(false);
  const { saving } = editor;
  const gaps = publishingGaps(item);
  const isPublished = item.status === "published";

  function save(publishing: Publishing): void {
    const { status, scheduledFor } = { ...item, ...publishing };
    const isIncomplete = (status === "published" || scheduledFor !== null) && gaps.length > 0;
    setAreGapsShown(isIncomplete);
    setIsScheduling(false);
    if (!isIncomplete) void editor.save(publishing);
  }

  function saveButtonProps(status?: ContentStatus): ButtonProps {
    return {
      disabled: saving.isPending || (!status && !editor.hasEdits),
      isBusy: saving.isPending && saving.variables.publishing?.status === status,
      onClick: () => save(status ? { status } : {}),
    };
  }

  return (
    <Dock>
      {areGapsShown && gaps.length > 0 && (
        <Alert>
          <p className="font-semibold">{t("item.missing")}</p>
          {gaps.map((gap) => (
            <p key={gap}>{t(`gaps.${gap}`)}</p>
          ))}
        </Alert>
      )}
      {Object.keys(errors).length > 0 && <Alert>{t("item.checkFields")}</Alert>}
      <ErrorAlert error={saving.error} />
      <div className="flex flex-wrap items-center justify-end gap-2">
        <SaveState editor={editor} />
        {editor.hasEdits && !saving.isPending && (
          <ConfirmedButton
            variant="quiet"
            isDestructive
            action={t("common.discard")}
            title={t("common.discardTitle")}
            text={t("common.discardText")}
            onConfirm={editor.discard}
          />
        )}
        {item.scheduledFor && (
          <Button
            variant="quiet"
            disabled={saving.isPending}
            onClick={() => save({ scheduledFor: null })}
          >
            {t("schedule.cancel")}
          </Button>
        )}
        {!isPublished && !item.scheduledFor && (
          <Button variant="quiet" disabled={saving.isPending} onClick={() => setIsScheduling(true)}>
            {t("bulk.schedule")}
          </Button>
        )}
        <div className="flex gap-2">
          {isPublished && (
            <Button {...saveButtonProps("unpublished")}>{t("item.unpublish")}</Button>
          )}
          <Button variant={isPublished ? "primary" : "plain"} {...saveButtonProps()}>
            {t("common.save")}
          </Button>
          {!isPublished && (
            <Button variant="primary" {...saveButtonProps("published")}>
              {t("item.publish")}
            </Button>
          )}
        </div>
      </div>
      {isScheduling && (
        <ScheduleDialog
          onSchedule={(scheduledFor) => save({ scheduledFor })}
          onClose={() => setIsScheduling(false)}
        />
      )}
    </Dock>
  );
}
