import { randomUUID } from "node:crypto";
import { facetsSchema, searchResultsSchema } from "@savana/core";
import { beforeEach, describe, expect, test } from "vitest";
import { insertItem, insertRow } from "./support/builders";
import { startInstance, startTestServer } from "./support/testServer";

const { database, guest, settings } = await startTestServer();

const addItem = (fields) => insertItem(database, fields);
const bodyOf = async (path) => (await guest.get(path)).body;
const titlesOf = (items) => items.map((item) => item.titleEn);
const titlesAt = async (query) => titlesOf((await bodyOf(`/content?${query}`)).items);

async function addSeries(titleEn) {
  const id = randomUUID();
  await insertRow(database, "series", { id, titleEn });
  return id;
}

beforeEach(async () => {
  await database.run("DELETE FROM content_items");
  await database.run("DELETE FROM labels");
});

describe("a filter", () => {
  test.each([
    ["speaker=A nun", { speaker: "A nun" }, {}],
    ["year=2019", { givenOn: "2019-12-31" }, { givenOn: "2020-01-01" }],
    ["spokenLanguage=pi", { spokenLanguage: "pi" }, {}],
    ["length=short", { durationSec: 19 * 60 + 29 }, { durationSec: 19 * 60 + 30 }],
    ["length=medium", { durationSec: 45 * 60 }, { durationSec: 46 * 60 }],
  ])("by %s lists only what matches", async (query, matching, other) => {
    await addItem({ titleEn: "Matching", ...matching });
    await addItem(other);
    expect(await titlesAt(query)).toEqual(["Matching"]);
  });

  test.each([
    ["oldest", ["Old and long", "New and short"]],
    ["shortest", ["New and short", "Old and long"]],
    ["longest", ["Old and long", "New and short"]],
  ])("pages with the %s first", async (order, titles) => {
    await addItem({ titleEn: "Old and long", givenOn: "2015-01-01", durationSec: 900 });
    await addItem({ titleEn: "New and short", givenOn: "2025-01-01", durationSec: 100 });
    const first = await bodyOf(`/content?order=${order}&limit=1`);
    const second = await bodyOf(`/content?order=${order}&cursor=${first.nextCursor}`);
    expect(titlesOf([...first.items, ...second.items])).toEqual(titles);
  });

  test("counts its published items", async () => {
    await addItem({ topics: ["Joy"] });
    await addItem({ topics: ["Joy"], status: "draft" });
    await addItem();
    expect(await bodyOf("/content-count?topic=Joy")).toEqual({ count: 1 });
  });

  test("gives its items' ids in its order", async () => {
    const newer = await addItem({ givenOn: "2025-01-01" });
    const older = await addItem({ givenOn: "2015-01-01" });
    expect(await bodyOf("/content-ids?order=oldest")).toEqual({ ids: [older.id, newer.id] });
  });

  test("by ids leaves out a draft that is named", async () => {
    const named = await addItem({ titleEn: "Named" });
    const draft = await addItem({ status: "draft" });
    await addItem();
    expect(await titlesAt(`ids=${named.id},${draft.id}`)).toEqual(["Named"]);
  });
});

test("a row carries its series' title", async () => {
  await addItem({ seriesId: await addSeries("Rains retreat"), seriesPosition: 1 });
  expect((await bodyOf("/content")).items[0].seriesTitleEn).toBe("Rains retreat");
});

test("a book's row carries its reading time", async () => {
  await addItem({ kind: "book", bodyEn: "word ".repeat(8000) });
  expect((await bodyOf("/content")).items[0].readingMinutes).toBe(40);
});

describe("facets", () => {
  beforeEach(async () => {
    const seriesId = await addSeries("Rains retreat");
    await insertRow(database, "labels", { type: "speaker", name: "A nun", descriptionEn: "Kind" });
    await addItem({ speaker: "A nun", givenOn: "2019-07-01", seriesId, seriesPosition: 1 });
    await addItem({ speaker: "A nun", givenOn: "2019-07-08", seriesId, seriesPosition: 2 });
    await addItem({ speaker: "A monk", givenOn: "2024-01-01", kind: "short_talk" });
    await addItem({ speaker: "A visitor", status: "draft", seriesId, seriesPosition: 3 });
  });

  test("have the shape that the app expects", async () => {
    const body = await bodyOf("/content-facets");
    expect(facetsSchema.parse(body)).toEqual(body);
  });

  test("give each teacher's count and description", async () => {
    expect((await bodyOf("/content-facets")).teachers).toMatchObject([
      { name: "A nun", count: 2, descriptionEn: "Kind" },
      { name: "A monk", count: 1, descriptionEn: null },
    ]);
  });

  test("count a series' published parts", async () => {
    expect((await bodyOf("/content-facets")).series).toMatchObject([
      { titleEn: "Rains retreat", speaker: "A nun", count: 2 },
    ]);
  });

  test("count each year, latest first", async () => {
    expect((await bodyOf("/content-facets")).years).toEqual([
      { year: 2024, count: 1 },
      { year: 2019, count: 2 },
    ]);
  });

  test("count only a filter's items", async () => {
    expect((await bodyOf("/content-facets?speaker=A monk")).kinds).toEqual([
      { kind: "short_talk", count: 1 },
    ]);
  });
});

