import { download, MB, MediaLink } from "../support/downloading";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";

const FILE = { bodySi: null, bodyEn: "So I have heard." };

function load(phone, book = phone.server.addItem({ kind: "book", mediaBytes: MB })) {
  return phone.services.reading.loadBook(book, new AbortController().signal);
}

test("a downloaded book is read with no network", async () => {
  const phone = await startPhone();
  const book = new MediaLink(phone).publish({ kind: "book" }, Buffer.from(JSON.stringify(FILE)));
  await download(phone, book);
  phone.setNetwork("none");
  expect(await load(phone, book)).toEqual(FILE);
});

test("a book of 1 MB may take four minutes to arrive", async () => {
  const phone = await startPhone();
  phone.wire = () =>
    new Promise((resolve) => setTimeout(resolve, 240_000, { status: 200, body: FILE }));
  const loading = load(phone);
  await pass(240);
  expect(await loading).toEqual(FILE);
});

test("a Wi-Fi login page is not taken for a book", async () => {
  const phone = await startPhone();
  phone.wire = async () => ({ status: 200, body: "<html>Sign in</html>" });
  await expect(load(phone)).rejects.toMatchObject({ code: "unreachable" });
});

test("an old reply from the phone's HTTP cache does not set the clock", async () => {
  const phone = await startPhone();
  const headers = { date: "Mon, 02 Nov 2026 10:00:00 GMT" };
  phone.wire = async () => ({ status: 200, body: FILE, headers });
  await load(phone);
  expect(phone.services.clock.nowMs()).toBe(Date.now());
});
