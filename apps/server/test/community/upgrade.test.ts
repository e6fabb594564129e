import { randomUUID } from "node:crypto";
import { afterAll, describe, expect, test } from "vitest";
import { AccessTokens } from "../../src/access/accessTokens";
import { TokenRepository } from "../../src/accounts/token.repository";
import { migrate } from "../../src/database/migrate";
import { createPool } from "../../src/database/pool";
import { Sql } from "../../src/database/sql";
import { insertRow } from "../support/builders";
import { createClient } from "../support/client";
import { everyItem, idsAt } from "../support/community";
import { makeRelease1Database } from "../support/release1Database";
import { startInstance, startTestServer } from "../support/testServer";
import { createThrowawayDatabase } from "../support/throwawayDatabase";

const [authorId, otherId, postId, first, second, reply] = Array.from({ length: 6 }, () =>
  randomUUID(),
);

/** A post with two comments and a later reply to the first, all unread in its author's inbox. */
async function fillAsReleased(databaseUrl, sql) {
  await makeRelease1Database(databaseUrl);
  for (const id of [authorId, otherId])
    await insertRow(sql, "users", { id, email: `${id}@example.org`, displayName: "A member" });
  await insertRow(sql, "posts", {
    id: postId,
    authorId,
    body: "While the kettle boiled.",
    status: "visible",
    publishedAt: new Date(),
  });
  for (const [id, parentId] of [[first], [second], [reply, first]]) {
    await insertRow(sql, "comments", {
      id,
      postId,
      parentId,
      answeredId: parentId,
      authorId: otherId,
      body: "Sadhu!",
    });
    await insertRow(sql, "inbox_entries", {
      userId: authorId,
      kind: "comment",
      postId,
      commentId: id,
    });
  }
}

const database = await createThrowawayDatabase(process.env.DATABASE_URL);
const pool = createPool(database.url);
const sql = new Sql(pool);
await fillAsReleased(database.url, sql);
await migrate(database.url);
const settings = { ...(await startTestServer()).settings, databaseUrl: database.url };
const instance = await startInstance(settings);
const signIn = await new TokenRepository(sql).add(authorId, randomUUID());
const author = createClient(await instance.getUrl(), new AccessTokens(settings).issue(signIn));

afterAll(async () => {
  await Promise.all([instance.close(), pool.end()]);
  await database.drop();
});

describe("a discussion from 1.0.0", () => {
  test("keeps each reply in its thread", async () => {
    expect(await idsAt(author, `/posts/${postId}/comments`)).toEqual([first, reply, second]);
  });

  test("is followed by its writer, with nothing new", async () => {
    expect(await everyItem(author, "/posts?following=true")).toMatchObject([
      { id: postId, newCommentCount: 0 },
    ]);
  });

  test("has its unread comments in one inbox entry", async () => {
    expect(await everyItem(author, "/inbox")).toMatchObject([
      { commentCount: 3, comment: { id: reply }, isRead: false },
    ]);
  });

  test("can be searched for", async () => {
    expect(await idsAt(author, "/posts?q=kettle")).toEqual([postId]);
  });
});