describe("the search of every kind", () => {
  const search = async (query) =>
    searchResultsSchema.parse(await bodyOf(`/content-search?q=${encodeURIComponent(query)}`));
  const titlesFound = async (query) =>
    titlesOf((await search(query)).groups.flatMap((group) => group.items));

  test("groups by kind, with the best match's group first", async () => {
    await addItem({ titleEn: "On patience" });
    await addItem({ titleEn: "Patience", kind: "short_talk" });
    expect((await search("patience")).groups).toMatchObject([
      { kind: "short_talk" },
      { kind: "talk" },
    ]);
  });

  test("counts a whole group and gives its best three", async () => {
    for (const titleEn of ["On joy", "Joy at home", "Joy now", "Joy"]) await addItem({ titleEn });
    const [{ count, items }] = (await search("joy")).groups;
    expect([count, titlesOf(items)]).toEqual([4, ["Joy", "Joy now", "Joy at home"]]);
  });

  test.each(["rains retreat", "rains retreat part 3", "2019", "breath"])(
    "finds a talk by %s",
    async (query) => {
      const series = { seriesId: await addSeries("Rains retreat"), seriesPosition: 3 };
      await addItem({
        titleEn: "Joy",
        ...series,
        givenOn: "2019-07-01",
        descriptionEn: "Breathing",
      });
      await addItem();
      expect(await titlesFound(query)).toEqual(["Joy"]);
    },
  );

  test("ranks titles first, then names, then descriptions", async () => {
    await addItem({ titleEn: "A", descriptionEn: "On patience" });
    await addItem({ titleEn: "By topic", topics: ["Patience"] });
    await addItem({ titleEn: "The gift of patience" });
    expect(await titlesFound("patience")).toEqual(["The gift of patience", "By topic", "A"]);
  });

  test.each([1, 2, 3])("pages by %i from titles on into descriptions", async (limit) => {
    await addItem({ titleEn: "A", descriptionEn: "On patience" });
    await addItem({ titleEn: "Patience" });
    await addItem({ titleEn: "The gift of patience" });
    const titles = [];
    for (let cursor = ""; cursor !== null;) {
      const page = await bodyOf(`/content?q=patience&limit=${limit}&cursor=${cursor}`);
      titles.push(...titlesOf(page.items));
      cursor = page.nextCursor;
    }
    expect(titles).toEqual(["Patience", "The gift of patience", "A"]);
  });

  test("matches a number only as a whole", async () => {
    for (const titleEn of ["MN 100", "MN 110", "Mindfulness (MN 10)"]) await addItem({ titleEn });
    expect(await titlesFound("mn10")).toEqual(["Mindfulness (MN 10)"]);
  });

  test.each(["sut", "suth", "suthr", "suthray"])("keeps the result at mangala %s", async (word) => {
    await addItem({ titleEn: "Maṅgala Sutta" });
    expect(await titlesFound(`mangala ${word}`)).toEqual(["Maṅgala Sutta"]);
  });

  test.each([
    ["medtation", "Walking meditation for beginners"],
    ["patiense", "The gift of patience"],
    ["anapansathi", "Ānāpānasati Sutta"],
  ])("offers a near match for %s", async (query, titleEn) => {
    await addItem({ titleEn });
    await addItem({ titleEn, status: "draft" });
    await addItem();
    expect(await search(query)).toMatchObject({ groups: [], nearMatches: [{ titleEn }] });
  });

  test("offers no near match beside a match", async () => {
    for (const titleEn of ["Patience", "Patients"]) await addItem({ titleEn });
    expect((await search("patience")).nearMatches).toEqual([]);
  });

  test.each(["%", "zzz"])('finds nothing for "%s"', async (query) => {
    await addItem();
    expect(await search(query)).toEqual({ groups: [], nearMatches: [] });
  });
});

describe("when the server starts", () => {
  async function restartAfter(statement) {
    await addItem({ titleEn: "Patience" });
    await database.run("UPDATE content_items SET search_key = 'stale'");
    await database.run(statement);
    await (await startInstance(settings)).close();
  }

  test.each([
    ["by another folding", "UPDATE search_foldings SET folding_hash = 'older'"],
    ["before foldings were recorded", "DELETE FROM search_foldings"],
  ])("keys made %s are made again", async (_when, statement) => {
    await restartAfter(statement);
    expect(await titlesAt("q=patience")).toEqual(["Patience"]);
  });

  test("keys made by the current folding are left alone", async () => {
    await restartAfter("SELECT");
    expect(await titlesAt("q=stale")).toEqual(["Patience"]);
  });
});
