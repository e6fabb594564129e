import { type ContentSummary, formatDate, inLanguage, isAudioKind, listedAt } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { type NameActions, useNameActions } from "../../hooks/library/useNameActions";
import { useOpenItem } from "../../hooks/library/useOpenItem";
import { useIsTextLarge } from "../../hooks/useIsTextLarge";
import { useLanguage } from "../../hooks/useLanguage";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { ItemFacts } from "./ItemFacts";
import { ItemMenuButton } from "./ItemMenu";
import { RowLink } from "./NameLinks";
import { PlayItemButton } from "./PlayItemButton";
import { hasDateTile, RowPicture } from "./RowPicture";

interface ItemRowProps {
  item: ContentSummary;
  /** In place of opening the item's page. Such a row leads nowhere else, so its name is no link. */
  onPress?(): void;
  /** Before the picture, such as a handle to drag. */
  leading?: ReactNode;
  /** Shows the part number in place of the picture. */
  isNumbered?: boolean;
  /** Which name the row shows. */
  byline?: keyof NameActions | null;
  /** In place of the facts and the name. */
  details?: ReactNode;
  /** In place of the menu and the play button. */
  trailing?: ReactNode;
}

function RowButtons({ item }: { item: ContentSummary }): ReactNode {
  return (
    <View className="-ml-2.5 flex-row">
      <ItemMenuButton item={item} />
      {isAudioKind(item.kind) && <PlayItemButton item={item} />}
    </View>
  );
}

/** The row of every list. */
export function ItemRow({
  item,
  onPress,
  leading,
  isNumbered,
  details,
  byline = details ? null : "teacher",
  trailing = <RowButtons item={item} />,
}: ItemRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const openItem = useOpenItem();
  const names = useNameActions(item);
  const isTextLarge = useIsTextLarge();

  const name = byline && names[byline];
  const link = !onPress && name;
  // Sinhala and large text need the row's whole width, so the buttons move down beside the name.
  const hasFooter = link && (isTextLarge || language === "si");
  const hasPicture = !isTextLarge;
  const number = item.seriesPosition;
  const isDateOnTile = hasPicture && !details && hasDateTile(item);
  const facts = [
    name && !link ? name.label : "",
    number && !(hasPicture && isNumbered) ? t("library.part", { number }) : "",
    formatDate(listedAt(item), language, isDateOnTile ? "year" : "shortDate"),
  ];

  return (
    <View className={`ml-gutter mr-3 ${hasFooter ? "border-b border-line" : ""}`}>
      <View className="flex-row items-center">
        {leading}
        <Touchable
          onPress={onPress ?? (() => openItem(item))}
          // Reversed, so that a screen reader says the title before the date on the tile.
          className={`flex-1 flex-row-reverse items-center gap-3 ${hasFooter ? "pt-2.5" : "py-2"}`}
        >
          <View className="flex-1">
            <Text strong numberOfLines={3}>
              {inLanguage(item, "title", language)}
            </Text>
            {details ?? <ItemFacts item={item} facts={facts} />}
            {link && !hasFooter && <RowLink {...link} className="self-start" />}
          </View>
          {hasPicture && <RowPicture item={item} isNumbered={isNumbered} isDated={isDateOnTile} />}
        </Touchable>
        {!hasFooter && trailing}
      </View>
      {hasFooter && (
        <View className="flex-row items-center pb-1">
          <RowLink {...link} className="mr-auto min-h-target min-w-target shrink justify-center" />
          {trailing}
        </View>
      )}
    </View>
  );
}
