import { randomUUID } from "node:crypto";
import type { Comment, InboxEntry, ModerationAction, Post, Target, Thread } from "@savana/core";
import type { Client, Reply } from "./client";

type Fields = Record<string, unknown>;
export type Item = Post | Comment;

export function newPost(fields: Fields = {}): Fields {
  return { id: randomUUID(), body: "A reflection on the breath.", ...fields };
}

export function newComment(post: Pick<Post, "id">, fields: Fields = {}): Fields {
  return { id: randomUUID(), postId: post.id, body: "Sadhu!", ...fields };
}

function created<Created>({ status, body }: Reply): Created {
  if (status !== 201) throw new Error(`Refused with ${status}: ${JSON.stringify(body)}`);
  return body as Created;
}

export async function writePost(author: Client, fields: Fields = {}): Promise<Post> {
  return created(await author.post("/posts", newPost(fields)));
}

export function writePosts(author: Client, count: number): Promise<Post[]> {
  return Promise.all(Array.from({ length: count }, () => writePost(author)));
}

export function editPost(author: Client, post: Post, changes: Fields): Promise<Reply> {
  return author.patch(`/posts/${post.id}`, changes);
}

export async function openPost(reader: Client, post: Post): Promise<Post> {
  return (await reader.get(`/posts/${post.id}`)).body;
}

export async function writeComment(author: Client, post: Post, body = "Sadhu!"): Promise<Comment> {
  return created(await author.post("/comments", newComment(post, { body })));
}

export async function writeReply(author: Client, to: Comment, body = "Thanks."): Promise<Comment> {
  const reply = newComment({ id: to.postId }, { parentId: to.id, body });
  return created(await author.post("/comments", reply));
}

export function targetOf(item: Item): Target {
  return { targetType: "postId" in item ? "comment" : "post", targetId: item.id };
}

export function report(reporter: Client, item: Item, fields: Fields = {}): Promise<Reply> {
  return reporter.post("/reports", { ...targetOf(item), reason: "spam", ...fields });
}

export function decide(
  moderator: Client,
  action: ModerationAction,
  item: Item,
  reason?: string,
): Promise<Reply> {
  const { editedAt } = item;
  return moderator.post("/moderation/actions", { ...targetOf(item), action, editedAt, reason });
}

export function react(member: Client, post: Post, type: string | null): Promise<Reply> {
  const path = `/reactions/${post.id}`;
  return type ? member.put(path, { type }) : member.delete(path);
}

/** Everything in a list, following its cursors from `cursor` to the end. */
export async function everyItem(reader: Client, path: string, cursor = ""): Promise<Reply["body"]> {
  const { body } = await reader.get(`${path}${path.includes("?") ? "&" : "?"}cursor=${cursor}`);
  const rest = body.nextCursor ? await everyItem(reader, path, body.nextCursor) : [];
  return [...body.items, ...rest];
}

export async function idsAt(reader: Client, path: string): Promise<string[]> {
  const items: { id: string }[] = await everyItem(reader, path);
  return items.map((item) => item.id);
}

export function threads(reader: Client, post: Post): Promise<Thread[]> {
  return everyItem(reader, `/comments?postId=${post.id}&limit=2`);
}

export async function commentCount(reader: Client, post: Post): Promise<number> {
  return (await openPost(reader, post)).commentCount;
}

export async function inboxKinds(reader: Client): Promise<string[]> {
  const entries: InboxEntry[] = await everyItem(reader, "/inbox?allDecisions=true&limit=2");
  return entries.map((entry) => entry.kind);
}

export async function unread(reader: Client): Promise<number> {
  return (await reader.get("/inbox/unread")).body.count;
}
