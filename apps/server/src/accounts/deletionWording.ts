import type { ErrorBody, Language } from "@savana/core";

export type Phrase = Record<Language, string>;

export const WORDING = {
  title: { si: "ගිණුම මකන්න", en: "Delete your account" },
  consequences: {
    si: "ඔබේ නම, වි-තැපැල් ලිපිනය, සටහන්, ශ්‍රවණ හා භාවනා වාර්තා සහ සන්ධිස්ථාන ස්ථිරවම මැකී යයි. ඔබේ පළ කිරීම් සහ අදහස්, ඔබේ නම නොමැතිව ඉතිරි වේ.",
    en: "Your name, e-mail address, notes, listening and meditation records and milestones are removed for good. Your posts and comments stay, without your name.",
  },
  address: { si: "වි-තැපැල් ලිපිනය", en: "E-mail address" },
  sendCode: { si: "කේතයක් එවන්න", en: "Send me a code" },
  codeSent: {
    si: "අපි මෙම ලිපිනයට ඉලක්කම් හයක කේතයක් එව්වෙමු.",
    en: "We have sent a six-digit code to this address.",
  },
  code: { si: "කේතය", en: "Code" },
  warning: {
    si: "මැකූ ගිණුමක් නැවත ලබාගත නොහැක.",
    en: "A deleted account cannot be brought back.",
  },
  confirm: { si: "මගේ ගිණුම මකන්න", en: "Delete my account" },
  startAgain: { si: "නැවත අරඹන්න", en: "Start again" },
  deleted: { si: "ඔබේ ගිණුම මකා දමන ලදී", en: "Your account has been deleted" },
  farewell: {
    si: "ගිණුමක් නොමැතිවද ඔබට ඕනෑම වේලාවක ධර්ම දේශනා ශ්‍රවණය කළ හැක.",
    en: "You are always welcome to listen without an account.",
  },
  noAccount: { si: "මෙම ලිපිනයට ගිණුමක් නැත", en: "This address has no account" },
  tryAnother: {
    si: "ඔබ පිවිසුණේ වෙනත් ලිපිනයකින් නම්, එම ලිපිනයෙන් නැවත අරඹන්න.",
    en: "If you signed in with another address, start again with that one.",
  },
} satisfies Record<string, Phrase>;

export function describeProblem({ code, fields, retryAfterSec }: ErrorBody): Phrase {
  if (retryAfterSec !== undefined) {
    const minutes = Math.ceil(retryAfterSec / 60);
    return {
      si: `වාර ගණන වැඩියි. කරුණාකර විනාඩි ${minutes}කින් නැවත උත්සාහ කරන්න.`,
      en: `There have been too many tries. Please try again in ${minutes} min.`,
    };
  }
  if (code === "mail_unavailable") {
    return {
      si: "මේ මොහොතේ කේතය එවිය නොහැක. කරුණාකර මඳ වේලාවකින් නැවත උත්සාහ කරන්න.",
      en: "We could not send the code just now. Please try again in a little while.",
    };
  }
  if (fields?.email) {
    return { si: "කරුණාකර වි-තැපැල් ලිපිනය පරීක්ෂා කරන්න.", en: "Please check the e-mail address." };
  }
  return { si: "කේතය වැරදියි, නැතහොත් කල් ඉකුත් වී ඇත.", en: "That code is wrong or has expired." };
}
