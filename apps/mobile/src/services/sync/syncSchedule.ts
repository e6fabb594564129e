const FIRST_RETRY_MS = 2000;
const LONGEST_WAIT_MS = 5 * 60_000;

/** A round always sends what is waiting. These say what it fetches afterwards. */
export interface Round {
  records?: true;
  profile?: true;
}

interface ScheduleHost {
  run(round: Round): Promise<void>;
  hasNetwork(): boolean;
  isServerUp(): boolean;
}

/**
 * Runs one round at a time, as late as allowed, and backs off after a failure. A locked phone may
 * never fire the timer, so every call also checks the clock and starts a round that is due.
 */
export class SyncSchedule {
  private wanted: Round | null = null;
  private dueAtMs = Infinity;
  private retryAtMs = 0;
  private failures = 0;
  private running: Promise<void> | null = null;
  private timer?: ReturnType<typeof setTimeout>;
  private isStopped = false;

  constructor(private readonly host: ScheduleHost) {}

  within(delayMs: number, round: Round): void {
    this.wanted = { ...this.wanted, ...round };
    this.dueAtMs = Math.min(this.dueAtMs, Date.now() + delayMs);
    this.startIfDue();
  }

  /** For moments that may be the last chance for a while. It does not wait out a back-off. */
  now(round: Round): void {
    this.retryAtMs = 0;
    this.within(0, round);
  }

  async whenIdle(): Promise<void> {
    while (this.running) await this.running;
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  private startIfDue(): void {
    clearTimeout(this.timer);
    if (!this.wanted || this.running || this.isStopped || !this.host.hasNetwork()) return;

    const waitMs = Math.max(this.dueAtMs, this.retryAtMs) - Date.now();
    // A wait longer than any that is set here means that the phone's clock was put back.
    if (waitMs <= 0 || waitMs > LONGEST_WAIT_MS) return this.start(this.wanted);
    // While the server is down, the connection's own small probe does the asking.
    this.timer = setTimeout(() => this.host.isServerUp() && this.startIfDue(), waitMs);
  }

  private start(round: Round): void {
    this.wanted = null;
    this.dueAtMs = Infinity;
    this.retryAtMs = 0;
    this.running = this.host
      .run(round)
      .then(
        () => void (this.failures = 0),
        () => this.retryLater(round),
      )
      .finally(() => {
        this.running = null;
        this.startIfDue();
      });
  }

  private retryLater(round: Round): void {
    this.retryAtMs = Date.now() + Math.min(FIRST_RETRY_MS * 2 ** this.failures, LONGEST_WAIT_MS);
    this.failures += 1;
    this.within(0, round);
  }
}
