import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { shareAsync } from "expo-sharing";
import { Appearance, Linking, Share } from "react-native";
import type { Device } from "../device";
import type { Widgets } from "../widgets";
import { createPhoneAudio } from "./audio/phoneAudio";
import { phoneCrashes } from "./phoneCrashes";
import { createPhoneFiles } from "./phoneFiles";
import { phoneLifecycle } from "./phoneLifecycle";
import { createPhoneNetwork } from "./phoneNetwork";
import { createPhonePictures } from "./phonePictures";
import { createPhoneReminders } from "./phoneReminders";
import { phoneSecrets } from "./phoneSecrets";
import { createPhoneSittingAids } from "./phoneSittingAids";

export function createPhoneDevice(widgets: Widgets): Device {
  return {
    audio: createPhoneAudio(phoneLifecycle),
    storage: AsyncStorage,
    secrets: phoneSecrets,
    files: createPhoneFiles(),
    network: createPhoneNetwork(),
    lifecycle: phoneLifecycle,
    sittingAids: createPhoneSittingAids(),
    reminders: createPhoneReminders(),
    widgets,
    pictures: createPhonePictures(),
    crashes: phoneCrashes,
    appVersion: Constants.expoConfig?.version ?? "0",
    newId: randomUUID,
    setTheme: (choice) => Appearance.setColorScheme(choice === "system" ? "unspecified" : choice),
    tapLightly: () => void impactAsync(ImpactFeedbackStyle.Light),
    shareText: async (message) => void (await Share.share({ message })),
    shareTextFile: (url, dialogTitle) =>
      shareAsync(url, { mimeType: "text/plain", UTI: "public.plain-text", dialogTitle }),
    openUrl: (url) => Linking.openURL(url),
  };
}
