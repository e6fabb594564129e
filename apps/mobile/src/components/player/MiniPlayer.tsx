import { type ContentSummary, inLanguage, SKIP_SEC, toMinutes } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CARD_SHADOW } from "../../constants/colors";
import { useOpenItem } from "../../hooks/library/useOpenItem";
import { usePosition, useTalkStatus } from "../../hooks/player/usePlayer";
import { useTalkProgress } from "../../hooks/player/useTalkProgress";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import { isSounding } from "../../services/playback/player";
import { IconButton } from "../common/IconButton";
import { ProgressBar } from "../common/ProgressBar";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { Cover } from "../library/Cover";

function MiniPlayerProgress({ item }: { item: ContentSummary }): ReactNode {
  return <ProgressBar fraction={usePosition(item) / (item.durationSec || 1)} />;
}

function useStatusWords(item: ContentSummary): string {
  const { t } = useTranslation();
  const status = useTalkStatus(item.id);
  const { secondsLeft } = useTalkProgress(item);
  if (status === "failed") return t("player.cannotPlay");
  if (status === "buffering") return t("player.buffering");
  if (secondsLeft <= 0) return t("library.completed");
  return t("common.minutesLeft", { count: toMinutes(secondsLeft) });
}

function MiniPlayerStatus({ item }: { item: ContentSummary }): ReactNode {
  const hasFailed = useTalkStatus(item.id) === "failed";
  return (
    <Text variant="caption" tone={hasFailed ? "danger" : "muted"} numberOfLines={1}>
      {useStatusWords(item)}
    </Text>
  );
}

export function MiniPlayer({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const { playback } = useServices();
  const { player } = playback;
  const openItem = useOpenItem();
  const isTextLarge = useIsTextLarge();
  const title = inLanguage(item, "title", useLanguage());
  const status = useTalkStatus(item.id);
  const action = isSounding(status) ? "pause" : "play";

  return (
    <View className="mx-2 mb-1.5 overflow-hidden rounded-control bg-faint" style={CARD_SHADOW}>
      <View className="flex-row items-center pr-1">
        <Touchable
          aria-label={t("player.open", { title })}
          accessibilityHint={status === "failed" ? t("player.cannotPlay") : undefined}
          onPress={() => openItem(item)}
          className="flex-1 flex-row items-center gap-3 p-2.5"
        >
          {!isTextLarge && <Cover item={item} className="h-11 w-11 rounded-thumbnail" />}
          <View className="flex-1">
            <Text variant="secondary" strong numberOfLines={1}>
              {title}
            </Text>
            <MiniPlayerStatus item={item} />
          </View>
        </Touchable>
        {isSounding(status) ? (
          <IconButton
            icon="rewind-15"
            label={t("player.skipBack")}
            onPress={() => player.skip(item, -SKIP_SEC)}
          />
        ) : (
          <IconButton
            icon="close"
            iconSize={22}
            tone="muted"
            label={t("player.putAway")}
            onPress={() => playback.putAway()}
          />
        )}
        <IconButton
          icon={action}
          iconSize={32}
          label={t(`player.${action}`)}
          onPress={() => player.toggle(item)}
        />
      </View>
      <MiniPlayerProgress item={item} />
    </View>
  );
}
