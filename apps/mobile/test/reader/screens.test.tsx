import { toLocator, toReadingText } from "@savana/core";
import { screen } from "@testing-library/react-native";
import { StatusBar } from "expo-status-bar";
import { aTeacher, replyWithFacets } from "../library/support";
import { MediaLink } from "../support/downloading";
import { press, settle, showApp } from "../support/screens";
import { startPhone } from "../support/testPhone";

const ARTICLE = { kind: "article", titleEn: "On patience", bodyEn: "One.\n\nTwo." };
const BOOK = { kind: "book", titleEn: "A long book" };

const bookFile = (bodyEn) => Buffer.from(JSON.stringify({ bodySi: null, bodyEn }));

async function openArticle(fields = {}, language = "en") {
  const phone = await startPhone({ language });
  phone.server.addItem({ ...ARTICLE, ...fields });
  await showApp(phone);
  await press(/On patience/);
  return phone;
}

async function openBook(phone) {
  await showApp(phone);
  await press("Library", "tab");
  await press("Books", "tab");
  await press(/A long book/);
}

/** Puts a position on the phone as a sync would, with none of the item's details. */
function pullPosition(phone, item, position) {
  const locator = toLocator(toReadingText({ ...ARTICLE, bodySi: null }, "en"), position);
  const updatedAt = new Date().toISOString();
  phone.services.records.readingPositions.applyPulled([{ itemId: item.id, locator, updatedAt }]);
}

test("acceptance check 10: in Sinhala, an English-only article shows its English body", async () => {
  await openArticle({ bodyEn: "Patience is the highest austerity." }, "si");
  expect(await screen.findByText("Patience is the highest austerity.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "අකුරු ප්‍රමාණය සහ පැහැය" })).toBeOnTheScreen();
});

test("a text that is only in the other language says so", async () => {
  await openArticle({}, "si");
  expect(await screen.findByText("මෙය ඇත්තේ ඉංග්‍රීසියෙන් පමණි.")).toBeOnTheScreen();
});

test("Pali among Sinhala gets a face that has its letters", async () => {
  await openArticle({ bodySi: "**සතිපට්ඨානය satipaṭṭhāna**" }, "si");
  expect(await screen.findByText("සතිපට්ඨානය")).toHaveStyle({ fontFamily: "AbhayaLibre_700Bold" });
  expect(screen.getByText("satipaṭṭhāna")).toHaveStyle({ fontFamily: "NotoSerif_600SemiBold" });
});

test("the font size and the dark page, with its status bar, outlast a restart", async () => {
  const phone = await openArticle();
  await press("Font size and colour");
  await press("Larger text");
  await press("Dark", "radio");
  screen.unmount();
  await phone.restart();
  await showApp(phone);
  await press(/On patience/);
  expect(await screen.findByText("One.")).toHaveStyle({ fontSize: 20 });
  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe("light");
});

test("a text opened again from its teacher's page keeps one position", async () => {
  const phone = await openArticle({ bodyEn: "# One\n\nFirst.\n\n# Two\n\nSecond." });
  replyWithFacets(phone, { teachers: [aTeacher("The Abbot")] });
  await press("Contents");
  await press(/^One/);
  await press(/^The Abbot/, "link");
  await press(/^On patience/);
  await press("Contents");
  await press(/^Two/);
  await press("Back");
  await press("Back");
  expect(screen.getByRole("button", { name: "Contents" })).toBeOnTheScreen();
  expect(screen.queryByText(/other phone/)).toBeNull();
});

async function phoneWithBook() {
  const phone = await startPhone();
  const book = phone.server.addItem(BOOK);
  const body = { bodySi: null, bodyEn: "So I have heard." };
  const serveBook = jest.fn(async () => ({ status: 200, body }));
  phone.wire = (request) =>
    request.path.endsWith(book.mediaKey) ? serveBook() : phone.server.handle(request);
  return { phone, serveBook };
}

test("a book that failed comes on Retry", async () => {
  const { phone, serveBook } = await phoneWithBook();
  serveBook.mockRejectedValueOnce(new Error("Cut off"));
  await openBook(phone);
  await press("Retry");
  expect(await screen.findByText("So I have heard.")).toBeOnTheScreen();
});

test("an open book is not fetched again", async () => {
  const { phone, serveBook } = await phoneWithBook();
  await openBook(phone);
  await settle(() => phone.setForeground(false), 600);
  await settle(() => phone.setForeground(true));
  await settle(() => phone.services.queryClient.invalidateQueries({ queryKey: ["content"] }));
  expect(serveBook).toHaveBeenCalledTimes(1);
});

test("a downloaded book's corrected version is one press away on its page", async () => {
  const phone = await startPhone();
  const link = new MediaLink(phone);
  const book = link.publish(BOOK, bookFile("So I have herd."));
  await settle(() => phone.services.downloads.add([book]));
  link.publish({ ...BOOK, id: book.id, mediaKey: "new.json" }, bookFile("So I have heard."));
  await openBook(phone);
  await press(/Get the new version/);
  expect(await screen.findByText("So I have heard.")).toBeOnTheScreen();
});

test("a book that failed opens by itself once it is downloaded", async () => {
  const phone = await startPhone();
  const book = new MediaLink(phone).publish(BOOK, bookFile("So I have heard."));
  const { wire } = phone;
  phone.wire = (request) =>
    request.path.endsWith(book.mediaKey) && !request.headers.range
      ? Promise.reject(new Error("Cut off"))
      : wire(request);
  await openBook(phone);
  await screen.findByText("Retry");
  await settle(() => phone.services.downloads.add([book]));
  expect(await screen.findByText("So I have heard.")).toBeOnTheScreen();
});

test("Continue reading lists only the synced books that can be continued", async () => {
  const phone = await startPhone();
  const addBook = (titleEn, fields) => phone.server.addItem({ kind: "book", titleEn, ...fields });
  await showApp(phone);
  await settle(() => {
    pullPosition(phone, addBook("Half read", { readingMinutes: 80 }), { offset: 5 });
    pullPosition(phone, addBook("All read"), { offset: 5, isFinished: true });
    pullPosition(phone, addBook("Withdrawn", { status: "unpublished" }), { offset: 5 });
  });
  expect(await screen.findByRole("button", { name: /^Half read/ })).toHaveTextContent(
    /About 40 min left/,
  );
  expect(screen.queryByText(/All read|Withdrawn/)).toBeNull();
});

test("an article withdrawn since it was listed says so", async () => {
  const phone = await startPhone();
  const article = phone.server.addItem(ARTICLE);
  await showApp(phone);
  await screen.findByText("On patience");
  phone.server.unpublish(article.id);
  await press(/On patience/);
  expect(await screen.findByText("This is no longer available")).toBeOnTheScreen();
});
