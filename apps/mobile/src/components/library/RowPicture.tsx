import { type ContentSummary, formatDate, listedAt } from "@savana/core";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useLanguage } from "../../hooks/useLanguage";
import { Text } from "../common/Text";
import { Cover } from "./Cover";
import { teacherTint } from "./TeacherInitial";

/** Such talks fill long lists, where a few scenes would repeat. */
export function hasDateTile(item: ContentSummary): boolean {
  return item.kind === "talk" && !item.coverKey && !item.seriesId;
}

function DateTile({ item }: { item: ContentSummary }): ReactNode {
  const language = useLanguage();
  return (
    <View
      className={`h-14 w-14 items-center justify-center rounded-thumbnail ${teacherTint(item.speaker)}`}
    >
      <Text variant="heading" allowFontScaling={false}>
        {formatDate(listedAt(item), language, "day")}
      </Text>
      <Text variant="caption" allowFontScaling={false} className="-mt-1.5">
        {formatDate(listedAt(item), language, "shortMonth")}
      </Text>
    </View>
  );
}

function NumberTile({ item }: { item: ContentSummary }): ReactNode {
  return (
    <View className="h-9 w-9 items-center justify-center rounded-thumbnail bg-control">
      <Text strong allowFontScaling={false}>
        {String(item.seriesPosition)}
      </Text>
    </View>
  );
}

interface RowPictureProps {
  item: ContentSummary;
  isNumbered?: boolean;
  isDated: boolean;
}

export function RowPicture({ item, isNumbered, isDated }: RowPictureProps): ReactNode {
  if (isNumbered) return <NumberTile item={item} />;
  if (isDated) return <DateTile item={item} />;
  const shape = item.kind === "book" ? "mx-2 w-10 rounded" : "w-14 rounded-thumbnail";
  return <Cover item={item} className={`h-14 ${shape}`} />;
}
