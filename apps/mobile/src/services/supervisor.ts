import type { CrashReport, Language } from "@savana/core";
import type { AxiosInstance } from "axios";
import type { Device } from "../device/device";
import { CachedStorage } from "../stores/storage/cachedStorage";
import { migrateStorage } from "../stores/storage/migrateStorage";
import { CrashOutbox } from "./crashes/crashOutbox";
import { traceOf } from "./crashes/traceOf";
import { type Services, startServices } from "./services";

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
    const settings = this.services?.settings.getState();
    return settings?.hasOnboarded ? settings.language : null;
  }

  /** Starts them once. After a failure, the next call tries again. */
  start(): Promise<Services> {
    return (this.started ??= this.open().catch((error: unknown) => {
      this.started = undefined;
      void this.onCrash("start", error);
      throw error;
    }));
  }

  /** Resolves once the listener's position and the report are on the phone. It never fails. */
  async onCrash(kind: CrashReport["kind"], error: unknown, componentStack?: string): Promise<void> {
    const { appVersion, crashes } = this.device;
    const report = { kind, appVersion, system: crashes.system, ...traceOf(error, componentStack) };
    await Promise.allSettled([this.savePosition(), this.outbox.add(report)]);
    // An app that is closing would not hear the reply, and would send the report a second time.
    if (kind !== "fatal") void this.outbox.send();
  }

  private async open(): Promise<Services> {
    const storage = await CachedStorage.load(this.device.storage);
    await migrateStorage(storage);
    this.services = startServices(this.device, this.http, storage);
    this.services.connection.cameOnline.subscribe(() => void this.outbox.send());
    void this.outbox.send();
    return this.services;
  }

  private async savePosition(): Promise<void> {
    this.services?.playback.player.save();
    await this.services?.owner.storage.whenSaved();
  }
}
