import { postPageSchema, SEARCH_LIMITS } from "@savana/core";
import { describe, expect, test } from "vitest";
import { insertItem } from "../support/builders";
import { countStatements } from "../support/countStatements";
import {
  decide,
  editPost,
  everyItem,
  idsAt,
  openPost,
  writeComment,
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

  test.each(["mine", "following"])("with %s=true is refused to a guest", async (filter) => {
    expect((await guest.get(`/posts?${filter}=true`)).status).toBe(401);
  });

  test("of followed discussions leaves out the muted and the merely visited", async () => {
    const reader = await member();
    const [followed, muted, visited] = await writePosts(moderator, 3);
    await writeComment(reader, followed);
    await reader.put(`/posts/${muted.id}/subscription`, { subscription: "muted" });
    await reader.put(`/posts/${visited.id}/read`, {});
    expect(await idsAt(reader, "/posts?following=true")).toEqual([followed.id]);
  });

  test("of answered posts holds those with an editor's visible comment", async () => {
    const editor = await member("editor");
    const [answered, withdrawn, other] = await writePosts(moderator, 3);
    await writeComment(editor, answered);
    await editor.delete(`/comments/${(await writeComment(editor, withdrawn)).id}`);
    await writeComment(moderator, other);
    expect(await idsAt(guest, "/posts?answered=true")).toEqual([answered.id]);
  });

  test("counts the posts that came after a time", async () => {
    const [older] = await writePosts(moderator, 3);
    await database.run("UPDATE posts SET published_at = '2020-01-01Z' WHERE id = $1", [older.id]);
    expect((await guest.get("/posts/count?after=2020-01-01T00:00:00.000Z")).body.count).toBe(2);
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

  test("lists its reflections by moment, with those on the whole talk last", async () => {
    const { linkedItemId } = await link();
    for (const linkedPositionSec of [null, 900, 20])
      await writePost(moderator, { linkedItemId, linkedPositionSec });
    const posts = await everyItem(
      guest,
      `/posts?linkedItemId=${linkedItemId}&order=moment&limit=1`,
    );
    expect(posts.map((post) => post.linkedPositionSec)).toEqual([20, 310, 900, null]);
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

describe("a search", () => {
  const search = (words) => idsAt(guest, `/posts?q=${encodeURIComponent(words)}`);

  test.each(["මෛත්‍රී භාවනාව", "මෛත්රී", "maithree bhavana", "KETTLE"])(
    "for %s finds its post",
    async (words) => {
      await writePost(moderator);
      const { id } = await writePost(moderator, {
        title: "By the kettle",
        body: "අද මෛත්‍රී භාවනාව කළා.",
      });
      expect(await search(words)).toEqual([id]);
    },
  );

  test("in Sinhala finds a post typed in Latin letters", async () => {
    const { id } = await writePost(moderator, { body: "Ada maithri bhawanawa kala." });
    expect(await search("භාවනාව")).toEqual([id]);
  });

  test("follows an edit", async () => {
    const post = await writePost(moderator, { body: "While the kettle boiled." });
    await editPost(moderator, post, { body: "While the rain fell." });
    expect([await search("kettle"), await search("rain")]).toEqual([[], [post.id]]);
  });

  test("does not find a hidden post", async () => {
    await decide(moderator, "hide", await writePost(moderator));
    expect(await search("breath")).toEqual([]);
  });

  test("may be as long as the app's search field allows", async () => {
    expect(await search("a".repeat(SEARCH_LIMITS.max))).toEqual([]);
  });

  test("for a wildcard finds nothing", async () => {
    await writePost(moderator);
    expect(await search("%")).toEqual([]);
  });
});

describe("a pinned post", () => {
  const pin = (post) => moderator.put(`/posts/${post.id}/pin`);
  const pinnedIn = (posts) => posts.filter((post) => post.isPinned);

  test("comes first, and only once", async () => {
    const oldest = await writePost(moderator);
    await writePosts(moderator, 2);
    await pin(oldest);
    expect(await everyItem(guest, "/posts?limit=1")).toMatchObject([
      { id: oldest.id, isPinned: true },
      { isPinned: false },
      { isPinned: false },
    ]);
  });

  test("is the only one, even when three are pinned at once", async () => {
    await Promise.all((await writePosts(moderator, 3)).map(pin));
    expect(pinnedIn(await everyItem(guest, "/posts"))).toHaveLength(1);
  });

  test("can be unpinned", async () => {
    const post = await writePost(moderator);
    await pin(post);
    await moderator.delete(`/posts/${post.id}/pin`);
    expect(await everyItem(guest, "/posts")).toMatchObject([{ isPinned: false }]);
  });

  test("leaves the feed when it is hidden", async () => {
    const post = await writePost(moderator);
    await pin(post);
    await decide(moderator, "hide", post);
    expect(await idsAt(guest, "/posts")).toEqual([]);
  });
});

describe("the states of posts that a phone holds", () => {
  const statesOf = async (posts) =>
    (await guest.post("/posts/states", { ids: posts.map(({ id }) => id) })).body.items;

  test("leave out a post that was hidden", async () => {
    const [kept, hidden] = await writePosts(moderator, 2);
    await decide(moderator, "hide", hidden);
    expect(await statesOf([kept, hidden])).toMatchObject([{ id: kept.id }]);
  });

  test("tell of a removed comment, even when another has come since", async () => {
    const post = await writePost(moderator);
    await decide(moderator, "remove", await writeComment(moderator, post));
    await writeComment(moderator, post);
    expect(await statesOf([post])).toMatchObject([{ commentCount: 1, withdrawnCommentCount: 1 }]);
  });
});
