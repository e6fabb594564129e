import { mdiClose } from "@mdi/js";
import clsx from "clsx";
import {
  type ReactElement,
  type ReactNode,
  type SyntheticEvent,
  useLayoutEffect,
  useRef,
} from "react";
import { createPortal } from "react-dom";
import { useTranslation } from "react-i18next";
import { IconButton } from "./Button";

const WIDTHS = { narrow: "max-w-md", wide: "max-w-3xl", widest: "max-w-5xl" };

export interface DialogProps {
  title: string;
  width?: keyof typeof WIDTHS;
  /** Without it, the dialog cannot be dismissed. */
  onClose?: () => void;
  children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Dialog({ title, width = "narrow", onClose, children }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const element = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = element.current;
    dialog?.showModal();
    // Closing, and not only removing it, gives the focus back to the control that opened it.
    return () => dialog?.close();
  }, []);

  function askToClose(event: SyntheticEvent): void {
    // A list of suggestions, or a dialog above this one, may have handled the event.
    if (event.isDefaultPrevented()) return;
    event.preventDefault();
    onClose?.();
  }

  return createPortal(
    <dialog
      ref={element}
      aria-label={title}
      onKeyDown={(event) => event.key === "Escape" && askToClose(event)}
      onCancel={(event) => event.target === element.current && askToClose(event)}
      // A second Escape closes the dialog despite preventDefault, so open it again.
      onClose={() => element.current?.showModal()}
      className={clsx(
        "max-h-[calc(100dvh-24px)] w-[calc(100%-24px)] rounded-sheet bg-surface p-gutter text-ink shadow-raised backdrop:bg-ink/50 sm:p-7",
        WIDTHS[width],
      )}
    >
      <h2 className="mb-4 pr-10 font-display text-heading font-bold">{title}</h2>
      <div className="space-y-4">{children}</div>
      {onClose && (
        <IconButton
          icon={mdiClose}
          label={t("common.close")}
          onClick={onClose}
          className="absolute right-2 top-2 sm:right-4 sm:top-4"
        />
      )}
    </dialog>,
    document.body,
  );
}

export function DialogActions({ children }: { children: ReactNode }): ReactElement {
  return <div className="flex flex-wrap justify-end gap-2 pt-2">{children}</div>;
}
