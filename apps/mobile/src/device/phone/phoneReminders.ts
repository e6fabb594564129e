import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
} from "expo-notifications";
import { Linking } from "react-native";
import type { Reminders } from "../reminders";
import { createPhoneTimePicker } from "./phoneTimePicker";

/** Names both the notification and its Android channel. */
const REMINDER_ID = "daily-reminder";

/** Renames the channel if it exists. iOS has no channels, and there this does nothing. */
async function setChannel(name: string): Promise<void> {
  await setNotificationChannelAsync(REMINDER_ID, { name, importance: AndroidImportance.DEFAULT });
}

export function createPhoneReminders(): Reminders {
  return {
    timePicker: createPhoneTimePicker(),

    async isAllowed() {
      const { granted } = await getPermissionsAsync();
      // Android lets people block one channel while the app's other notifications stay allowed.
      const channel = await getNotificationChannelAsync(REMINDER_ID);
      return granted && channel?.importance !== AndroidImportance.NONE;
    },

    async askPermission({ channelName }) {
      // Android 13 does not ask for an app that has no channel.
      await setChannel(channelName);
      await requestPermissionsAsync();
    },

    openSystemSettings: () => Linking.openSettings(),

    async schedule(time, { channelName, title, body }) {
      await setChannel(channelName);
      await scheduleNotificationAsync({
        identifier: REMINDER_ID,
        content: { title, body, sound: true },
        trigger: {
          type: SchedulableTriggerInputTypes.DAILY,
          channelId: REMINDER_ID,
          hour: time.getHours(),
          minute: time.getMinutes(),
        },
      });
    },

    cancel: () => cancelScheduledNotificationAsync(REMINDER_ID),
  };
}
