import type * as english from "../en/daily";

export const daily: typeof english.daily = {
  title: "දිනපතා",
};

export const quote: typeof english.quote = {
  heading: "දවසේ දහම් පදය",
  none: "දවසේ දහම් පදය පළ කළ විට මෙහි දිස් වේ.",
  notLoaded: "අන්තර්ජාලයට සම්බන්ධ වූ විට දවසේ දහම් පදය මෙහි දිස් වේ.",
  readAll: "සම්පූර්ණයෙන් කියවන්න",
  share: "දහම් පදය බෙදාගන්න",
  sharePicture: "පින්තූරය බෙදාගන්න",
  shareWords: "වචන පමණක් බෙදාගන්න",
  couldNotShare: "බෙදාගැනීමට නොහැකි විය. කරුණාකර නැවත උත්සාහ කරන්න.",
};

export const monasteryDay: typeof english.monasteryDay = {
  today: "අද {{title}}",
  tomorrow: "හෙට {{title}}",
  onWeekday: "ලබන {{weekday}} {{title}}",
  inAWeek: "තව සතියකින් {{title}}",
};

export const reminder: typeof english.reminder = {
  name: "දෛනික සිහිකැඳවීම",
  hint: "බණ ඇසීමට හෝ භාවනාවට",
  time: "වේලාව",
  chooseTime: "සිහිපත් කළ යුතු වේලාව",
  title: "දහමට මොහොතක්",
  body: "දවසේ දහම් පදය කියවන්න, දේශනාවක් අසන්න, නැතහොත් මඳ වේලාවක් භාවනා කරන්න.",
  onTime: "නියම වේලාවට සිහිපත් කරන්න",
  onTimeHint: "“Alarms & reminders” යටතේ සවනට අවසර නැත්නම්, පැයක් දක්වා ප්‍රමාද විය හැක.",
  cannotRing: "මෙම දුරකථනයෙන් තවම සිහිපත් කළ නොහැක",
  unasked: {
    reason: "දැනුම්දීම් පෙන්වීමට සවනට ඔබේ අවසරය අවශ්‍යයි.",
    remedy: "දැනුම්දීම්වලට අවසර දෙන්න",
  },
  denied: {
    reason: "සවනේ දැනුම්දීම් අක්‍රියයි. දුරකථනයේ සැකසුම්වලින් ඒවා සක්‍රිය කරන්න.",
    remedy: "සැකසුම් වෙත යන්න",
  },
  failed: {
    reason: "සිහිකැඳවීම සැකසීමට නොහැකි විය.",
    remedy: "නැවත උත්සාහ කරන්න",
  },
};

export const widgets: typeof english.widgets = {
  title: "මුල් තිරයේ විජට්",
  introduction: "විජට් එකක් යනු ඔබේ දුරකථනයේ මුල් තිරයේ තබාගත හැකි සවනේ කුඩා කොටසකි.",
  QuoteWidget: {
    title: "දවසේ දහම් පදය",
    description: "අන්තර්ජාලය නැතත් දිනපතා අලුත් දහම් පදයක්. එය එබූ විට සවන විවෘත වේ.",
  },
  PlayerWidget: {
    title: "වාදකය",
    description: "ඔබ අවසන් වරට ඇසූ දේශනාව. බොත්තම ඔබා නැවතුණු තැන සිට ශ්‍රවණය කරන්න.",
  },
  add: "මුල් තිරයට එක් කරන්න",
  useSteps: "මෙම දුරකථනයේ දී පහත පියවර අනුගමනය කරන්න.",
  howToAdd: "එක් කරගන්නා ආකාරය",
  step: "පියවර {{number}}",
  hold: "මුල් තිරයේ හිස් තැනක් මඳ වේලාවක් ඔබාගෙන සිටින්න.",
  find: "ලැයිස්තුවෙන් Savana සොයාගන්න.",
  android: {
    open: "“විජට්” (Widgets) ඔබන්න.",
    place: "අවශ්‍ය විජට් එක ඔබාගෙන කැමති තැනට ඇදගෙන යන්න.",
  },
  ios: {
    open: "ඉහළ ඇති “Edit” ඔබා “Add Widget” තෝරන්න, නැතහොත් + ඔබන්න.",
    place: "අවශ්‍ය විජට් එක තෝරා “Add Widget” ඔබන්න.",
  },
  noQuote: "දවසේ දහම් පදය බැලීමට සවන විවෘත කරන්න.",
  noTalk: "දේශනාවක් තෝරන්න",
  openApp: "සවන විවෘත කරන්න",
};

export const theme: typeof english.theme = {
  title: "පෙනුම",
  system: "ස්වයංක්‍රීය",
  light: "සුදු",
  dark: "අඳුරු",
};
