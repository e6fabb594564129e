import type { SampleItem } from "./sampleItem";

export const SHORT_TALKS = {
  lampToYourself: {
    id: "58329a20-9050-4d0c-bd6e-4657907775b4",
    kind: "short_talk",
    titleEn: "A Lamp to Yourself",
    titleSi: "තමාට තමා ම පහනක් වන්න",
    descriptionEn:
      "A teacher can point the way, but cannot walk it for us. A few words on the advice of the Buddha's last journey.",
    descriptionSi:
      "ගුරුවරයාට මඟ පෙන්විය හැකි වුවත් ගමන යා යුත්තේ අප ම ය. බුදුරජාණන් වහන්සේගේ අවසන් චාරිකාවේ අවවාදයක් ගැන වචන කිහිපයක්.",
    speaker: "The Abbot",
    topics: ["Wisdom"],
    daysAgo: 2,
    recording: { language: "en", durationSec: 360 },
  },
  secondArrow: {
    id: "057422b8-1c94-4f63-80c8-ee6eae4fc0fc",
    kind: "short_talk",
    titleEn: "The Second Arrow",
    titleSi: "දෙවන ඊතලය",
    descriptionEn:
      "Pain is one arrow, and our quarrel with it is another. We can learn to leave the second in its quiver.",
    descriptionSi: "කායික වේදනාව එක් ඊතලයකි. ඒ ගැන තැවීම තවත් එකකි. දෙවැන්නෙන් වැළකීමට අපට ඉගෙන ගත හැකි ය.",
    speaker: "The Senior Teacher",
    topics: ["Wisdom", "Daily life"],
    daysAgo: 5,
    recording: { language: "en", durationSec: 428 },
  },
  beforeYouSpeak: {
    id: "ecd31911-76df-47d6-9e19-836167dfd8e9",
    kind: "short_talk",
    titleEn: "Before You Speak",
    titleSi: "කතා කිරීමට පෙර",
    descriptionEn:
      "Is it true, is it useful, and is this the time? Three questions that fit into a single breath.",
    descriptionSi: "එය සත්‍ය ද? ප්‍රයෝජනවත් ද? මේ සුදුසු වේලාව ද? එක හුස්මක් තුළ ඇසිය හැකි ප්‍රශ්න තුනක්.",
    speaker: "A Resident Monk",
    topics: ["Virtue", "Daily life"],
    daysAgo: 9,
    recording: { language: "si", durationSec: 180 },
  },
  dewdrop: {
    id: "e0c04af8-bcee-4655-b4b7-b6725b038a70",
    kind: "short_talk",
    titleEn: "A Dewdrop at Sunrise",
    titleSi: "තණ අග පිනි බිඳ",
    descriptionEn:
      "The dew is gone soon after the sun is up. Remembering how brief life is can make a morning more tender, and a grudge less worth keeping.",
    descriptionSi:
      "හිරු නැඟුණු සැණින් පිනි බිඳ වියැළී යයි. ජීවිතය කෙටි බව සිහි කරන විට අමනාපකම් තබා ගැනීමේ තේරුමක් නැති බව වැටහෙයි.",
    speaker: "The Abbot",
    topics: ["Impermanence"],
    daysAgo: 13,
    recording: { language: "si", durationSec: 305 },
  },
  whenAngerVisits: {
    id: "4872f0c4-afa6-4dcd-b1d7-89766327d05c",
    kind: "short_talk",
    titleEn: "When Anger Visits",
    titleSi: "තරහ ආ විට",
    descriptionEn:
      "A meal that the guest declines stays with the host. What to do in the first moments after a harsh word.",
    descriptionSi: "අමුත්තා පිළි නොගත් ආහාරය ගෙහිමියාට ම ඉතිරි වෙයි. රළු වචනයක් ඇසුණු මුල් මොහොතේ කළ යුතු දේ.",
    speaker: "The Meditation Teacher",
    topics: ["Loving-kindness", "Daily life"],
    daysAgo: 18,
    recording: { language: "en", durationSec: 540 },
  },
  dropByDrop: {
    id: "6a2e5247-ff3a-4e9f-b16e-1fe0aeb42a7a",
    kind: "short_talk",
    titleEn: "Drop by Drop",
    titleSi: "බිඳෙන් බිඳ පිරෙන කළය",
    descriptionEn:
      "No single drop fills the pot, and yet the pot fills. Encouragement for anyone whose good deeds feel too small to matter.",
    descriptionSi: "එක දිය බිඳකින් කළය නොපිරෙතත් බිඳෙන් බිඳ එය පිරෙයි. තමා කරන යහපත ඉතා සුළු යැයි සිතන අයට දිරියක්.",
    speaker: "A Resident Monk",
    topics: ["Generosity"],
    daysAgo: 25,
    recording: { language: "si", durationSec: 247 },
  },
  enough: {
    id: "9f586334-679e-4d12-9ed6-2e0b697e30ba",
    kind: "short_talk",
    titleEn: "Knowing What Is Enough",
    titleSi: "ලද දෙයින් සතුටු වීම",
    descriptionEn:
      "A bird travels with only its wings. An evening reflection on contentment, the one wealth that grows when we want less.",
    descriptionSi:
      "කුරුල්ලා යන්නේ පියාපත් පමණක් රැගෙන ය. ආශාව අඩු වන තරමට වැඩෙන සන්තුෂ්ටිය නම් ධනය ගැන සන්ධ්‍යා මෙනෙහි කිරීමක්.",
    speaker: "The Senior Teacher",
    topics: ["Daily life"],
    daysAgo: 33,
    recording: { language: "en", durationSec: 486 },
  },
} satisfies Record<string, SampleItem>;
