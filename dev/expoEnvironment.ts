import { availableParallelism } from "node:os";

/** Keeps Expo's command line from asking questions or calling home. */
export const UNATTENDED_EXPO = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

/** An option of `expo export`. Left to itself, Metro uses one core of two. */
export const USE_EVERY_CORE = `--max-workers ${availableParallelism()}`;
