import { type ContentSummary, inLanguage, isAudioKind } from "@savana/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useOpenItem } from "../../hooks/library/useOpenItem";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useLanguage } from "../../hooks/useLanguage";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { DownloadBadge } from "../downloads/DownloadBadge";
import { ReadingFacts } from "../reader/ReadingFacts";
import { Cover } from "./Cover";
import { PlayItemButton } from "./PlayItemButton";
import { TalkFacts } from "./TalkFacts";

interface ItemRowProps {
  item: ContentSummary;
  /** In place of opening the item's page. */
  onPress?(): void;
  /** In place of all that is under the title. */
  details?: ReactNode;
  /** In place of the downloaded mark. */
  badge?: ReactNode;
  /** In place of the play button. */
  trailing?: ReactNode;
}

function ItemDetails({ item, badge }: Pick<ItemRowProps, "item" | "badge">): ReactNode {
  const language = useLanguage();
  return (
    <>
      {item.speaker !== "" && (
        <Text variant="secondary" tone="muted" numberOfLines={2}>
          {inLanguage(item, "speaker", language)}
        </Text>
      )}
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        {isAudioKind(item.kind) ? <TalkFacts item={item} /> : <ReadingFacts item={item} />}
        {badge ?? <DownloadBadge item={item} />}
      </View>
    </>
  );
}

export function ItemRow({ item, onPress, details, badge, trailing }: ItemRowProps): ReactNode {
  const language = useLanguage();
  const openItem = useOpenItem();
  const isTextLarge = useIsTextLarge();
  return (
    <View className="flex-row items-center gap-2 px-gutter py-2">
      <Touchable
        onPress={onPress ?? (() => openItem(item))}
        className="flex-1 flex-row items-center gap-3.5"
      >
        {!isTextLarge && <Cover item={item} className="h-20 w-20 rounded-thumbnail" />}
        <View className="flex-1 gap-0.5">
          <Text strong numberOfLines={3}>
            {inLanguage(item, "title", language)}
          </Text>
          {details ?? <ItemDetails item={item} badge={badge} />}
        </View>
      </Touchable>
      {trailing === undefined ? isAudioKind(item.kind) && <PlayItemButton item={item} /> : trailing}
    </View>
  );
}
