import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ErrorAlert } from "./Alert";
import { Button } from "./Button";
import { Dialog, DialogActions } from "./Dialog";

/** How the request behind a dialog's main button is going. */
export interface Progress {
  isPending: boolean;
  error: unknown;
}

interface ConfirmDialogProps {
  title: string;
  text: string;
  action: string;
  isDestructive?: boolean;
  progress?: Progress;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={props.title} onClose={props.onClose}>
      <p className="text-muted">{props.text}</p>
      <ErrorAlert error={props.progress?.error} />
      <DialogActions>
        <Button onClick={props.onClose}>{t("common.cancel")}</Button>
        <Button
          variant={props.isDestructive ? "danger" : "primary"}
          isBusy={props.progress?.isPending}
          onClick={props.onConfirm}
        >
          {props.action}
        </Button>
      </DialogActions>
    </Dialog>
  );
}
