/** Each speaker's stored name, which is also its English form, with its Sinhala form. */
export const SPEAKERS = {
  "The Abbot": "නායක ස්වාමීන් වහන්සේ",
  "The Senior Teacher": "අනුශාසක ස්වාමීන් වහන්සේ",
  "The Meditation Teacher": "කර්මස්ථානාචාර්ය ස්වාමීන් වහන්සේ",
  "A Resident Monk": "නේවාසික ස්වාමීන් වහන්සේ",
  "A Visiting Monk": "ආගන්තුක ස්වාමීන් වහන්සේ",
  "A Senior Nun": "ජ්‍යෙෂ්ඨ මෙහෙණින් වහන්සේ",
};

/** The few words on a teacher's page. */
export const DESCRIPTIONS: Record<string, { descriptionEn: string; descriptionSi: string }> = {
  "The Abbot": {
    descriptionEn: "Teaches on Poya days and through the rains, mostly from the Middle Discourses.",
    descriptionSi: "පොහොය දිනවල සහ වස් කාලයේ, බොහෝ විට මජ්ඣිම නිකාය ඇසුරෙන් දහම් දෙසන සේක.",
  },
  "The Meditation Teacher": {
    descriptionEn: "Leads the retreats, and guides beginners in sitting and walking meditation.",
    descriptionSi: "භාවනා වැඩසටහන් මෙහෙයවමින්, ආධුනිකයන්ට පර්යංකය සහ සක්මන පුහුණු කරවන සේක.",
  },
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
