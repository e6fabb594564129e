import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { insertItem, insertRow } from "./support/builders";
import { startTestServer } from "./support/testServer";

const { url, database, guest } = await startTestServer();

/** Reads a path, changes the database as another instance would, and reads the path again. */
async function readAfterChange(path, statement, values) {
  await guest.get(path);
  await database.run(statement, values);
  return guest.get(path);
}

describe("a library reply that has been sent before", () => {
  test("leaves out an item on the first request after it is unpublished", async () => {
    const { id } = await insertItem(database);
    const change = "UPDATE content_items SET status = 'unpublished' WHERE id = $1";
    expect((await readAfterChange(`/content?ids=${id}`, change, [id])).body.items).toEqual([]);
  });

  test("leaves out an item on the first request after it is deleted", async () => {
    const { id } = await insertItem(database);
    const change = "DELETE FROM content_items WHERE id = $1";
    expect((await readAfterChange(`/content?ids=${id}`, change, [id])).body.items).toEqual([]);
  });

  test("shows a speaker's new name at once", async () => {
    const { id } = await insertItem(database, { speaker: "visitor" });
    const change = "INSERT INTO labels (type, name, name_en) VALUES ('speaker', 'visitor', $1)";
    const { body } = await readAfterChange(`/content?ids=${id}`, change, ["A Visiting Monk"]);
    expect(body.items[0].speakerEn).toBe("A Visiting Monk");
  });

  test("shows a series' new title at once", async () => {
    const id = randomUUID();
    await insertRow(database, "series", { id, titleEn: "Retreat" });
    await insertItem(database, { seriesId: id, seriesPosition: 1 });
    const change = "UPDATE series SET title_en = $1";
    expect((await readAfterChange(`/series/${id}`, change, ["Rains"])).body.titleEn).toBe("Rains");
  });

  test("comes again with the same headers and body", async () => {
    const { id } = await insertItem(database, { titleSi: "සවන ".repeat(100) });
    const read = async () => {
      const { headers, body } = await guest.get(`/content?ids=${id}`);
      return { ...Object.fromEntries(headers), date: null, body };
    };
    expect(await read()).toEqual(await read());
  });

  test("is not compressed for a client that cannot read gzip", async () => {
    const { id } = await insertItem(database, { titleEn: "Listen. ".repeat(500) });
    await guest.get(`/content?ids=${id}`);
    const headers = { "accept-encoding": "identity" };
    const reply = await fetch(`${url}/content?ids=${id}`, { headers });
    expect(reply.headers.get("content-encoding")).toBeNull();
  });
});

test("an editor's unfinished change does not hold up a change to another item", async () => {
  const [first, second] = [await insertItem(database), await insertItem(database)];
  const rename = "UPDATE content_items SET title_en = 'Renamed' WHERE id = $1";
  const renamed = await database.transaction(async (sql) => {
    await sql.run(rename, [first.id]);
    return database.run(rename, [second.id]);
  });
  expect(renamed).toBe(1);
});
