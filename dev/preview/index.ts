import { createApp } from "@savana/mobile/src/createApp";
import { registerRootComponent } from "expo";
import { createBrowserDevice } from "./standIns/browserDevice";

declare global {
  /** Set by browser tests, which run one build against many servers. */
  var savanaApiUrl: string | undefined;
}

const apiUrl = globalThis.savanaApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? "";

registerRootComponent(createApp(createBrowserDevice(), apiUrl));
