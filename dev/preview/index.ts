import MaterialDesignIcons from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";
import { createApp } from "@savana/mobile/src/createApp";
import { registerRootComponent } from "expo";
import { loadAsync } from "expo-font";
import { createBrowserDevice } from "./standIns/browserDevice";

declare global {
  /** Set by browser tests, which run one build against many servers. */
  var savanaApiUrl: string | undefined;
}

const apiUrl = globalThis.savanaApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? "";

// On a phone the icon font is part of the native app.
void loadAsync({ MaterialDesignIcons });

registerRootComponent(createApp(createBrowserDevice(), apiUrl));
