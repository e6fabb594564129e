import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { shareAsync } from "expo-sharing";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Appearance, Linking, Share } from "react-native";
import type { Device, Unsubscribe } from "../device";
import type { Widgets } from "../widgets";
import { createPhoneAudio } from "./audio/phoneAudio";
import { phoneBackgroundTask } from "./phoneBackgroundTask";
import { phoneCrashes } from "./phoneCrashes";
import { phoneFiles } from "./phoneFiles";
import { phoneLifecycle } from "./phoneLifecycle";
import { createPhoneNetwork } from "./phoneNetwork";
import { phoneNewsNotices } from "./phoneNewsNotices";
import { phonePictures } from "./phonePictures";
import { createPhoneReminders } from "./phoneReminders";
import { phoneSecrets } from "./phoneSecrets";
import { createPhoneSittingAids } from "./phoneSittingAids";

/** Android refuses both calls once it has dropped the app's screen, when neither matters. */
function keepDisplayOn(reason: string): Unsubscribe {
  activateKeepAwakeAsync(reason).catch(() => undefined);
  return () => void deactivateKeepAwake(reason).catch(() => undefined);
}

export function createPhoneDevice(widgets: Widgets): Device {
  return {
    audio: createPhoneAudio(phoneLifecycle),
    storage: AsyncStorage,
    secrets: phoneSecrets,
    files: phoneFiles,
    network: createPhoneNetwork(),
    lifecycle: phoneLifecycle,
    sittingAids: createPhoneSittingAids(),
    reminders: createPhoneReminders(),
    backgroundTask: phoneBackgroundTask,
    newsNotices: phoneNewsNotices,
    widgets,
    pictures: phonePictures,
    crashes: phoneCrashes,
    appVersion: Constants.expoConfig?.version ?? "0",
    newId: randomUUID,
    setTheme: (choice) => Appearance.setColorScheme(choice === "system" ? "unspecified" : choice),
    keepDisplayOn,
    tapLightly: () => void impactAsync(ImpactFeedbackStyle.Light),
    shareText: async (message) => void (await Share.share({ message })),
    shareTextFile: (url, dialogTitle) =>
      shareAsync(url, { mimeType: "text/plain", UTI: "public.plain-text", dialogTitle }),
    openUrl: (url) => Linking.openURL(url),
  };
}
