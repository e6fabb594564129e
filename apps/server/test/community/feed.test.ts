import { postPageSchema } from "@savana/core";
import { describe, expect, test } from "vitest";
import { insertItem } from "../support/builders";
import { countStatements } from "../support/countStatements";
import {
  decide,
  editPost,
  everyItem,
  idsAt,
  openPost,
  writePost,
  writePosts,
} from "../support/community";
import { startCommunityServer } from "../support/communityServer";

const { database, guest, member, moderator } = await startCommunityServer();

describe("the feed", () => {
  test("gives the other 25 of 45 posts once each, across equal timestamps and new arrivals", async () => {
    const editor = await member("editor");
    const posts = await writePosts(editor, 45);
    await database.run("UPDATE posts SET published_at = '2020-01-01T00:00:00Z'");
    const { items, nextCursor } = (await guest.get("/posts?limit=20")).body;
    await writePosts(editor, 2);

    const rest = await everyItem(guest, "/posts?limit=20", nextCursor);
    const sortedIds = (list) => list.map((post) => post.id).sort();
    expect(sortedIds([...items, ...rest])).toEqual(sortedIds(posts));
  });

  test("places a post by when it first became visible", async () => {
    const held = await writePost(await member());
    const earlier = await writePost(moderator);
    await decide(moderator, "hide", earlier);
    await decide(moderator, "approve", held);
    await decide(moderator, "restore", earlier);
    expect(await idsAt(guest, "/posts")).toEqual([held.id, earlier.id]);
  });

  test("takes one query after the access check, however many posts a page holds", async () => {
    await writePosts(await member("editor"), 20);
    const statements = await countStatements(async () => {
      expect((await moderator.get("/posts")).body.items).toHaveLength(20);
    });
    expect(statements).toBe(2);
  });

  test("of my posts holds my pending and hidden ones, and no removed one", async () => {
    const author = await member();
    const [, hidden, removed] = await writePosts(author, 3);
    await writePost(moderator);
    await decide(moderator, "hide", hidden);
    await decide(moderator, "remove", removed);
    const mine = await everyItem(author, "/posts?mine=true&limit=1");
    expect(mine.map((post) => post.status).sort()).toEqual(["hidden", "pending"]);
  });

  test("refuses a cursor that it did not issue", async () => {
    expect((await guest.get("/posts?cursor=nonsense")).status).toBe(422);
  });
});

describe("a linked talk", () => {
  const link = async (fields = {}) => {
    const talk = await insertItem(database);
    return writePost(moderator, { linkedItemId: talk.id, linkedPositionSec: 310, ...fields });
  };
  const unpublish = (post) =>
    database.run("UPDATE content_items SET status = 'unpublished' WHERE id = $1", [
      post.linkedItemId,
    ]);

  test("comes with its post, in the shape that the app expects", async () => {
    await link();
    const { body } = await guest.get("/posts");
    expect(postPageSchema.parse(body)).toEqual(body);
    expect(body.items).toMatchObject([
      { linkedItem: { titleEn: "A talk" }, linkedPositionSec: 310 },
    ]);
  });

  test("lists and counts only its own visible reflections", async () => {
    const [{ id, linkedItemId }] = [await link(), await link()];
    await writePost(await member(), { linkedItemId });
    expect(await idsAt(guest, `/posts?linkedItemId=${linkedItemId}`)).toEqual([id]);
    expect((await guest.get(`/posts/count?linkedItemId=${linkedItemId}`)).body.count).toBe(1);
  });

  test("leaves the post when it is unpublished", async () => {
    const post = await link();
    await unpublish(post);
    expect(await openPost(guest, post)).toMatchObject({
      linkedItem: null,
      linkedItemId: null,
      linkedPositionSec: null,
    });
  });

  test("that was unpublished does not stop an edit of the text", async () => {
    const post = await link();
    await unpublish(post);
    expect((await editPost(moderator, post, { title: "New" })).status).toBe(200);
  });
});
