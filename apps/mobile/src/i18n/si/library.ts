import type * as english from "../en/library";

export const library: typeof english.library = {
  title: "පුස්තකාලය",
  search: "මාතෘකාව හෝ නම",
  kinds: {
    talk: "දේශනා",
    short_talk: "කෙටි දේශනා",
    meditation: "භාවනා",
    book: "පොත්",
    article: "ලිපි",
  },
  allTopics: "සියල්ල",
  empty: "තවම කිසිවක් පළ කර නැත",
  emptyHint: "ආරාමයෙන් පළ කරන අලුත් දහම් කරුණු මෙහි දිස් වේ.",
  checkAgain: "නැවත බලන්න",
  noMatches: "ගැළපෙන කිසිවක් නැත",
  noMatchesHint: "වචන අඩුවෙන් යොදන්න, නැතහොත් වෙනත් කොටසක බලන්න. ඉංග්‍රීසි අකුරෙන් සිංහල ලිවීමට ද හැක.",
  showAll: "සියල්ල පෙන්වන්න",
  offline: "බාගත කළ දේ පමණක් පෙන්වයි.",
  nothingDownloaded: "මෙහි බාගත කළ කිසිවක් නැත",
  articlesOffline: "ලිපි සඳහා අන්තර්ජාලය අවශ්‍යයි",
  nothingDownloadedHint: "අන්තර්ජාලය ලැබුණු විට මුළු පුස්තකාලයම නැවත දිස් වේ.",
  completed: "අසා අවසන්",
  playItem: "{{title}} ශ්‍රවණය කරන්න",
  pauseItem: "{{title}}: විරාමය",
};
