import type { StoredValue } from "../stores/storage/storedCollection";

// The Date header has only whole seconds, so a small difference says nothing.
const LEAST_ERROR_MS = 5000;

/** Stamps changes. Phones' clocks are often wrong, so the server's last reply corrects this one. */
export class Clock {
  constructor(private readonly errorMs: StoredValue<number>) {}

  /**
   * The server dated its reply at some moment between `askedAtMs` and now. That can span hours, if
   * the phone suspended the app meanwhile, so the known error moves no further than it must.
   */
  correct(serverDate: string, askedAtMs: number): void {
    const serverMs = Date.parse(serverDate);
    const knownMs = this.errorMs.get();
    const errorMs = Math.min(Math.max(knownMs, askedAtMs - serverMs), Date.now() - serverMs);
    if (Math.abs(errorMs - knownMs) > LEAST_ERROR_MS) this.errorMs.set(errorMs);
  }

  nowMs(): number {
    return Date.now() - this.errorMs.get();
  }

  /** Always later than the version that it replaces, so that the change wins over it. */
  stamp(replacing?: string): string {
    const earliestMs = replacing ? Date.parse(replacing) + 1 : 0;
    return new Date(Math.max(this.nowMs(), earliestMs)).toISOString();
  }
}
