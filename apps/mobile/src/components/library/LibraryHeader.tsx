import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { MOST_PROMPT_GROWTH } from "../../constants/typography";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

const SEARCH_BAR_HEIGHT = 56;

/** Shrunk, it has a smaller title, and a search button in place of the search bar. */
export function LibraryHeader({ isShrunk }: { isShrunk: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSearch = (): void => navigation.navigate("Search");
  const searchBarStyle = useAnimatedStyle(() => ({
    height: withTiming(isShrunk ? 0 : SEARCH_BAR_HEIGHT),
    overflow: "hidden",
  }));

  return (
    <>
      <View className="flex-row items-center pl-gutter pr-2 pt-2.5">
        <Text variant={isShrunk ? "heading" : "display"} role="heading" className="flex-1">
          {t("library.title")}
        </Text>
        {isShrunk && <IconButton icon="magnify" label={t("search.title")} onPress={openSearch} />}
        <IconButton
          icon="tray-arrow-down"
          label={t("downloads.title")}
          onPress={() => navigation.navigate("Downloads")}
        />
      </View>
      <Animated.View aria-hidden={isShrunk} style={searchBarStyle}>
        <Touchable
          aria-label={t("search.title")}
          onPress={openSearch}
          className="mx-gutter mt-1 h-target flex-row items-center gap-3 rounded-control bg-control px-3"
        >
          <Icon name="magnify" tone="muted" />
          <Text
            tone="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={MOST_PROMPT_GROWTH}
            className="flex-1"
          >
            {t("library.search")}
          </Text>
        </Touchable>
      </Animated.View>
    </>
  );
}
