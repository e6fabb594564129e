import type { SampleItem } from "./sampleItem";

export const BOOKS = {
  dhammapada: {
    id: "6aba7e4d-4ac1-4d77-ae1e-f89824d94ab0",
    kind: "book",
    titleEn: "Readings from the Dhammapada",
    titleSi: "ධම්මපදයෙන් පාඩම්",
    descriptionEn:
      "Well-loved verses from five chapters. Each is given in Pali and in plain words, with a reflection and something to try.",
    descriptionSi: "වර්ග පහකින් තෝරාගත් ගාථා. පාලි පාඨය, සරල තේරුම, කෙටි විවරණයක් සහ පුහුණු කළ හැකි යමක් සමඟ.",
    speaker: "The Senior Teacher",
    topics: ["Wisdom", "Virtue"],
    daysAgo: 12,
  },
  firstSteps: {
    id: "0522afb5-4285-4f44-a749-1a9e71bb6d66",
    kind: "book",
    titleEn: "First Steps in Meditation",
    titleSi: "භාවනාවේ මුල් පියවර",
    descriptionEn:
      "A small guide for practising at home. It covers sitting, the breath, the usual difficulties, walking and loving-kindness.",
    descriptionSi:
      "නිවසේ දී භාවනා කිරීමට කුඩා අත්පොතක්. ඉරියව්ව, හුස්ම, නිතර එන බාධා, සක්මන සහ මෛත්‍රිය ගැන මෙහි විස්තර වෙයි.",
    speaker: "The Meditation Teacher",
    topics: ["Mindfulness", "Loving-kindness"],
    daysAgo: 45,
    hasCover: true,
  },
  fivePreceptsAtHome: {
    id: "d6554f97-8f64-4a97-a50d-69456981e632",
    kind: "book",
    titleSi: "ගිහි ජීවිතයට පන්සිල්",
    descriptionSi: "දිනපතා සමාදන් වන සිල් පද පහේ අරුත. නිවසේ දීත් රැකියාවේ දීත් ඒවා රකින හැටි සරල බසින්.",
    speaker: "The Abbot",
    topics: ["Virtue", "Daily life"],
    daysAgo: 80,
  },
} satisfies Record<string, SampleItem>;
