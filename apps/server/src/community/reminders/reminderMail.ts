import type { Language } from "@savana/core";
import { htmlEscape } from "escape-goat";
import { renderWebPage } from "../../http/webPage";
import type { Mail } from "../../platform/mailer";
import type { Recipient } from "./reminders.repository";

const WORDS: Record<Language, { subject: string; waiting: string; nextStep: string }> = {
  en: {
    subject: "Something is waiting for review in Savana",
    waiting: "Posts and comments waiting for review",
    nextStep: "When you have a moment, open Savana and find them on the Me tab.",
  },
  si: {
    subject: "සවන: ඔබේ සමාලෝචනය අවශ්‍යයි",
    waiting: "සමාලෝචනය සඳහා ඇති පළ කිරීම් සහ අදහස් ගණන",
    nextStep: "විවේකයක් ලැබුණු විට සවන යෙදුම විවෘත කර, “මම” පිටුවෙන් ඒවා බලන්න.",
  },
};

/** It gives only a number: what members wrote stays in the app. */
export function reminderMail({ email, language }: Recipient, waitingCount: number): Mail {
  const { subject, waiting, nextStep } = WORDS[language];
  const summary = `${waiting}: ${waitingCount}`;
  const bodyHtml = htmlEscape`<p><strong>${summary}</strong></p><p>${nextStep}</p>`;
  return {
    to: email,
    subject,
    text: `${summary}\n\n${nextStep}`,
    html: renderWebPage({ language, title: subject, bodyHtml }),
  };
}
