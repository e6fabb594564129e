import { type Post, REACTION_TYPES, type ReactionType } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useReactions } from "../../hooks/community/useReactions";
import { useCanRespond } from "../../hooks/community/useStanding";
import type { IconName } from "../common/Icon";
import { Pill } from "../common/Pill";

export const REACTION_ICONS: Record<ReactionType, IconName> = {
  sadhu: "hands-pray",
  grateful: "heart",
  inspired: "white-balance-sunny",
};

const LEAST_WIDTH_TO_NAME_SADHU = 360;

interface ReactionBarProps {
  post: Post;
  /** Names Sadhu at most, so that the three fit on a card. */
  isCompact?: boolean;
  /** Follows the reactions in their row. */
  children?: ReactNode;
}

export function ReactionBar({ post, isCompact, children }: ReactionBarProps): ReactNode {
  const { t } = useTranslation();
  const { reactions, myReaction, tap } = useReactions(post);
  const canReact = useCanRespond() && post.status === "visible";
  const namesSadhu = useWindowDimensions().width >= LEAST_WIDTH_TO_NAME_SADHU;
  if (post.publishedAt === null) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      {REACTION_TYPES.map((type) => {
        const label = `${t(`reactions.types.${type}`)} ${reactions[type]}`;
        const isNamed = !isCompact || (type === "sadhu" && namesSadhu);
        return (
          <Pill
            key={type}
            role="checkbox"
            icon={REACTION_ICONS[type]}
            label={isNamed ? label : String(reactions[type])}
            spokenLabel={label}
            isSelected={type === myReaction}
            isTight
            disabled={!canReact}
            // The counts must stay readable while the pills are off.
            className={canReact ? "" : "!opacity-70"}
            onPress={() => tap(type)}
          />
        );
      })}
      {children}
    </View>
  );
}
