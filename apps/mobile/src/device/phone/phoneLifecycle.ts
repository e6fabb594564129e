import { AppState, BackHandler, Linking } from "react-native";
import type { Lifecycle } from "../device";
import { onNoticeTapped } from "./phoneNewsNotices";

export const phoneLifecycle: Lifecycle = {
  isForeground: () => AppState.currentState === "active",

  onForegroundChange(listener) {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active"),
    );
    return () => subscription.remove();
  },

  onBackPress(listener) {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },

  onLink(listener) {
    void Linking.getInitialURL().then((url) => url && listener(url, true));
    const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
    const stopHearingTaps = onNoticeTapped(listener);
    return () => {
      subscription.remove();
      stopHearingTaps();
    };
  },
};
