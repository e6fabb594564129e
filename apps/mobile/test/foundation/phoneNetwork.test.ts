// These run NetInfo's own JavaScript, on what its native half would report.
import { NativeModules } from "react-native";
import { createPhoneNetwork } from "../../src/device/phone/phoneNetwork";
import { pass } from "../support/time";

async function stateOn(type, details) {
  const state = { type, isConnected: true, details };
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(state);
  const listener = jest.fn();
  createPhoneNetwork().watch(listener);
  await pass();
  return listener.mock.lastCall[0];
}

test.each([
  ["Wi-Fi is free", "wifi", { isConnectionExpensive: false }, false],
  ["another phone's hotspot is metered", "wifi", { isConnectionExpensive: true }, true],
  [
    "mobile data is metered, whatever the carrier says",
    "cellular",
    { isConnectionExpensive: false },
    true,
  ],
  ["a network of unknown cost is metered", "unknown", null, true],
])("%s", async (_claim, type, details, isMetered) => {
  expect(await stateOn(type, details)).toEqual({ isConnected: true, isMetered });
});

test("watching the network calls no outside address", async () => {
  const fetch = jest.spyOn(globalThis, "fetch").mockRejectedValue(new Error("No network"));
  await stateOn("wifi", { isConnectionExpensive: false });
  expect(fetch).not.toHaveBeenCalled();
});
