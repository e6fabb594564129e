import type { Reminders } from "@savana/mobile/src/device/reminders";

export function createBrowserReminders(): Reminders {
  return {};
}
