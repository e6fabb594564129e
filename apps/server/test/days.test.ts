import { randomUUID } from "node:crypto";
import { monasteryDayPageSchema } from "@savana/core";
import { beforeEach, expect, test } from "vitest";
import { insertItem } from "./support/builders";
import { startTestServer } from "./support/testServer";

const { database, guest, member } = await startTestServer();
const editor = await member("editor");

const POYA = {
  heldOn: "2027-01-22",
  isPoya: true,
  titleSi: "දුරුතු පොහොය",
  titleEn: "Duruthu Poya",
  descriptionSi: null,
  descriptionEn: "Sil programme from 6:00",
  itemId: null,
};

const addDay = (fields) => editor.post("/editor/days", { ...POYA, ...fields });
const daysSeenOn = async (date) =>
  monasteryDayPageSchema.parse((await guest.get(`/days?date=${date}`)).body).items;

beforeEach(() => database.run("DELETE FROM monastery_days"));

test("a guest gets a coming day with its words and talk", async () => {
  const talk = await insertItem(database);
  await addDay({ itemId: talk.id });
  expect(await daysSeenOn("2027-01-22")).toMatchObject([
    { isPoya: true, descriptionEn: "Sil programme from 6:00", item: { id: talk.id } },
  ]);
});

test("a past day comes without its words and talk", async () => {
  await addDay({ itemId: (await insertItem(database)).id });
  expect(await daysSeenOn("2027-01-23")).toMatchObject([
    { titleEn: "Duruthu Poya", descriptionEn: null, item: null },
  ]);
});

test("a day's talk is left out until it is published", async () => {
  await addDay({ itemId: (await insertItem(database, { status: "draft" })).id });
  expect(await daysSeenOn("2027-01-20")).toMatchObject([{ item: null }]);
});

test("a day needs a title in one language", async () => {
  const { body } = await addDay({ titleSi: " ", titleEn: null });
  expect(body.fields).toEqual({ titleSi: "required" });
});

test("a talk that does not exist is refused", async () => {
  expect((await addDay({ itemId: randomUUID() })).body.fields).toEqual({ itemId: "invalid" });
});

test("editors list one year's days", async () => {
  await addDay({ heldOn: "2026-12-31" });
  await addDay({ heldOn: "2027-01-01" });
  const { body } = await editor.get("/editor/days?year=2027");
  expect(body.items).toMatchObject([{ heldOn: "2027-01-01" }]);
});

test("a save from an older version is refused", async () => {
  const path = `/editor/days/${(await addDay()).body.id}`;
  await editor.put(path, { ...POYA, titleEn: "First", version: 1 });
  expect((await editor.put(path, { ...POYA, titleEn: "Second", version: 1 })).status).toBe(409);
  expect(await daysSeenOn("2027-01-20")).toMatchObject([{ titleEn: "First" }]);
});

test("a deleted day is no longer listed", async () => {
  await editor.delete(`/editor/days/${(await addDay()).body.id}`);
  expect(await daysSeenOn("2027-01-20")).toEqual([]);
});
