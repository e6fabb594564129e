import sharp from "sharp";
import { beforeEach, describe, expect, test } from "vitest";
import { ScheduledPublishingJob } from "../../src/editor/items/scheduledPublishing.job";
import { storeMedia } from "../../src/media/mediaFiles";
import { Settings } from "../../src/platform/settings";
import { insertItem, insertRow } from "../support/builders";
import { startTestServer } from "../support/testServer";

const { url, app, database, guest, member } = await startTestServer();
const editor = await member("editor");

const FUTURE = "2090-01-01T00:30:00.000Z";

const addTalk = (fields) => insertItem(database, fields);
const addDraft = (fields) => addTalk({ status: "draft", publishedAt: null, ...fields });
const change = (item, fields) => editor.patch(`/editor/content/${item.id}`, fields);
const load = async (item) => (await editor.get(`/editor/content/${item.id}`)).body;
const list = async (query) => (await editor.get(`/editor/content?${query}`)).body;
const titlesAt = async (query) => (await list(query)).items.map((item) => item.titleEn);
const names = async () => (await editor.get("/editor/names")).body;
const changeMany = async (items, fields) =>
  (await editor.patch("/editor/content", { items, ...fields })).body;

async function addSeries(titles = "") {
  const heading = { titleSi: null, titleEn: "Rains", descriptionSi: null, descriptionEn: null };
  const { id } = (await editor.post("/editor/series", heading)).body;
  const parts = {};
  for (const [index, titleEn] of [...titles].entries()) {
    parts[titleEn] = await addTalk({ titleEn, seriesId: id, seriesPosition: index + 1 });
  }
  return { id, parts, heading };
}

/** As listeners get it, such as "1A 2B". */
async function orderOf(series) {
  const { items } = (await guest.get(`/series/${series.id}`)).body;
  return items.map((item) => item.seriesPosition + item.titleEn).join(" ");
}

beforeEach(() => database.run("DELETE FROM content_items; DELETE FROM series; DELETE FROM labels"));

describe("the list", () => {
  test("gives the total of all pages", async () => {
    await addSeries("ABC");
    expect((await list("limit=2")).total).toBe(3);
  });

  test("keeps its order from page to page", async () => {
    await addSeries("CAB");
    const { nextCursor } = await list("limit=2&order=titleEn");
    expect(await titlesAt(`limit=2&order=titleEn&cursor=${nextCursor}`)).toEqual(["C"]);
  });

  test("sorts Part 2 before Part 10", async () => {
    for (const titleEn of ["Part 10", "Part 2", "part 03"]) await addTalk({ titleEn });
    expect(await titlesAt("order=titleEn")).toEqual(["Part 2", "part 03", "Part 10"]);
  });

  test("finds the talks whose audio is lost or failed to convert", async () => {
    const { key: mediaKey } = await storeMedia(app.get(Settings).mediaDirectory, "mp3", "sound");
    await addTalk({ titleEn: "Sound", mediaKey });
    await addTalk({ titleEn: "Lost" });
    const { id } = await addTalk({ titleEn: "Failed", mediaKey });
    const failed = { fileName: "a.wav", state: "failed", failure: "silent" };
    await insertRow(database, "recordings", { id, itemId: id, ...failed });
    expect(await titlesAt("missing=audio&order=titleEn")).toEqual(["Failed", "Lost"]);
  });

  test.each(["speaker=A nun", "topic=Joy", "year=2018"])("filters by %s", async (filter) => {
    await addTalk({ titleEn: "Another" });
    await addTalk({ titleEn: "Wanted", speaker: "A nun", topics: ["Joy"], givenOn: "2018-02-14" });
    expect(await titlesAt(filter)).toEqual(["Wanted"]);
  });

  test("finds an item by part of its recording's file name", async () => {
    await addTalk({ titleEn: "Another" });
    const { id } = await addTalk({ titleEn: "Wanted" });
    await insertRow(database, "recordings", {
      id,
      itemId: id,
      fileName: "REC_0042.WAV",
      state: "ready",
    });
    expect(await titlesAt("q=rec_004")).toEqual(["Wanted"]);
  });
});

describe("a change for many items", () => {
  test.each([{ kind: "meditation" }, { spokenLanguage: "pi" }, { status: "unpublished" }])(
    "sets %j",
    async (fields) => {
      const talk = await addTalk();
      await changeMany([talk], fields);
      expect(await load(talk)).toMatchObject(fields);
    },
  );

  test.each([
    [{ kind: "book" }, "kind"],
    [{ scheduledFor: FUTURE }, "alreadyPublished"],
  ])("skips a published talk that is given %j", async (fields, reason) => {
    const talk = await addTalk();
    expect((await changeMany([talk], fields)).skipped).toEqual([
      { id: talk.id, reasons: [reason] },
    ]);
  });

  test("leaves a draft a draft when it unpublishes", async () => {
    const draft = await addDraft();
    await changeMany([draft], { status: "unpublished" });
    expect((await load(draft)).status).toBe("draft");
  });
});

