import type * as english from "../en/player";

export const player: typeof english.player = {
  play: "ශ්‍රවණය කරන්න",
  pause: "විරාමය",
  skipBack: "තත්පර 15ක් පසුපසට",
  skipForward: "තත්පර 15ක් ඉදිරියට",
  open: "වාදකය විවෘත කරන්න: {{title}}",
  close: "වාදකය වසන්න",
  position: "ශ්‍රවණය කරන ස්ථානය",
  positionOf: "{{duration}}න් {{position}}",
  speed: "වාදන වේගය",
  speedNow: "වාදන වේගය: {{speed}}×",
  buffering: "පූරණය වෙමින්…",
  cannotPlay: "දැන් වාදනය කළ නොහැක",
  cannotPlayHint: "ඔබ නැවතුණු තැන සුරැකී ඇත.",
  note: "සටහන",
  about: "විස්තරය",
  noDescription: "මෙයට විස්තරයක් නැත.",
  backTo: "ආපසු {{time}} වෙත",
  stayHere: "මෙතැනම සිටින්න",
  fromStart: "මුල සිට ශ්‍රවණය කරන්න",
  putAway: "වාදකය ඉවත් කරන්න",
  movedTo: "ඔබ අනෙක් දුරකථනයේ නැවතුණු {{time}} වෙත ගෙන ගියා",
  next: { upNext: "ඊළඟ දේශනාව", series: "ඊළඟ කොටස" },
  settings: "ශ්‍රවණය",
  saveData: "ජංගම දත්ත අඩුවෙන් යොදාගන්න",
  saveDataHint: "පැයකට 14 MB පමණ. හඬේ ගුණය මඳක් අඩු වේ",
};

export const repeat: typeof english.repeat = {
  title: "නැවත නැවත අසන්න",
  hint: "අවසන් වන සෑම වරකම මුල සිට යළි වාදනය වේ.",
  off: "අක්‍රියයි",
  times: "{{count}} වරක්",
  round: "{{total}}න් {{round}} වන වර",
  untilSleep: "නින්දට කාල ගණකය අවසන් වන තුරු",
};

export const sleep: typeof english.sleep = {
  title: "නින්දට කාල ගණකය",
  hint: "හඬ සෙමෙන් අඩු වී නවතී. ඊළඟ වර, ඔබ දැන් සිටින තැනට ආපසු ආ හැක.",
  off: "අක්‍රියයි",
  minutes: "විනාඩි {{count}}",
  endOfTalk: "දේශනාව අවසානයේදී",
  setHere: "කාල ගණකය ඇරඹි තැන",
};

export const upNext: typeof english.upNext = {
  title: "ඊළඟට අසන දේශනා",
  empty: "ලැයිස්තුව හිස්ය",
  emptyHint: "දේශනාව අවසානයේ හඬ නවතී. ඕනෑම දේශනාවක මෙනුවෙන් එය මෙහි එක් කළ හැක.",
  offline: "ඊළඟට වාදනය වන්නේ බාගත කළ දේශනා පමණි.",
  playing: "දැන් අසන",
  then: "ඉන් පසු",
  talks_one: "දේශනා {{count}}",
  talks_other: "දේශනා {{count}}",
  hours: "පැය\u00A0{{hours}} විනාඩි\u00A0{{minutes}}",
  atSpeed: "{{speed}}× වේගයෙන් {{time}}",
  onPhone: "{{count}}ක් දුරකථනයේ ඇත",
  allOnPhone: "සියල්ල දුරකථනයේ ඇත",
  downloadOthers: "ඉතිරි {{count}} බාගත කරන්න ({{size}})",
  queueNextParts: "ඊළඟ කොටස් {{count}} පෙළගස්වා බාගත කරන්න",
  playNext: "ඊළඟට අසන්න",
  add: "ලැයිස්තුවේ අගට එක් කරන්න",
  added: "ඊළඟට අසන දේශනා අතරට එක් කළා",
  full: "ලැයිස්තුව පිරී ඇත. කරුණාකර පළමුව දේශනා කිහිපයක් ඉවත් කරන්න.",
  remove: "ලැයිස්තුවෙන් ඉවත් කරන්න",
  move: "අංක {{number}}: {{title}} ස්ථානය මාරු කරන්න",
  moveUp: "ඉහළට ගන්න",
  moveDown: "පහළට ගන්න",
  clear: "ලැයිස්තුව හිස් කරන්න",
  clearQuestion: "ලැයිස්තුව හිස් කරන්නද?",
  clearHint: "බාගත කළ දේ සහ ඔබ නැවතුණු තැන් මැකෙන්නේ නැත.",
};

export const series: typeof english.series = {
  title: "දේශනා මාලාව",
  talkOf: "{{series}} · {{number}}/{{total}}",
  partOf: "{{series}} · {{number}}/{{total}}",
  keepPlaying: "දිගටම වාදනය කරන්න",
  keepPlayingHint: "ඊළඟ කොටස ඉබේම ඇරඹේ",
  hoursLeft: "තව පැය {{hours}} විනාඩි {{minutes}}",
  begin: "අසන්න පටන් ගන්න",
  goOn: "දිගටම අසන්න",
};

export const listening: typeof english.listening = {
  empty: "අතරමඟ නැවැත්වූ දේශනා නැත",
  emptyOffline: "අතරමඟ නැවැත්වූ, බාගත කළ දේශනා නැත",
  emptyHint: "ඔබ අතරමඟ නවත්වන දේශනා නැවත ඇසීම සඳහා මෙහි දිස් වේ.",
  openLibrary: "පුස්තකාලයට යන්න",
  offline: "දැන් ඇසිය හැක්කේ බාගත කළ දේශනා පමණි.",
  markFinished: "අසා අවසන් ලෙස සලකුණු කරන්න",
  markedFinished: "අසා අවසන් ලෙස සලකුණු කළා",
  markUnheard: "නොඇසූ ලෙස සලකුණු කරන්න",
  markedUnheard: "නොඇසූ ලෙස සලකුණු කළා",
  gone: "මෙය තවදුරටත් ලබාගත නොහැක",
  goneHint: "පුස්තකාලයේ තවත් දේශනා ඇත.",
};

export const shareTalk: typeof english.shareTalk = {
  whole: "මුල සිට",
  from: "{{time}} සිට",
  momentHint: "සබැඳිය මෙම තැනින් විවෘත වේ.",
};
