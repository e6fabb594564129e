import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getLastNotificationResponse,
  type NotificationResponse,
  scheduleNotificationAsync,
} from "expo-notifications";
import type { NewsNotices } from "../background";
import type { Unsubscribe } from "../device";
import { NotificationChannel } from "./notificationChannel";

// LOW on Android and "passive" on iOS make no sound and do not light the screen.
const channel = new NotificationChannel("news", AndroidImportance.LOW);

export const phoneNewsNotices: NewsNotices = {
  isAllowed: () => channel.isAllowed(),
  askPermission: (channelName) => channel.askPermission(channelName),

  async show({ channelName, title, body, link }) {
    await channel.setName(channelName);
    await scheduleNotificationAsync({
      identifier: channel.id,
      content: { title, body, data: { link }, sound: false, interruptionLevel: "passive" },
      trigger: { channelId: channel.id },
    });
  },

  dismiss: () => dismissNotificationAsync(channel.id),
};

/** Reports the link of the notification that started the app, then of each one tapped later. */
export function onNoticeTapped(listener: (link: string) => void): Unsubscribe {
  function report(response: NotificationResponse | null): void {
    const link = response?.notification.request.content.data?.link;
    if (typeof link !== "string") return;
    clearLastNotificationResponse();
    listener(link);
  }
  report(getLastNotificationResponse());
  const subscription = addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}
