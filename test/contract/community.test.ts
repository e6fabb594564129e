// Each story is played on the server and on the fake. Its own replies, and all that four kinds of
// reader can see afterwards, must be the same on both. The server's tests say what is right.
import { expect, test } from "vitest";
import {
  decide,
  newComment,
  newPost,
  react,
  report,
  writeComment,
  writePost,
  writeReply,
} from "../../apps/server/test/support/community";
import { startBackends } from "./backends";

const { backends } = await startBackends();

/** A newcomer's approved post that links a talk, with a comment and a reply. */
async function setScene(backend) {
  const [author, reader, editor] = await Promise.all(
    ["listener", "listener", "editor"].map((role) => backend.member(role)),
  );
  const talk = await backend.addItem({ mediaKey: "talk.mp3" });
  const post = await writePost(author, {
    title: "Title",
    linkedItemId: talk.id,
    linkedPositionSec: 310,
  });
  await decide(editor, "approve", post);
  const comment = await writeComment(reader, post);
  const reply = await writeReply(editor, comment);
  return { ...backend, author, reader, editor, talk, post, comment, reply };
}

async function everythingSeen({ guest, author, reader, editor, talk, post, comment, reply }) {
  const paths = [
    "/posts?limit=2",
    "/posts?mine=true",
    `/posts?linkedItemId=${talk.id}`,
    `/posts/count?linkedItemId=${talk.id}`,
    `/posts/${post.id}`,
    `/comments?postId=${post.id}`,
    `/comments/${comment.id}`,
    `/comments/${reply.id}`,
    `/comments/${comment.id}/replies`,
    `/reactions/${post.id}`,
    `/reactions/${post.id}?type=sadhu`,
    "/inbox",
    "/inbox/unread",
    "/blocks",
    "/moderation/queue",
    "/moderation/waiting",
    "/moderation/items?status=hidden",
    "/moderation/items?status=removed",
    "/moderation/suspensions",
    "/moderation/history?limit=4",
  ];
  const seen = Object.entries({ guest, author, reader, editor }).flatMap(([name, client]) =>
    paths.map(async (path) => [`${name} ${path}`, await client.get(path)]),
  );
  return Promise.all(seen);
}

function withSortedKeys(value) {
  if (!value || typeof value !== "object" || Array.isArray(value)) return value;
  return Object.fromEntries(
    Object.entries(value).sort(([first], [second]) => first.localeCompare(second)),
  );
}

/** Numbers the ids as they appear, and masks what each backend makes in its own way. */
function comparable(replies) {
  const ids = new Map();
  const json = JSON.stringify(replies, (key, value) => {
    if (value?.status === 204) return "no content";
    const isOwn = /Cursor$|^message$/.test(key) || (key === "id" && typeof value === "number");
    return value && isOwn ? "masked" : withSortedKeys(value);
  })
    .replace(/\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z/g, "a moment")
    .replace(/\w{8}(-\w{4}){3}-\w{12}/g, (id) => {
      if (!ids.has(id)) ids.set(id, `id ${ids.size}`);
      return ids.get(id);
    });
  return JSON.parse(json);
}

