import type { Crashes } from "@savana/mobile/src/device/crashes";

export const browserCrashes: Crashes = {
  system: "browser",
  onUncaught(listener) {
    window.addEventListener("error", ({ error }) => void listener(error, false));
    window.addEventListener("unhandledrejection", ({ reason }) => void listener(reason, false));
  },
};
