import { CODE_LIFETIME_MINUTES, type Language } from "@savana/core";
import { htmlEscape } from "escape-goat";
import type { Mail } from "../platform/mailer";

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
  si: `මෙය මිනිත්තු ${CODE_LIFETIME_MINUTES}ක් ඇතුළත එක් වරක් භාවිත කළ හැක. කරුණාකර එය කිසිවෙකුට නොදෙන්න.`,
  en: `It works once, within ${CODE_LIFETIME_MINUTES} minutes. Please do not give it to anyone.`,
};

const IF_UNASKED: Record<Language, string> = {
  si: "ඔබ මෙම කේතය ඉල්ලුවේ නැත්නම්, මෙම පණිවිඩය නොසලකා හරින්න. කිසිවක් වෙනස් නොවේ.",
  en: "If you did not ask for this code, you can ignore this message. Nothing will change.",
};

/** The code leads the subject, so that it can be read from a notification. */
export function codeMail(code: string, purpose: CodePurpose, language: Language): Omit<Mail, "to"> {
  const { heading, instruction } = WORDING[language][purpose];
  const subject = `${code} · ${heading}`;
  const text = [heading, instruction, code, VALIDITY[language], IF_UNASKED[language]].join("\n\n");

  // Mail programs drop style sheets and most layout, hence the tables and inline styles.
  const html = htmlEscape`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${subject}</title>
</head>
<body style="margin: 0; background: #FFF7EB">
<table role="presentation" width="100%" cellpadding="20" cellspacing="0" bgcolor="#FFF7EB"><tr><td align="center">
  <table role="presentation" width="100%" cellspacing="0"
    style="max-width: 480px; color: #242526; font: 17px/1.6 Inter, Arial, 'Noto Sans Sinhala', sans-serif">
    <tr><td style="padding: 8px 4px 16px; color: #8A5512; font-weight: 600">සවන · Savana</td></tr>
    <tr><td style="padding: 24px; border-radius: 20px; background: #FFFFFF">
      <h1 style="margin: 0; font: 700 26px/1.35 'Abhaya Libre', 'Noto Serif', Georgia, serif">${heading}</h1>
      <p style="margin: 8px 0 0">${instruction}</p>
      <p style="margin: 20px 0; padding: 14px 0; border-radius: 16px; background: #FFE5C0; color: #3A2408;
        font-size: 36px; font-weight: 700; letter-spacing: 6px; text-align: center">${code}</p>
      <p style="margin: 0">${VALIDITY[language]}</p>
    </td></tr>
    <tr><td style="padding: 16px 4px; color: #5D5F62; font-size: 14px">${IF_UNASKED[language]}</td></tr>
  </table>
</td></tr></table>
</body>
</html>`;
  return { subject, text, html };
}
