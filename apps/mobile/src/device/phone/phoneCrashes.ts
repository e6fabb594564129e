import { Platform } from "react-native";
import type { Crashes } from "../crashes";

const MOST_WAIT_MS = 2000;

interface Hermes {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, rejection: unknown): void;
    onHandled(): void;
  }): void;
}

export const phoneCrashes: Crashes = {
  system: `${Platform.OS} ${Platform.Version}`,

  onUncaught(listener) {
    // React Native's own handler ends the process on a fatal error, so it goes last.
    const handleAsUsual = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error: unknown, isFatal = false) => {
      const timeUp = new Promise((resolve) => setTimeout(resolve, MOST_WAIT_MS));
      const passOn = (): void => handleAsUsual(error, isFatal);
      Promise.race([listener(error, isFatal), timeUp]).then(passOn, passOn);
    });

    // React Native tracks rejected promises only in development, and there can be one tracker.
    if (__DEV__) return;
    (HermesInternal as Hermes).enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (_id, rejection) => void listener(rejection, false),
      onHandled: () => undefined,
    });
  },
};