describe("publishing at a chosen time", () => {
  const publishDueItems = () => app.get(ScheduledPublishingJob).publishDueItems();

  test("keeps the item from listeners before the time", async () => {
    const draft = await addDraft();
    await change(draft, { scheduledFor: FUTURE });
    await publishDueItems();
    expect(await load(draft)).toMatchObject({ status: "draft", scheduledFor: FUTURE });
  });

  test("publishes the item once the time has come", async () => {
    const draft = await addDraft({ scheduledFor: new Date(Date.now() - 1000) });
    await publishDueItems();
    expect(await load(draft)).toMatchObject({ status: "published", scheduledFor: null });
  });

  test("reaches a list that listeners had loaded before", async () => {
    const { id } = await addDraft({ scheduledFor: new Date(Date.now() - 1000) });
    await guest.get("/content");
    await publishDueItems();
    expect((await guest.get("/content")).body.items).toMatchObject([{ id }]);
  });

  test("refuses a time that has passed", async () => {
    const { body } = await change(await addDraft(), { scheduledFor: "2020-01-01T00:00:00Z" });
    expect(body.fields).toEqual({ scheduledFor: "invalid" });
  });

  test("refuses to take from a scheduled item what publishing needs", async () => {
    const draft = await addDraft({ scheduledFor: FUTURE });
    expect((await change(draft, { speaker: "" })).body.code).toBe("not_publishable");
  });

  test("is cancelled by unpublishing", async () => {
    const draft = await addDraft({ scheduledFor: FUTURE });
    await changeMany([draft], { status: "unpublished" });
    expect((await load(draft)).scheduledFor).toBeNull();
  });
});

describe("a series", () => {
  test.each([
    ["E", 1, "1E 2A 3B 4C 5D"],
    ["B", 4, "1A 2C 3D 4B 5E"],
    ["E", 9, "1A 2B 3C 4D 9E"],
  ])("moving part %s to %i gives %s", async (part, seriesPosition, order) => {
    const series = await addSeries("ABCDE");
    await change(series.parts[part], { seriesPosition });
    expect(await orderOf(series)).toBe(order);
  });

  test("makes room for an item that joins in the middle", async () => {
    const series = await addSeries("AB");
    await change(await addTalk({ titleEn: "X" }), { seriesId: series.id, seriesPosition: 2 });
    expect(await orderOf(series)).toBe("1A 2X 3B");
  });

  test("has no ties after editors move its parts at the same moment", async () => {
    const series = await addSeries("ABCD");
    await Promise.all(
      Object.values(series.parts).map((part) => change(part, { seriesPosition: 1 })),
    );
    expect(await orderOf(series)).toMatch(/^1. 2. 3. 4.$/);
  });

  test("lets its items be found by its new title", async () => {
    const series = await addSeries("A");
    await editor.put(`/editor/series/${series.id}`, { ...series.heading, titleEn: "Winter" });
    expect(await titlesAt("q=winter")).toEqual(["A"]);
  });

  test("has its cover served to listeners", async () => {
    const series = await addSeries("A");
    const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: "orange" } });
    await fetch(`${url}/editor/series/${series.id}/cover`, {
      method: "PUT",
      headers: { authorization: `Bearer ${editor.accessToken}`, "content-type": "image/png" },
      body: await picture.png().toBuffer(),
    });
    const { coverKey } = (await guest.get(`/series/${series.id}`)).body;
    expect((await guest.get(`/media/${coverKey}`)).status).toBe(200);
  });

  test("can be deleted when it is empty", async () => {
    await editor.delete(`/editor/series/${(await addSeries()).id}`);
    expect((await names()).series).toEqual([]);
  });

  test("cannot be deleted while it has an item", async () => {
    const { body } = await editor.delete(`/editor/series/${(await addSeries("A")).id}`);
    expect(body.code).toBe("series_not_empty");
  });
});

describe("merging two names", () => {
  const merge = (type, from, into) => editor.post("/editor/labels/merge", { type, from, into });

  test("leaves one teacher with the talks of both", async () => {
    await addTalk({ speaker: "The Abbott" });
    await addTalk({ speaker: "The Abbot" });
    await merge("speaker", "The Abbott", "The Abbot");
    expect((await names()).labels).toMatchObject([{ name: "The Abbot", itemCount: 2 }]);
  });

  test.each([[["Meta", "Joy"]], [["Metta", "Joy", "Meta"]]])(
    "lists the topic once for %j",
    async (topics) => {
      const talk = await addTalk({ topics });
      await merge("topic", "Meta", "Metta");
      expect((await load(talk)).topics).toEqual(["Metta", "Joy"]);
    },
  );

  test("keeps a description that only the removed name had", async () => {
    const label = { type: "speaker", name: "Abbott", nameSi: null, nameEn: "Abbott" };
    await editor.put("/editor/labels", { ...label, descriptionEn: "Teaches on Poya days." });
    await merge("speaker", "Abbott", "The Abbot");
    expect((await names()).labels).toMatchObject([
      { name: "The Abbot", descriptionEn: "Teaches on Poya days." },
    ]);
  });
});

describe("a catalogue import", () => {
  const importChanges = (...changes) => editor.patch("/editor/catalogue", { changes });

  test("takes positions exactly as they are given", async () => {
    const series = await addSeries("ABC");
    await importChanges(
      { id: series.parts.A.id, version: 1, seriesPosition: 3 },
      { id: series.parts.C.id, version: 1, seriesPosition: 1 },
    );
    expect(await orderOf(series)).toBe("1C 2B 3A");
  });

  test("refuses a position that another item has", async () => {
    const { parts } = await addSeries("AB");
    const { body } = await importChanges({ id: parts.A.id, version: 1, seriesPosition: 2 });
    expect(body.code).toBe("position_taken");
  });

  test("can retitle an article that was published with old-font text", async () => {
    const { id } = await addTalk({ kind: "article", bodySi: "# මෛත්‍රිය\n\nO¾u foaYkdj" });
    await importChanges({ id, version: 1, titleEn: "Kindness" });
    expect(await titlesAt("")).toEqual(["Kindness"]);
  });

  test("saves nothing if one item has changed since the preview", async () => {
    const { parts } = await addSeries("AB");
    await importChanges(
      { id: parts.A.id, version: 1, titleEn: "X" },
      { id: parts.B.id, version: 0, titleEn: "Y" },
    );
    expect(await titlesAt("order=titleEn")).toEqual(["A", "B"]);
  });
});
