import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { HousekeepingJob } from "../../src/editor/housekeeping.job";
import { storeMedia } from "../../src/media/mediaFiles";
import { insertItem } from "../support/builders";
import { aSitting } from "../support/records";
import { startTestServer } from "../support/testServer";

const { url, app, settings, database, guest, member } = await startTestServer();
const editor = await member("editor");

async function create(fields = {}) {
  const article = { kind: "article", titleEn: "On patience", bodyEn: "Wait a little.", ...fields };
  return (await editor.post("/editor/content", article)).body;
}

const change = (item, fields) => editor.patch(`/editor/content/${item.id}`, fields);
const load = async (item) => (await editor.get(`/editor/content/${item.id}`)).body;
const idsAt = async (path) => (await editor.get(path)).body.items.map((item) => item.id);

describe("publishing", () => {
  test("listeners see an item only while it is published", async () => {
    const article = await create();
    const seen = [];
    for (const status of ["draft", "published", "unpublished"]) {
      await change(article, { status });
      seen.push((await guest.get(`/content/${article.id}`)).status);
    }
    expect(seen).toEqual([404, 200, 404]);
  });

  test.each(["article", "book"])("one request creates and publishes a whole %s", async (kind) => {
    const fields = { kind, titleSi: "ඉවසීම", descriptionEn: "Why wait?", topics: ["Patience"] };
    const { id } = await create({ ...fields, mediaKey: null, status: "published" });
    expect((await guest.get(`/content/${id}`)).body).toMatchObject(fields);
  });

  test.each(["article", "book"])("a status sent alone changes nothing else (%s)", async (kind) => {
    const item = await create({ kind, speaker: "A nun", topics: ["Joy"], status: "published" });
    const { body } = await change(item, { status: "unpublished" });
    expect(body).toEqual({ ...item, status: "unpublished", version: item.version + 1 });
  });

  test("says exactly what a talk is missing", async () => {
    const talk = await create({ kind: "talk", bodyEn: null });
    const { status, body } = await change(talk, { status: "published" });
    expect([status, body.fields]).toEqual([422, { speaker: "required", mediaKey: "required" }]);
  });

  test("refuses a Sinhala body typed in an old font", async () => {
    const article = await create({ bodySi: "nqÿka jykafia" });
    const { body } = await change(article, { status: "published" });
    expect(body.fields).toEqual({ bodySi: "invalid" });
  });

  test("refuses to take the last title from a published item", async () => {
    const article = await create({ status: "published" });
    expect((await change(article, { titleEn: " " })).status).toBe(422);
  });

  test("an item published again keeps its place in the library", async () => {
    const article = await create({ status: "published", publishedAt: "2020-05-07T00:00:00.000Z" });
    await change(article, { status: "unpublished" });
    const { body } = await change(article, { status: "published" });
    expect(body.publishedAt).toBe("2020-05-07T00:00:00.000Z");
  });

  test("takes an MP3 that is in the media folder already", async () => {
    const { key } = await storeMedia(settings.mediaDirectory, "mp3", "twelve bytes");
    const talk = { kind: "talk", speaker: "A monk", durationSec: 60, status: "published" };
    expect(await create({ ...talk, mediaKey: key })).toMatchObject({ mediaBytes: 12 });
  });

  test("refuses an MP3 that is not in the media folder", async () => {
    const { fields } = await create({ kind: "talk", durationSec: 60, mediaKey: "no.mp3" });
    expect(fields).toEqual({ mediaKey: "invalid" });
  });

  test("takes back an item whole, as it was sent", async () => {
    const book = await create({ kind: "book", status: "published" });
    const { body } = await change(book, book);
    expect(body).toEqual({ ...book, version: book.version + 1 });
  });

  test("a long book's new text reaches phones under a new key", async () => {
    const book = await create({ kind: "book", status: "published" });
    const bodySi = "සතිය".repeat(200_000);
    const { body: changed } = await change(book, { bodySi });
    const { body: file } = await guest.get(`/media/${changed.mediaKey}`);
    expect(changed.mediaKey).not.toBe(book.mediaKey);
    expect(file).toEqual({ bodySi, bodyEn: book.bodyEn });
  });

  test("deletes a draft", async () => {
    const path = `/editor/content/${(await create()).id}`;
    await editor.delete(path);
    expect((await editor.get(path)).status).toBe(404);
  });

  test("refuses to delete an item that was ever published", async () => {
    const seen = await create({ status: "published" });
    await change(seen, { status: "draft", publishedAt: null });
    expect((await editor.delete(`/editor/content/${seen.id}`)).body.code).toBe("was_published");
  });

  test("of two editors who save the same version at once, one is refused", async () => {
    const article = await create();
    const save = (titleEn) => change(article, { titleEn, version: article.version });
    const replies = await Promise.all([save("First"), save("Second")]);
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
  });
});

