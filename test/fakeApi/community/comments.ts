import {
  type Comment,
  COMMENT_PLACEHOLDER,
  commentFormSchema,
  commentsQuerySchema,
  type NewComment,
  newCommentSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
  postContentAfter,
  type Profile,
  REPLIES_EACH_SIDE,
  REPLIES_WITH_THREAD,
  type Thread,
  whoHearsOfComment,
} from "@savana/core";
import { parse, refuse, type Route, route } from "../routing";
import { type Item, listPage, type Reader, type Store } from "./store";

export function viewComment(store: Store, comment: Item, reader: Reader): Comment {
  const { id, body, status, createdAt, editedAt, post = comment, parent, answered } = comment;
  return {
    id,
    postId: post.id,
    parentId: parent?.id ?? null,
    body,
    status,
    createdAt,
    editedAt,
    author: store.author(comment.authorId),
    replyTo: answered && store.isShown(answered, reader) ? store.author(answered.authorId) : null,
  };
}

export function createComment(store: Store, form: NewComment, author: Profile): Item {
  const post = store.openVisible("post", form.postId, author);
  const answered = form.parentId ? store.openVisible("comment", form.parentId, author) : undefined;
  if (answered && answered.post !== post)
    refuse(422, "invalid_input", { fields: { parentId: "invalid" } });

  const comment = store.add({
    type: "comment",
    id: form.id,
    authorId: author.id,
    status: "visible",
    ...postContentAfter({ body: form.body }),
    post,
    answered,
    parent: answered?.parent ?? answered,
  });
  for (const notice of whoHearsOfComment(author.id, post.authorId, answered?.authorId)) {
    store.notify(notice, post, comment);
  }
  return comment;
}

function repliesTo(store: Store, start: Item): Item[] {
  return store.items.filter((item) => item.parent === start);
}

function countReplies(store: Store, start: Item, reader: Reader): number {
  return repliesTo(store, start).filter((reply) => store.isCounted(reply, reader)).length;
}

function replyPage(store: Store, start: Item, range: PageQuery, reader: Reader): Page<Comment> {
  const isListed = (reply: Item): boolean => store.isShown(reply, reader);
  return listPage(repliesTo(store, start), range, isListed, (reply) =>
    viewComment(store, reply, reader),
  );
}

function viewThread(store: Store, start: Item, range: PageQuery, reader: Reader): Thread {
  const { items, nextCursor } = replyPage(store, start, range, reader);
  return {
    ...viewComment(store, start, reader),
    ...(store.isShown(start, reader) ? {} : COMMENT_PLACEHOLDER),
    replies: items,
    replyCount: countReplies(store, start, reader),
    repliesCursor: nextCursor,
    hasEarlierReplies: range.cursor !== undefined,
  };
}

function threadAround(store: Store, comment: Item, reader: Reader): Thread {
  const start = comment.parent ?? comment;
  const shown = repliesTo(store, start).filter((reply) => store.isShown(reply, reader));
  const cursor = shown[shown.indexOf(comment) - REPLIES_EACH_SIDE - 1]?.id;
  return viewThread(store, start, { cursor, limit: 2 * REPLIES_EACH_SIDE + 1 }, reader);
}

export function commentRoutes(store: Store): Route[] {
  return [
    route("GET /comments", "guest", ({ caller, ...call }) => {
      const query = parse(commentsQuerySchema, call.query);
      const post = store.openPost(query.postId, caller);
      return listPage(
        store.items.filter((item) => item.post === post && !item.parent),
        query,
        (start) => store.isShown(start, caller) || countReplies(store, start, caller) > 0,
        (start) => viewThread(store, start, { limit: REPLIES_WITH_THREAD }, caller),
      );
    }),
    route("GET /comments/:id", "guest", ({ id, caller }) => {
      const comment = store.open("comment", id, caller);
      if (!store.isShown(comment, caller)) refuse(404, "not_found");
      if (comment.post) store.openPost(comment.post.id, caller);
      return threadAround(store, comment, caller);
    }),
    route("GET /comments/:id/replies", "guest", ({ id, query, caller }) => {
      const start = store.find("comment", id);
      if (!start?.post || start.parent) refuse(404, "not_found");
      store.openPost(start.post.id, caller);
      return replyPage(store, start, parse(pageQuerySchema, query), caller);
    }),
    route(
      "POST /comments",
      "listener",
      ({ body, caller }) => {
        const form = parse(newCommentSchema, body);
        store.requireNotSuspended(caller);
        const comment =
          store.repeated("comment", form.id, caller) ?? createComment(store, form, caller);
        return viewComment(store, comment, caller);
      },
      201,
    ),
    route("PATCH /comments/:id", "listener", ({ id, caller, ...call }) => {
      const { body } = parse(commentFormSchema, call.body);
      store.requireNotSuspended(caller);
      const comment = store.openOwn("comment", id, caller);
      if (body !== comment.body) store.edit(comment, { body });
      return viewComment(store, comment, caller);
    }),
    route("DELETE /comments/:id", "listener", ({ id, caller }) =>
      store.setStatus(store.openOwn("comment", id, caller), "deleted"),
    ),
  ];
}
