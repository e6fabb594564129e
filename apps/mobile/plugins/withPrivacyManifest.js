/** Nothing is used for tracking. `isLinked` says whether the data belongs to an account. */
function collected(type, { isLinked, purpose = "AppFunctionality" }) {
  return {
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: isLinked,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: [`NSPrivacyCollectedDataTypePurpose${purpose}`],
  };
}

function accessed(category, ...reasons) {
  return {
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  };
}

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [
    collected("EmailAddress", { isLinked: true }),
    collected("Name", { isLinked: true }),
    collected("UserID", { isLinked: true }),
    // Notes, posts and comments.
    collected("OtherUserContent", { isLinked: true }),
    // Positions, listening time and sittings, which sync between an account's phones.
    collected("ProductInteraction", { isLinked: true }),
    collected("OtherUsageData", { isLinked: false, purpose: "Analytics" }),
    collected("CrashData", { isLinked: false }),
  ],
  NSPrivacyAccessedAPITypes: [
    // The app's own preferences, and those it shares with its widgets.
    accessed("UserDefaults", "CA92.1", "1C8F.1"),
    // The sizes and dates of the app's own files.
    accessed("FileTimestamp", "C617.1"),
    // Whether there is room for a download.
    accessed("DiskSpace", "E174.1"),
    // React Native's timers.
    accessed("SystemBootTime", "35F9.1"),
  ],
};

/** What the App Store asks an app to declare. Expo writes it to PrivacyInfo.xcprivacy. */
module.exports = (config) => ({ ...config, ios: { ...config.ios, privacyManifests } });
