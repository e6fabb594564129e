import preset from "@savana/theme/tailwind";

export default {
  presets: [preset],
  content: { relative: true, files: ["index.html", "src/**/*.tsx"] },
  theme: {
    // The browser takes each letter from the first face that has it.
    fontFamily: {
      sans: ["Inter", "Noto Sans Sinhala", "sans-serif"],
      display: ["Abhaya Libre", "Noto Serif", "serif"],
      reading: ["Noto Serif", "Abhaya Libre Enlarged", "serif"],
    },
    fontSize: {
      display: ["34px", "1.25"],
      heading: ["23px", "1.3"],
      body: ["16px", "1.5"],
      secondary: ["14px", "1.5"],
      caption: ["12px", "1.5"],
    },
    boxShadow: ({ theme }) => ({
      card: `0 2px 12px ${theme("colors.ink")}0F`,
      raised: `0 6px 28px ${theme("colors.ink")}24`,
      none: "none",
    }),
  },
};
