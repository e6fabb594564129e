export const about = {
  thisApp: "This app",
  title: "About Savana",
  version: "Version {{version}}",
  description:
    "Savana means listening. It brings you the monastery’s Dhamma talks, guided meditations and books, for your practice each day.",
  noMailApp: "This phone has no app for e-mail.",
  sinhalaWording:
    "If any of the app’s Sinhala seems wrong or unclear to you, please write and tell us.",
};

export const licences = {
  title: "Licences",
  thanks: "Savana is built on work that others have freely shared. We thank them all.",
  fonts: "Fonts",
  libraries: "Software",
};

export const recovery = {
  screen: {
    title: "Something went wrong",
    message: "It is nothing that you did. Your notes and your place in each talk are safe.",
    action: "Continue",
  },
  start: {
    title: "Savana could not open",
    message: "If this happens again, please free some space on your phone and restart it.",
    action: "Try again",
  },
};
