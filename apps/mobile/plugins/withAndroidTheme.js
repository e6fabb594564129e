const { AndroidConfig, withAndroidStyles } = require("expo/config-plugins");

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

const TEXT_STYLE = { name: "AppText", parent: "Widget.AppCompat.TextView" };

const ITEMS = [
  // Xiaomi's phones otherwise invert the light theme when the system is dark.
  { parent: getAppThemeGroup(), name: "android:forceDarkAllowed", value: "false", targetApi: "29" },
  // Android 15 wraps text by its ink and React Native measures it by its advances, so a Sinhala
  // label with an overhanging letter would lose its last word.
  { parent: getAppThemeGroup(), name: "android:textViewStyle", value: "@style/AppText" },
  { parent: TEXT_STYLE, name: "android:useBoundsForWidth", value: "false", targetApi: "35" },
];

module.exports = (config) =>
  withAndroidStyles(config, (project) => {
    for (const item of ITEMS) {
      project.modResults = assignStylesValue(project.modResults, { add: true, ...item });
    }
    return project;
  });
