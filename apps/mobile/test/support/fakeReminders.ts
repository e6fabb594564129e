import dayjs from "dayjs";
import type { Reminders, ReminderWords } from "../../src/device/reminders";

interface FakeReminders extends Reminders {
  hasPermission: boolean;
  /** What the person answers when the system asks. */
  willAllow: boolean;
  /** What the person chooses in the time picker. Null cancels it. */
  willPick: Date | null;
  timesAsked: number;
  timesSettingsOpened: number;
  scheduled: (ReminderWords & { time: string }) | null;
}

export function createFakeReminders(): FakeReminders {
  const fake: FakeReminders = {
    hasPermission: false,
    willAllow: true,
    willPick: null,
    timesAsked: 0,
    timesSettingsOpened: 0,
    scheduled: null,

    timePicker: { kind: "dialog", ask: async () => fake.willPick },
    isAllowed: async () => fake.hasPermission,
    async askPermission() {
      fake.timesAsked += 1;
      fake.hasPermission ||= fake.willAllow;
    },
    openSystemSettings: async () => void (fake.timesSettingsOpened += 1),
    async schedule(time, words) {
      fake.scheduled = { ...words, time: dayjs(time).format("HH:mm") };
    },
    cancel: async () => void (fake.scheduled = null),
  };
  return fake;
}
