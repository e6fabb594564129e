export const onboarding = {
  tagline: "Listen. Sit. Reflect.",
};

export const home = {
  morning: "Good morning",
  afternoon: "Good afternoon",
  evening: "Good evening",
  continueListening: "Continue listening",
  nextInSeries: "Next in your series",
  newTalks: "New talks",
  newArticles: "New articles",
};

export const settings = {
  title: "Settings",
  language: "Language",
};
