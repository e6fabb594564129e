import { localDay } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { quoteTypeface } from "../../constants/quoteTypeface";
import { widgetQuoteOn } from "../../device/widgets";
import { useLanguage } from "../../hooks/useLanguage";
import { useNow } from "../../hooks/useNow";
import { useServices } from "../../hooks/useServices";
import { useStoredValue } from "../../hooks/useStored";
import { playerWidgetContent, quoteWidgetContent } from "../../services/daily/widgetContent";
import { Icon, type IconName } from "../common/Icon";
import { Scene } from "../common/Scene";
import { Text } from "../common/Text";

const OTHER_APPS: IconName[] = ["phone", "message-text", "camera", "clock-outline"];

/** A corner of a phone's home screen, with a widget above a row of apps. */
function HomeScreenCorner({ children }: { children: ReactNode }): ReactNode {
  return (
    <View aria-hidden className="gap-3.5 rounded-t-card bg-night p-4">
      <View className="rounded-sheet bg-faint p-3.5">{children}</View>
      <View className="flex-row justify-around">
        {OTHER_APPS.map((icon) => (
          <View key={icon} className="rounded-control bg-onScene/15 p-2.5">
            <Icon name={icon} size={20} tone="onScene" />
          </View>
        ))}
      </View>
    </View>
  );
}

/** The quote widget as it would look on this phone today. */
export function QuoteWidgetPicture(): ReactNode {
  const { t } = useTranslation();
  const content = quoteWidgetContent(
    useStoredValue(useServices().quotes.upcoming),
    t,
    useLanguage(),
  );
  const { heading, text, source } = widgetQuoteOn(useNow(localDay), content);
  return (
    <HomeScreenCorner>
      <Text variant="secondary" strong tone="accentText">
        {heading}
      </Text>
      <Text variant="title" numberOfLines={4} style={quoteTypeface(text, 18)} className="my-1">
        {text}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {source}
      </Text>
    </HomeScreenCorner>
  );
}

/** The player widget with this phone's talk. The button shows even before there is one. */
export function PlayerWidgetPicture(): ReactNode {
  const { t } = useTranslation();
  const nowPlaying = useStore(useServices().playback.player.store);
  const { title, subtitle, scene, status } = playerWidgetContent(nowPlaying, t, useLanguage());
  return (
    <HomeScreenCorner>
      <View className="flex-row items-center gap-2.5">
        <Scene name={scene} className="h-12 w-12 rounded-control" />
        <View className="flex-1">
          <Text variant="secondary" strong numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
        <View className="rounded-full bg-accent p-2.5">
          <Icon name={status === "playing" ? "pause" : "play"} tone="onAccent" />
        </View>
      </View>
    </HomeScreenCorner>
  );
}
