import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { Card } from "../common/Card";
import { Icon, type IconName } from "../common/Icon";
import { Text } from "../common/Text";

export function WidgetSteps(): ReactNode {
  const { t } = useTranslation();
  const system = Platform.OS === "ios" ? "ios" : "android";
  const steps: [IconName, string][] = [
    ["gesture-tap-hold", t("widgets.hold")],
    ["widgets-outline", t(`widgets.${system}.open`)],
    ["magnify", t("widgets.find")],
    ["plus-box-outline", t(`widgets.${system}.place`)],
  ];

  return (
    <Card className="gap-4 p-4">
      <Text variant="title" role="heading">
        {t("widgets.howToAdd")}
      </Text>
      {steps.map(([icon, instruction], index) => (
        <View key={icon} accessible className="flex-row items-center gap-3.5">
          <View className="rounded-full bg-soft p-3">
            <Icon name={icon} tone="accentText" />
          </View>
          <View className="flex-1">
            <Text variant="caption" strong tone="accentText">
              {t("widgets.step", { number: index + 1 })}
            </Text>
            <Text>{instruction}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}
