import type { CrashReport, Language } from "@savana/core";
import type { AxiosInstance } from "axios";
import type { Device } from "../device/device";
import { CrashOutbox } from "./crashes/crashOutbox";
import { traceOf } from "./crashes/traceOf";
import { createServices, openServices, type Services } from "./services";

/** Starts the services, and stands outside them to deal with a crash. */
export class Supervisor {
  private readonly outbox: CrashOutbox;
  private services?: Services;
  private started?: Promise<Services>;

  constructor(
    private readonly device: Device,
    private readonly http: AxiosInstance,
  ) {
    this.outbox = new CrashOutbox(device.storage, http);
    device.crashes.onUncaught((error, isFatal) =>
      this.onCrash(isFatal ? "fatal" : "background", error),
    );
  }

  /** Null if the person has not chosen one, or if their choice could not be read. */
  get language(): Language | null {
    const settings = this.services?.settings;
    return settings?.hasOnboarded.get() ? settings.language.get() : null;
  }

  /** Starts them once. After a failure, the next call tries again. */
  start(): Promise<Services> {
    return (this.started ??= this.open().catch((error: unknown) => {
      this.started = undefined;
      void this.onCrash("start", error);
      throw error;
    }));
  }

  /** Resolves once the listener's place and the report are on the phone. It never fails. */
  async onCrash(kind: CrashReport["kind"], error: unknown, componentStack?: string): Promise<void> {
    const { appVersion, crashes } = this.device;
    const report = { kind, appVersion, system: crashes.system, ...traceOf(error, componentStack) };
    await Promise.allSettled([this.savePlace(), this.outbox.add(report)]);
    // An app that is closing would not hear the reply, and would send the report a second time.
    if (kind !== "fatal") void this.outbox.send();
  }

  private async open(): Promise<Services> {
    // Services subscribe to the phone when they are created, so a second try reuses them.
    if (!this.services) {
      this.services = createServices(this.device, this.http);
      this.services.connection.cameOnline.subscribe(() => void this.outbox.send());
    }
    await openServices(this.services);
    void this.outbox.send();
    return this.services;
  }

  private async savePlace(): Promise<void> {
    this.services?.playback.player.save();
    await this.services?.ownerStorage.whenSaved();
  }
}
