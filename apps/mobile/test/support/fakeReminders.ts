import type { Reminders } from "../../src/device/reminders";

export function createFakeReminders(): Reminders {
  return {};
}
