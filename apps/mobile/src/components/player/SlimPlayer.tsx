import { useNavigation } from "@react-navigation/native";
import { type ContentSummary, inLanguage } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useLanguage } from "../../hooks/useLanguage";
import { CompactView } from "../common/CompactView";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { PlayItemButton } from "../library/PlayItemButton";
import { TalkProgressBar, TalkStatus } from "./TalkStatus";

/** Keeps Pause in view once the Player's controls have scrolled away. */
export function SlimPlayer({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <CompactView className="absolute w-full bg-card" style={{ paddingTop: insets.top }}>
      <View className="flex-row items-center gap-2 px-3 py-1">
        <IconButton
          icon="chevron-down"
          iconSize={30}
          label={t("player.close")}
          onPress={() => navigation.goBack()}
        />
        <View className="flex-1">
          <Text variant="secondary" strong numberOfLines={1}>
            {inLanguage(item, "title", language)}
          </Text>
          <TalkStatus item={item} />
        </View>
        <PlayItemButton item={item} variant="primary" />
      </View>
      <TalkProgressBar item={item} />
    </CompactView>
  );
}
