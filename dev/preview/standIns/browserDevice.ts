import AsyncStorage from "@react-native-async-storage/async-storage";
import app from "@savana/mobile/package.json";
import type { Device, Secrets } from "@savana/mobile/src/device/device";
import { createBrowserAudio } from "./browserAudio";
import { browserBackgroundTask, browserNewsNotices } from "./browserBackground";
import { browserCrashes } from "./browserCrashes";
import { createBrowserFiles } from "./browserFiles";
import { browserLifecycle } from "./browserLifecycle";
import { browserNetwork } from "./browserNetwork";
import { createBrowserPictures } from "./browserPictures";
import { createBrowserReminders } from "./browserReminders";
import { createBrowserSittingAids } from "./browserSittingAids";
import { createBrowserWidgets } from "./browserWidgets";

const browserSecrets: Secrets = {
  get: (key) => AsyncStorage.getItem(`secret:${key}`),
  set: (key, value) => AsyncStorage.setItem(`secret:${key}`, value),
  remove: (key) => AsyncStorage.removeItem(`secret:${key}`),
};

export function createBrowserDevice(): Device {
  return {
    audio: createBrowserAudio(),
    storage: AsyncStorage,
    secrets: browserSecrets,
    files: createBrowserFiles(),
    network: browserNetwork,
    lifecycle: browserLifecycle,
    sittingAids: createBrowserSittingAids(),
    reminders: createBrowserReminders(),
    backgroundTask: browserBackgroundTask,
    newsNotices: browserNewsNotices,
    widgets: createBrowserWidgets(),
    pictures: createBrowserPictures(),
    crashes: browserCrashes,
    appVersion: app.version,
    newId: () => crypto.randomUUID(),
    setTheme(choice) {
      document.documentElement.style.colorScheme = choice === "system" ? "light dark" : choice;
    },
    keepDisplayOn: () => () => undefined,
    tapLightly: () => undefined,
    shareText: async (text) => void window.prompt("A phone would now offer to share this:", text),
    shareTextFile: async (href, title) =>
      Object.assign(document.createElement("a"), { href, download: `${title}.txt` }).click(),
    openUrl: async (url) => void window.open(url, "_blank", "noopener"),
  };
}
