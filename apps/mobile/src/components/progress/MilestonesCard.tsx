import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { type MilestoneStanding, useMilestones } from "../../hooks/progress/useMilestones";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { MilestoneEmblem } from "./MilestoneEmblem";

const SHOWN = 4;

/** The latest that were reached, and then the nearest that have not been. */
function highlights(milestones: MilestoneStanding[]): MilestoneStanding[] {
  const locked = milestones
    .filter(({ isEarned }) => !isEarned)
    .sort((first, second) => second.fraction - first.fraction);
  const earned = milestones
    .filter(({ isEarned }) => isEarned)
    .sort((first, second) => first.earnedAtMs - second.earnedAtMs)
    .slice(locked.length > 0 ? 1 - SHOWN : -SHOWN);
  return [...earned, ...locked].slice(0, SHOWN);
}

export function MilestonesCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const milestones = highlights(useMilestones());
  return (
    <Card>
      <Touchable
        aria-label={t("common.seeAll", { title: t("milestones.title") })}
        onPress={() => navigation.navigate("Milestones")}
        className="gap-2.5 p-4"
      >
        <View className="flex-row items-center">
          <Text strong className="flex-1">
            {t("milestones.title")}
          </Text>
          <Icon name="chevron-right" size={26} tone="muted" />
        </View>
        <View className="flex-row">
          {milestones.map(({ code, isEarned, name }) => (
            <View key={code} className="flex-1 items-center gap-1">
              <MilestoneEmblem code={code} isEarned={isEarned} />
              <Text variant="caption" maxFontSizeMultiplier={1.2} className="text-center">
                {name}
              </Text>
            </View>
          ))}
        </View>
      </Touchable>
    </Card>
  );
}
