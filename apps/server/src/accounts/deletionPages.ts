// People reach these pages from a store listing, with no language chosen, so each shows both.
import type { ErrorBody } from "@savana/core";
import { htmlEscape } from "escape-goat";
import { renderWebPage } from "../http/webPage";
import { describeProblem, type Phrase, WORDING } from "./deletionWording";

function inBoth({ si, en }: Phrase, separator: string): string {
  return `${htmlEscape(si)}${separator}<span lang="en">${htmlEscape(en)}</span>`;
}

function paragraphs({ si, en }: Phrase): string {
  return htmlEscape`<p>${si}</p><p lang="en" class="muted">${en}</p>`;
}

function field(label: Phrase, attributesHtml: string, problem: ErrorBody | undefined): string {
  const labelled = (moreHtml: string): string =>
    `<label>${inBoth(label, "<br>")}<input required ${attributesHtml} ${moreHtml}></label>`;
  if (!problem) return labelled("");
  return `${labelled('autofocus aria-describedby="problem"')}
    <p id="problem" class="problem" role="alert">${inBoth(describeProblem(problem), "<br>")}</p>`;
}

function page(heading: Phrase, contentHtml: string): string {
  return renderWebPage({
    language: "si",
    title: `${heading.si} · ${heading.en}`,
    bodyHtml: `<h1>${inBoth(heading, "<br>")}</h1>${contentHtml}`,
  });
}

const START_AGAIN = `<p><a href="/delete-account">${inBoth(WORDING.startAgain, " · ")}</a></p>`;

export function addressPage(email: string, problem?: ErrorBody): string {
  const input = htmlEscape`name="email" type="email" autocomplete="email" value="${email}"`;
  return page(
    WORDING.title,
    `${paragraphs(WORDING.consequences)}
    <form method="post" action="/delete-account">
      ${field(WORDING.address, input, problem)}
      <button class="button">${inBoth(WORDING.sendCode, "<br>")}</button>
    </form>`,
  );
}

export function codePage(email: string, problem?: ErrorBody): string {
  const input = 'name="code" inputmode="numeric" autocomplete="one-time-code"';
  return page(
    WORDING.title,
    `${paragraphs(WORDING.codeSent)}
    <p><strong>${htmlEscape(email)}</strong></p>
    <form method="post" action="/delete-account/confirm">
      <input type="hidden" name="email" value="${htmlEscape(email)}">
      ${field(WORDING.code, input, problem)}
      ${paragraphs(WORDING.warning)}
      <button class="button danger">${inBoth(WORDING.confirm, "<br>")}</button>
    </form>
    ${START_AGAIN}`,
  );
}

export function outcomePage(hadAccount: boolean): string {
  return hadAccount
    ? page(WORDING.deleted, paragraphs(WORDING.farewell))
    : page(WORDING.noAccount, paragraphs(WORDING.tryAnother) + START_AGAIN);
}
