import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { render, screen } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { Linking, Platform } from "react-native";
import { captureRef } from "react-native-view-shot";
import { phonePictures } from "../../src/device/phone/phonePictures";
import { createPhoneReminders } from "../../src/device/phone/phoneReminders";
import { asDate } from "../../src/services/daily/reminder";

let mockSystem;
jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: "daily" },
  getPermissionsAsync: async () => ({ granted: mockSystem.granted }),
  requestPermissionsAsync: async () => (mockSystem.granted = mockSystem.channels.size > 0),
  getNotificationChannelAsync: async (id) => mockSystem.channels.get(id) ?? null,
  setNotificationChannelAsync: async (id, channel) => mockSystem.channels.set(id, channel),
  scheduleNotificationAsync: async (request) => mockSystem.waiting.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (id) => mockSystem.waiting.delete(id),
}));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-view-shot", () => ({ captureRef: jest.fn() }));

const WORDS = { channelName: "Daily reminder", title: "A moment", body: "Sit a while." };

beforeEach(() => {
  mockSystem = { granted: false, channels: new Map(), waiting: new Map() };
});
afterEach(() => jest.restoreAllMocks());

describe("the reminder", () => {
  const reminders = createPhoneReminders();

  test("has its channel before it asks, or Android 13 would not ask", async () => {
    await reminders.askPermission(WORDS);
    expect(await reminders.isAllowed()).toBe(true);
  });

  test("is not allowed once its channel alone is blocked", async () => {
    await reminders.askPermission(WORDS);
    mockSystem.channels.get("daily-reminder").importance = 2;
    expect(await reminders.isAllowed()).toBe(false);
  });

  test("set twice, rings once a day at the later choice", async () => {
    await reminders.schedule(asDate("06:00"), WORDS);
    await reminders.schedule(asDate("19:05"), WORDS);
    expect([...mockSystem.waiting.values()]).toMatchObject([
      {
        content: { title: "A moment", body: "Sit a while." },
        trigger: { type: "daily", channelId: "daily-reminder", hour: 19, minute: 5 },
      },
    ]);
  });

  test("is cancelled without a sitting's closing notification", async () => {
    mockSystem.waiting.set("sitting-end", {});
    await reminders.schedule(asDate("06:00"), WORDS);
    await reminders.cancel();
    expect([...mockSystem.waiting.keys()]).toEqual(["sitting-end"]);
  });
});

function remindersOnAndroid(apiLevel) {
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(Platform, "Version", "get").mockReturnValue(apiLevel);
  return createPhoneReminders();
}

test("Android 14 is offered the setting that lets the reminder ring on time", async () => {
  await remindersOnAndroid(34).openAlarmSettings();
  expect(Linking.sendIntent).toHaveBeenCalledWith("android.settings.REQUEST_SCHEDULE_EXACT_ALARM");
});

test("Android 13, which rings on time unasked, is not offered that setting", () => {
  expect(remindersOnAndroid(33).openAlarmSettings).toBeUndefined();
});

test("iOS's time wheel is pinned to no theme, so that it shows on a dark card", () => {
  const { Wheel } = createPhoneReminders().timePicker;
  render(<Wheel time={asDate("06:00")} language="en" onChange={jest.fn()} />);
  expect(screen.UNSAFE_getByType(DateTimePicker).props.themeVariant).toBeUndefined();
});

test.each([
  ["the chosen time", (dialog) => dialog.onValueChange({}, asDate("05:30")), asDate("05:30")],
  ["nothing when it is dismissed", (dialog) => dialog.onDismiss(), null],
])("Android's time dialog gives %s", async (_, answer, expected) => {
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(answer);
  expect(await createPhoneReminders().timePicker.ask(asDate("06:00"), {})).toEqual(expected);
});

test.each([
  ["iOS", "/cache/quote.png"],
  ["Android", "file:///cache/quote.png"],
])("the picture that %s takes is shared by its file address", async (_, captured) => {
  captureRef.mockResolvedValue(captured);
  await phonePictures.share({}, "Share");
  expect(shareAsync.mock.lastCall).toMatchObject([
    "file:///cache/quote.png",
    { mimeType: "image/png" },
  ]);
});
