/* global __dirname */
const path = require("node:path");

module.exports = {
  // Absolute, because the path is read from whichever folder Metro runs in.
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  presets: [require("@savana/theme/tailwind"), require("nativewind/preset")],
  theme: { colors: require("@savana/theme/tailwind").theme.colors },
  darkMode: "class",
};
