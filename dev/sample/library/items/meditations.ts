import type { SampleItem } from "./sampleItem";

export const MEDITATIONS = {
  fiveQuietMinutes: {
    id: "c2a55aec-f6fc-49cc-a261-8b462a9601db",
    kind: "meditation",
    titleEn: "Five Quiet Minutes",
    titleSi: "නිහඬ විනාඩි පහක්",
    descriptionEn:
      "A short sitting with the breath, for the start of the day or the middle of a busy one. A chair will do.",
    descriptionSi:
      "දවස ඇරඹීමට පෙර හෝ වැඩ අතරතුර හුස්ම සමඟ ගත කරන කෙටි භාවනාවක්. පුටුවක හිඳගෙන වුව ද කළ හැකි ය.",
    speaker: "The Meditation Teacher",
    topics: ["Mindfulness"],
    daysAgo: 3,
    recording: { language: "en", durationSec: 300 },
  },
  lovingKindnessMeditation: {
    id: "94a06ef3-df59-4c2d-9af1-87f2459bc517",
    kind: "meditation",
    titleEn: "Loving-kindness Meditation",
    titleSi: "මෛත්‍රී භාවනාව",
    descriptionEn:
      "Begin by wishing yourself well, then widen the wish until no one is left out. There is a long quiet after each step.",
    descriptionSi:
      "පළමුව තමාට මෙත් වඩා, කිසිවකු අත් නොහැරෙන තුරු එය පතුරුවන්න. සෑම පියවරකට ම පසු දිගු නිහඬතාවක් ඇත.",
    speaker: "The Abbot",
    topics: ["Loving-kindness"],
    daysAgo: 10,
    recording: { language: "si", durationSec: 900 },
  },
  walkingMeditation: {
    id: "4bf79ee0-024e-4291-8537-4a458436d3f7",
    kind: "meditation",
    titleEn: "Walking Meditation",
    titleSi: "සක්මන් භාවනාව",
    descriptionEn:
      "Find a level path of about twenty steps, indoors or out. Walking is a good friend to a sleepy mind or a stiff back.",
    descriptionSi:
      "ගෙතුළ හෝ මිදුලේ පියවර විස්සක් පමණ දිග සමතලා මඟක් තෝරා ගන්න. නිදිමත ඇති විට හෝ හිඳීම අපහසු විට සක්මන ඉතා සුදුසු ය.",
    speaker: "The Abbot",
    topics: ["Mindfulness", "Daily life"],
    daysAgo: 17,
    recording: { language: "en", durationSec: 1200 },
  },
  eveningStillness: {
    id: "2bf7633b-2133-4861-80ad-98e0d706b4fc",
    kind: "meditation",
    titleEn: "Evening Stillness",
    titleSi: "සන්ධ්‍යාවේ නිසල බව",
    descriptionEn:
      "Put the day down before you sleep. Recall one good deed, forgive what went wrong, and rest with the breath.",
    descriptionSi: "නින්දට පෙර දවසේ බර බිම තබන්න. කළ යහපතක් සිහි කර, වැරදුණු දේට සමාව දී, හුස්ම සමඟ විවේක ගන්න.",
    speaker: "The Senior Teacher",
    topics: ["Daily life"],
    daysAgo: 24,
    recording: { language: "en", durationSec: 600 },
  },
  restingInTheBody: {
    id: "da377fa8-3367-42bf-8922-205e091a6e39",
    kind: "meditation",
    titleEn: "Resting in the Body",
    titleSi: "කායානුපස්සනා භාවනාව",
    descriptionEn:
      "Attention moves slowly from the head to the feet, noticing how each sensation changes. Most of the half hour is silent.",
    descriptionSi:
      "හිසේ සිට දෙපා දක්වා සෙමින් සිහිය ගෙන යමින් දැනීම් වෙනස් වන හැටි බලන්න. පැය භාගයෙන් වැඩි කොටසක් නිහඬ ය.",
    speaker: "The Meditation Teacher",
    topics: ["Mindfulness", "Impermanence"],
    daysAgo: 40,
    recording: { language: "si", durationSec: 1800 },
  },
} satisfies Record<string, SampleItem>;
