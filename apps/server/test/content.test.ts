import { randomUUID } from "node:crypto";
import { contentItemSchema, contentPageSchema } from "@savana/core";
import { beforeEach, describe, expect, test } from "vitest";
import { insertItem, insertRow } from "./support/builders";
import { startTestServer } from "./support/testServer";

const { database, guest } = await startTestServer();

const addItem = (fields) => insertItem(database, fields);
const addLabel = (fields) => insertRow(database, "labels", fields);
const titlesAt = async (path) => (await guest.get(path)).body.items.map((item) => item.titleEn);
const search = (query) => titlesAt(`/content?q=${encodeURIComponent(query)}`);

async function idsOnEveryPage(path) {
  const ids = [];
  let cursor = "";
  while (cursor !== null) {
    const { body } = await guest.get(`${path}&cursor=${cursor}`);
    ids.push(...body.items.map((item) => item.id));
    cursor = body.nextCursor;
  }
  return ids;
}

beforeEach(async () => {
  await database.run("DELETE FROM content_items");
  await database.run("DELETE FROM labels");
});

describe("the list", () => {
  test("has the shape that the app expects", async () => {
    await addItem({ givenOn: "2027-01-03", topics: ["metta"] });
    const { body } = await guest.get("/content");
    expect(contentPageSchema.parse(body)).toEqual(body);
  });

  test("is ordered by the day taught, or else the day published", async () => {
    await addItem({ titleEn: "Old recording", givenOn: "2015-05-01" });
    await addItem({ titleEn: "Undated", publishedAt: "2020-01-01T00:00:00Z" });
    await addItem({ titleEn: "Recent", givenOn: "2026-12-01" });
    expect(await titlesAt("/content")).toEqual(["Recent", "Undated", "Old recording"]);
  });

  test("leaves out drafts and unpublished items", async () => {
    await addItem({ status: "draft" });
    await addItem({ status: "unpublished" });
    expect(await titlesAt("/content")).toEqual([]);
  });

  test("filters by kind", async () => {
    await addItem({ titleEn: "Long" });
    await addItem({ titleEn: "Short", kind: "short_talk" });
    expect(await titlesAt("/content?kind=short_talk")).toEqual(["Short"]);
  });

  test("filters by topic", async () => {
    await addItem({ titleEn: "Kindness", topics: ["metta", "daily life"] });
    await addItem({ titleEn: "Breath", topics: ["mindfulness"] });
    expect(await titlesAt("/content?topic=metta")).toEqual(["Kindness"]);
  });

  test("treats blank filters as not given", async () => {
    await addItem({ titleEn: "Kindness" });
    expect(await titlesAt("/content?kind=&q=&topic=")).toEqual(["Kindness"]);
  });

  test.each(["/content?limit=3", "/content?limit=3&q=talk"])(
    "pages through %s giving each of seven equal items once",
    async (path) => {
      const items = await Promise.all(
        Array.from({ length: 7 }, () => addItem({ givenOn: "2027-01-03" })),
      );
      expect((await idsOnEveryPage(path)).sort()).toEqual(items.map((item) => item.id).sort());
    },
  );

  test.each([
    ["kind=song", "kind"],
    ["limit=1000", "limit"],
    ["cursor=nonsense", "cursor"],
    ["q=a%00b", "q"],
  ])("refuses %s and names the field", async (query, field) => {
    expect(await guest.get(`/content?${query}`)).toMatchObject({
      status: 422,
      body: { code: "invalid_input", fields: { [field]: "invalid" } },
    });
  });
});

