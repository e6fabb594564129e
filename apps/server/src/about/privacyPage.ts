import { type Language, PRIVACY_TEXT, PRIVACY_TOPICS } from "@savana/core";
import { htmlEscape } from "escape-goat";
import { renderWebPage } from "../http/webPage";

function article(language: Language, contactEmail: string | null): string {
  const { title, summary, topics, contact, deleteAccount } = PRIVACY_TEXT[language];
  const topicsHtml = PRIVACY_TOPICS.flatMap((topic) => [
    htmlEscape`<h2>${topics[topic].heading}</h2>`,
    ...topics[topic].paragraphs.map((paragraph) => htmlEscape`<p>${paragraph}</p>`),
  ]);
  const contactHtml = contactEmail
    ? htmlEscape`<p>${contact}: <a href="mailto:${contactEmail}">${contactEmail}</a></p>`
    : "";

  return `<article id="${language}" lang="${language}">
    ${htmlEscape`<h1>${title}</h1><p class="muted">${summary}</p>`}
    ${topicsHtml.join("\n")}
    ${contactHtml}
    <p><a class="button" href="/delete-account">${htmlEscape(deleteAccount)}</a></p>
  </article>`;
}

/** People reach it from a store listing, with no language chosen, so it holds both. */
export function privacyPage(contactEmail: string | null): string {
  return renderWebPage({
    language: "si",
    title: `${PRIVACY_TEXT.si.title} · ${PRIVACY_TEXT.en.title}`,
    headHtml: "<style>article + article { padding-top: 32px }</style>",
    bodyHtml: `<p><a href="#en" lang="en">Read this in English</a></p>
      ${article("si", contactEmail)}
      ${article("en", contactEmail)}`,
  });
}
