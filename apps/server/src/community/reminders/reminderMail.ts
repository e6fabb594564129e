import type { Language } from "@savana/core";
import type { Mail } from "../../platform/mailer";
import { layOutMail } from "../../platform/mailLayout";
import type { Recipient } from "./reminders.repository";

const WORDS: Record<Language, Record<"subject" | "waiting" | "nextStep" | "reason", string>> = {
  en: {
    subject: "Something is waiting for review in Savana",
    waiting: "Posts and comments waiting for review",
    nextStep: "When you have a moment, open Savana and find them on the Me tab.",
    reason: "You get this message, at most once a day, because you can review posts in Savana.",
  },
  si: {
    subject: "සවන: ඔබේ සමාලෝචනය අවශ්‍යයි",
    waiting: "සමාලෝචනය සඳහා ඇති පළ කිරීම් සහ අදහස් ගණන",
    nextStep: "විවේකයක් ලැබුණු විට සවන යෙදුම විවෘත කර, “මම” පිටුවෙන් ඒවා බලන්න.",
    reason: "සවන හි පළ කිරීම් සමාලෝචනය කළ හැකි බැවින්, දිනකට උපරිම එක් වරක් ඔබට මෙම පණිවිඩය ලැබේ.",
  },
};

/** It gives only a number: what members wrote stays in the app. */
export function reminderMail({ email, language }: Recipient, waitingCount: number): Mail {
  const { subject, waiting, nextStep, reason } = WORDS[language];
  return {
    to: email,
    subject,
    ...layOutMail({
      language,
      heading: subject,
      lead: `${waiting}:`,
      figure: String(waitingCount),
      closing: nextStep,
      footnote: reason,
    }),
  };
}
