const { withPlugins } = require("expo/config-plugins");

// The phone's list of widgets does not follow the app's language, so it gets both.
const QUOTE = {
  name: "QuoteWidget",
  label: "දවසේ දහම් පදය · Daily quote",
  description: "දිනපතා අලුත් දහම් පදයක් · A new teaching each day",
};
const PLAYER = {
  name: "PlayerWidget",
  label: "වාදකය · Player",
  description: "දිගටම ශ්‍රවණය කරන්න · Continue listening",
};

// The shortest period that Android allows.
const HALF_AN_HOUR_MS = 30 * 60 * 1000;

const ANDROID_ROW = { minWidth: "250dp", targetCellWidth: 4, updatePeriodMillis: HALF_AN_HOUR_MS };

const android = {
  // A widget is drawn with no screen, where the fonts that the app loads are out of reach.
  fonts: [
    "@expo-google-fonts/abhaya-libre/500Medium/AbhayaLibre_500Medium.ttf",
    "@expo-google-fonts/noto-sans-sinhala/400Regular/NotoSansSinhala_400Regular.ttf",
    "@expo-google-fonts/noto-sans-sinhala/600SemiBold/NotoSansSinhala_600SemiBold.ttf",
  ].map((font) => require.resolve(font)),
  widgets: [
    {
      ...QUOTE,
      ...ANDROID_ROW,
      minHeight: "110dp",
      targetCellHeight: 2,
      resizeMode: "horizontal|vertical",
      previewImage: "./assets/quote-widget.png",
    },
    {
      ...PLAYER,
      ...ANDROID_ROW,
      minHeight: "40dp",
      targetCellHeight: 1,
      resizeMode: "horizontal",
      previewImage: "./assets/player-widget.png",
    },
  ],
};

function iosWidget({ name, label, description }, supportedFamilies) {
  return { name, displayName: label, description, ios: { supportedFamilies } };
}

/** Adds the quote and player widgets to both native projects. src/widgets draws them. */
module.exports = (config) =>
  withPlugins(config, [
    ["react-native-android-widget", android],
    [
      "expo-widgets",
      {
        bundleIdentifier: `${config.ios.bundleIdentifier}.widgets`,
        groupIdentifier: `group.${config.ios.bundleIdentifier}`,
        widgets: [
          iosWidget(QUOTE, ["systemMedium", "systemLarge"]),
          // The small size has room for one link only, and the player needs two.
          iosWidget(PLAYER, ["systemMedium"]),
        ],
      },
    ],
  ]);