describe("search", () => {
  test("finds a Sinhala title typed in Latin letters", async () => {
    await addItem({ titleEn: "Foundations", titleSi: "සතිපට්ඨාන සූත්\u200Dරය" });
    await addItem({ titleEn: "Another" });
    expect(await search("sathipattana suthraya")).toEqual(["Foundations"]);
  });

  test("finds a speaker by the Sinhala form of the name", async () => {
    await addLabel({ type: "speaker", name: "The Abbot", nameSi: "නායක ස්වාමීන් වහන්සේ" });
    await addItem({ titleEn: "His", speaker: "The Abbot" });
    await addItem({ titleEn: "Another's", speaker: "A visitor" });
    expect(await search("නායක")).toEqual(["His"]);
  });

  test("ranks prefix matches first, then shorter titles", async () => {
    for (const titleEn of ["On metta", "Metta for hard days", "Metta today"]) {
      await addItem({ titleEn });
    }
    expect(await search("metta")).toEqual(["Metta today", "Metta for hard days", "On metta"]);
  });

  test.each([1, 2, 3])("pages by %i from the prefix matches on to the others", async (limit) => {
    const ids = [];
    for (const titleEn of ["Metta today", "Metta for hard days", "On metta", "More on metta"]) {
      ids.push((await addItem({ titleEn })).id);
    }
    expect(await idsOnEveryPage(`/content?q=metta&limit=${limit}`)).toEqual(ids);
  });

  test("finds an item that has more text in its topics than an index row holds", async () => {
    await addItem({ titleEn: "Metta", topics: Array.from({ length: 200 }, () => randomUUID()) });
    expect(await search("metta")).toEqual(["Metta"]);
  });

  test("finds nothing for a wildcard", async () => {
    await addItem();
    expect(await search("%")).toEqual([]);
  });
});

describe("one item", () => {
  test("has the shape that the app expects", async () => {
    const item = await addItem({ descriptionEn: "About the breath", topics: ["metta"] });
    const { body } = await guest.get(`/content/${item.id}`);
    expect(contentItemSchema.parse(body)).toEqual(body);
  });

  test("carries an article's text", async () => {
    const item = await addItem({ kind: "article", bodyEn: "# Begin" });
    expect((await guest.get(`/content/${item.id}`)).body.bodyEn).toBe("# Begin");
  });

  test("leaves a book's text to its media file", async () => {
    const item = await addItem({ kind: "book", bodyEn: "# A long book" });
    expect((await guest.get(`/content/${item.id}`)).body.bodyEn).toBeNull();
  });

  test.each(["draft", "unpublished"])("is 404 while %s", async (status) => {
    const item = await addItem({ status });
    expect((await guest.get(`/content/${item.id}`)).status).toBe(404);
  });
});

test("topics are those in use for a kind, most used first, in both languages", async () => {
  await addLabel({ type: "topic", name: "metta", nameSi: "මෛත්\u200Dරිය", nameEn: "Kindness" });
  await addItem({ topics: ["breath", "metta"] });
  await addItem({ topics: ["metta"] });
  await addItem({ topics: ["walking"], kind: "meditation" });
  await addItem({ topics: ["secret"], status: "draft" });
  expect((await guest.get("/topics?kind=talk")).body.items).toEqual([
    { name: "metta", nameSi: "මෛත්\u200Dරිය", nameEn: "Kindness", count: 2 },
    { name: "breath", nameSi: "breath", nameEn: "breath", count: 1 },
  ]);
});

describe("a series", () => {
  async function addSeries() {
    const id = randomUUID();
    await insertRow(database, "series", { id, titleEn: "Rains retreat" });
    return id;
  }

  test("lists its published talks in order", async () => {
    const seriesId = await addSeries();
    await addItem({ titleEn: "Third", seriesId, seriesPosition: 3 });
    await addItem({ titleEn: "Second", seriesId, seriesPosition: 2, status: "draft" });
    await addItem({ titleEn: "First", seriesId, seriesPosition: 1 });
    expect(await titlesAt(`/series/${seriesId}`)).toEqual(["First", "Third"]);
  });

  test("is 404 until one of its talks is published", async () => {
    expect((await guest.get(`/series/${await addSeries()}`)).status).toBe(404);
  });
});
