import { toReadingText } from "@savana/core";
import { signIn } from "../support/signIn";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";

const BOOK_ID = "6aba7e4d-4ac1-4d77-ae1e-f89824d94ab3";
const bodyEn = Array.from({ length: 200 }, (_, index) => `Paragraph ${index}.`).join("\n\n");

function openBook(phone) {
  const text = toReadingText({ bodyEn, bodySi: null }, "en");
  const bookmark = phone.services.reading.bookmarkIn(BOOK_ID, text);
  return {
    bookmark,
    close: bookmark.open(),
    readTo: (offset) => bookmark.scrollTo({ offset, isFinished: false }),
    position: () => bookmark.store.getState().position,
    offset: () => bookmark.store.getState().position.offset,
  };
}

async function twoPhones() {
  const phone = await startPhone();
  const other = await startPhone({ server: phone.server });
  phone.server.addItem({ id: BOOK_ID, kind: "book" });
  for (const each of [phone, other]) await signIn(each, { email: "reader@example.org" });

  async function readOnTheOther(offset) {
    openBook(other).readTo(offset);
    await pass(35);
    phone.services.sync.now();
    await pass();
  }
  return { phone, readOnTheOther };
}

test("opening and leaving a book saves nothing", async () => {
  const phone = await startPhone();
  const book = openBook(phone);
  await pass(60);
  phone.setForeground(false);
  book.close();
  expect(phone.services.records.readingPositions.all()).toEqual([]);
});

test.each([
  ["a second after scrolling", () => pass(1)],
  ["on leaving the book", (_phone, book) => book.close()],
  ["on leaving the app", (phone) => phone.setForeground(false)],
])("the position is safe from a kill %s", async (_name, act) => {
  const phone = await startPhone();
  const book = openBook(phone);
  book.readTo(700);
  await act(phone, book);
  await phone.restart();
  expect(openBook(phone).offset()).toBe(700);
});

test("a finished book stays finished after scrolling up", async () => {
  const phone = await startPhone();
  const book = openBook(phone);
  book.bookmark.scrollTo({ offset: 2900, isFinished: true });
  book.readTo(2500);
  book.close();
  expect(openBook(phone).position()).toEqual({ offset: 2500, isFinished: true });
});

test("choosing a chapter of a finished book starts a new reading", async () => {
  const book = openBook(await startPhone());
  book.bookmark.finish();
  book.bookmark.jumpTo(100);
  expect(book.position().isFinished).toBe(false);
});

test("the way back from several jumps leads to where the reading stopped", async () => {
  const book = openBook(await startPhone());
  book.readTo(700);
  book.bookmark.jumpTo(1500);
  book.bookmark.jumpTo(2000);
  book.bookmark.acceptOffer();
  expect(book.offset()).toBe(700);
});

test("after reading on from a jump, the way back from the next leads to that reading", async () => {
  const book = openBook(await startPhone());
  book.readTo(700);
  book.bookmark.jumpTo(1500);
  await pass(600);
  book.readTo(1900);
  book.bookmark.jumpTo(100);
  book.bookmark.acceptOffer();
  expect(book.offset()).toBe(1900);
});

test("a book that was only opened turns to the position that a sync brings", async () => {
  const { phone, readOnTheOther } = await twoPhones();
  const book = openBook(phone);
  await readOnTheOther(900);
  expect(book.offset()).toBe(900);
});

test("a sync only offers its position to someone who is reading", async () => {
  const { phone, readOnTheOther } = await twoPhones();
  const book = openBook(phone);
  book.readTo(100);
  await pass(35);
  await readOnTheOther(900);
  expect(book.bookmark.store.getState()).toMatchObject({
    position: { offset: 100 },
    offer: { reason: "otherPhone", position: { offset: 900 } },
  });
});

test("a position saved after the clock was put back is still the later one", async () => {
  const phone = await startPhone();
  const savedAt = () => Date.parse(phone.services.records.readingPositions.get(BOOK_ID).updatedAt);
  const book = openBook(phone);
  book.readTo(100);
  await pass(1);
  const firstSavedAt = savedAt();
  jest.setSystemTime(Date.now() - 3_600_000);
  book.readTo(200);
  book.close();
  expect(savedAt()).toBeGreaterThan(firstSavedAt);
});

test("an account's last move is not saved for the guest who follows", async () => {
  const { phone } = await twoPhones();
  const book = openBook(phone);
  book.readTo(700);
  await phone.services.owner.changeToGuest();
  book.close();
  expect(openBook(phone).offset()).toBe(0);
});
