/** Each speaker's stored name, which is also its English form, with its Sinhala form. */
export const SPEAKERS = {
  "The Abbot": "නායක ස්වාමීන් වහන්සේ",
  "The Senior Teacher": "අනුශාසක ස්වාමීන් වහන්සේ",
  "The Meditation Teacher": "කර්මස්ථානාචාර්ය ස්වාමීන් වහන්සේ",
  "A Resident Monk": "නේවාසික ස්වාමීන් වහන්සේ",
};

/** Topics, in the same manner. */
export const TOPICS = {
  Mindfulness: "සතිය",
  "Loving-kindness": "මෛත්‍රිය",
  Impermanence: "අනිත්‍යය",
  Virtue: "සීලය",
  Generosity: "දානය",
  Wisdom: "ප්‍රඥාව",
  "Daily life": "එදිනෙදා ජීවිතය",
};
