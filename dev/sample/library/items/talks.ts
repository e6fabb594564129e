import type { SampleItem } from "./sampleItem";

export const TALKS = {
  giftOfLovingKindness: {
    id: "b3e2282f-ce09-47c3-adec-802b94c036ff",
    kind: "talk",
    titleEn: "The Gift of Loving-kindness",
    titleSi: "කරණීය මෙත්ත සූත්‍රය",
    descriptionEn:
      "Many of us have chanted the Karaṇīya Metta Sutta since childhood. Here it is read line by line, as advice on how to speak, how much to want and how to wish others well.",
    descriptionSi:
      "කුඩා කල සිට අප සජ්ඣායනා කරන කරණීය මෙත්ත සූත්‍රය පදයෙන් පදය විස්තර කෙරේ. කතා කළ යුතු හැටි, ලද දෙයින් සතුටු වන හැටි සහ අන් අයට යහපත පතන හැටි එහි ඇතුළත් ය.",
    speaker: "The Abbot",
    topics: ["Loving-kindness"],
    daysAgo: 4,
    recording: { language: "si", durationSec: 2880 },
  },
  eightfoldPath: {
    id: "892a8374-844c-4eab-88fa-4cf9c18c699c",
    kind: "talk",
    titleEn: "Walking the Eightfold Path",
    titleSi: "ආර්ය අෂ්ටාංගික මාර්ගය",
    descriptionEn:
      "The eight factors work together like the strands of a rope. This Poya day talk takes each in turn, with examples from work, family and the meditation cushion.",
    descriptionSi:
      "මාර්ග අංග අට කඹයක පට මෙන් එකට බැඳී පවතී. රැකියාවෙන්, පවුලෙන් සහ භාවනාවෙන් නිදසුන් ගනිමින් ඒ එකිනෙක විස්තර කරන පොහොය දින දේශනාවකි.",
    speaker: "The Senior Teacher",
    topics: ["Wisdom", "Virtue"],
    daysAgo: 8,
    recording: { language: "en", durationSec: 3900 },
  },
  fourNobleTruths: {
    id: "f2a55dd9-929e-49da-905c-9f3e80ac1f89",
    kind: "talk",
    titleEn: "The Four Noble Truths",
    titleSi: "චතුරාර්ය සත්‍යය",
    descriptionEn:
      "A good doctor names the illness, its cause, its cure and the treatment. The first sermon does the same for suffering, and gives each truth a task of its own.",
    descriptionSi:
      "දක්ෂ වෛද්‍යවරයා රෝගය, හේතුව, සුවය සහ ප්‍රතිකාරය පෙන්වා දෙයි. ප්‍රථම ධර්ම දේශනාව දුක පිළිබඳව එලෙස ම පෙන්වා, එක් එක් සත්‍යය සම්බන්ධයෙන් කළ යුත්ත කියා දෙයි.",
    speaker: "The Abbot",
    topics: ["Wisdom"],
    daysAgo: 15,
    recording: { language: "si", durationSec: 3420 },
  },
  highestBlessings: {
    id: "b49ab31a-20c2-40fb-b4b9-577bb0db198a",
    kind: "talk",
    titleEn: "The Highest Blessings",
    titleSi: "මහා මංගල සූත්‍රය",
    descriptionEn:
      "Asked what brings good fortune, the Buddha named no omen or lucky hour. The Maṅgala Sutta begins with choosing friends well and ends with a heart that is not shaken.",
    descriptionSi:
      "උතුම් මංගල කරුණු මොනවාදැයි ඇසූ විට බුදුරජාණන් වහන්සේ නැකැත් හෝ නිමිති නොවදාළ සේක. සූත්‍රය යහපත් ඇසුරෙන් ඇරඹී නොසැලෙන සිතෙන් අවසන් වෙයි.",
    speaker: "A Resident Monk",
    topics: ["Daily life", "Virtue"],
    daysAgo: 19,
    recording: { language: "si", durationSec: 2347 },
  },
  joyOfGiving: {
    id: "fd689936-53eb-4b59-85b6-90faafb9a9ff",
    kind: "talk",
    titleEn: "The Joy of Giving",
    titleSi: "දන් දීමේ සතුට",
    descriptionEn:
      "A gift can gladden the giver three times: before, during and after. This talk, given after the morning alms, asks what makes a spoonful of rice a great offering.",
    descriptionSi:
      "දීමට පෙර, දෙන විට සහ දුන් පසු යන තුන් අවස්ථාවේ ම දායකයාගේ සිත සතුටු වෙයි. බත් හැන්දක් පවා මහා දානයක් වන්නේ කෙසේදැයි විමසන, හීල් දානයෙන් පසු පැවැත්වූ දේශනාවකි.",
    speaker: "The Senior Teacher",
    topics: ["Generosity"],
    daysAgo: 22,
    hasCover: true,
    recording: { language: "en", durationSec: 2226 },
  },
  caringForParents: {
    id: "739faf92-c936-409e-b812-ff6ad55c31b2",
    kind: "talk",
    titleEn:
      "Caring for Ageing Parents with Patience and Gratitude When the Days Are Long and No One Seems to Notice: Questions and Answers from a Full Moon Evening",
    titleSi:
      "දවස වෙහෙසකර වූ විටත් කිසිවකු අගය නොකරන විටත් ඉවසීමෙන් හා කෘතවේදීත්වයෙන් වියපත් මාපියන්ට උපස්ථාන කිරීම: පුර පසළොස්වක පොහොය සන්ධ්‍යාවේ ධර්ම සාකච්ඡාව",
    descriptionEn:
      "Those who nurse a parent often feel love, weariness and guilt in the same hour. The answers here make room for all three, and count the carer's own rest as part of the care.",
    descriptionSi:
      "මාපියන්ට උපස්ථාන කරන අයට එක ම පැයක් තුළ ආදරය, වෙහෙස සහ පසුතැවීම දැනිය හැකි ය. උපස්ථායකයාගේ විවේකය ද උපස්ථානයේ ම කොටසක් බව මෙම පිළිතුරු පෙන්වා දෙයි.",
    speaker: "The Abbot",
    topics: ["Daily life", "Loving-kindness", "Impermanence"],
    daysAgo: 29,
    recording: { language: "si", durationSec: 2651 },
  },
  draftTalk: {
    id: "d263ddfc-178e-47d2-9a18-9a179aea385f",
    kind: "talk",
    status: "draft",
    titleEn: "The Seven Factors of Awakening",
    titleSi: "සප්ත බොජ්ඣංග",
    descriptionEn:
      "Three factors rouse a dull mind and three calm a restless one. The seventh, mindfulness, knows which are needed.",
    speaker: "The Meditation Teacher",
    topics: ["Wisdom"],
    daysAgo: 2,
    recording: { language: "en", durationSec: 1260 },
  },
  unpublishedTalk: {
    id: "a5d9424a-2368-403b-9674-f4f482ad95c2",
    kind: "talk",
    status: "unpublished",
    titleEn: "Good Friends on the Path",
    titleSi: "කල්‍යාණ මිත්‍ර සේවනය",
    descriptionEn:
      "Venerable Ānanda thought that good friendship was half of the holy life. He was told that it is the whole.",
    descriptionSi:
      "කල්‍යාණ මිත්‍රත්වය සසුන් බඹසරෙන් අඩකැයි ආනන්ද තෙරුන් වහන්සේ සිතූහ. එය මුළු බඹසර ම බව බුදුරජාණන් වහන්සේ වදාළ සේක.",
    speaker: "A Resident Monk",
    topics: ["Daily life"],
    daysAgo: 90,
    recording: { language: "si", durationSec: 1140 },
  },
} satisfies Record<string, SampleItem>;
