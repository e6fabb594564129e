import type { Network } from "@savana/mobile/src/device/device";
import { listen } from "./browserLifecycle";

/** A browser has no mobile data, so `setMobileData(true)` in its console pretends that it has. */
function setMobileData(isOn: boolean): void {
  sessionStorage.setItem("mobileData", String(isOn));
  window.dispatchEvent(new Event("mobiledatachange"));
}
Object.assign(window, { setMobileData });

export const browserNetwork: Network = {
  watch(listener) {
    const report = (): void =>
      listener({
        isConnected: navigator.onLine,
        isMetered: sessionStorage.getItem("mobileData") === "true",
      });
    const subscriptions = ["online", "offline", "mobiledatachange"].map((type) =>
      listen(type, report),
    );
    report();
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  },
};
