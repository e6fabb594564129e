import { expect, test, vi } from "vitest";
import { insertItem } from "../support/builders";
import { startTestServer } from "../support/testServer";

const { database, guest, member } = await startTestServer();
const editor = await member("editor");

const idsFound = async (words) =>
  (await guest.get(`/content?q=${words}`)).body.items.map((item) => item.id);

const renameTopic = (name, nameEn) =>
  editor.put("/editor/labels", { type: "topic", name, nameSi: "දහම", nameEn, version: 0 });

const WAITING = `SELECT pid FROM pg_stat_activity
  WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/** Holds an item until each change has begun, so that they are sure to overlap. */
async function changeTogether(item, changes) {
  const replies = [];
  await database.transaction(async (sql) => {
    await sql.run("SELECT FROM content_items WHERE id = $1 FOR UPDATE", [item.id]);
    for (const change of changes) {
      replies.push(change());
      await vi.waitUntil(async () => (await database.rows(WAITING)).length >= replies.length, 5000);
    }
  });
  await Promise.all(replies);
}

test("a talk is found by both of two topics that were renamed at once", async () => {
  const talk = await insertItem(database, { topics: ["Calm", "Insight"] });
  await changeTogether(talk, [
    () => renameTopic("Calm", "Serenity"),
    () => renameTopic("Insight", "Clarity"),
  ]);
  expect(await idsFound("serenity clarity")).toEqual([talk.id]);
});

test("a talk is found by a title and a topic that were changed at once", async () => {
  const talk = await insertItem(database, { topics: ["Giving"] });
  await changeTogether(talk, [
    () => editor.patch(`/editor/content/${talk.id}`, { titleEn: "Almsround" }),
    () => renameTopic("Giving", "Generosity"),
  ]);
  expect(await idsFound("almsround generosity")).toEqual([talk.id]);
});

test("a topic's new name reaches each of its 250 items", async () => {
  await database.run(
    "INSERT INTO content_items (kind, topics) SELECT 'talk', '{Ethics}' FROM generate_series(1, 250)",
  );
  await renameTopic("Ethics", "Virtue");
  const found = await database.rows("SELECT id FROM content_items WHERE search_key ~ 'virtue'");
  expect(found).toHaveLength(250);
});
