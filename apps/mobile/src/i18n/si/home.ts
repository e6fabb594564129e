import type * as english from "../en/home";

export const onboarding: typeof english.onboarding = {
  tagline: "අසන්න. වඩන්න. මෙනෙහි කරන්න.",
};

export const home: typeof english.home = {
  morning: "සුබ උදෑසනක්",
  afternoon: "සුබ දහවලක්",
  evening: "සුබ සන්ධ්‍යාවක්",
  continueListening: "දිගටම අසන්න",
  nextInSeries: "ඊළඟ කොටස",
  newTalks: "අලුත් දේශනා",
  newArticles: "අලුත් ලිපි",
};

export const settings: typeof english.settings = {
  title: "සැකසුම්",
  language: "භාෂාව",
};
