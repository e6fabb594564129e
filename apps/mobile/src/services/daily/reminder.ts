import { reminderTimeSchema } from "@savana/core";
import dayjs from "dayjs";
import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Reminders, ReminderWords } from "../../device/reminders";
import type { StoredValue } from "../../stores/storage/storedValue";
import type { Foundation } from "../foundation";

/** Why a reminder that is switched on will not ring on this phone. */
export type ReminderProblem = "unasked" | "denied" | "failed";

/**
 * Keeps the phone's notification in step with the reminder setting. The setting is a wish that
 * follows the account to other phones, so a phone without permission says so and leaves it alone.
 */
export class Reminder {
  readonly problem = createStore<ReminderProblem | null>(() => null);
  private readonly phone: Reminders;
  private readonly setting: StoredValue<string | null>;
  private readonly lastTime: StoredValue<string>;
  private readonly hasAsked: StoredValue<boolean>;
  private updates = Promise.resolve();
  private hasStarted = false;

  constructor(private readonly foundation: Foundation) {
    const { device, owner, phoneStorage, settings } = foundation;
    this.phone = device.reminders;
    this.setting = settings.reminderTime;
    this.lastTime = phoneStorage.value("lastReminderTime", reminderTimeSchema, "06:00");
    this.hasAsked = phoneStorage.value("hasAskedToRemind", z.boolean(), false);

    owner.opened.subscribe(() => {
      this.hasStarted = true;
      this.update();
    });
    this.setting.store.subscribe(() => this.update());
    settings.language.store.subscribe(() => this.update());
    // The permission or the time zone may have changed while the app was away.
    device.lifecycle.onForegroundChange((isForeground) => isForeground && this.update());
  }

  async switchOn(): Promise<void> {
    await this.askPermission();
    this.setting.set(this.lastTime.get());
  }

  switchOff(): void {
    this.lastTime.set(this.setting.get() ?? this.lastTime.get());
    this.setting.set(null);
  }

  setTime(time: Date): void {
    this.setting.set(dayjs(time).format("HH:mm"));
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
    if (!this.hasStarted) return;
    this.updates = this.updates
      .then(() => this.apply())
      .catch((): ReminderProblem => "failed")
      .then((problem) => this.problem.setState(problem));
  }

  private async apply(): Promise<ReminderProblem | null> {
    const time = this.setting.get();
    if (time && (await this.phone.isAllowed())) {
      await this.phone.schedule(asDate(time), this.words());
      return null;
    }
    await this.phone.cancel();
    if (!time) return null;
    return this.hasAsked.get() ? "denied" : "unasked";
  }

  private words(): ReminderWords {
    const { t } = this.foundation.i18n;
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
