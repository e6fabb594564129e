import {
  type ContentSummary,
  contentSummarySchema,
  type DiscussionStatus,
  HIGHEST_COUNT,
  isHeldForReview,
  linkProblem,
  type NewPost,
  newPostSchema,
  type Page,
  type Post,
  type PostChanges,
  postChangesSchema,
  type PostContent,
  postContentAfter,
  postCountQuerySchema,
  type PostsQuery,
  postsQuerySchema,
  type Profile,
  statusAfter,
} from "@savana/core";
import { parse, refuse, type Route, route } from "../routing";
import { reactionState } from "./reactions";
import { type Item, listPage, newestFirst, type Reader, type Store } from "./store";

function linkedItemOf(store: Store, { linkedItemId }: PostContent): ContentSummary | undefined {
  const item = store.state.items.get(linkedItemId ?? "");
  return item?.status === "published" ? contentSummarySchema.parse(item) : undefined;
}

export function viewPost(store: Store, post: Item, reader: Reader): Post {
  const { id, title, body, status, createdAt, editedAt, publishedAt } = post;
  const linkedItem = linkedItemOf(store, post) ?? null;
  const comments = store.items.filter(
    (item) => item.post === post && store.isCounted(item, reader),
  );
  return {
    id,
    title,
    body,
    status,
    createdAt,
    editedAt,
    publishedAt,
    linkedItem,
    author: store.author(post.authorId),
    linkedItemId: linkedItem && post.linkedItemId,
    linkedPositionSec: linkedItem && post.linkedPositionSec,
    ...reactionState(store, post, reader),
    commentCount: comments.length,
  };
}

function isHeld(store: Store, author: Profile): boolean {
  const approved = store.items.filter((item) => item.authorId === author.id && item.wasApproved);
  return isHeldForReview(author.role, approved.length);
}

function checkLink(store: Store, content: PostContent): void {
  const field = linkProblem(content, linkedItemOf(store, content));
  if (field) refuse(422, "invalid_input", { fields: { [field]: "invalid" } });
}

export function createPost(
  store: Store,
  { id, ...form }: NewPost,
  author: Profile,
  status: DiscussionStatus,
): Item {
  const content = postContentAfter(form);
  checkLink(store, content);
  return store.add({ type: "post", id, authorId: author.id, status, ...content });
}

function editPost(store: Store, post: Item, changes: PostChanges, author: Profile): void {
  const after = postContentAfter(changes, post);
  const fields = Object.keys(after) as (keyof PostContent)[];
  const changed = fields.filter((field) => after[field] !== post[field]);
  if (changed.length === 0) return;

  if (changed.some((field) => field.startsWith("linked"))) checkLink(store, after);
  store.edit(post, after);
  const status = statusAfter("edit_while_held", post.status);
  if (status && isHeld(store, author)) store.setStatus(post, status, true);
}

function feed(store: Store, query: PostsQuery, reader: Reader): Page<Post> {
  const { mine, linkedItemId } = query;
  if (mine && !reader) refuse(401, "unauthorized");
  const momentOf = (post: Item): string => (mine ? post.createdAt : (post.publishedAt ?? ""));
  const posts = newestFirst(store.items)
    .filter((item) => item.type === "post" && (!linkedItemId || item.linkedItemId === linkedItemId))
    .sort((first, second) => momentOf(second).localeCompare(momentOf(first)));
  const isListed = (post: Item): boolean =>
    mine
      ? post.authorId === reader?.id && store.isShown(post, reader)
      : store.isCounted(post, reader);
  return listPage(posts, query, isListed, (post) => viewPost(store, post, reader));
}

export function postRoutes(store: Store): Route[] {
  return [
    route("GET /posts", "guest", ({ query, caller }) =>
      feed(store, parse(postsQuerySchema, query), caller),
    ),
    route("GET /posts/count", "guest", ({ query, caller }) => {
      const linked = { ...parse(postCountQuerySchema, query), limit: HIGHEST_COUNT };
      return { count: feed(store, linked, caller).items.length };
    }),
    route("GET /posts/:id", "guest", ({ id, caller }) =>
      viewPost(store, store.openPost(id, caller), caller),
    ),
    route(
      "POST /posts",
      "listener",
      ({ body, caller }) => {
        const form = parse(newPostSchema, body);
        store.requireNotSuspended(caller);
        const status = isHeld(store, caller) ? "pending" : "visible";
        const post =
          store.repeated("post", form.id, caller) ?? createPost(store, form, caller, status);
        return viewPost(store, post, caller);
      },
      201,
    ),
    route("PATCH /posts/:id", "listener", ({ id, body, caller }) => {
      const changes = parse(postChangesSchema, body);
      store.requireNotSuspended(caller);
      const post = store.openOwn("post", id, caller);
      editPost(store, post, changes, caller);
      return viewPost(store, post, caller);
    }),
    route("DELETE /posts/:id", "listener", ({ id, caller }) => {
      const post = store.openOwn("post", id, caller);
      const comments = store.items.filter((item) => item.post === post);
      for (const item of [post, ...comments]) store.setStatus(item, "deleted");
    }),
  ];
}