const STORIES = {
  "posts are written, repeated and refused": async ({ author, reader, editor, post }) => [
    await author.post("/posts", newPost({ id: post.id })),
    await reader.post("/posts", newPost({ id: post.id })),
    await reader.post("/posts", newPost({ body: "Short" })),
    await reader.post("/posts", newPost({ linkedPositionSec: 1 })),
    await reader.post("/posts", newPost()),
    await editor.post("/posts", newPost()),
  ],
  "a newcomer edits a post": async ({ author, reader, editor, post }) => [
    await reader.patch(`/posts/${post.id}`, { title: "Mine" }),
    await author.patch(`/posts/${post.id}`, { title: "" }),
    await decide(editor, "approve", post),
    await react(author, post, "sadhu"),
  ],
  "a reported post is deleted": async ({ author, reader, post, comment }) => [
    await report(reader, post),
    await report(author, comment),
    await author.delete(`/posts/${post.id}`),
  ],
  "the linked talk is unpublished": async ({ unpublish, talk }) => void (await unpublish(talk.id)),
  "reactions are set, changed and cleared": async ({ author, reader, editor, post }) => [
    await react(author, post, "sadhu"),
    await react(reader, post, "sadhu"),
    await react(reader, post, "grateful"),
    await react(editor, post, "inspired"),
    await react(editor, post, null),
  ],
  "a thread grows long": async ({ author, guest, post, comment, reply }) => {
    const replies = [];
    for (const body of "1234567") replies.push(await writeReply(author, reply, body));
    const [{ repliesCursor }] = (await guest.get(`/comments?postId=${post.id}`)).body.items;
    return [
      await guest.get(`/comments/${replies[3].id}`),
      await guest.get(`/comments/${comment.id}/replies?cursor=${repliesCursor}`),
    ];
  },
  "a comment is repeated, edited and deleted": async ({ reader, post, comment }) => [
    await reader.post("/comments", newComment(post, { id: comment.id })),
    await reader.patch(`/comments/${comment.id}`, { body: "Changed" }),
    await reader.delete(`/comments/${comment.id}`),
    await reader.post("/comments", newComment(post, { parentId: comment.id })),
  ],
  "a reply is reported": async ({ reader, editor, reply }) => [
    await report(editor, reply),
    await report(reader, reply, { note: "A note" }),
    await report(reader, reply),
  ],
  "three reports hide a post": async ({ member, reader, editor, post }) => [
    await report(reader, post),
    await report(editor, post),
    await report(await member(), post),
  ],
  "a comment is hidden": ({ editor, comment }) => decide(editor, "hide", comment),
  "a reported post is removed": async ({ reader, editor, post }) => [
    await report(reader, post),
    await decide(editor, "remove", post),
    await decide(editor, "approve", post),
  ],
  "a hidden post is restored": async ({ editor, post }) => [
    await decide(editor, "hide", post),
    await decide(editor, "restore", post),
  ],
  "a hidden comment is mended": async ({ author, reader, editor, comment }) => [
    await report(author, comment),
    await decide(editor, "hide", comment),
    await reader.patch(`/comments/${comment.id}`, { body: "Gentler" }),
  ],
  "a hidden post is mended": async ({ author, editor, post }) => [
    await decide(editor, "hide", post),
    await author.patch(`/posts/${post.id}`, { title: "Gentler" }),
  ],
  "the inbox is partly read": async ({ author }) => {
    const { items } = (await author.get("/inbox")).body;
    return author.post("/inbox/read", { upToId: items[1].id });
  },
  "members block and unblock each other": async ({ author, reader, editor }) => [
    await author.put(`/blocks/${author.id}`),
    await author.put(`/blocks/${reader.id}`),
    await author.put(`/blocks/${editor.id}`),
    await author.delete(`/blocks/${editor.id}`),
    await reader.put(`/blocks/${author.id}`),
  ],
  "members are suspended and one is freed": async ({ author, reader, editor, post }) => [
    await editor.post("/moderation/suspensions", { userId: editor.id, days: 7 }),
    await editor.post("/moderation/suspensions", { userId: author.id, days: 7 }),
    await editor.post("/moderation/suspensions", { userId: reader.id, days: null }),
    await editor.delete(`/moderation/suspensions/${author.id}`),
    await reader.post("/posts", newPost()),
    await reader.post("/comments", newComment(post)),
    await react(reader, post, "sadhu"),
  ],
  "accounts are deleted": async ({ author, reader, post }) => [
    await react(reader, post, "sadhu"),
    await report(reader, post),
    await reader.delete("/account"),
    await author.delete("/account"),
  ],
};

test.each(Object.entries(STORIES))(
  "the fake agrees with the server when %s",
  async (_name, story) => {
    const [real, fake] = await Promise.all(
      backends.map(async (backend) => {
        const scene = await setScene(backend);
        return comparable([await story(scene), await everythingSeen(scene)]);
      }),
    );
    expect(fake).toEqual(real);
  },
);
