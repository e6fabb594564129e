import type { ReactionType } from "@savana/core";
import type { IconName } from "../common/Icon";

export const REACTION_ICONS: Record<ReactionType, IconName> = {
  sadhu: "hands-pray",
  grateful: "heart",
  inspired: "white-balance-sunny",
};
