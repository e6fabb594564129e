import type { Reminders, TimeWheelProps } from "@savana/mobile/src/device/reminders";
import { asDate } from "@savana/mobile/src/services/daily/reminder";
import type { ReactNode } from "react";

const PERMISSION_KEY = "standIn:mayNotify";

function Wheel({ time, onChange }: TimeWheelProps): ReactNode {
  return (
    <input
      type="time"
      defaultValue={time.toTimeString().slice(0, 5)}
      onChange={({ target }) => target.value && onChange(asDate(target.value))}
      style={{ font: "32px Inter_400Regular", color: "FieldText", border: 0, margin: 24 }}
    />
  );
}

export const isAllowed = async (): Promise<boolean> =>
  localStorage.getItem(PERMISSION_KEY) === "true";

function ask(question: string): void {
  localStorage.setItem(PERMISSION_KEY, String(window.confirm(question)));
}

export async function askPermission(): Promise<void> {
  if (!(await isAllowed())) ask("A phone would now ask: allow notifications?");
}

/** Asks for permission as a phone would, and never rings. */
export function createBrowserReminders(): Reminders {
  return {
    timePicker: { kind: "wheel", Wheel },
    isAllowed,
    askPermission,
    async openSystemSettings() {
      ask("A phone would now open its settings. Allow notifications there?");
      // As if the app had come back to the front.
      window.dispatchEvent(new Event("visibilitychange"));
    },
    schedule: async () => undefined,
    cancel: async () => undefined,
  };
}
