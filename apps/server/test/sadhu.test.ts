import { expect, test } from "vitest";
import { insertItem } from "./support/builders";
import { aSadhuMark, at } from "./support/records";
import { startTestServer } from "./support/testServer";

const { database, guest, member } = await startTestServer();

const mark = (account, talk, fields) =>
  account.post("/sync/push", { sadhuMarks: [aSadhuMark(talk.id, fields)] });
const countsOf = async (talk) => (await guest.get(`/content/${talk.id}/sadhu`)).body;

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

test.each([
  ["removed", (account, talk) => mark(account, talk, { isMarked: false, updatedAt: at(1) })],
  ["deleted member's", (account) => account.delete("/account")],
  [
    "suspended member's",
    ({ id }) => database.run("UPDATE users SET suspended_until = '2999-01-01' WHERE id = $1", [id]),
  ],
])("a %s mark does not count", async (_, withdraw) => {
  const { talk, members } = await talkMarkedBy(4);
  await withdraw(members[0], talk);
  expect(await countsOf(talk)).toEqual({ counts: [{ fromSec: 90, count: 3 }] });
});

test.each([{ kind: "meditation" }, { status: "draft" }])(
  "an item with %o has no counts",
  async (fields) => {
    const { talk } = await talkMarkedBy(3, fields);
    expect(await countsOf(talk)).toEqual({ counts: [] });
  },
);
