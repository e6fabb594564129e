const NEEDS_TRANSFORM = [
  "(jest-)?react-native",
  "@react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "nativewind",
  "@shopify/flash-list",
  "@gorhom",
  "@quidone",
];

module.exports = {
  preset: "jest-expo",
  resolver: "react-native-worklets/jest/resolver",
  setupFilesAfterEnv: ["./test/support/setUp.ts"],
  moduleNameMapper: {
    "\\.(svg|css)$": "<rootDir>/test/support/Drawing.ts",
    // Metro reads this source. In the prebuilt file that Jest would pick, Babel finds no worklets.
    "^react-native-gesture-handler/ReanimatedSwipeable$":
      "react-native-gesture-handler/src/components/ReanimatedSwipeable/index.ts",
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${NEEDS_TRANSFORM.join("|")})`,
    "/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/",
  ],
  // The first screen test in a run also waits for React Native to be compiled.
  testTimeout: 120_000,
};
