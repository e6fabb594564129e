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
  moduleNameMapper: { "\\.(svg|css)$": "<rootDir>/test/support/Drawing.ts" },
  transformIgnorePatterns: [
    `/node_modules/(?!${NEEDS_TRANSFORM.join("|")})`,
    "/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/",
  ],
  // The first screen test in a run also waits for React Native to be compiled.
  testTimeout: 120_000,
};
