import type { SampleItem } from "./sampleItem";

export const RAINS_RETREAT = {
  id: "3fbfadfd-3cf9-472d-9695-0df04655f73c",
  titleEn: "Rains retreat",
  titleSi: "වස්සාන දේශනා මාලාව",
  descriptionEn: "Six evening talks on meditation, arranged in the order that is best for study.",
  descriptionSi: "භාවනාව පිළිබඳ සන්ධ්‍යා දේශනා හයක්, හැදෑරීමට සුදුසු පිළිවෙළට.",
};

export const RETREAT_TALKS = {
  virtueAsGround: {
    id: "50ad6055-44fc-4ee2-ac75-7340a934b622",
    kind: "talk",
    titleEn: "Virtue, the Ground of Practice",
    titleSi: "භාවනාවට පදනම වන සීලය",
    descriptionEn:
      "A mind with nothing to hide settles easily. The retreat opens with the five precepts, taken as five ways of giving safety to everyone we meet.",
    descriptionSi:
      "සැඟවීමට කිසිවක් නැති සිත පහසුවෙන් සන්සුන් වෙයි. හමුවන සැමට අභය දානය දෙන ක්‍රම පහක් ලෙස පන්සිල් විස්තර කරමින් දේශනා මාලාව ඇරඹෙයි.",
    speaker: "The Abbot",
    topics: ["Virtue"],
    daysAgo: 64,
    seriesPosition: 1,
    recording: { language: "si", durationSec: 2535 },
  },
  fourFoundations: {
    id: "7e5136a4-cd4f-44f7-88e1-a7d46bf930f7",
    kind: "talk",
    titleEn: "Satipaṭṭhāna: The Four Foundations",
    titleSi: "සතර සතිපට්ඨානය",
    descriptionEn:
      "Body, feeling, mind and the patterns of experience are four places where attention can stand. This talk maps all four and shows where a beginner may start.",
    descriptionSi:
      "කය, වේදනා, සිත සහ ධර්ම යනු සිහිය පිහිටුවිය හැකි තැන් හතරයි. ඒ හතර හඳුන්වා දී, ආධුනිකයකු පටන් ගත යුතු තැන මෙම දේශනාවෙන් පෙන්වා දෙයි.",
    speaker: "The Meditation Teacher",
    topics: ["Mindfulness", "Wisdom"],
    daysAgo: 57,
    seriesPosition: 2,
    recording: { language: "si", durationSec: 3668 },
  },
  mindfulnessOfBreathing: {
    id: "a433382d-b87f-4f52-9c2e-c42325520807",
    kind: "talk",
    titleEn: "Mindfulness of Breathing",
    titleSi: "ආනාපානසති භාවනාව",
    descriptionEn:
      "The breath is always at hand and asks for nothing. This talk follows the first four steps of the Ānāpānasati Sutta, from knowing a long breath to calming the whole body. It ends with advice for the days when the mind will not stay.",
    descriptionSi:
      "හුස්ම සැම විට ම අප ළඟ තිබේ. දිගු හුස්ම හඳුනා ගැනීමේ සිට මුළු කය සන්සිඳුවීම දක්වා ආනාපානසති සූත්‍රයේ මුල් පියවර හතර මෙහි විස්තර වෙයි. සිත එක තැන නොරැඳෙන දිනවලට උපදෙස් ද අවසානයේ ඇතුළත් ය.",
    speaker: "The Abbot",
    topics: ["Mindfulness"],
    daysAgo: 1,
    seriesPosition: 3,
    recording: { language: "en", durationSec: 3240 },
  },
  fiveHindrances: {
    id: "e887186b-2eaf-486d-ab3d-5c7202c8cd38",
    kind: "talk",
    titleEn: "The Five Hindrances",
    titleSi: "පංච නීවරණ",
    descriptionEn:
      "Wanting, ill will, dullness, restlessness and doubt visit everyone who sits. Each is compared to water in which you cannot see your face, and each has its remedy.",
    descriptionSi:
      "ආශාව, තරහ, අලස බව, නොසන්සුන් බව සහ සැකය භාවනා කරන සැම වෙත පැමිණෙයි. මුහුණ නොපෙනෙන දිය බඳුන් පහක උපමාවෙන් ඒවා සහ ඒවාට පිළියම් විස්තර කෙරේ.",
    speaker: "The Meditation Teacher",
    topics: ["Mindfulness"],
    daysAgo: 50,
    seriesPosition: 4,
    recording: { language: "en", durationSec: 2772 },
  },
  arisingAndPassing: {
    id: "77525072-da75-450c-aee0-d8bd4b6b2288",
    kind: "talk",
    titleEn: "Whatever Arises Passes Away",
    titleSi: "හටගත් සියල්ල නැසෙන සුලු ය",
    descriptionEn:
      "We all agree that things change, yet each change surprises us. A steady mind can watch a sound, an ache or a mood from its beginning to its end, and loosen its grip.",
    descriptionSi:
      "සියල්ල වෙනස් වන බව දැන සිටියත් සෑම වෙනසක් ම අප පුදුම කරවයි. එකඟ වූ සිතකට හඬක, වේදනාවක හෝ සිතිවිල්ලක මුල සිට අග දක්වා බලා එය අත්හළ හැකි ය.",
    speaker: "The Senior Teacher",
    topics: ["Impermanence", "Wisdom"],
    daysAgo: 43,
    seriesPosition: 5,
    recording: { language: "si", durationSec: 3071 },
  },
  takingPracticeHome: {
    id: "92f30520-00a6-4473-a7d6-e9904a9fac8f",
    kind: "talk",
    titleEn: "Taking the Practice Home",
    titleSi: "භාවනාව නිවසට රැගෙන යාම",
    descriptionEn:
      "The kitchen and the bus are noisier than the meditation hall, but the mind is the same one. The closing talk offers a small daily routine that a busy household can keep.",
    descriptionSi:
      "මුළුතැන්ගෙය සහ බස් රථය භාවනා ශාලාවට වඩා ඝෝෂාකාරී වුවත් සිත එය ම ය. කාර්යබහුල නිවසකට ද ගැළපෙන සරල දින චර්යාවක් අවසාන දේශනාවෙන් කියා දෙයි.",
    speaker: "The Abbot",
    topics: ["Daily life"],
    daysAgo: 36,
    seriesPosition: 6,
    recording: { language: "en", durationSec: 2114 },
  },
} satisfies Record<string, SampleItem>;
