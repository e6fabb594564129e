import { type ContentSummary, inLanguage, isAudioKind } from "@savana/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useLanguage } from "../../hooks/useLanguage";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { DownloadBadge } from "../downloads/DownloadBadge";
import { Cover } from "../library/Cover";
import { TalkFacts } from "../library/TalkFacts";

interface TalkRowProps {
  item: ContentSummary;
  /** Its place in a series, shown in place of its picture. */
  number?: number;
  onPress(): void;
  /** The buttons on the right. */
  children: ReactNode;
}

/** Slimmer than the Library's row, to leave room for two buttons. */
export function TalkRow({ item, number, onPress, children }: TalkRowProps): ReactNode {
  const language = useLanguage();
  const isTextLarge = useIsTextLarge();
  return (
    <View className="flex-row items-center pl-gutter pr-2">
      <Touchable
        onPress={() => onPress()}
        className="flex-1 flex-row items-center gap-3 py-2.5 pr-2"
      >
        {number === undefined ? (
          !isTextLarge && <Cover item={item} className="h-14 w-14 rounded-thumbnail" />
        ) : (
          <Text strong tone="accentText" className="min-w-5 text-center">
            {String(number)}
          </Text>
        )}
        <View className="flex-1">
          <Text strong numberOfLines={3}>
            {inLanguage(item, "title", language)}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            {isAudioKind(item.kind) && <TalkFacts item={item} />}
            <DownloadBadge item={item} />
          </View>
        </View>
      </Touchable>
      {children}
    </View>
  );
}
