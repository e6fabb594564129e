import { createStore } from "zustand/vanilla";

const TOAST_MS = 5000;

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OverlayState {
  toast: string | null;
  question: (Question & { answer(isConfirmed: boolean): void }) | null;
  /** Of sheets and dialogs. */
  openCount: number;
}

/** What is shown above the screens. */
export class Overlays {
  readonly store = createStore<OverlayState>(() => ({
    toast: null,
    question: null,
    openCount: 0,
  }));
  private toastTimer?: ReturnType<typeof setTimeout>;

  toast(message: string): void {
    clearTimeout(this.toastTimer);
    this.store.setState({ toast: message });
    this.toastTimer = setTimeout(() => this.store.setState({ toast: null }), TOAST_MS);
  }

  /** Asks in a dialog, and resolves with whether the person agreed. */
  confirm(question: Question): Promise<boolean> {
    this.withdrawQuestion();
    return new Promise((resolve) => {
      const answer = (isConfirmed: boolean): void => {
        this.store.setState({ question: null });
        resolve(isConfirmed);
      };
      this.store.setState({ question: { ...question, answer } });
    });
  }

  withdrawQuestion(): void {
    this.store.getState().question?.answer(false);
  }

  countOpen(change: 1 | -1): void {
    this.store.setState(({ openCount }) => ({ openCount: openCount + change }));
  }
}
