export const favourites = {
  title: "Favourites",
  add: "Add to favourites",
  remove: "Remove from favourites",
  notLoaded: "Your favourites have not been loaded yet",
  mark: "Favourite",
  empty: "No favourites yet",
  emptyHint: "Tap the heart on a talk or a chant, and it will wait for you here and on Home.",
};

export const myDays = {
  title: "My days",
  search: "Search what you have heard",
  today: "Today",
  yesterday: "Yesterday",
  earlierMonth: "Earlier month",
  laterMonth: "Later month",
  heard: "Heard {{count}} min",
  sat: "Meditated {{count}} min",
  sitting: "Sitting",
  unknownTalk: {
    pending: "A recording",
    error: "A recording (its name needs a connection)",
    success: "A recording that is no longer available",
  },
  empty: "Quiet days",
  emptyHint: "The talks you hear and the sittings you do are listed here, day by day.",
  notLoaded: "Your days have not been loaded yet",
  noMatches: "Nothing you have heard matches",
  noMatchesHint: "Try one word of its title, or its teacher’s name.",
  addSitting: "Add a sitting",
  addSittingHint: "For a sitting that you did without the phone.",
  earlierDay: "Earlier day",
  laterDay: "Later day",
  addedByYou: "Added by you",
  removeSitting: "Remove this sitting",
  removeQuestion: "Remove this sitting?",
  remove: "Remove",
};

export const notesExport = {
  share: "Share all notes as a file",
  moment: "At {{time}}, written on {{date}}",
};
