import type { ModerationItem } from "@savana/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { useCanRespond } from "../../hooks/community/useStanding";
import { useDecisionActions } from "../../hooks/moderation/useDecisionActions";
import { useServices } from "../../hooks/useServices";
import { Button } from "../common/Button";

/** A newcomer's post is usually fine, so its approval stands out. A report suggests no answer. */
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
          variant={action === "approve" && item.status === "pending" ? "primary" : "neutral"}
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
