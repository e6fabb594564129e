import { type ContentSummary, inLanguage, SKIP_SEC } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CARD_SHADOW } from "../../constants/colors";
import { useOpenItem } from "../../hooks/library/useOpenItem";
import { useNextTalkOffer, useTalkStatus } from "../../hooks/player/usePlayer";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useLanguage } from "../../hooks/useLanguage";
import { useServices } from "../../hooks/useServices";
import type { NextTalkSource } from "../../services/playback/nextTalk";
import { isSounding } from "../../services/playback/playerState";
import { CompactView } from "../common/CompactView";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { Cover } from "../library/Cover";
import { TalkProgressBar, TalkStatus } from "./TalkStatus";

interface MiniPlayerProps {
  item: ContentSummary;
  /** Set when the talk is not the current one, but offered after it. */
  source?: NextTalkSource;
}

function MiniPlayerBar({ item, source }: MiniPlayerProps): ReactNode {
  const { t } = useTranslation();
  const { player } = useServices().playback;
  const openItem = useOpenItem();
  const isTextLarge = useIsTextLarge();
  const title = inLanguage(item, "title", useLanguage());
  const status = useTalkStatus(item.id);
  const action = isSounding(status) ? "pause" : "play";

  return (
    <CompactView
      className="mx-2 mb-1.5 overflow-hidden rounded-control bg-faint"
      style={CARD_SHADOW}
    >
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
            {source ? (
              <Text variant="caption" tone="accentText" numberOfLines={1}>
                {t(`player.next.${source}`)}
              </Text>
            ) : (
              <TalkStatus item={item} />
            )}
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
            onPress={() => player.putAway()}
          />
        )}
        <IconButton
          icon={action}
          iconSize={32}
          label={t(`player.${action}`)}
          onPress={() => player.toggle(item)}
        />
      </View>
      <TalkProgressBar item={item} />
    </CompactView>
  );
}

/** Once the current talk is over, the talk that comes next takes its place, so Play carries on. */
export function MiniPlayer({ item }: { item: ContentSummary }): ReactNode {
  const next = useNextTalkOffer();
  return <MiniPlayerBar item={next?.item ?? item} source={next?.source} />;
}
