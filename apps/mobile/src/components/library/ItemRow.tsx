import { type ContentSummary, formatDate, inLanguage, isAudioKind, listedAt } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useOpenItem } from "../../hooks/library/useOpenItem";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useLanguage } from "../../hooks/useLanguage";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { DownloadBadge } from "../downloads/DownloadBadge";
import { ItemFacts } from "./ItemFacts";
import { ItemMenuButton } from "./ItemMenu";
import { PlayItemButton } from "./PlayItemButton";
import { hasDateTile, RowPicture } from "./RowPicture";

export interface ItemRowProps {
  item: ContentSummary;
  /** In place of opening the item's page. */
  onPress?(): void;
  /** Before the picture, such as a handle to drag. */
  leading?: ReactNode;
  /** Its number on its series' page, in place of the picture and the byline. */
  number?: number;
  /** Which name stands before the part number. */
  byline?: "speaker" | "seriesTitle";
  /** In place of all that is under the title. */
  details?: ReactNode;
  /** In place of the downloaded mark. */
  badge?: ReactNode;
  /** In place of the menu and the play button. */
  trailing?: ReactNode;
}

function Details({ item, number, byline = "speaker", badge }: ItemRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isTileShown = !useIsTextLarge() && hasDateTile(item);
  const part = item.seriesPosition && t("library.part", { number: item.seriesPosition });
  const names = [inLanguage(item, byline, language), part].filter(Boolean);
  return (
    <>
      {number === undefined && names.length > 0 && (
        <Text variant="secondary" tone="muted" numberOfLines={2}>
          {names.join(" · ")}
        </Text>
      )}
      <View className="flex-row items-center gap-x-1.5">
        <ItemFacts
          item={item}
          date={formatDate(listedAt(item), language, isTileShown ? "year" : "shortDate")}
        />
        {badge ?? <DownloadBadge item={item} />}
      </View>
    </>
  );
}

/** The row of every list of talks and texts. */
export function ItemRow(props: ItemRowProps): ReactNode {
  const { item, onPress, leading, number, details, trailing } = props;
  const language = useLanguage();
  const openItem = useOpenItem();
  const isTextLarge = useIsTextLarge();
  const buttons = (
    <>
      <ItemMenuButton item={item} />
      {isAudioKind(item.kind) && <PlayItemButton item={item} />}
    </>
  );
  return (
    <View className="flex-row items-center pl-gutter pr-3">
      {leading}
      <Touchable
        onPress={onPress ?? (() => openItem(item))}
        className="flex-1 flex-row items-center gap-3 py-1.5"
      >
        {number === undefined ? (
          !isTextLarge && <RowPicture item={item} />
        ) : (
          <Text strong tone="accentText" className="min-w-5 text-center">
            {String(number)}
          </Text>
        )}
        <View className="flex-1">
          <Text strong numberOfLines={3}>
            {inLanguage(item, "title", language)}
          </Text>
          {details ?? <Details {...props} />}
        </View>
      </Touchable>
      {trailing === undefined ? buttons : trailing}
    </View>
  );
}
