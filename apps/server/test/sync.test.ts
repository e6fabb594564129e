import { beforeEach, describe, expect, test } from "vitest";
import { TokenService } from "../src/accounts/token.service";
import { recordRestore } from "../src/sync/restores";
import { insertItem } from "./support/builders";
import { createClient } from "./support/client";
import { aLog, aNote, aPosition, at } from "./support/records";
import { startTestServer } from "./support/testServer";

const { app, database, member, url } = await startTestServer();
const talk = await insertItem(database);

test("a phone that pulls while others push misses nothing", async () => {
  const account = await member();
  const pushes = Array.from({ length: 60 }, (_, index) => ({
    notes: Array.from({ length: index % 2 ? 1 : 30 }, () => aNote(talk.id)),
    listeningLogs: [aLog(talk.id)],
  }));
  const idsIn = ({ notes, listeningLogs }) => [...notes, ...listeningLogs].map(({ id }) => id);
  const pulled = [];
  let page = { since: "0", hasMore: false };
  const pull = async () => {
    page = (await account.get(`/sync/pull?since=${page.since}`)).body;
    pulled.push(...idsIn(page));
  };

  const waiting = [...pushes];
  const phones = Array.from({ length: 6 }, async () => {
    while (waiting.length > 0) await account.post("/sync/push", waiting.pop());
  });
  while (waiting.length > 0) await pull();
  await Promise.all(phones);
  do await pull();
  while (page.hasMore);

  expect(pulled.sort()).toEqual(pushes.flatMap(idsIn).sort());
});

test("positions pushed at once end at the latest", async () => {
  const account = await member();
  const positions = Array.from({ length: 20 }, (_, minute) =>
    aPosition(talk.id, { positionSec: 100 - minute, updatedAt: at(minute) }),
  ).reverse();

  await Promise.all(
    positions.map((sent) => account.post("/sync/push", { playbackStates: [sent] })),
  );

  expect((await account.get("/sync/pull")).body.playbackStates).toMatchObject([positions[0]]);
});

test("pushes that race with a deletion get 200 or 401, and leave nothing behind", async () => {
  const account = await member();
  const pushUntilRefused = async () => {
    const records = { notes: [aNote(talk.id)], listeningLogs: [aLog(talk.id, { seconds: 4000 })] };
    const { status } = await account.post("/sync/push", records);
    return status === 200 ? pushUntilRefused() : status;
  };

  const phones = Array.from({ length: 6 }, pushUntilRefused);
  while ((await account.get("/sync/pull")).body.notes.length === 0);
  expect((await account.delete("/account")).status).toBe(204);

  expect(await Promise.all(phones)).toEqual(Array(6).fill(401));
  expect(await database.rows("SELECT FROM notes WHERE user_id = $1", [account.id])).toEqual([]);
});

test("a deleted note keeps no text in the database", async () => {
  const account = await member();
  const note = aNote(talk.id);
  await account.post("/sync/push", { notes: [note] });
  await account.post("/sync/push", { notes: [{ ...note, updatedAt: at(1), deletedAt: at(1) }] });
  expect(await database.rows("SELECT text FROM notes WHERE id = $1", [note.id])).toEqual([
    { text: "" },
  ]);
});

test("a talk's position can be asked for by itself", async () => {
  const account = await member();
  await account.post("/sync/push", { playbackStates: [aPosition(talk.id)] });
  const { body } = await account.get(`/sync/positions/${talk.id}`);
  expect(body.playbackState).toMatchObject(aPosition(talk.id));
});

test("a talk that the account never played has no position", async () => {
  const { body } = await (await member()).get(`/sync/positions/${talk.id}`);
  expect(body).toEqual({ playbackState: null });
});

test("a phone is told which of its accounts have been deleted", async () => {
  const [deleted, kept] = [await member(), await member()];
  await deleted.delete("/account");
  const accounts = [deleted.id, kept.id, talk.id].map((id) => ({ id, createdAt: at(0) }));
  const { body } = await deleted.post("/auth/deleted-accounts", { accounts });
  expect(body).toEqual({ accountIds: [deleted.id] });
});

test("the first pull after a restore says so and starts again, and the next does neither", async () => {
  const account = await member();
  const pullAfter = async ({ since }) => (await account.get(`/sync/pull?since=${since}`)).body;
  await account.post("/sync/push", { notes: [aNote(talk.id)] });
  const before = await pullAfter({ since: "" });

  await recordRestore(database);

  const first = await pullAfter(before);
  expect(first).toMatchObject({ wasRestored: true, notes: before.notes });
  expect(await pullAfter(first)).toMatchObject({ wasRestored: false, notes: [] });
});

describe("an edit from a phone of release 1, which does not say what it has seen,", () => {
  let phone, other, note;
  beforeEach(async () => {
    phone = await member();
    other = createClient(url, (await app.get(TokenService).issue(phone.id)).accessToken);
    note = aNote(talk.id);
    await phone.post("/sync/push", { notes: [note] });
  });

  const edit = (client, text, updatedAt) =>
    client.post("/sync/push", { notes: [{ ...note, text, updatedAt }] });
  const texts = async () =>
    (await phone.get("/sync/pull")).body.notes.map(({ text }) => text).sort();

  test("keeps the words that the phone had not pulled", async () => {
    await edit(other, "earlier", at(1));
    await edit(phone, "later", at(2));
    expect(await texts()).toEqual(["earlier", "later"]);
  });

  test("keeps the words that the phone pulled only after the edit was made", async () => {
    await edit(other, "earlier", at(1));
    await phone.get("/sync/pull");
    await edit(phone, "later", at(2));
    expect(await texts()).toEqual(["earlier", "later"]);
  });

  test("is kept when it arrives after a later one", async () => {
    await edit(other, "later", at(2));
    await edit(phone, "earlier", at(1));
    expect(await texts()).toEqual(["earlier", "later"]);
  });

  test("replaces the words that the phone had pulled", async () => {
    await edit(other, "edited", at(1));
    await phone.get("/sync/pull");
    await edit(phone, "edited again", new Date().toISOString());
    expect(await texts()).toEqual(["edited again"]);
  });

  test("replaces the phone's own words", async () => {
    await edit(phone, "edited", at(1));
    await edit(phone, "edited again", at(2));
    expect(await texts()).toEqual(["edited again"]);
  });
});
