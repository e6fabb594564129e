// What the app and the server's /privacy page tell people. Change it with whatever they store or send.
import type { Language } from "../text/language";
import { CRASH_REPORT_DAYS_KEPT } from "./crashReports";

export const PRIVACY_TOPICS = ["guest", "account", "community", "unnamed", "deletion"] as const;
export type PrivacyTopic = (typeof PRIVACY_TOPICS)[number];

export interface PrivacyText {
  title: string;
  summary: string;
  topics: Record<PrivacyTopic, { heading: string; paragraphs: string[] }>;
  deleteAccount: string;
  contact: string;
}

const english: PrivacyText = {
  title: "Privacy",
  summary:
    "Savana has no advertising and no tracking. What it keeps is on your phone, in that phone’s own backup and on the monastery’s server, and nowhere else.",
  topics: {
    guest: {
      heading: "Without an account",
      paragraphs: [
        "Your downloads, your place in each talk and book, and your practice record stay on your phone.",
        "If your phone makes backups with Google or Apple, they include your places, notes and records, so that these reach a new phone. They never include your sign-in or your downloads.",
        "To answer your phone, the server sees its internet address and what it asks for, such as a talk or a search. Savana keeps no record of who asked. To prevent misuse, it keeps a scrambled form of the address for a few hours.",
      ],
    },
    account: {
      heading: "With an account",
      paragraphs: [
        "The server keeps your e-mail address, your name and your settings. So that they reach your other phones, it also keeps your notes, your places, your listening and meditation records and your milestones, with those from before you signed in.",
        "Your notes and records are never shown to other members, moderators or editors. Only those who look after the server can reach them.",
        "Sign-in codes go to your address through the monastery’s mail service. The monastery’s editors can see the address. Other members cannot.",
        "When you sign out, your records stay hidden on the phone until you sign in again.",
      ],
    },
    community: {
      heading: "In the community",
      paragraphs: [
        "Anyone can see your posts, comments and reactions, with your name.",
        "The server also keeps which discussions you follow, how far you have read each discussion, whom you have blocked, what you have reported, and what the moderators decided. A writer is never told who reported them. A report keeps a copy of the reported words, even if they are later changed or deleted.",
      ],
    },
    unnamed: {
      heading: "Kept without your name",
      paragraphs: [
        "Editors see how long each talk has been heard in all, but not by whom.",
        `If the app fails, it tells the server where in the app that happened, with the versions of the app and of your phone’s system. This says nothing of who you are or what you wrote. It is deleted ${CRASH_REPORT_DAYS_KEPT} days after that fault was last seen.`,
      ],
    },
    deletion: {
      heading: "Deleting your account",
      paragraphs: [
        "Your account is kept until you delete it, in Settings or on the web. That removes your address, name, settings, notes, places, records, milestones, reactions and blocks from the server at once. A backup made earlier holds them until it is replaced.",
        "Your posts and comments stay, under the name “Former member”. You can delete them yourself first. Reports that you made stay without your name.",
      ],
    },
  },
  deleteAccount: "Delete your account",
  contact: "Write to the monastery",
};

