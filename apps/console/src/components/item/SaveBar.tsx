import { mdiCheckCircle, mdiCircleEditOutline } from "@mdi/js";
import { type ContentStatus, type EditorItem, publishingGaps } from "@savana/core";
import { type ReactElement, useState } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { ItemEditor } from "../../hooks/useItemEditor";
import { Alert, ErrorAlert } from "../common/Alert";
import { Button, type ButtonProps } from "../common/Button";
import { ConfirmedButton } from "../common/ConfirmedButton";
import { Dock } from "../common/Dock";
import { Icon } from "../common/Icon";

interface SaveBarProps {
  /** With the edits in it. */
  item: EditorItem;
  editor: ItemEditor;
}

function SaveState({ editor }: { editor: ItemEditor }): ReactElement {
  const { t } = useTranslation();
  const unsavedText = t(editor.areEditsKept ? "item.unsaved" : "item.unsavedAndNotKept");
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
  const [isHeldBack, setIsHeldBack] = useState(false);
  const { saving } = editor;
  const gaps = publishingGaps(item);
  const isPublished = item.status === "published";

  function save(status?: ContentStatus): void {
    const cannotBeShown = (status ?? item.status) === "published" && gaps.length > 0;
    setIsHeldBack(cannotBeShown);
    if (!cannotBeShown) void editor.save(status);
  }

  function saves(status?: ContentStatus): ButtonProps {
    return {
      disabled: saving.isPending || (!status && !editor.hasEdits),
      isBusy: saving.isPending && saving.variables.status === status,
      onClick: () => save(status),
    };
  }

  return (
    <Dock>
      {isHeldBack && gaps.length > 0 && (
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
        <div className="flex gap-2">
          {isPublished && <Button {...saves("unpublished")}>{t("item.unpublish")}</Button>}
          <Button variant={isPublished ? "primary" : "plain"} {...saves()}>
            {t("common.save")}
          </Button>
          {!isPublished && (
            <Button variant="primary" {...saves("published")}>
              {t("item.publish")}
            </Button>
          )}
        </div>
      </div>
    </Dock>
  );
}
