import { z } from "zod";
import type { StoredValue } from "../../stores/storage/storedValue";
import type { Foundation } from "../foundation";
import { Inbox } from "../inbox/inbox";
import { createModeration, type Moderation } from "../moderation/moderation";
import { Comments } from "./comments";
import { CommunityCache } from "./communityCache";
import { Posts } from "./posts";
import { Reactions } from "./reactions";

export interface Community {
  posts: Posts;
  comments: Comments;
  reactions: Reactions;
  inbox: Inbox;
  moderation: Moderation;
  cache: CommunityCache;
  hasAcceptedGuidelines: StoredValue<boolean>;
}

export function createCommunity(foundation: Foundation): Community {
  const { ownerStorage, queryClient } = foundation;
  const cache = new CommunityCache(queryClient);
  return {
    posts: new Posts(foundation, cache),
    comments: new Comments(foundation, cache),
    reactions: new Reactions(foundation, cache),
    inbox: new Inbox(foundation, cache),
    moderation: createModeration(foundation, cache),
    cache,
    hasAcceptedGuidelines: ownerStorage.value("hasAcceptedGuidelines", z.boolean(), false),
  };
}
