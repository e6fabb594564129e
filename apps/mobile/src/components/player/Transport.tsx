import { type ContentSummary, SKIP_SEC } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useTalkStatus } from "../../hooks/player/usePlayer";
import { useServices } from "../../hooks/useServices";
import { isSounding } from "../../services/playback/playerState";
import { Icon } from "../common/Icon";
import { IconButton } from "../common/IconButton";
import { Touchable } from "../common/Touchable";
import { SleepButton } from "./SleepButton";
import { SpeedButton } from "./SpeedButton";
import { TransportPill } from "./TransportPill";

export function Transport({ item }: { item: ContentSummary }): ReactNode {
  const { t } = useTranslation();
  const { player } = useServices().playback;
  const action = isSounding(useTalkStatus(item.id)) ? "pause" : "play";
  return (
    <View className="flex-row items-center justify-between pb-3.5 pt-2">
      <SpeedButton item={item} />
      <IconButton
        icon="rewind-15"
        iconSize={38}
        label={t("player.skipBack")}
        onPress={() => player.skip(item, -SKIP_SEC)}
      />
      <Touchable
        aria-label={t(`player.${action}`)}
        onPress={() => player.toggle(item)}
        className="h-[72px] w-[72px] items-center justify-center rounded-full bg-accent"
      >
        <Icon name={action} size={44} tone="onAccent" />
      </Touchable>
      <IconButton
        icon="fast-forward-15"
        iconSize={38}
        label={t("player.skipForward")}
        onPress={() => player.skip(item, SKIP_SEC)}
      />
      {/* A meditation ends in silence by itself, and is more often begun again than resumed. */}
      {item.kind === "meditation" ? (
        <TransportPill
          icon="restart"
          spokenLabel={t("player.fromStart")}
          onPress={() => player.play(item, 0)}
        />
      ) : (
        <SleepButton />
      )}
    </View>
  );
}
