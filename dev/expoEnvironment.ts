/** Keeps Expo's command line from asking questions or calling home. */
export const UNATTENDED_EXPO = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};
