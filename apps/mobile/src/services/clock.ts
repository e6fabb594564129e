import type { StoredValue } from "../stores/storage/storedValue";

// The Date header has whole seconds and arrives late, so a smaller difference says nothing.
const LEAST_ERROR_MS = 5000;

/** Stamps changes. Phones' clocks are often wrong, so the server's last reply corrects this one. */
export class Clock {
  constructor(private readonly errorMs: StoredValue<number>) {}

  correct(serverDate: string): void {
    const errorMs = Date.now() - Date.parse(serverDate);
    if (Math.abs(errorMs - this.errorMs.get()) > LEAST_ERROR_MS) this.errorMs.set(errorMs);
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
