import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "../common/Icon";

const ICONS: Record<string, IconName> = {
  streak_3: "sprout",
  streak_7: "leaf",
  streak_30: "spa",
  streak_100: "tree",
  streak_365: "dharmachakra",
  minutes_60: "water",
  minutes_600: "waves",
  minutes_3000: "weather-sunset",
  talks_10: "ear-hearing",
  talks_50: "book-open-page-variant",
};

interface MilestoneEmblemProps {
  code: string;
  isEarned: boolean;
  size?: number;
}

export function MilestoneEmblem({ code, isEarned, size = 54 }: MilestoneEmblemProps): ReactNode {
  return (
    <View
      className={`items-center justify-center rounded-full ${isEarned ? "bg-selected" : "bg-control"}`}
      style={{ width: size, height: size }}
    >
      <Icon
        name={(isEarned && ICONS[code]) || "lock-outline"}
        size={size / 2}
        tone={isEarned ? "accentText" : "idle"}
      />
    </View>
  );
}
