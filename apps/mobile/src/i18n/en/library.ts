export const library = {
  title: "Library",
  search: "Search by title or speaker",
  kinds: {
    talk: "Talks",
    short_talk: "Short Talks",
    meditation: "Meditations",
    book: "Books",
    article: "Articles",
  },
  allTopics: "All",
  empty: "Nothing published yet",
  emptyHint: "New teachings will appear here as the monastery adds them.",
  checkAgain: "Check again",
  noMatches: "Nothing matches",
  noMatchesHint:
    "Try fewer words, or look under another tab. You can type Sinhala in English letters.",
  showAll: "Show everything",
  completed: "Finished",
  playItem: "Play {{title}}",
  pauseItem: "Pause {{title}}",
};
