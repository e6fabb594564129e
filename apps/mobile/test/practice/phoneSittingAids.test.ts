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

function ringBell() {
  const bell = { report: undefined, onSilent: jest.fn(), release: jest.fn() };
  jest.mocked(createAudioPlayer).mockReturnValue({
    remove: () => undefined,
    release: bell.release,
    play: () => undefined,
    addListener: (_event, listener) => {
      bell.report = listener;
      return { remove: () => undefined };
    },
  });
  void createPhoneSittingAids().ringBell().then(bell.onSilent);
  return bell;
}

test("a bell keeps iOS's audio session", async () => {
  ringBell();
  await pass();
  expect(jest.mocked(createAudioPlayer).mock.lastCall[1]).toEqual({ keepAudioSessionActive: true });
});

test.each([
  ["it has faded", { playing: false, didJustFinish: true }],
  ["the phone pauses it", { playing: false, didJustFinish: false }],
])("a bell is waited for until %s", async (_, lastStatus) => {
  const bell = ringBell();
  await pass();
  bell.report({ playing: false });
  bell.report({ playing: true });
  await pass();
  expect(bell.onSilent).not.toHaveBeenCalled();
  bell.report(lastStatus);
  await pass();
  expect(bell.onSilent).toHaveBeenCalled();
});

test("a bell that has faded is released, so that it no longer takes the headset's button", async () => {
  const bell = ringBell();
  await pass();
  bell.report({ playing: false, didJustFinish: true });
  await pass();
  expect(bell.release).toHaveBeenCalled();
});
