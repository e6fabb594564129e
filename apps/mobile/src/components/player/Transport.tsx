import { type ContentSummary, SKIP_SEC } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";
import { colors } from "../../constants/colors";
import { useTalkStatus } from "../../hooks/player/usePlayer";
import { useServices } from "../../hooks/useServices";
import { isSounding } from "../../services/playback/player";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Touchable } from "../common/Touchable";
import { SpeedButton } from "./SpeedButton";

export function Transport({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const { player } = useServices().playback;
  const status = useTalkStatus(item.id);
  const action = isSounding(status) ? "pause" : "play";
  return (
    <View className="flex-row items-center justify-between">
      <SpeedButton item={item} />
      <IconButton
        icon="rewind-15"
        iconSize={38}
        label={t("player.skipBack")}
        onPress={() => player.skip(item, -SKIP_SEC)}
      />
      <Touchable
        aria-label={t(`player.${action}`)}
        aria-busy={status === "buffering"}
        onPress={() => player.toggle(item)}
        className="h-[76px] w-[76px] items-center justify-center rounded-full bg-accent"
      >
        {status === "buffering" ? (
          <ActivityIndicator size="large" color={colors.onAccent} />
        ) : (
          <Icon name={action} size={44} tone="onAccent" />
        )}
      </Touchable>
      <IconButton
        icon="fast-forward-15"
        iconSize={38}
        label={t("player.skipForward")}
        onPress={() => player.skip(item, SKIP_SEC)}
      />
      <View className="w-target" />
    </View>
  );
}
