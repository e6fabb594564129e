import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { insertItem, insertRow } from "../support/builders";
import { startTestServer } from "../support/testServer";

const { url, database, guest, member } = await startTestServer();
const editor = await member("editor");

const idsAt = async (client, path) => (await client.get(path)).body.items.map((item) => item.id);

test.each([
  ["a guest", 401, async () => ({})],
  ["a listener", 403, () => member("listener")],
  ["a moderator", 403, () => member("moderator")],
])("%s gets %i on every editor route, uploads included", async (_who, status, signIn) => {
  const { accessToken } = await signIn();
  const { paths } = (await guest.get("/openapi.json")).body;
  const routes = Object.keys(paths).filter((path) => path.startsWith("/editor"));
  expect(routes).toContain("/editor/uploads/{id}");

  for (const path of routes) {
    for (const method of Object.keys(paths[path])) {
      const reply = await fetch(url + path.replace("{id}", randomUUID()), {
        method: method.toUpperCase(),
        headers: accessToken ? { authorization: `Bearer ${accessToken}` } : {},
      });
      expect(reply.status, `${method} ${path}`).toBe(status);
    }
  }
});

describe("labels", () => {
  const label = (name) => ({ type: "topic", name, nameSi: "කරුණාව", nameEn: name, version: 0 });

  test("a topic's new Sinhala name is shown and searched", async () => {
    const talk = await insertItem(database, { topics: ["Compassion"] });
    await editor.put("/editor/labels", label("Compassion"));
    expect(await idsAt(guest, "/content?q=karunawa")).toEqual([talk.id]);
    expect((await guest.get(`/content/${talk.id}`)).body.topicLabels[0].nameSi).toBe("කරුණාව");
  });

  test("a save from an older copy changes nothing", async () => {
    await editor.put("/editor/labels", { ...label("Calm"), nameSi: "සමථය" });
    expect((await editor.put("/editor/labels", label("Calm"))).status).toBe(409);
    const { labels } = (await editor.get("/editor/names")).body;
    expect(labels.find(({ name }) => name === "Calm").nameSi).toBe("සමථය");
  });
});

describe("quotes", () => {
  const quote = (showOn) => ({ showOn, textEn: "Be a lamp.", source: "DN 16" });
  const daysIn = async (month) =>
    (await editor.get(`/editor/quotes?month=${month}`)).body.items.map(({ showOn }) => showOn);

  test("a month holds its own days only", async () => {
    const quotes = ["2027-01-31", "2027-02-01", "2027-02-28", "2027-03-01"].map(quote);
    await editor.post("/editor/quotes/import", { quotes });
    expect(await daysIn("2027-02")).toEqual(["2027-02-01", "2027-02-28"]);
  });

  test("a source given only in Sinhala also fills the field that release 1 phones read", async () => {
    await editor.post("/editor/quotes", { showOn: "2040-01-01", textSi: "සිත", sourceSi: "ධම්මපදය" });
    const { body } = await editor.get("/quotes/today?date=2040-01-01");
    expect(body).toMatchObject({ source: "ධම්මපදය", sourceSi: "ධම්මපදය" });
  });

  test("a quote typed in an old font is refused", async () => {
    const { body } = await editor.post("/editor/quotes", {
      ...quote("2040-01-02"),
      textSi: "O¾u foaYkdj",
    });
    expect(body.fields).toEqual({ textSi: "invalid" });
  });

  test("a day holds one quote", async () => {
    await editor.post("/editor/quotes", quote("2027-04-01"));
    expect((await editor.post("/editor/quotes", quote("2027-04-01"))).body.code).toBe("day_taken");
  });

  test("an import that meets a taken day saves nothing", async () => {
    await insertRow(database, "quotes", quote("2027-05-02"));
    const quotes = ["2027-05-01", "2027-05-02"].map(quote);
    expect((await editor.post("/editor/quotes/import", { quotes })).status).toBe(409);
    expect(await daysIn("2027-05")).toEqual(["2027-05-02"]);
  });

  test("a save from an older copy changes nothing", async () => {
    const { body: saved } = await editor.post("/editor/quotes", quote("2027-06-01"));
    await editor.put(`/editor/quotes/${saved.id}`, { ...saved, showOn: "2027-06-02" });
    expect((await editor.put(`/editor/quotes/${saved.id}`, saved)).body.code).toBe("changed");
    expect(await daysIn("2027-06")).toEqual(["2027-06-02"]);
  });
});

describe("members", () => {
  test("finds a member by part of the address, in any letter case", async () => {
    const { id } = await member("listener", { email: "temple_office@example.org" });
    await member("listener", { email: "temple.office@example.org" });
    expect(await idsAt(editor, "/editor/members?q=LE_Office")).toEqual([id]);
  });

  test("the last editor cannot be demoted", async () => {
    const reply = await editor.patch(`/editor/members/${editor.id}`, { role: "moderator" });
    expect(reply).toMatchObject({ status: 409, body: { code: "last_editor" } });
  });

  test("two editors who demote each other at once leave one editor", async () => {
    const other = await member("listener");
    await editor.patch(`/editor/members/${other.id}`, { role: "editor" });
    await Promise.all([
      editor.patch(`/editor/members/${other.id}`, { role: "listener" }),
      other.patch(`/editor/members/${editor.id}`, { role: "listener" }),
    ]);
    expect(await database.rows("SELECT id FROM users WHERE role = 'editor'")).toHaveLength(1);
  });
});
