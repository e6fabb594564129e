export const reader = {
  continueReading: "Continue reading",
  percentRead: "{{percent}}% read",
  finished: "Finished",
  text: "The text",
  end: "The end",
  contents: "Contents",
  appearance: "Font size and colour",
  smaller: "Smaller text",
  larger: "Larger text",
  sampleLetter: "A",
  themes: { light: "Light", sepia: "Sepia", dark: "Dark" },
  onlyIn: {
    si: "This is available in Sinhala only.",
    en: "This is available in English only.",
  },
  offers: {
    jump: "Back to where you were ({{percent}}%)",
    otherPhone: "Go on from your other phone ({{percent}}%)",
  },
  cannotOpenLink: "No app on this phone can open that link.",
  goneHint: "There is more to read in the Library.",
};
