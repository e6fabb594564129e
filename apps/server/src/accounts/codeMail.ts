import { CODE_LIFETIME_MINUTES, type Language } from "@savana/core";
import type { Mail } from "../platform/mailer";
import { layOutMail } from "../platform/mailLayout";

export type CodePurpose = "signIn" | "deletion";

interface Wording {
  heading: string;
  instruction: string;
}

const WORDING: Record<Language, Record<CodePurpose, Wording>> = {
  si: {
    signIn: {
      heading: "සවන වෙත පිවිසීමේ කේතය",
      instruction: "පිවිසීම සඳහා මෙම කේතය ඇතුළත් කරන්න.",
    },
    deletion: {
      heading: "සවන ගිණුම මැකීමේ කේතය",
      instruction: "ඔබේ ගිණුම ස්ථිරවම මැකීමට, මෙම කේතය ගිණුම මැකීමේ පිටුවේ ඇතුළත් කරන්න.",
    },
  },
  en: {
    signIn: {
      heading: "Your sign-in code for Savana",
      instruction: "Enter this code to sign in.",
    },
    deletion: {
      heading: "The code to delete your Savana account",
      instruction: "To delete your account for good, enter this code on the deletion page.",
    },
  },
};

const VALIDITY: Record<Language, string> = {
  si: `මෙය විනාඩි ${CODE_LIFETIME_MINUTES}ක් ඇතුළත එක් වරක් භාවිත කළ හැක. කරුණාකර එය කිසිවෙකුට නොදෙන්න.`,
  en: `It works once, within ${CODE_LIFETIME_MINUTES} minutes. Please do not give it to anyone.`,
};

const IF_UNASKED: Record<Language, string> = {
  si: "ඔබ මෙම කේතය ඉල්ලුවේ නැත්නම්, මෙම පණිවිඩය නොසලකා හරින්න. කිසිවක් වෙනස් නොවේ.",
  en: "If you did not ask for this code, you can ignore this message. Nothing will change.",
};

/** The code leads the subject, so that it can be read from a notification. */
export function codeMail(code: string, purpose: CodePurpose, language: Language): Omit<Mail, "to"> {
  const { heading, instruction } = WORDING[language][purpose];
  return {
    subject: `${code} · ${heading}`,
    ...layOutMail({
      language,
      heading,
      lead: instruction,
      figure: code,
      closing: VALIDITY[language],
      footnote: IF_UNASKED[language],
    }),
  };
}
