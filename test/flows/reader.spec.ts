import { expect, test } from "../support/fixtures";
import {
  generateBook,
  openFromLibrary,
  paragraphAtTop,
  publishBook,
  readerPage,
  scrollReader,
  SENTENCES,
} from "../support/reading";

/** Opens a long book a little way into its seventh chapter, which starts at paragraph 1200. */
async function readIntoLongBook({ openPhone, stack }) {
  await publishBook(stack, "A long book", { bodyEn: generateBook(SENTENCES.en, 2000, 10) });
  const phone = await openPhone();
  await openFromLibrary(phone, "book", /^A long book/);
  await phone.press("Contents");
  await phone.press(/^Chapter 7/);
  await scrollReader(phone, 1500);
  const passage = await paragraphAtTop(phone);
  expect(passage).toBeGreaterThan(1201);
  expect(passage).toBeLessThan(1210);
  return { phone, passage };
}

test("a long book keeps its passage through a font change", async ({ openPhone, stack }) => {
  const { phone, passage } = await readIntoLongBook({ openPhone, stack });
  await phone.press("Font size and colour");
  await phone.press("Larger text");
  await phone.press("Larger text");
  await phone.press("Close");
  await expect.poll(() => paragraphAtTop(phone)).toBeCloseTo(passage, 1);
});

test("a long book reopens at its passage on a smaller screen", async ({ openPhone, stack }) => {
  const { phone, passage } = await readIntoLongBook({ openPhone, stack });
  await phone.press("Back");
  await readerPage(phone).waitFor({ state: "detached" });
  await phone.page.setViewportSize({ width: 320, height: 640 });
  await phone.page.reload();
  await phone.text("Continue reading").waitFor();
  await phone.press(/^A long book/);
  await expect.poll(() => paragraphAtTop(phone)).toBeCloseTo(passage, 1);
});

test("a last chapter too short to scroll finishes the book", async ({ openPhone, stack }) => {
  const bodyEn = `${generateBook(SENTENCES.en, 30, 2)}\n\n# Last words\n\n${SENTENCES.en}`;
  await publishBook(stack, "A short ending", { bodyEn });
  const phone = await openPhone();
  await openFromLibrary(phone, "book", /^A short ending/);
  await phone.press("Contents");
  await phone.press(/^Last words/);
  await expect(phone.text("100%")).toBeVisible();
});

test("opening a text finishes it only if all of it fits on the screen", async ({
  openPhone,
  stack,
}) => {
  await publishBook(stack, "Several pages", { bodyEn: generateBook(SENTENCES.en, 3, 1) });
  await publishBook(stack, "One verse", { bodyEn: SENTENCES.en });
  const phone = await openPhone();
  for (const title of [/^Several pages/, /^One verse/]) {
    await openFromLibrary(phone, "book", title);
    await readerPage(phone)
      .getByText(/At one time/)
      .first()
      .waitFor();
    await scrollReader(phone, 0);
    await phone.press("Back");
  }
  await expect(phone.control("button", /Finished/)).toHaveText([/^One verse/]);
});
