import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { insertItem } from "./support/builders";
import { startTestServer } from "./support/testServer";

const { database, guest } = await startTestServer();

async function open(query = "", fields = {}) {
  const talk = await insertItem(database, fields);
  const { status, body } = await guest.get(`/talk/${talk.id}${query}`);
  return { talk, status, page: body };
}

const tag = (page, name) => page.match(`property="og:${name}" content="(.*?)"`)[1];

test("a shared moment plays from its second, and opens there in the app", async () => {
  const { talk, page } = await open("?lang=en&t=747");
  expect(page).toContain(`src="/media/${talk.mediaKey}#t=747"`);
  expect(page).toContain(`href="savana://talk/${talk.id}?t=747">Open in Savana`);
});

test("a talk shared from its beginning opens at second 0 in the app", async () => {
  const { talk, page } = await open("?t=0");
  expect(page).toContain(`href="savana://talk/${talk.id}?t=0"`);
});

test("the preview names the talk, the speaker and the moment", async () => {
  const { page } = await open("?lang=en&t=747", { titleEn: "On patience", givenOn: "2027-01-03" });
  expect(tag(page, "title")).toBe("On patience");
  expect(tag(page, "description")).toBe("The Abbot · 3 January 2027 · From 12:27");
});

test("the preview's picture is the cover, at the public address", async () => {
  const coverKey = `${randomUUID()}.jpg`;
  const { page } = await open("", { coverKey });
  expect(tag(page, "image")).toBe(`https://savana.example.org/media/${coverKey}`);
});

test.each([0, 1, 2, 3, 4, 5, 6])("a talk with no cover is pictured by scene %i", async (scene) => {
  const { page } = await open("", { id: `${randomUUID().slice(0, -6)}00000${scene}` });
  const picture = await guest.get(new URL(tag(page, "image")).pathname);
  expect(picture.headers.get("content-type")).toBe("image/png");
  expect(picture.body.slice(1, 4)).toBe("PNG");
});

test("the page is in Sinhala unless the link says otherwise", async () => {
  const { page } = await open("?lang=xx", { titleSi: "ඉවසීම" });
  expect(page).toContain("<h1>ඉවසීම</h1>");
});

test("an editor's words stay text", async () => {
  const markup = '"><script>alert(1)</script>';
  const { page } = await open("", { titleEn: markup, descriptionEn: markup, speaker: markup });
  expect(page).not.toContain("<script>");
  expect(tag(page, "title")).toBe("&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt;");
});

test.each(["t=abc", "t=-4", "t=3600"])("with %s the talk starts at 0", async (query) => {
  const { talk, page } = await open(`?${query}`);
  expect(page).toContain(`src="/media/${talk.mediaKey}#t=0"`);
});

test.each([{ status: "draft" }, { status: "unpublished" }, { kind: "book", durationSec: null }])(
  "an item that is %o has no page",
  async (fields) => {
    const { status, page } = await open("", { titleEn: "Not for sharing", ...fields });
    expect(status).toBe(404);
    expect(page).not.toContain("Not for sharing");
  },
);

test("a link typed in capitals finds its talk", async () => {
  const { id } = await insertItem(database);
  expect((await guest.get(`/talk/${id.toUpperCase()}`)).status).toBe(200);
});

test("a link that was cut short gets a page that says so", async () => {
  const reply = await guest.get("/talk/50ad6055-44?lang=en");
  expect(reply).toMatchObject({ status: 404, body: expect.stringContaining("may be incomplete") });
});
