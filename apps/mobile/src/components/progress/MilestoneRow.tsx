import type { ReactNode } from "react";
import { View } from "react-native";
import type { MilestoneStanding } from "../../hooks/progress/useMilestones";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";
import { MilestoneEmblem } from "./MilestoneEmblem";

export function MilestoneRow({ milestone }: { milestone: MilestoneStanding }): ReactNode {
  const { code, isEarned, name, status, fraction } = milestone;
  return (
    <View accessible className="flex-row items-center gap-3.5 px-4 py-2.5">
      <MilestoneEmblem code={code} isEarned={isEarned} />
      <View className="flex-1">
        <Text strong>{name}</Text>
        <Text variant="secondary" tone={isEarned ? "done" : "muted"}>
          {status}
        </Text>
        {!isEarned && <ProgressBar fraction={fraction} className="mt-1" />}
      </View>
    </View>
  );
}