describe("covers", () => {
  const putCover = (item, body, type) =>
    fetch(`${url}/editor/content/${item.id}/cover`, {
      method: "PUT",
      headers: { authorization: `Bearer ${editor.accessToken}`, "content-type": type },
      body,
    });

  test("resizes a large picture for phones", async () => {
    const article = await create();
    const canvas = { width: 3000, height: 2000, channels: 3, background: "orange" };
    await putCover(article, await sharp({ create: canvas }).png().toBuffer(), "image/png");
    const cover = await fetch(url + (await load(article)).coverUrl);
    const { format, width, height } = await sharp(await cover.arrayBuffer()).metadata();
    expect([format, width, height]).toEqual(["jpeg", 800, 800]);
  });

  test.each([
    ["text", "image/png", "not a picture"],
    ["an SVG", "image/svg+xml", '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ["a file's name", "text/plain", "cover.png"],
  ])("refuses %s as a cover", async (_name, type, body) => {
    expect((await putCover(await create(), body, type)).status).toBe(422);
  });
});

describe("the list", () => {
  test("finds a Sinhala draft from Latin letters", async () => {
    const draft = await create({ titleSi: "සතිපට්ඨාන සූත්‍රය" });
    expect(await idsAt("/editor/content?q=sathipattana&status=draft")).toEqual([draft.id]);
  });

  test("finds what is missing a translation", async () => {
    const titles = { titleEn: "Equanimity", titleSi: "උපේක්ෂාව" };
    const half = await create(titles);
    await create({ ...titles, bodySi: "මඳක් ඉවසන්න." });
    const found = await idsAt("/editor/content?q=equanimity&missing=translation");
    expect(found).toEqual([half.id]);
  });

  test("adds up the minutes heard as logs grow, before and after housekeeping", async () => {
    const talk = await insertItem(database);
    const listener = await member();
    const log = { id: randomUUID(), itemId: talk.id, day: "2027-01-03" };
    for (const seconds of [120, 300, 300]) {
      await listener.post("/sync/push", { listeningLogs: [{ ...log, seconds }] });
    }
    await editor.post("/sync/push", { listeningLogs: [{ ...log, id: randomUUID(), seconds: 60 }] });

    expect((await load(talk)).minutesHeard).toBe(6);
    await app.get(HousekeepingJob).tidy();
    expect((await load(talk)).minutesHeard).toBe(6);
  });

  test("counts a guided meditation's minutes, and no timed sitting's", async () => {
    const guided = await insertItem(database, { kind: "meditation" });
    const lengths = { plannedSec: 300, actualSec: 300 };
    const meditationSessions = [aSitting({ ...lengths, itemId: guided.id }), aSitting(lengths)];
    await editor.post("/sync/push", { meditationSessions });
    expect((await load(guided)).minutesHeard).toBe(5);
  });
});

describe("many items at once", () => {
  test("gives them a speaker, a topic and places in a series in the order listed", async () => {
    const heading = { titleSi: null, titleEn: "Vesak", descriptionSi: null, descriptionEn: null };
    const { id: seriesId } = (await editor.post("/editor/series", heading)).body;
    const items = [await create({ topics: ["Virtue"] }), await create()];
    await editor.patch("/editor/content", { items, speaker: "A nun", addTopic: "Joy", seriesId });
    expect(await Promise.all(items.map(load))).toMatchObject([
      { speaker: "A nun", topics: ["Virtue", "Joy"], seriesId, seriesPosition: 1 },
      { speaker: "A nun", topics: ["Joy"], seriesId, seriesPosition: 2 },
    ]);
  });

  test("publishes those that are ready, and says why not the others", async () => {
    const items = [await create({ bodyEn: null }), await create(), await create()];
    await change(items[1], { titleEn: "Changed meanwhile" });
    const { body } = await editor.patch("/editor/content", { items, status: "published" });
    expect(body.skipped).toEqual([
      { id: items[0].id, reasons: ["body"] },
      { id: items[1].id, reasons: ["changed"] },
    ]);
    expect((await load(items[2])).status).toBe("published");
  });
});
