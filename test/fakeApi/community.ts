// Only enough to hold posts. The community's rules are tested against the real server, and a phone
// test gives any other reply that it needs, made with the builders in apps/mobile/test/community.
import {
  newPostSchema,
  type Post,
  postChangesSchema,
  postContentAfter,
  postSchema,
  postsQuerySchema,
  type Profile,
  type ReactionType,
  setReactionSchema,
  withReaction,
} from "@savana/core";
import { toPage } from "./paging";
import { type FakeArea, parse, refuse, route } from "./routing";
import type { FakeState } from "./state";

interface CommunityHelpers {
  /** A visible post, unless `fields` say otherwise. An id in use replaces that post. */
  addPost(author: Profile, fields?: Partial<Post>): Post;
}

export function communityArea(state: FakeState): FakeArea<CommunityHelpers> {
  const posts = new Map<string, Post>();
  const reactions = new Map<string, ReactionType | null>();

  function addPost(author: Profile, fields: Partial<Post> = {}): Post {
    const post = postSchema.parse({
      id: state.newId(),
      author: { ...author, isMonastery: author.role === "editor" },
      ...postContentAfter({ body: "A reflection on the breath." }),
      linkedItem: state.items.get(fields.linkedItemId ?? "") ?? null,
      status: "visible",
      createdAt: state.now(),
      editedAt: null,
      publishedAt: state.now(),
      reactions: { sadhu: 0, grateful: 0, inspired: 0 },
      myReaction: null,
      commentCount: 0,
      ...fields,
    });
    posts.set(post.id, post);
    return post;
  }

  function open(id: string, reader: Profile | undefined): Post {
    const post = posts.get(id) ?? refuse(404, "not_found");
    return withReaction(post, reactions.get(`${reader?.id} ${id}`) ?? null);
  }

  function react(id: string, member: Profile, type: ReactionType | null): Post {
    reactions.set(`${member.id} ${id}`, type);
    return open(id, member);
  }

  return {
    routes: [
      route("GET /posts", "guest", ({ query, caller }) => {
        const newestFirst = [...posts.keys()].reverse().map((id) => open(id, caller));
        return toPage(newestFirst, parse(postsQuerySchema, query));
      }),
      route("GET /posts/:id", "guest", ({ id, caller }) => open(id, caller)),
      route("POST /posts", "listener", ({ body, caller }) => {
        const { id, ...form } = parse(newPostSchema, body);
        return posts.get(id) ?? addPost(caller, { id, ...postContentAfter(form) });
      }),
      route("PATCH /posts/:id", "listener", ({ id, body, caller }) => {
        const before = open(id, undefined);
        const content = postContentAfter(parse(postChangesSchema, body), before);
        return addPost(caller, { ...before, ...content, editedAt: state.now() });
      }),
      route("PUT /reactions/:id", "listener", ({ id, body, caller }) =>
        react(id, caller, parse(setReactionSchema, body).type),
      ),
      route("DELETE /reactions/:id", "listener", ({ id, caller }) => react(id, caller, null)),
      route("POST /reports", "listener", () => undefined),
      route("GET /moderation/queue", "moderator", () => ({ items: [], nextCursor: null })),
    ],
    helpers: { addPost },
  };
}
