import type {
  Comment,
  Decision,
  NewComment,
  NewPost,
  NewReport,
  Post,
  Profile,
  ReactionType,
} from "@savana/core";
import type { FakeArea } from "../routing";
import type { FakeState } from "../state";
import { commentRoutes, createComment, viewComment } from "./comments";
import { memberRoutes } from "./members";
import { decide, fileReport, moderationRoutes } from "./moderation";
import { createPost, postRoutes, viewPost } from "./posts";
import { reactionRoutes, setReaction } from "./reactions";
import { Store } from "./store";

type PostFields = NewPost & Pick<Post, "status" | "createdAt" | "editedAt" | "publishedAt">;

/** Each acts as the member given, with the usual effects on counts, inboxes and the queue. */
interface CommunityHelpers {
  /** A visible post that counts as approved, unless `fields` give another status. */
  addPost(author: Profile, fields?: Partial<PostFields>): Post;
  addComment(author: Profile, postId: string, fields?: Partial<NewComment>): Comment;
  addReaction(member: Profile, postId: string, type: ReactionType): void;
  addReport(reporter: Profile, report: NewReport): void;
  addDecision(moderator: Profile, decision: Decision): void;
}

export function communityArea(state: FakeState): FakeArea<CommunityHelpers> {
  const store = new Store(state);
  const parts = [postRoutes, commentRoutes, reactionRoutes, moderationRoutes, memberRoutes];
  return {
    routes: parts.flatMap((routesOf) => routesOf(store)),
    helpers: {
      addPost(author, fields = {}) {
        const {
          id = state.newId(),
          body = "A reflection on the breath.",
          status = "visible",
        } = fields;
        const post = createPost(store, { ...fields, id, body }, author, status);
        Object.assign(post, fields, { wasApproved: status === "visible" });
        return viewPost(store, post, author);
      },
      addComment(author, postId, fields = {}) {
        const comment = { id: state.newId(), postId, body: "Sadhu!", ...fields };
        return viewComment(store, createComment(store, comment, author), author);
      },
      addReaction: (member, postId, type) => void setReaction(store, postId, type, member),
      addReport: (reporter, report) => fileReport(store, report, reporter),
      addDecision: (moderator, decision) => void decide(store, decision, moderator),
    },
  };
}
