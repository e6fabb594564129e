import { toLocator, toReadingText } from "@savana/core";
import { screen } from "@testing-library/react-native";
import { StatusBar } from "expo-status-bar";
import { MediaLink } from "../support/downloading";
import { press, settle, showApp } from "../support/screens";
import { startPhone } from "../support/testPhone";

const ARTICLE = { kind: "article", titleEn: "On patience", bodyEn: "One.\n\nTwo." };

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

/** Puts a place on the phone as a sync would, with none of the item's details. */
function pullPlace(phone, item, spot) {
  const locator = toLocator(toReadingText({ ...ARTICLE, bodySi: null }, "en"), spot);
  const updatedAt = new Date().toISOString();
  phone.services.records.readingPositions.applyPulled([{ itemId: item.id, locator, updatedAt }]);
}

test("acceptance check 10: in Sinhala, an English-only article shows its English body", async () => {
  await openArticle({ bodyEn: "Patience is the highest austerity." }, "si");
  expect(await screen.findByText("Patience is the highest austerity.")).toBeOnTheScreen();
  expect(screen.getByText("මෙය ඇත්තේ ඉංග්‍රීසියෙන් පමණි.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "අකුරු ප්‍රමාණය සහ පැහැය" })).toBeOnTheScreen();
});

test("only web and mail links open", async () => {
  const phone = await openArticle({
    bodyEn:
      "[web](https://example.org) [mail](mailto:a@example.org) [dial](tel:1) [run](javascript:1) [app](savana://x)",
  });
  await press("web", "link");
  await press("mail", "link");
  expect(phone.openedUrls).toEqual(["https://example.org", "mailto:a@example.org"]);
  expect(screen.getAllByRole("link")).toHaveLength(2);
  expect(screen.getByText("web mail dial run app")).toBeOnTheScreen();
});

test("a picture shows as its description, and HTML as text", async () => {
  await openArticle({ bodyEn: "![A lotus](https://example.org/lotus.png) <b>bold</b>" });
  expect(await screen.findByText("A lotus <b>bold</b>")).toBeOnTheScreen();
});

test("a verse keeps its line breaks, and its emphasis across them", async () => {
  await openArticle({ bodyEn: "*first  \nsecond*\nthird" });
  const asWritten = { normalizer: (text) => text };
  expect(await screen.findByText("first\nsecond\nthird", asWritten)).toBeOnTheScreen();
  expect(screen.getByText("second")).toHaveStyle({ fontFamily: "NotoSerif_400Regular_Italic" });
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

test("a book that failed comes on Retry, and is not fetched again after that", async () => {
  const phone = await startPhone();
  const book = phone.server.addItem({ kind: "book", titleEn: "A long book" });
  const serveBook = jest
    .fn(async () => ({ status: 200, body: { bodySi: null, bodyEn: "So I have heard." } }))
    .mockRejectedValueOnce(new Error("Cut off"));
  phone.wire = (request) =>
    request.path.endsWith(book.mediaKey) ? serveBook() : phone.server.handle(request);
  await openBook(phone);
  await press("Retry");
  await settle(() => phone.setForeground(false), 600);
  await settle(() => phone.setForeground(true));
  await settle(() => phone.services.queryClient.invalidateQueries({ queryKey: ["content"] }));
  expect(screen.getByText("So I have heard.")).toBeOnTheScreen();
  expect(serveBook).toHaveBeenCalledTimes(2);
});

test("a book that failed opens by itself once it is downloaded", async () => {
  const phone = await startPhone();
  const file = Buffer.from(JSON.stringify({ bodySi: null, bodyEn: "So I have heard." }));
  const book = new MediaLink(phone).publish({ kind: "book", titleEn: "A long book" }, file);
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

test("Continue reading shows synced places, but not finished or withdrawn books", async () => {
  const phone = await startPhone();
  const addBook = (titleEn, fields) => phone.server.addItem({ kind: "book", titleEn, ...fields });
  await showApp(phone);
  await settle(() => {
    pullPlace(phone, addBook("Half read", { readingMinutes: 80 }), { offset: 5 });
    pullPlace(phone, addBook("All read"), { offset: 5, isFinished: true });
    pullPlace(phone, addBook("Withdrawn", { status: "unpublished" }), { offset: 5 });
  });
  expect(await screen.findByRole("button", { name: /Half read/ })).toHaveTextContent(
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
