import { reminderTimeSchema } from "@savana/core";
import dayjs from "dayjs";
import type { i18n as I18n } from "i18next";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { type Device, whenOpened } from "../../device/device";
import type { Reminders, ReminderWords } from "../../device/reminders";
import type { Settings } from "../../stores/settings";
import type { StorageArea } from "../../stores/storage/storageArea";
import type { StoredValue } from "../../stores/storage/storedCollection";

/** Why a reminder that is switched on will not ring on this phone. */
export type ReminderProblem = "unasked" | "denied" | "failed";

/**
 * Keeps the phone's notification in step with the reminder setting. The setting is a wish that
 * follows the account to other phones, so a phone without permission says so and leaves it alone.
 */
export class Reminder {
  readonly problem = createStore<ReminderProblem | null>(() => null);
  private readonly phone: Reminders;
  private readonly lastTime: StoredValue<string>;
  private readonly hasAsked: StoredValue<boolean>;
  private updates = Promise.resolve();

  constructor(
    device: Pick<Device, "lifecycle" | "reminders">,
    private readonly settings: Settings,
    phoneStorage: StorageArea,
    private readonly i18n: I18n,
  ) {
    this.phone = device.reminders;
    this.lastTime = phoneStorage.value("lastReminderTime", reminderTimeSchema, "06:00");
    this.hasAsked = phoneStorage.value("hasAskedToRemind", z.boolean(), false);

    settings.subscribe(({ reminderTime, language }, before) => {
      if (reminderTime !== before.reminderTime || language !== before.language) this.update();
    });
    // The permission or the time zone may have changed while the app was away.
    whenOpened(device.lifecycle, () => this.update());
  }

  async switchOn(): Promise<void> {
    await this.askPermission();
    this.settings.setState({ reminderTime: this.lastTime.get() });
  }

  switchOff(): void {
    this.lastTime.set(this.settings.getState().reminderTime ?? this.lastTime.get());
    this.settings.setState({ reminderTime: null });
  }

  setTime(time: Date): void {
    this.settings.setState({ reminderTime: dayjs(time).format("HH:mm") });
  }

  /** Only ever after a tap. A setting that arrives from the account asks nothing by itself. */
  async askPermission(): Promise<void> {
    // A question that could not be put counts as refused, which leads to the system's settings.
    await this.phone.askPermission(this.words()).catch(() => undefined);
    this.hasAsked.set(true);
    this.update();
  }

  /** Updates run one after another, and each reads the settings afresh, so the last change wins. */
  update(): void {
    this.updates = this.updates
      .then(() => this.apply())
      .catch((): ReminderProblem => "failed")
      .then((problem) => this.problem.setState(problem));
  }

  private async apply(): Promise<ReminderProblem | null> {
    const time = this.settings.getState().reminderTime;
    if (time && (await this.phone.isAllowed())) {
      await this.phone.schedule(asDate(time), this.words());
      return null;
    }
    await this.phone.cancel();
    if (!time) return null;
    return this.hasAsked.get() ? "denied" : "unasked";
  }

  private words(): ReminderWords {
    const t = this.i18n.getFixedT(this.settings.getState().language);
    return {
      channelName: t("reminder.name"),
      title: t("reminder.title"),
      body: t("reminder.body"),
    };
  }
}

/** A time such as "05:30", on a day when no country changed its clocks. */
export function asDate(time: string): Date {
  return dayjs(`2025-01-15 ${time}`).toDate();
}