const sinhala: PrivacyText = {
  title: "පෞද්ගලිකත්වය",
  summary:
    "සවනෙහි වෙළඳ දැන්වීම් හෝ ඔබ ගැන ඔත්තු බැලීම් නැත. එය තබාගන්නා දේ ඇත්තේ ඔබේ දුරකථනයේ, එහි උපස්ථයේ සහ ආරාමයේ සේවාදායක පරිගණකයේ පමණි.",
  topics: {
    guest: {
      heading: "ගිණුමක් නැති විට",
      paragraphs: [
        "ඔබ බාගත කළ දේ, එක් එක් දේශනාවේ හා පොතේ ඔබ නැවතුණු තැන සහ ඔබේ පුහුණු වාර්තාව ඔබේ දුරකථනයේම පවතී.",
        "ඔබේ දුරකථනය Google හෝ Apple වෙත උපස්ථ කරන්නේ නම්, අලුත් දුරකථනයකට ගෙන යා හැකි වන පරිදි ඔබ නැවතුණු තැන්, සටහන් සහ වාර්තා ඊට ඇතුළත් වේ. ඔබේ පිවිසුම හෝ බාගත කළ දේ ඊට ඇතුළත් නොවේ.",
        "ඔබේ දුරකථනයට පිළිතුරු දීමේදී, එහි අන්තර්ජාල ලිපිනය සහ එය ඉල්ලන දේශනාව හෝ සෙවුම වැනි දේ සේවාදායකයට පෙනේ. ඉල්ලුවේ කවුරුන්දැයි සවන සටහන් කර නොගනී. අනිසි භාවිතය වැළැක්වීමට, එම ලිපිනය කියවිය නොහැකි ආකාරයකින් පැය කිහිපයක් තබාගනී.",
      ],
    },
    account: {
      heading: "ගිණුමක් ඇති විට",
      paragraphs: [
        "ඔබේ වි-තැපැල් ලිපිනය, නම සහ සැකසුම් සේවාදායකයේ තබාගැනේ. ඔබේ අනෙක් දුරකථනවලටද ලැබෙන පිණිස, ඔබේ සටහන්, නැවතුණු තැන්, ශ්‍රවණ හා භාවනා වාර්තා සහ සන්ධිස්ථානද තබාගැනේ. පිවිසීමට පෙර තිබූ ඒවාද ඊට ඇතුළත් වේ.",
        "ඔබේ සටහන් සහ වාර්තා අනෙක් සාමාජිකයන්ට, පරිපාලකයන්ට හෝ සංස්කාරකයන්ට කිසි විටෙක නොපෙන්වයි. ඒවාට ප්‍රවේශ විය හැක්කේ සේවාදායකය නඩත්තු කරන අයට පමණි.",
        "පිවිසුම් කේත ඔබේ ලිපිනයට එවන්නේ ආරාමයේ වි-තැපැල් සේවාව හරහාය. ආරාමයේ සංස්කාරකයන්ට එම ලිපිනය පෙනේ. අනෙක් සාමාජිකයන්ට නොපෙනේ.",
        "ඔබ නික්මුණු පසු, නැවත පිවිසෙන තුරු ඔබේ වාර්තා දුරකථනයේ සැඟවී පවතී.",
      ],
    },
    community: {
      heading: "ප්‍රජාව තුළ",
      paragraphs: [
        "ඔබේ පළ කිරීම්, අදහස් සහ ප්‍රතිචාර ඔබේ නම සමඟ ඕනෑම අයෙකුට දැකිය හැක.",
        "ඔබ අනුගමනය කරන සාකච්ඡා, එක් එක් සාකච්ඡාව ඔබ කියවා ඇති ප්‍රමාණය, ඔබ අවහිර කළ අය, ඔබ වාර්තා කළ දේ සහ පරිපාලකයන් ගත් තීරණද සේවාදායකයේ තබාගැනේ. වාර්තා කළේ කවුරුන්දැයි ලියූ අයට කිසි විටෙක නොදන්වයි. වාර්තා කළ දෙයක් පසුව වෙනස් කළත් මැකුවත්, එහි පිටපතක් වාර්තාව සමඟ පවතී.",
      ],
    },
    unnamed: {
      heading: "ඔබේ නම නැතිව තබාගන්නා දේ",
      paragraphs: [
        "එක් එක් දේශනාව ශ්‍රවණය කළ මුළු කාලය සංස්කාරකයන්ට පෙනේ. ශ්‍රවණය කළේ කවුරුන්දැයි නොපෙනේ.",
        `යෙදුමේ දෝෂයක් ඇති වුවහොත්, එය යෙදුමේ සිදු වූ තැන සහ යෙදුමේ හා දුරකථන පද්ධතියේ අනුවාද සේවාදායකයට දන්වයි. ඔබ කවුරුන්ද යන්න හෝ ඔබ ලියූ කිසිවක් එහි නැත. එම දෝෂය අවසන් වරට දැක දින ${CRASH_REPORT_DAYS_KEPT}කට පසු එය මැකේ.`,
      ],
    },
    deletion: {
      heading: "ගිණුම මැකීම",
      paragraphs: [
        "සැකසුම් තුළින් හෝ වෙබ් පිටුවෙන් ඔබ මකන තුරු ඔබේ ගිණුම පවතී. මැකූ විට ඔබේ ලිපිනය, නම, සැකසුම්, සටහන්, නැවතුණු තැන්, පුහුණු වාර්තා, සන්ධිස්ථාන, ප්‍රතිචාර සහ අවහිර කිරීම් සේවාදායකයෙන් වහාම ඉවත් වේ. කලින් ගත් උපස්ථ පිටපතක් අලුත් කරන තුරු ඒවා එහි පවතී.",
        "ඔබේ පළ කිරීම් සහ අදහස් “හිටපු සාමාජිකයෙක්” යන නමින් ඉතිරි වේ. ඊට පෙර ඔබටම ඒවා මැකිය හැක. ඔබ වාර්තා කළ දේ ඔබේ නම නැතිව ඉතිරි වේ.",
      ],
    },
  },
  deleteAccount: "ගිණුම මකන්න",
  contact: "ආරාමයට ලියන්න",
};

export const PRIVACY_TEXT: Record<Language, PrivacyText> = { si: sinhala, en: english };
