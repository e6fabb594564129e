import type { QueryClient } from "@tanstack/react-query";
import type { i18n as I18n } from "i18next";
import { z } from "zod";
import type { Device } from "../../device/device";
import type { Overlays } from "../../stores/overlays";
import type { Owner } from "../../stores/owner";
import type { StoredValue } from "../../stores/storage/storedCollection";
import type { ApiClient } from "../api/apiClient";
import type { Clock } from "../clock";
import { Inbox } from "../inbox/inbox";
import { createModeration, type Moderation } from "../moderation/moderation";
import type { SavedQueries } from "../queries/savedQueries";
import { Comments } from "./comments";
import { CommunityCache } from "./communityCache";
import { Posts } from "./posts";
import { Reactions } from "./reactions";

interface Dependencies {
  api: ApiClient;
  clock: Clock;
  device: Pick<Device, "newId" | "tapLightly">;
  i18n: I18n;
  overlays: Overlays;
  owner: Owner;
  queryClient: QueryClient;
  savedQueries: SavedQueries;
}

export interface Community {
  posts: Posts;
  comments: Comments;
  reactions: Reactions;
  inbox: Inbox;
  moderation: Moderation;
  cache: CommunityCache;
  hasAcceptedGuidelines: StoredValue<boolean>;
}

export function createCommunity(deps: Dependencies): Community {
  const { owner, queryClient } = deps;
  const cache = new CommunityCache(queryClient);
  return {
    posts: new Posts(deps, cache),
    comments: new Comments(deps, cache),
    reactions: new Reactions(deps, cache),
    inbox: new Inbox(deps, cache),
    moderation: createModeration(deps, cache),
    cache,
    hasAcceptedGuidelines: owner.storage.value("hasAcceptedGuidelines", z.boolean(), false),
  };
}
