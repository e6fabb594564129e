import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from "expo-notifications";
import { Linking, Platform } from "react-native";
import type { Reminders } from "../reminders";
import { NotificationChannel } from "./notificationChannel";
import { createPhoneTimePicker } from "./phoneTimePicker";

const ANDROID_14 = 34;

const channel = new NotificationChannel("daily-reminder", AndroidImportance.DEFAULT);

export function createPhoneReminders(): Reminders {
  const mayRingLate = Platform.OS === "android" && Platform.Version >= ANDROID_14;
  return {
    timePicker: createPhoneTimePicker(),
    isAllowed: () => channel.isAllowed(),
    askPermission: ({ channelName }) => channel.askPermission(channelName),
    openSystemSettings: () => Linking.openSettings(),
    openAlarmSettings: mayRingLate
      ? () => Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM")
      : undefined,

    async schedule(time, { channelName, title, body }) {
      await channel.setName(channelName);
      await scheduleNotificationAsync({
        identifier: channel.id,
        content: { title, body, sound: true },
        trigger: {
          type: SchedulableTriggerInputTypes.DAILY,
          channelId: channel.id,
          hour: time.getHours(),
          minute: time.getMinutes(),
        },
      });
    },

    cancel: () => cancelScheduledNotificationAsync(channel.id),
  };
}
