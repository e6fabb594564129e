import type { Locator } from "@playwright/test";
import type { BookFile } from "@savana/core";
import { storeMedia } from "../../apps/server/src/media/mediaFiles";
import { insertItem } from "../../apps/server/test/support/builders";
import type { Stack } from "../../dev/throwawayStack";
import type { Phone } from "./phone";

export const SENTENCES = {
  en: "At one time the Buddha was staying near Sāvatthī with the Saṅgha. ",
  si: "එක් සමයෙක භාග්‍යවතුන් වහන්සේ සැවැත් නුවර සමීපයෙහි වැඩ වසන සේක. ",
};

/** Its paragraphs differ in length, and each begins with its number: §0, §1 and so on. */
export function generateBook(sentence: string, paragraphs: number, chapters: number): string {
  const perChapter = Math.ceil(paragraphs / chapters);
  return Array.from({ length: paragraphs }, (_, index) => {
    const heading = index % perChapter === 0 ? `# Chapter ${index / perChapter + 1}\n\n` : "";
    return `${heading}§${index} ${sentence.repeat(1 + ((index * 7) % 15)).trim()}`;
  }).join("\n\n");
}

export async function publishBook(
  stack: Stack,
  titleEn: string,
  bodies: Partial<BookFile>,
): Promise<void> {
  const file = JSON.stringify({ bodySi: null, bodyEn: null, ...bodies });
  const { key, bytes } = await storeMedia(stack.mediaDirectory, "json", file);
  await insertItem(stack.sql, {
    kind: "book",
    titleEn,
    durationSec: null,
    mediaKey: key,
    mediaBytes: bytes,
  });
}

/** The Reader's text, once it has reached its position. */
export function readerPage(phone: Phone): Locator {
  return phone.page.locator(`[aria-label="${phone.t("reader.text")}"][aria-busy="false"]`);
}

export async function openFromLibrary(
  phone: Phone,
  kind: "book" | "article",
  title: RegExp,
): Promise<void> {
  await phone.openTab("Library");
  await phone.control("tab", phone.t(`library.kinds.${kind}`)).click();
  await phone.press(title);
}

export async function scrollReader(phone: Phone, pixels: number): Promise<void> {
  await readerPage(phone).evaluate(async (page, top) => {
    page.scrollBy({ top });
    // The list hears of a scroll, and then that it has ended, from two timers of 100 ms.
    await new Promise((resolve) => setTimeout(resolve, 250));
  }, pixels);
}

/** What is at the top of a generated book: 12.5 is half way down §12. */
export function paragraphAtTop(phone: Phone): Promise<number> {
  return readerPage(phone).evaluate((page) => {
    const pageTop = page.getBoundingClientRect().top;
    const showing = Array.from(page.querySelectorAll("div[dir]")).flatMap((text) => {
      const { top, bottom, height } = text.getBoundingClientRect();
      const number = /^§(\d+)/.exec(text.textContent)?.[1];
      return number && bottom > pageTop ? Number(number) + Math.max(pageTop - top, 0) / height : [];
    });
    return Math.min(...showing);
  });
}
