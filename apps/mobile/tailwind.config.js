/* global __dirname */
const path = require("node:path");
const lightColors = require("@savana/theme/colors.json");

// Each colour is a variable that the Theme component sets, so one class name serves both themes.
const colors = Object.fromEntries(
  Object.keys(lightColors).map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
);

module.exports = {
  // Absolute, because the path is read from whichever folder Metro runs in.
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  presets: [require("@savana/theme/tailwind"), require("nativewind/preset")],
  theme: { colors: { ...colors, transparent: "transparent" } },
  darkMode: "class",
};
