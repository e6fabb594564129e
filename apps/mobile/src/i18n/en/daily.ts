export const daily = {
  title: "Every day",
};

export const quote = {
  heading: "Today’s teaching",
  none: "The monastery’s teaching for the day will appear here.",
  notLoaded: "Today’s teaching will appear here once there is a connection.",
  readAll: "Read it all",
  share: "Share this teaching",
  sharePicture: "Share the picture",
  shareWords: "Share the words only",
  couldNotShare: "This could not be shared. Please try again.",
};

export const monasteryDay = {
  today: "{{title}} is today",
  tomorrow: "{{title}} is tomorrow",
  onWeekday: "{{title}} is on {{weekday}}",
  inAWeek: "{{title}} is in a week",
};

export const reminder = {
  name: "Daily reminder",
  hint: "A gentle call to listen or sit",
  time: "Time",
  chooseTime: "Remind me at",
  title: "A moment for the Dhamma",
  body: "Read today’s teaching, listen to a talk, or sit quietly for a while.",
  onTime: "Ring on time",
  onTimeHint: "Unless Savana is allowed under “Alarms & reminders”, it may be an hour late.",
  cannotRing: "This phone cannot remind you yet",
  unasked: {
    reason: "Savana needs your permission to show notifications.",
    remedy: "Allow notifications",
  },
  denied: {
    reason: "Notifications for Savana are off. Turn them on in the phone’s settings.",
    remedy: "Open phone settings",
  },
  failed: {
    reason: "The reminder could not be set.",
    remedy: "Retry",
  },
};

export const widgets = {
  title: "Home screen widgets",
  introduction: "A widget is a small part of Savana that stays on your phone’s home screen.",
  QuoteWidget: {
    title: "Daily quote",
    description: "A new teaching each day, even with no connection. Tap it to open Savana.",
  },
  PlayerWidget: {
    title: "Player",
    description: "The talk you heard last. Its play button goes on from where you stopped.",
  },
  add: "Add to home screen",
  useSteps: "On this phone, please follow the steps below.",
  howToAdd: "How to add a widget",
  step: "Step {{number}}",
  hold: "Touch and hold an empty place on your home screen.",
  find: "Find Savana in the list.",
  android: {
    open: "Tap “Widgets”.",
    place: "Hold the widget you want, and drag it into place.",
  },
  ios: {
    open: "At the top, tap “Edit” and then “Add Widget”, or tap +.",
    place: "Swipe to the widget you want, and tap “Add Widget”.",
  },
  noQuote: "Open Savana to see today’s teaching.",
  noTalk: "Choose a talk",
  openApp: "Tap to open Savana",
};

export const theme = { title: "Appearance", system: "System", light: "Light", dark: "Dark" };
