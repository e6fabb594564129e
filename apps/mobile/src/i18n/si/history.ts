import type * as english from "../en/history";

export const favourites: typeof english.favourites = {
  title: "ප්‍රියතම",
  add: "ප්‍රියතම අතරට එක් කරන්න",
  remove: "ප්‍රියතම අතරින් ඉවත් කරන්න",
  notLoaded: "ඔබේ ප්‍රියතම තවම ලැබී නැත",
  mark: "ප්‍රියතම",
  empty: "තවම ප්‍රියතම කිසිවක් නැත",
  emptyHint: "දේශනාවක හෝ පිරිතක හදවත ඔබන්න. එවිට එය මෙහි සහ මුල් පිටුවේ දිස් වේ.",
};

export const myDays: typeof english.myDays = {
  title: "මගේ දින",
  search: "ඔබ ඇසූ දේ සොයන්න",
  today: "අද",
  yesterday: "ඊයේ",
  earlierMonth: "පෙර මාසය",
  laterMonth: "ඊළඟ මාසය",
  heard: "විනාඩි {{count}}ක් ඇසුවා",
  sat: "විනාඩි {{count}}ක් භාවනා කළා",
  sitting: "භාවනා වාරය",
  unknownTalk: {
    pending: "දේශනාවක්",
    error: "දේශනාවක් (නම බැලීමට අන්තර්ජාලය අවශ්‍යයි)",
    success: "තවදුරටත් ලබාගත නොහැකි දේශනාවක්",
  },
  empty: "නිහඬ දින",
  emptyHint: "ඔබ අසන දේශනා සහ කරන භාවනා දිනෙන් දින මෙහි දිස් වේ.",
  notLoaded: "ඔබේ දින තවම ලැබී නැත",
  noMatches: "ඔබ ඇසූ දේ අතර ගැළපෙන කිසිවක් නැත",
  noMatchesHint: "මාතෘකාවේ එක් වචනයක් හෝ දේශකයන් වහන්සේගේ නම යොදා බලන්න.",
  addSitting: "භාවනා වාරයක් එක් කරන්න",
  addSittingHint: "දුරකථනය නොමැතිව කළ භාවනාවක් සඳහා.",
  earlierDay: "පෙර දිනය",
  laterDay: "ඊළඟ දිනය",
  addedByYou: "ඔබ එක් කළා",
  removeSitting: "මෙම භාවනා වාරය ඉවත් කරන්න",
  removeQuestion: "මෙම භාවනා වාරය ඉවත් කරන්නද?",
  remove: "ඉවත් කරන්න",
};

export const notesExport: typeof english.notesExport = {
  share: "සියලු සටහන් ගොනුවක් ලෙස බෙදාගන්න",
  moment: "{{time}} දී, {{date}} දින ලියන ලදී",
};
