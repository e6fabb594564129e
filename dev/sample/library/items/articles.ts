import type { SampleItem } from "./sampleItem";

export const ARTICLES = {
  cupOfTea: {
    id: "6da610e0-8552-4280-82a7-951957c10d2f",
    kind: "article",
    titleEn: "One Cup of Tea",
    titleSi: "සිහියෙන් තේ කෝප්පයක්",
    descriptionEn: "You already stop for tea. Those few minutes are enough for a daily practice.",
    descriptionSi: "ඔබ දැනටමත් තේ බීමට නවතියි. දෛනික පුහුණුවකට ඒ විනාඩි කිහිපය ප්‍රමාණවත් ය.",
    speaker: "A Resident Monk",
    topics: ["Mindfulness", "Daily life"],
    daysAgo: 3,
  },
  beginningAgain: {
    id: "1b96f3cf-9c04-479e-92a1-c876a5c51fc9",
    kind: "article",
    titleEn: "Beginning Again",
    descriptionEn:
      "For anyone who meant to sit every day and then did not. Coming back is the skill that we are practising.",
    speaker: "The Meditation Teacher",
    topics: ["Mindfulness"],
    daysAgo: 6,
  },
  poyaAtHome: {
    id: "e5b70831-28d1-4ef6-a43e-343ff96ebca2",
    kind: "article",
    titleEn: "Keeping Poya Day at Home",
    titleSi: "නිවසේ ගත කරන පොහොය දිනය",
    descriptionEn:
      "Not everyone can travel to the temple. Here is a simple plan for a quiet day wherever you are.",
    descriptionSi: "සැමට ම පන්සල් යා නොහැකි ය. සිටින තැන ම නිස්කලංක දවසක් ගත කිරීමට සරල සැලැස්මක්.",
    speaker: "The Abbot",
    topics: ["Virtue", "Daily life"],
    daysAgo: 14,
  },
  whyWeOfferFlowers: {
    id: "f2d672dd-52d5-469d-ac02-ba28c529b0fb",
    kind: "article",
    titleEn: "Why We Offer Flowers",
    titleSi: "මල් පූජාවේ අරුත",
    descriptionEn: "The verse begins with colour and scent. It ends somewhere much closer to home.",
    descriptionSi: "ගාථාව ඇරඹෙන්නේ මලේ පැහැයෙන් හා සුවඳින් ය. එය අවසන් වන්නේ අපේ ම කය ගැන කියමිනි.",
    speaker: "The Senior Teacher",
    topics: ["Impermanence"],
    daysAgo: 27,
  },
  giftsThatCostNothing: {
    id: "9055c95d-9f6e-4aa1-b6bb-beb73ae15b16",
    kind: "article",
    titleEn: "Gifts That Cost Nothing",
    titleSi: "වියදමක් නැති දානය",
    descriptionEn:
      "An empty purse is no bar to generosity. Four things that anyone can give today.",
    descriptionSi: "අතේ මුදල් නැති වීම දීමට බාධාවක් නොවේ. ඕනෑ ම කෙනකුට අද දිය හැකි දේ හතරක්.",
    speaker: "A Resident Monk",
    topics: ["Generosity", "Loving-kindness"],
    daysAgo: 38,
  },
} satisfies Record<string, SampleItem>;
