import * as Notifications from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { phoneBackgroundTask } from "../../src/device/phone/phoneBackgroundTask";
import { onNoticeTapped, phoneNewsNotices } from "../../src/device/phone/phoneNewsNotices";
import { pass } from "../support/time";

const mockSystem = { lastResponse: null };

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({ BackgroundTaskResult: { Success: "success" } }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { LOW: "low" },
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: () => mockSystem.lastResponse,
  clearLastNotificationResponse: () => (mockSystem.lastResponse = null),
}));

const tapOn = (link) => ({ notification: { request: { content: { data: { link } } } } });

test("a task with endless work returns before Android's ten minutes are up", async () => {
  const onReturn = jest.fn();
  phoneBackgroundTask.define(() => new Promise(() => undefined));
  jest.mocked(defineTask).mock.lastCall[1]().then(onReturn);
  await pass(9 * 60);
  expect(onReturn).toHaveBeenCalledWith("success");
});

test("news is silent on both systems", async () => {
  await phoneNewsNotices.show({
    channelName: "News",
    title: "A talk",
    body: "",
    link: "savana://home",
  });
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith("news", {
    name: "News",
    importance: "low",
  });
  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall[0]).toMatchObject({
    content: { sound: false, interruptionLevel: "passive" },
    trigger: { channelId: "news" },
  });
});

test("the notification that started the app opens its link once", () => {
  mockSystem.lastResponse = tapOn("savana://inbox");
  const listener = jest.fn();
  onNoticeTapped(listener);
  onNoticeTapped(listener);
  expect(listener.mock.calls).toEqual([["savana://inbox"]]);
});

test("a notification tapped while the app runs opens its link", () => {
  const listener = jest.fn();
  onNoticeTapped(listener);
  jest
    .mocked(Notifications.addNotificationResponseReceivedListener)
    .mock.lastCall[0](tapOn("savana://home"));
  expect(listener).toHaveBeenCalledWith("savana://home");
});
