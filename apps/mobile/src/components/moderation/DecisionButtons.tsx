import type { ModerationAction, ModerationItem } from "@savana/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useCanRespond } from "../../hooks/community/useCanRespond";
import { useDecisionActions } from "../../hooks/moderation/useDecisionActions";
import { useServices } from "../../hooks/useServices";
import { Button, type ButtonProps } from "../common/Button";

const VARIANTS: Record<ModerationAction, ButtonProps["variant"]> = {
  approve: "primary",
  restore: "soft",
  hide: "neutral",
  remove: "neutral",
};

export function DecisionButtons({ item }: { item: ModerationItem }): ReactNode {
  const { decisions } = useServices().community.moderation;
  const underWay = useStore(decisions.underWay, (actions) => actions[item.targetId]);
  const canAct = useCanRespond();
  const offered = useDecisionActions(item);
  return (
    <View className="flex-row flex-wrap gap-2">
      {offered.map(({ action, label, onPress }) => (
        <Button
          key={action}
          label={label}
          variant={VARIANTS[action]}
          size="small"
          isBusy={action === underWay}
          disabled={!canAct || (underWay !== undefined && action !== underWay)}
          onPress={onPress}
          className="max-w-full grow"
        />
      ))}
    </View>
  );
}
