import { COMMENT_PLACEHOLDER, discussionPageSchema } from "@savana/core";
import { beforeEach, describe, expect, test } from "vitest";
import { decide, everyItem, openPost, writeComment, writeReply } from "../support/community";
import { startCommunityServer } from "../support/communityServer";

const { database, guest, members, moderator, publish } = await startCommunityServer();

let reader, writer, post;
beforeEach(async () => {
  [reader, writer] = await members(2);
  post = await publish(writer);
});

/** Comments that read "1", "2" and so on. */
function addComments(count) {
  return database.rows(
    `INSERT INTO comments (id, post_id, author_id, body)
     SELECT gen_random_uuid(), $1, $2, body FROM generate_series(1, $3::int) body
     RETURNING id, number, post_id AS "postId"`,
    [post.id, writer.id, count],
  );
}

const page = async (query = "") => (await reader.get(`/posts/${post.id}/comments?${query}`)).body;
const bodies = (comments) => comments.map((comment) => comment.body);
const markRead = (upTo) => reader.put(`/posts/${post.id}/read`, { upTo });
const newCount = async () => (await openPost(reader, post)).newCommentCount;

describe("a discussion", () => {
  test("lists each thread's replies before the next thread, across pages", async () => {
    const [first] = await addComments(3);
    await writeReply(reader, await writeReply(reader, first, "1a"), "1b");
    const comments = await everyItem(guest, `/posts/${post.id}/comments?limit=2`);
    expect(bodies(comments)).toEqual(["1", "1a", "1b", "2", "3"]);
  });

  test("has the shape that the app expects", async () => {
    await addComments(3);
    const latest = await page("at=latest&limit=2");
    expect(discussionPageSchema.parse(latest)).toEqual(latest);
  });

  test("of 5,000 comments opens at the first unread in one request", async () => {
    const comments = await addComments(5000);
    const { items, earlierCount } = await page(`at=new&since=${comments[4995].number}`);
    expect(bodies(items)).toEqual(["4995", "4996", "4997", "4998", "4999", "5000"]);
    expect(earlierCount).toBe(4994);
  });

  test("with nothing new opens at its first comment", async () => {
    const comments = await addComments(30);
    const { items, previousCursor } = await page(`at=new&since=${comments[29].number}`);
    expect([items[0].body, previousCursor]).toEqual(["1", null]);
  });

  test("that is short opens whole", async () => {
    const comments = await addComments(6);
    expect((await page(`at=${comments[5].id}`)).items).toHaveLength(6);
  });

  test("opens at its latest comments", async () => {
    await addComments(30);
    const { items, nextCursor } = await page("at=latest&limit=3");
    expect([bodies(items), nextCursor]).toEqual([["28", "29", "30"], null]);
  });

  test("goes back a page at a time, to its first comment", async () => {
    await addComments(5);
    const latest = await page("at=latest&limit=3");
    const earlier = await page(`cursor=${latest.previousCursor}&limit=3`);
    expect([bodies(earlier.items), earlier.previousCursor]).toEqual([["1", "2"], null]);
  });

  test("leads on from an earlier page to the comment after it", async () => {
    await addComments(5);
    const earlier = await page(`cursor=${(await page("at=latest&limit=3")).previousCursor}`);
    expect(bodies((await page(`cursor=${earlier.nextCursor}`)).items)).toEqual(["3", "4", "5"]);
  });

  test("opened at a removed comment shows its neighbours and not it", async () => {
    const comments = await addComments(30);
    await decide(moderator, "remove", comments[19]);
    expect(bodies((await page(`at=${comments[19].id}&limit=4`)).items)).toEqual([
      "18",
      "19",
      "21",
      "22",
    ]);
  });

  test("keeps a placeholder for a hidden comment that has replies", async () => {
    const [start] = await addComments(1);
    await writeReply(reader, start, "Kept");
    await decide(moderator, "hide", start);
    expect((await page()).items).toMatchObject([COMMENT_PLACEHOLDER, { body: "Kept" }]);
  });

  test("leaves out the comments of a blocked member", async () => {
    const [blocked] = await members(1);
    await writeComment(blocked, post);
    await reader.put(`/blocks/${blocked.id}`);
    expect((await page()).items).toEqual([]);
  });
});

test("following a discussion survives a first read mark sent at the same time", async () => {
  const following = reader.put(`/posts/${post.id}/subscription`, { subscription: "following" });
  await Promise.all([following, markRead()]);
  expect((await openPost(reader, post)).subscription).toBe("following");
});

describe("new comments", () => {
  test("are none before the first visit", async () => {
    await addComments(3);
    expect(await newCount()).toBe(0);
  });

  test("are those after the last one read", async () => {
    const comments = await addComments(5);
    await markRead(comments[2].number);
    expect(await newCount()).toBe(2);
  });

  test("leave out the reader's own and hidden ones", async () => {
    await markRead();
    await writeComment(reader, post);
    await decide(moderator, "hide", await writeComment(writer, post));
    expect(await newCount()).toBe(0);
  });

  test("are listed oldest first, wherever their threads lie", async () => {
    const [first, second] = await addComments(2);
    const reply = await writeReply(writer, first);
    const { body } = await reader.get(`/posts/${post.id}/new-comments?since=${first.number}`);
    expect(body.items).toMatchObject([{ id: second.id }, { id: reply.id }]);
  });

  test("follow the furthest of several marks sent at once", async () => {
    const comments = await addComments(10);
    await Promise.all([7, 2, 5, 0].map((index) => markRead(comments[index].number)));
    expect(await newCount()).toBe(2);
  });

  test("cannot be marked as read before they are written", async () => {
    await markRead(Number.MAX_SAFE_INTEGER);
    await addComments(1);
    expect(await newCount()).toBe(1);
  });
});
