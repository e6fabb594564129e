import TrackPlayer, {
  AndroidAudioContentType,
  Capability,
  IOSCategoryMode,
  type UpdateOptions,
} from "react-native-track-player";
import { SKIP_SEC } from "@savana/core";
import type { Lifecycle } from "../../device";

export function nextForeground(lifecycle: Lifecycle): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = lifecycle.onForegroundChange((isForeground) => {
      if (!isForeground) return;
      unsubscribe();
      resolve();
    });
  });
}

export async function setUpPlayer(lifecycle: Lifecycle): Promise<void> {
  try {
    await TrackPlayer.setupPlayer({
      autoHandleInterruptions: true,
      androidAudioContentType: AndroidAudioContentType.Speech,
      iosCategoryMode: IOSCategoryMode.SpokenAudio,
      // Android's default waits for 2.5 s of audio, which is long on a slow link.
      playBuffer: 1,
    });
  } catch (error) {
    const { code } = error as { code?: string };
    if (code === "player_already_initialized") return;
    if (code !== "android_cannot_setup_player_in_background") throw error;
    await nextForeground(lifecycle);
    await setUpPlayer(lifecycle);
  }
}

/** Always the whole set, because `updateOptions` forgets whatever a call leaves out. */
export function playerOptions(seekable: boolean): UpdateOptions {
  const { Play, Pause, JumpBackward, JumpForward, SeekTo } = Capability;
  return {
    capabilities: seekable ? [JumpBackward, Play, Pause, JumpForward, SeekTo] : [Play, Pause],
    compactCapabilities: seekable ? [JumpBackward, Play, Pause, JumpForward] : [Play, Pause],
    backwardJumpInterval: SKIP_SEC,
    forwardJumpInterval: SKIP_SEC,
    progressUpdateEventInterval: 1,
    // Android may end a paused app at any time once it leaves the foreground state.
    android: { stopForegroundGracePeriod: 600 },
  };
}
