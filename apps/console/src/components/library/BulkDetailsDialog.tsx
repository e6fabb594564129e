import { CONTENT_KINDS, SPOKEN_LANGUAGES } from "@savana/core";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import type { ChangeForMany } from "../../services/api/itemsApi";
import { ErrorAlert } from "../common/Alert";
import { Button } from "../common/Button";
import { Choices } from "../common/Choices";
import { Dialog, DialogActions } from "../common/Dialog";
import type { BulkDialogProps } from "./BulkNameDialog";

/** Sets the kind, the spoken language or both. */
export function BulkDetailsDialog({
  count,
  progress,
  onApply,
  onClose,
}: BulkDialogProps): ReactElement {
  const { t } = useTranslation();
  const [change, setChange] = useState<ChangeForMany>({});
  return (
    <Dialog title={t("bulk.details")} width="wide" onClose={onClose}>
      <h3 className="text-secondary font-semibold">{t("item.kind")}</h3>
      <Choices
        look="pills"
        label={t("item.kind")}
        values={[undefined, ...CONTENT_KINDS]}
        chosen={change.kind}
        textOf={(kind) => t(kind ? `kind.${kind}` : "bulk.unchanged")}
        onChoose={(kind) => setChange({ ...change, kind })}
      />
      <h3 className="text-secondary font-semibold">{t("item.spokenLanguage")}</h3>
      <Choices
        look="pills"
        label={t("item.spokenLanguage")}
        values={[undefined, ...SPOKEN_LANGUAGES]}
        chosen={change.spokenLanguage}
        textOf={(language) => t(language ? `languages.${language}` : "bulk.unchanged")}
        onChoose={(spokenLanguage) => setChange({ ...change, spokenLanguage })}
      />
      <ErrorAlert error={progress.error} />
      <DialogActions>
        <Button onClick={onClose}>{t("common.cancel")}</Button>
        <Button
          variant="primary"
          disabled={!change.kind && !change.spokenLanguage}
          isBusy={progress.isPending}
          onClick={() => onApply(change)}
        >
          {t("bulk.apply", { count })}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
