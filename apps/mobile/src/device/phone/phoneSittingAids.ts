import { Asset } from "expo-asset";
import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { File } from "expo-file-system";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { BELLS } from "../../constants/bells";
import type { EndNotice, SittingAids } from "../sittingAids";

const NOTICE_ID = "sitting-end";
const CHANNEL_ID = "sitting";

// A sitting's own bells are in its track, so it goes on whichever of these aids fails.
const goOnWithout = (): void => undefined;

/** A bell that a call or unplugged headphones have paused never reports that it finished. */
function whenSilent(bell: AudioPlayer): Promise<void> {
  let hasSounded = false;
  return new Promise((resolve) => {
    const subscription = bell.addListener("playbackStatusUpdate", ({ playing, didJustFinish }) => {
      hasSounded ||= playing;
      const isSilent = didJustFinish || (hasSounded && !playing);
      if (!isSilent) return;
      subscription.remove();
      resolve();
    });
  });
}

async function strike(): Promise<void> {
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // On Android any other mode interrupts a talk. On iOS mixing costs talks their lock screen.
    interruptionMode: Platform.OS === "android" ? "mixWithOthers" : "doNotMix",
  });
  // Otherwise iOS gives up the audio session when the bell ends, and silences any talk.
  const bell = createAudioPlayer(BELLS.single, { keepAudioSessionActive: true });
  try {
    bell.play();
    await whenSilent(bell);
  } finally {
    // On Android each player has a media session, which takes the headset's button until released.
    bell.remove();
    bell.release();
  }
}

async function schedule({ title, body, afterSec }: EndNotice): Promise<void> {
  if (!(await Notifications.getPermissionsAsync()).granted) return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: title,
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.scheduleNotificationAsync({
    identifier: NOTICE_ID,
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      seconds: afterSec,
      channelId: CHANNEL_ID,
    },
  });
}

export function createPhoneSittingAids(): SittingAids {
  let noticeChanges = Promise.resolve();

  /** One at a time, or a cancel could overtake the scheduling that it is meant to undo. */
  function changeNotice(change: () => Promise<void>): void {
    noticeChanges = noticeChanges.then(change).catch(goOnWithout);
  }

  return {
    async readBlock(block) {
      // On Android a bundled asset is a resource, which this copies to a file. It needs no network.
      const { localUri, uri } = await Asset.fromModule(BELLS[block]).downloadAsync();
      return new File(localUri ?? uri).bytes();
    },

    ringBell: () => strike().catch(goOnWithout),

    scheduleEndNotice: (notice) => changeNotice(() => schedule(notice)),
    cancelEndNotice: () =>
      changeNotice(() => Notifications.cancelScheduledNotificationAsync(NOTICE_ID)),
  };
}
