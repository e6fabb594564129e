import type { Network } from "@savana/mobile/src/device/device";
import { listen } from "./browserLifecycle";

function setSwitch(name: string, isOn: boolean): void {
  sessionStorage.setItem(name, String(isOn));
  window.dispatchEvent(new Event("networkswitch"));
}

// For the browser's console. `navigator.onLine` is no guide: it is false on a computer with no
// network, where the local server still answers.
Object.assign(window, {
  setMobileData: (isOn: boolean) => setSwitch("mobileData", isOn),
  setAirplaneMode: (isOn: boolean) => setSwitch("airplaneMode", isOn),
});

export const browserNetwork: Network = {
  watch(listener) {
    const report = (): void =>
      listener({
        isConnected: sessionStorage.getItem("airplaneMode") !== "true",
        isMetered: sessionStorage.getItem("mobileData") === "true",
      });
    report();
    return listen("networkswitch", report);
  },
};
