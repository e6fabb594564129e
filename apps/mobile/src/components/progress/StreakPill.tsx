import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useStreak } from "../../hooks/progress/useStreak";
import { CompactView } from "../common/CompactView";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

export function StreakPill(): ReactNode {
  const navigation = useNavigation();
  const { title } = useStreak();
  return (
    <Touchable
      onPress={() =>
        navigation.navigate("Tabs", { screen: "MeTab", params: { screen: "Me", pop: true } })
      }
      className="min-h-target max-w-full justify-center"
    >
      <CompactView className="flex-row items-center gap-1.5 rounded-full bg-surface py-2 pl-3 pr-4">
        <Icon name="candle" size={20} tone="accentIcon" />
        <Text variant="secondary" strong className="shrink">
          {title}
        </Text>
      </CompactView>
    </Touchable>
  );
}
