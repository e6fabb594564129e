import { randomUUID } from "node:crypto";
import type { Comment, ModerationAction, Post, Target } from "@savana/core";
import type { Client, Reply } from "./client";

type Fields = Record<string, unknown>;
type Item = Post | Comment;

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

export function decide(moderator: Client, action: ModerationAction, item: Item): Promise<Reply> {
  const { editedAt } = item;
  return moderator.post("/moderation/actions", { ...targetOf(item), action, editedAt });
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
