import { mdiClose } from "@mdi/js";
import type { EditorSummary } from "@savana/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useChange } from "../../hooks/useChange";
import { NAME_TYPES, type NameType } from "../../hooks/useNames";
import { type ChangeForMany, changeItems } from "../../services/api/itemsApi";
import { inSeriesOrder } from "../../services/items/seriesOrder";
import { showToast } from "../../stores/toast";
import { Button, IconButton } from "../common/Button";
import { ConfirmDialog } from "../common/ConfirmDialog";
import { Dock } from "../common/Dock";
import { BulkNameDialog } from "./BulkNameDialog";
import { SkippedDialog } from "./SkippedDialog";

interface BulkBarProps {
  selected: EditorSummary[];
  onClear: () => void;
}

export function BulkBar({ selected, onClear }: BulkBarProps): ReactElement {
  const { t } = useTranslation();
  const [step, setStep] = useState<NameType | "publish">();
  const changing = useChange("items", async (change: ChangeForMany) => {
    const { skipped } = await changeItems(inSeriesOrder(selected), change);
    return { items: selected, skipped };
  });
  const count = selected.length;

  function close(): void {
    setStep(undefined);
    changing.reset();
  }

  function apply(change: ChangeForMany): void {
    changing.mutate(change, {
      onSuccess: ({ skipped }) => {
        setStep(undefined);
        if (skipped.length === 0) showToast(t("bulk.done", { done: count, total: count }));
      },
    });
  }

  return (
    <>
      {count > 0 && (
        <Dock>
          <div className="flex flex-wrap items-center justify-end gap-1 text-secondary">
            <IconButton icon={mdiClose} label={t("bulk.clear")} onClick={onClear} />
            <p className="grow basis-0 font-semibold sm:text-body">
              {t("bulk.selected", { count })}
            </p>
            <div className="flex justify-between max-md:order-last max-md:w-full max-sm:*:px-1">
              {NAME_TYPES.map((type) => (
                <Button key={type} variant="quiet" onClick={() => setStep(type)}>
                  {t(`bulk.${type}`)}
                </Button>
              ))}
            </div>
            <Button variant="primary" className="text-body" onClick={() => setStep("publish")}>
              {t("item.publish")}
            </Button>
          </div>
        </Dock>
      )}
      {step === "publish" && (
        <ConfirmDialog
          title={t("bulk.publishTitle", { count })}
          text={t("bulk.publishText")}
          action={t("item.publish")}
          progress={changing}
          onConfirm={() => apply({ status: "published" })}
          onClose={close}
        />
      )}
      {step && step !== "publish" && (
        <BulkNameDialog
          type={step}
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
