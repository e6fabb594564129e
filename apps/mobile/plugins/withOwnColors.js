const { AndroidConfig, withAndroidStyles } = require("expo/config-plugins");

const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;

/** In dark mode, Xiaomi's phones invert a light app's colours unless its theme forbids that. */
module.exports = (config) =>
  withAndroidStyles(config, (project) => {
    project.modResults = assignStylesValue(project.modResults, {
      add: true,
      parent: getAppThemeGroup(),
      name: "android:forceDarkAllowed",
      value: "false",
      targetApi: "29",
    });
    return project;
  });
