import { type CrashReport, crashReportSchema } from "@savana/core";
import type { AxiosInstance } from "axios";
import type { KeyValueStorage } from "../../device/device";
import { TaskQueue } from "../../stores/taskQueue";
import { deliverCrashReport } from "../api/aboutApi";

const KEY = "crashReports";
const MOST_REPORTS = 10;

/**
 * Keeps crash reports on the phone until our server has them. It uses none of the services, which
 * may be what failed, and it never fails itself.
 */
export class CrashOutbox {
  private waiting: CrashReport[] = [];
  private restored?: Promise<void>;
  private readonly addedInThisRun = new Set<string>();
  private readonly sendings = new TaskQueue();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly http: AxiosInstance,
  ) {}

  /** A fault that repeats every second must not spend anyone's data, so a run adds only a few. */
  async add(report: CrashReport): Promise<void> {
    const json = JSON.stringify(report);
    if (this.addedInThisRun.has(json) || this.addedInThisRun.size >= MOST_REPORTS) return;
    this.addedInThisRun.add(json);
    await this.restore();
    await this.keep([...this.waiting, report].slice(-MOST_REPORTS));
  }

  send(): Promise<void> {
    return this.sendings.add(async () => {
      await this.restore();
      for (const report of this.waiting) {
        if (!(await deliverCrashReport(this.http, report))) return;
        await this.keep(this.waiting.filter((other) => other !== report));
      }
    });
  }

  private restore(): Promise<void> {
    const read = async (): Promise<void> => {
      const [entry] = await this.storage.multiGet([KEY]);
      this.waiting = crashReportSchema.array().parse(JSON.parse(entry?.[1] ?? "[]"));
    };
    return (this.restored ??= read().catch(() => undefined));
  }

  /** On a phone that cannot save, they are still sent from memory. */
  private async keep(reports: CrashReport[]): Promise<void> {
    this.waiting = reports;
    await this.storage.multiSet([[KEY, JSON.stringify(reports)]]).catch(() => undefined);
  }
}
