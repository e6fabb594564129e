const colors = require("./colors.json");

/** The Tailwind preset that the app and the console share. LOOK.md says how each token is used. */
module.exports = {
  theme: {
    colors: { ...colors, transparent: "transparent" },
    extend: {
      borderRadius: { thumbnail: "8px", control: "12px", card: "16px", sheet: "20px" },
      spacing: { gutter: "20px", target: "48px", button: "56px" },
    },
  },
};
