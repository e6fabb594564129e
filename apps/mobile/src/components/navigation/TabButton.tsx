import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { TabName } from "../../navigation/routes";
import { Icon, type IconName } from "../common/Icon";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

const ICONS: Record<TabName, IconName> = {
  Home: "home-variant",
  Library: "headphones",
  Meditate: "meditation",
  Community: "account-group",
  Me: "account-circle",
};

interface TabButtonProps {
  tab: TabName;
  isSelected: boolean;
  hasNews?: boolean;
  onPress(): void;
}

export function TabButton({ tab, isSelected, hasNews, onPress }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const label = t(`tabs.${tab}`);
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={hasNews ? t("tabs.withNews", { tab: label }) : label}
      onPress={onPress}
      className="min-h-button min-w-target shrink grow items-center justify-center pb-1 pt-2"
    >
      <View>
        <Icon name={ICONS[tab]} size={28} tone={isSelected ? "accentIcon" : "idle"} />
        {hasNews && (
          <View className="absolute -right-1.5 top-0 h-3 w-3 rounded-full border-2 border-card bg-danger" />
        )}
      </View>
      {/* Five labels share one line, so they cannot grow as far as other text does. */}
      <Text
        variant="caption"
        strong={isSelected}
        tone={isSelected ? "ink" : "muted"}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </Text>
    </Touchable>
  );
}
