const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

/** Expo's defaults, with SVG files as components and with nativewind. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.babelTransformerPath = require.resolve("react-native-svg-transformer/expo");
  // React Native's own default, which Expo turns off: a module runs when it is first used.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== "svg");
  config.resolver.sourceExts.push("svg");
  return withNativeWind(config, { input: require.resolve("./global.css"), inlineRem: 16 });
};
