import { mdiClose } from "@mdi/js";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useChange } from "../../hooks/useChange";
import { NAME_TYPES } from "../../hooks/useNames";
import type { Selection } from "../../hooks/useSelection";
import type { ChangeForMany } from "../../services/api/itemsApi";
import { changeMany } from "../../services/items/changeMany";
import { showToast } from "../../stores/toast";
import { Button, IconButton } from "../common/Button";
import { ConfirmDialog } from "../common/ConfirmDialog";
import { Dock } from "../common/Dock";
import { Select } from "../common/Select";
import { BulkDetailsDialog } from "./BulkDetailsDialog";
import { type BulkDialogProps, BulkNameDialog } from "./BulkNameDialog";
import { ScheduleDialog } from "./ScheduleDialog";
import { SkippedDialog } from "./SkippedDialog";

const OTHER_ACTIONS = [...NAME_TYPES, "details", "unpublish", "schedule"] as const;
type Action = (typeof OTHER_ACTIONS)[number] | "publish";

function ActionDialog({ action, ...dialog }: BulkDialogProps & { action: Action }): ReactElement {
  const { t } = useTranslation();
  switch (action) {
    case "publish":
    case "unpublish":
      return (
        <ConfirmDialog
          {...dialog}
          title={t(`bulk.${action}Title`, { count: dialog.count })}
          text={t(`bulk.${action}Text`)}
          action={t(`item.${action}`)}
          onConfirm={() =>
            dialog.onApply({ status: action === "publish" ? "published" : "unpublished" })
          }
        />
      );
    case "schedule":
      return (
        <ScheduleDialog
          {...dialog}
          onSchedule={(scheduledFor) => dialog.onApply({ scheduledFor })}
        />
      );
    case "details":
      return <BulkDetailsDialog {...dialog} />;
    default:
      return <BulkNameDialog {...dialog} type={action} />;
  }
}

export function BulkBar({
  selection,
  unsavedIds,
}: {
  selection: Selection;
  unsavedIds: string[];
}): ReactElement {
  const { t } = useTranslation();
  const [action, setAction] = useState<Action>();
  const cancellation = useRef<AbortController>(null);
  const changing = useChange("items", async (change: ChangeForMany) => {
    cancellation.current = new AbortController();
    const options = { unsavedIds, signal: cancellation.current.signal, onProgress: showProgress };
    return changeMany(await selection.loadItems(), change, options);
  });
  const { count } = selection;

  function showProgress(done: number, total: number): void {
    showToast(t("bulk.done", { done, total }));
  }

  /** A change that is under way is stopped, and its dialog stays until it has said how far it got. */
  function close(): void {
    if (changing.isPending) return cancellation.current?.abort();
    setAction(undefined);
    changing.reset();
  }

  function apply(change: ChangeForMany): void {
    changing.mutate(change, {
      onSuccess: ({ items, skipped, doneCount }) => {
        setAction(undefined);
        if (skipped.length === 0) showProgress(doneCount, items.length);
      },
    });
  }

  return (
    <>
      {count > 0 && (
        <Dock>
          <div className="flex flex-wrap items-center gap-2">
            <IconButton icon={mdiClose} label={t("bulk.clear")} onClick={selection.clear} />
            <p className="grow basis-0 font-semibold">{t("bulk.selected", { count })}</p>
            <Button variant="primary" onClick={() => setAction("publish")}>
              {t("item.publish")}
            </Button>
            <div className="flex w-full flex-wrap text-secondary max-md:hidden">
              {OTHER_ACTIONS.map((each) => (
                <Button
                  key={each}
                  variant="quiet"
                  className="sm:!px-3"
                  onClick={() => setAction(each)}
                >
                  {t(`bulk.${each}`)}
                </Button>
              ))}
            </div>
            <div className="w-full md:hidden">
              <Select
                aria-label={t("bulk.more")}
                value=""
                onChange={({ target }) => setAction(target.value as Action)}
              >
                <option value="">{t("bulk.more")}</option>
                {OTHER_ACTIONS.map((each) => (
                  <option key={each} value={each}>
                    {t(`bulk.${each}`)}
                  </option>
                ))}
              </Select>
            </div>
          </div>
        </Dock>
      )}
      {action && (
        <ActionDialog
          action={action}
          count={count}
          progress={changing}
          onApply={apply}
          onClose={close}
        />
      )}
      {changing.data?.skipped[0] && <SkippedDialog {...changing.data} onClose={close} />}
    </>
  );
}
