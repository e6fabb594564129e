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
import { FavouriteMark } from "../favourites/FavouriteButton";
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

/** A long name is cut short, so that the part number stays on its line. */
function Byline({ name, part }: { name: string; part: number | null }): ReactNode {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  return (
    <View className={isTextLarge ? "flex-row flex-wrap" : "flex-row"}>
      <Text variant="secondary" tone="muted" numberOfLines={isTextLarge ? 2 : 1} className="shrink">
        {name}
      </Text>
      {part !== null && (
        <Text variant="secondary" tone="muted" className="shrink-0">
          {` · ${t("library.part", { number: part })}`}
        </Text>
      )}
    </View>
  );
}

/** The row of every list of talks and texts. */
export function ItemRow(props: ItemRowProps): ReactNode {
  const { item, onPress, leading, number, byline = "speaker", details, badge, trailing } = props;
  const language = useLanguage();
  const openItem = useOpenItem();
  const hasPicture = !useIsTextLarge() && number === undefined;
  const name = number === undefined ? inLanguage(item, byline, language) : "";
  const datePattern = hasPicture && hasDateTile(item) ? "year" : "shortDate";
  const isPlayable = isAudioKind(item.kind);
  // Two buttons fit beside the two lines under the title, which leaves the title the whole width.
  const isTitleWide = name !== "" && isPlayable && !details && trailing === undefined;

  return (
    <View className="flex-row items-center pl-gutter pr-3">
      {leading}
      <Touchable
        onPress={onPress ?? (() => openItem(item))}
        // Reversed, so that a screen reader says the title before the date on the tile.
        className="flex-1 flex-row-reverse items-center gap-3 pb-1 pt-2.5"
      >
        <View className="flex-1">
          <Text strong numberOfLines={3}>
            {inLanguage(item, "title", language)}
          </Text>
          {details ?? (
            <View className={isTitleWide ? "pr-[84px] pt-0.5" : ""}>
              {name !== "" && <Byline name={name} part={item.seriesPosition} />}
              <View className="flex-row flex-wrap items-center gap-x-1">
                <ItemFacts item={item} date={formatDate(listedAt(item), language, datePattern)} />
                <FavouriteMark itemId={item.id} />
                {badge ?? <DownloadBadge item={item} />}
              </View>
            </View>
          )}
        </View>
        {hasPicture && <RowPicture item={item} />}
        {number !== undefined && (
          <Text strong tone="accentText" className="min-w-5 text-center">
            {String(number)}
          </Text>
        )}
      </Touchable>
      {trailing === undefined ? (
        <View className={`flex-row ${isTitleWide ? "absolute bottom-0 right-3" : ""}`}>
          <ItemMenuButton item={item} />
          {isPlayable && <PlayItemButton item={item} />}
        </View>
      ) : (
        trailing
      )}
    </View>
  );
}
