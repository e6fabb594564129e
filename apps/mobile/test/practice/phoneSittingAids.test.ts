import { createAudioPlayer } from "expo-audio";
import { createPhoneSittingAids } from "../../src/device/phone/phoneSittingAids";
import { pass } from "../support/time";

const mockSystem = { isPermitted: true, notices: new Map() };

// It has no call that asks for permission, so a prompt would leave nothing scheduled.
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  getPermissionsAsync: () =>
    new Promise((resolve) => setTimeout(resolve, 50, { granted: mockSystem.isPermitted })),
  setNotificationChannelAsync: async () => null,
  scheduleNotificationAsync: async ({ identifier, trigger }) =>
    mockSystem.notices.set(identifier, trigger.seconds),
  cancelScheduledNotificationAsync: async (identifier) => mockSystem.notices.delete(identifier),
}));
jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const notice = (afterSec) => ({ title: "Timer", body: "Over", afterSec });

async function noticesAfter(act, { isPermitted = true } = {}) {
  Object.assign(mockSystem, { isPermitted, notices: new Map() });
  act(createPhoneSittingAids());
  await pass(1);
  return [...mockSystem.notices.values()];
}

test("a later notice replaces the earlier one", async () => {
  const notices = await noticesAfter((aids) => {
    aids.scheduleEndNotice(notice(300));
    aids.scheduleEndNotice(notice(200));
  });
  expect(notices).toEqual([200]);
});

test("a cancel never overtakes the scheduling before it", async () => {
  const notices = await noticesAfter((aids) => {
    aids.scheduleEndNotice(notice(300));
    aids.cancelEndNotice();
  });
  expect(notices).toEqual([]);
});

test("without permission no notice is scheduled", async () => {
  const schedule = (aids) => aids.scheduleEndNotice(notice(300));
  expect(await noticesAfter(schedule, { isPermitted: false })).toEqual([]);
});

test("a bell keeps iOS's audio session, and is waited for until it has faded", async () => {
  let report;
  jest.mocked(createAudioPlayer).mockReturnValue({
    seekTo: async () => undefined,
    play: () => setTimeout(() => report({ didJustFinish: true }), 15_000),
    addListener: (_event, listener) => ((report = listener), { remove: () => undefined }),
  });
  const onFaded = jest.fn();
  void createPhoneSittingAids().ringBell().then(onFaded);
  await pass(14);
  expect(onFaded).not.toHaveBeenCalled();
  await pass(1);
  expect(onFaded).toHaveBeenCalled();
  expect(jest.mocked(createAudioPlayer).mock.lastCall[1]).toEqual({ keepAudioSessionActive: true });
});
