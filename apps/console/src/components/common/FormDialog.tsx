import { type ReactElement, type ReactNode, type SyntheticEvent, useState } from "react";
import { type FieldValues, FormProvider, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ErrorAlert } from "./Alert";
import { Button } from "./Button";
import { ConfirmDialog, type Progress } from "./ConfirmDialog";
import { Dialog, DialogActions } from "./Dialog";

interface FormDialogProps<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  progress: Progress;
  /** The main button's text, where it is not "Save". */
  action?: string;
  otherAction?: ReactNode;
  onSubmit: (values: Output) => void;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a dialog, which asks before it discards what was typed. */
export function FormDialog<Input extends FieldValues, Output>({
  form,
  progress,
  onClose,
  ...props
}: FormDialogProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const leave = form.formState.isDirty ? (): void => setIsAsking(true) : onClose;

  function submit(event: SyntheticEvent): void {
    // In React's tree, this may be inside another dialog's form.
    event.stopPropagation();
    void form.handleSubmit((values) => props.onSubmit(values))(event);
  }

  return (
    <Dialog title={props.title} width="wide" onClose={leave}>
      <form noValidate onSubmit={submit} className="space-y-4">
        <FormProvider {...form}>{props.children}</FormProvider>
        <ErrorAlert error={progress.error} />
        <DialogActions>
          <div className="mr-auto">{props.otherAction}</div>
          <Button onClick={leave}>{t("common.cancel")}</Button>
          <Button type="submit" variant="primary" isBusy={progress.isPending}>
            {props.action ?? t("common.save")}
          </Button>
        </DialogActions>
      </form>
      {isAsking && (
        <ConfirmDialog
          title={t("common.discardTitle")}
          text={t("common.discardText")}
          action={t("common.discard")}
          isDestructive
          onConfirm={onClose}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Dialog>
  );
}
