import { expect, test } from "vitest";
import { sendRaw } from "./badInput/rawRequest";
import { setScene } from "./badInput/scene";
import { validRequest } from "./badInput/validRequests";
import { insertItem } from "./support/builders";
import { aSadhuMark, at } from "./support/records";
import { watchRoutes } from "./support/servedRoutes";
import { startTestServer } from "./support/testServer";

const served = watchRoutes();
const server = await startTestServer();
const { database, guest, member } = server;

const mark = (account, talk, fields) =>
  account.post("/sync/push", { sadhuMarks: [aSadhuMark(talk.id, fields)] });
const countsOf = async (talk) => (await guest.get(`/content/${talk.id}/sadhu`)).body;
const suspend = ({ id }) =>
  database.run("UPDATE users SET suspended_until = '2999-01-01' WHERE id = $1", [id]);
const passMinute = () =>
  database.run("UPDATE sadhu_counts SET counted_at = counted_at - interval '1 minute'");

/** A talk that this many members marked at 01:35, all at once. */
async function talkMarkedBy(count, fields) {
  const talk = await insertItem(database, fields);
  const members = await Promise.all(Array.from({ length: count }, () => member()));
  await Promise.all(members.map((account) => mark(account, talk)));
  return { talk, members };
}

test("three members' marks are told as a count, and as nothing else", async () => {
  const { talk } = await talkMarkedBy(3);
  expect(await countsOf(talk)).toEqual({ counts: [{ fromSec: 90, count: 3 }] });
});

test("two members' marks are not told, however many they are", async () => {
  const { talk, members } = await talkMarkedBy(2);
  await mark(members[0], talk, { positionSec: 600 });
  expect(await countsOf(talk)).toEqual({ counts: [] });
});

test("marks that one member pushes at once for one half minute count once", async () => {
  const { talk, members } = await talkMarkedBy(3);
  await Promise.all([0, 10, 20].map((positionSec) => mark(members[0], talk, { positionSec })));
  expect((await countsOf(talk)).counts[0]).toEqual({ fromSec: 0, count: 1 });
});

test("counts appear as soon as a third member has marked the talk", async () => {
  const { talk } = await talkMarkedBy(2);
  await countsOf(talk);
  await mark(await member(), talk);
  expect((await countsOf(talk)).counts).toHaveLength(1);
});

test.each([
  ["a new mark", 5, async (_account, talk) => mark(await member(), talk)],
  [
    "a removed mark",
    3,
    (account, talk) => mark(account, talk, { isMarked: false, updatedAt: at(1) }),
  ],
])("%s turns a count of 4 into %i within a minute", async (_name, count, change) => {
  const { talk, members } = await talkMarkedBy(4);
  await countsOf(talk);
  await change(members[0], talk);
  await passMinute();
  expect(await countsOf(talk)).toEqual({ counts: [{ fromSec: 90, count }] });
});

test.each([
  ["deleted", (account) => account.delete("/account")],
  ["suspended", suspend],
])("a %s member stops counting at once", async (_name, change) => {
  const { talk, members } = await talkMarkedBy(4);
  await countsOf(talk);
  await change(members[0]);
  expect(await countsOf(talk)).toEqual({ counts: [{ fromSec: 90, count: 3 }] });
});

test("counts go when only two members are left", async () => {
  const { talk, members } = await talkMarkedBy(3);
  await countsOf(talk);
  await suspend(members[0]);
  expect(await countsOf(talk)).toEqual({ counts: [] });
});

test("counts go at once when their talk is unpublished", async () => {
  const { talk } = await talkMarkedBy(3);
  await countsOf(talk);
  await database.run("UPDATE content_items SET status = 'unpublished' WHERE id = $1", [talk.id]);
  expect(await countsOf(talk)).toEqual({ counts: [] });
});

test("of all that an editor can read, marks change only the counts", async () => {
  const scene = await setScene(server);
  const members = await Promise.all([member(), member(), member()]);
  const routes = served.filter(({ method }) => method === "GET");
  const readAll = () =>
    Promise.all(routes.map((route) => sendRaw(server.url, validRequest(route, scene))));

  const before = await readAll();
  await Promise.all(members.map((account) => mark(account, { id: scene.ids.talk })));
  const after = await readAll();
  const changed = routes.filter((_route, index) => before[index].text !== after[index].text);
  expect(changed.map(({ path }) => path)).toEqual(["/content/:id/sadhu"]);
});

test.each([{ kind: "meditation" }, { status: "draft" }])(
  "an item with %o has no counts",
  async (fields) => {
    const { talk } = await talkMarkedBy(3, fields);
    expect(await countsOf(talk)).toEqual({ counts: [] });
  },
);
