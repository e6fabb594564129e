import { phoneCrashes } from "../../src/device/phone/phoneCrashes";
import { pass } from "../support/time";

const error = new Error("It broke");
const originalHandler = ErrorUtils.getGlobalHandler();

function watchWith(listener) {
  const passedOn = [];
  ErrorUtils.setGlobalHandler((...call) => passedOn.push(call));
  phoneCrashes.onUncaught(listener);
  return passedOn;
}

afterEach(() => {
  ErrorUtils.setGlobalHandler(originalHandler);
  Object.assign(globalThis, { __DEV__: true, HermesInternal: undefined });
});

test("React Native hears of a fatal error only once it has been stored", async () => {
  const passedOn = watchWith(() => new Promise((resolve) => setTimeout(resolve, 500)));
  ErrorUtils.reportFatalError(error);
  await pass(0.4);
  expect(passedOn).toEqual([]);
  await pass(5);
  expect(passedOn).toEqual([[error, true]]);
});

test("storage that never answers holds a fatal error back for two seconds at most", async () => {
  const passedOn = watchWith(() => new Promise(() => undefined));
  ErrorUtils.reportFatalError(error);
  await pass(2);
  expect(passedOn).toEqual([[error, true]]);
});

test("a release reports a rejected promise that nothing handled, as not fatal", () => {
  const HermesInternal = {
    enablePromiseRejectionTracker: (tracker) => tracker.onUnhandled(1, error),
  };
  Object.assign(globalThis, { __DEV__: false, HermesInternal });
  const heard = [];
  watchWith(async (...call) => void heard.push(call));
  expect(heard).toEqual([[error, false]]);
});
