import { expect, test } from "vitest";
import { newPost } from "../support/community";
import { holdOpen } from "../support/holdOpen";
import { startTestServer } from "../support/testServer";

const { settings, database, member } = await startTestServer();

const REACTIONS = 1200;

/** Has reacted to more posts than one batch of the deletion holds. */
async function memberWithManyReactions() {
  const leaver = await member();
  await database.run(
    `WITH added AS (
       INSERT INTO posts (id, body, status, published_at)
       SELECT gen_random_uuid(), 'A post', 'visible', now() FROM generate_series(1, $2) RETURNING id
     )
     INSERT INTO reactions (post_id, user_id, type) SELECT id, $1, 'sadhu' FROM added`,
    [leaver.id, REACTIONS],
  );
  return leaver;
}

test("deleting an account takes all its reactions off the posts' counts", async () => {
  await (await memberWithManyReactions()).delete("/account");
  expect(await database.rows("SELECT DISTINCT sadhu_count AS count FROM posts")).toEqual([
    { count: 0 },
  ]);
});

test("others can post while an account's reactions are being deleted", async () => {
  const [leaver, author] = [await memberWithManyReactions(), await member()];
  const lock = await holdOpen(settings, "SELECT FROM reactions LIMIT 1 FOR UPDATE");
  const deletion = leaver.delete("/account");
  await lock.untilItBlocks();

  const { status } = await author.post("/posts", newPost());
  await lock.commit();
  await deletion;

  expect(status).toBe(201);
});
