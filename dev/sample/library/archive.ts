// Twelve years of older talks. They have titles of their own, and play the short talks' recordings.
import type { SPEAKERS, TOPICS } from "./labels";

export type Speaker = keyof typeof SPEAKERS;
export type ArchiveTalk = [titleEn: string, titleSi: string, topic: keyof typeof TOPICS];

interface ArchiveSeries {
  /** Its last digits decide the scene. */
  id: string;
  titleEn: string;
  titleSi: string;
  speaker: Speaker;
  yearsAgo: number;
  parts: ArchiveTalk[];
}

export const ARCHIVE_SERIES: ArchiveSeries[] = [
  {
    id: "5e41e500-0000-4000-8000-000000000002",
    titleEn: "Middle Discourses",
    titleSi: "මජ්ඣිම නිකාය",
    speaker: "The Abbot",
    yearsAgo: 1,
    parts: [
      ["The Root of All Things (MN 1)", "මූලපරියාය සූත්‍රය", "Wisdom"],
      ["Right View (MN 9)", "සම්මාදිට්ඨි සූත්‍රය", "Wisdom"],
      ["The Direct Path (MN 10)", "ඒකායන මාර්ගය", "Mindfulness"],
      ["The Simile of the Saw (MN 21)", "කකචූපම සූත්‍රය", "Loving-kindness"],
      ["The Gradual Training (MN 107)", "ගණක මොග්ගල්ලාන සූත්‍රය", "Virtue"],
      ["Ānāpānasati Sutta (MN 118)", "ආනාපානසති සූත්‍රය", "Mindfulness"],
    ],
  },
  {
    id: "5e41e500-0000-4000-8000-000000000003",
    titleEn: "The meaning of the Maha Piritha",
    titleSi: "මහ පිරිතේ අර්ථය",
    speaker: "The Abbot",
    yearsAgo: 3,
    parts: [
      ["Mahā Maṅgala Sutta", "මහා මංගල සූත්‍රය", "Daily life"],
      ["Ratana Sutta", "රතන සූත්‍රය", "Wisdom"],
      ["Karaṇīya Metta Sutta", "කරණීය මෙත්ත සූත්‍රය", "Loving-kindness"],
    ],
  },
  {
    id: "5e41e500-0000-4000-8000-000000000005",
    titleEn: "The first three sermons",
    titleSi: "මුල් දේශනා තුන",
    speaker: "The Abbot",
    yearsAgo: 8,
    parts: [
      ["Setting the Wheel Turning (SN 56.11)", "ධම්මචක්කප්පවත්තන සූත්‍රය", "Wisdom"],
      ["Not-self (SN 22.59)", "අනත්තලක්ඛණ සූත්‍රය", "Impermanence"],
      ["The Fire Sermon (SN 35.28)", "ආදිත්තපරියාය සූත්‍රය", "Impermanence"],
    ],
  },
  {
    id: "5e41e500-0000-4000-8000-000000000001",
    titleEn: "The four divine abodes",
    titleSi: "සතර බ්‍රහ්ම විහරණ",
    speaker: "A Senior Nun",
    yearsAgo: 5,
    parts: [
      ["Goodwill", "මෙත්තා", "Loving-kindness"],
      ["Compassion", "කරුණා", "Loving-kindness"],
      ["Gladness for Others", "මුදිතා", "Generosity"],
      ["Equanimity", "උපේක්ෂා", "Wisdom"],
    ],
  },
];

/** The subjects that teachers return to, year after year. */
export const RECURRING_TALKS: ArchiveTalk[] = [
  ["The Gift of Patience", "ඉවසීමේ අගය", "Virtue"],
  ["Living with Loss", "වියෝව දරා ගැනීම", "Impermanence"],
  ["On Giving", "දන් දීම ගැන", "Generosity"],
  ["Right Speech at Home", "නිවසේදී යහපත් වචන", "Daily life"],
  ["Meditation in a Busy Week", "කාර්යබහුල දවස්වල භාවනාව", "Mindfulness"],
  ["Growing Old with the Dhamma", "දහම සමඟ මහලු වීම", "Impermanence"],
  ["Learning to Forgive", "සමාව දීමට පුරුදු වීම", "Loving-kindness"],
  ["Deeds and Their Fruit", "කර්මය සහ විපාකය", "Wisdom"],
  ["The Eight Precepts", "අටසිල්", "Virtue"],
  ["The Meaning of Vesak", "වෙසක් පොහොයේ අරුත", "Wisdom"],
  ["Gratitude", "කළගුණ සැලකීම", "Daily life"],
];
