import type { Language } from "@savana/core";
import type { ComponentType } from "react";

export interface ReminderWords {
  /** What Android's own settings call this kind of notification. */
  channelName: string;
  title: string;
  body: string;
}

export interface TimeWheelProps {
  time: Date;
  language: Language;
  onChange(time: Date): void;
}

/** Android asks for a time in a dialog of its own. iOS has only a wheel, which we put in ours. */
export type TimePicker =
  | {
      kind: "dialog";
      ask(time: Date, buttons: { save: string; cancel: string }): Promise<Date | null>;
    }
  | { kind: "wheel"; Wheel: ComponentType<TimeWheelProps> };

/** The one daily notification. */
export interface Reminders {
  timePicker: TimePicker;
  isAllowed(): Promise<boolean>;
  /** Shows the system's question, if the system still will. `isAllowed` then has the answer. */
  askPermission(words: ReminderWords): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Only from Android 14, which may ring an hour late until exact alarms are allowed there. */
  openAlarmSettings?(): Promise<void>;
  /** Rings every day at the hour and minute of `time`, in place of any earlier reminder. */
  schedule(time: Date, words: ReminderWords): Promise<void>;
  cancel(): Promise<void>;
}
