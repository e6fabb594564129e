const SHOW_FAILURE_AFTER_MS = 15_000;
// After a longer silence, a talk that starts again by itself would startle the listener.
const GIVE_UP_AFTER_MS = 5 * 60_000;
const RETRY_SPACING_MS = 2500;
// A dead connection can hang with no error. A slow one needs this long to prove itself.
const RETRY_HUNG_AFTER_MS = 45_000;

interface RecoveryActions {
  reload(): void;
  showFailure(): void;
  giveUp(): void;
}

/**
 * Brings sound back while the listener is waiting for it. A locked phone may not run timers, so
 * each error and each network event also checks how long the silence has lasted.
 */
export class Recovery {
  private silentSinceMs: number | null = null;
  private triedAtMs = 0;
  private deadlines: ReturnType<typeof setTimeout>[] = [];
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly actions: RecoveryActions) {}

  awaitSound(): void {
    if (this.silentSinceMs !== null) return;
    this.silentSinceMs = Date.now();
    this.noteTry();
    this.deadlines = [
      setTimeout(() => this.actions.showFailure(), SHOW_FAILURE_AFTER_MS),
      setTimeout(() => this.actions.giveUp(), GIVE_UP_AFTER_MS),
    ];
  }

  /** There is sound, or nobody wants it any more. */
  end(): void {
    this.silentSinceMs = null;
    for (const timer of [...this.deadlines, this.retryTimer]) clearTimeout(timer);
  }

  retrySoon(): void {
    const waitMs = this.triedAtMs + RETRY_SPACING_MS - Date.now();
    this.awaitSound();
    clearTimeout(this.retryTimer);
    if (waitMs <= 0) this.retryNow();
    else this.retryTimer = setTimeout(() => this.retryNow(), Math.min(waitMs, RETRY_SPACING_MS));
  }

  retryNow(): void {
    if (this.silentSinceMs === null) return;
    const silentForMs = Date.now() - this.silentSinceMs;
    if (silentForMs >= GIVE_UP_AFTER_MS) return this.actions.giveUp();
    if (silentForMs >= SHOW_FAILURE_AFTER_MS) this.actions.showFailure();

    this.noteTry();
    this.actions.reload();
  }

  private noteTry(): void {
    this.triedAtMs = Date.now();
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(() => this.retryNow(), RETRY_HUNG_AFTER_MS);
  }
}
