import type { Reminders } from "../reminders";

export function createPhoneReminders(): Reminders {
  return {};
}
