import { type Pictured, pictureOf, smallCopyKey } from "@savana/core";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SCENES } from "../../constants/scenes";
import { useDownloads } from "../../hooks/downloads/useDownloads";
import { useServices } from "../../hooks/useServices";
import { useIsDark } from "../../hooks/useTheme";

interface CoverProps {
  item: Pictured;
  /** Fetches the full picture, which costs many times the data of the one that suits a row. */
  isLarge?: boolean;
  /** Gives the size and the corners. */
  className: string;
}

/** An item's or a series' cover. Its scene shows while that loads, and stays if it has none. */
export function Cover({ item, isLarge, className }: CoverProps): ReactNode {
  const { downloads } = useServices();
  const { coverKey, scene } = pictureOf(item);
  const sizedKey = coverKey && !isLarge ? smallCopyKey(coverKey) : coverKey;
  const url = useDownloads(() => downloads.coverUrl({ id: item.id, coverKey: sizedKey }));
  const { picture } = SCENES[scene];
  const isDimmed = useIsDark() && isLarge;
  return (
    <View aria-hidden className={`overflow-hidden bg-soft ${className}`}>
      <Image
        source={url ?? picture}
        placeholder={url ? picture : null}
        placeholderContentFit="cover"
        recyclingKey={item.id}
        style={StyleSheet.absoluteFill}
      />
      {isDimmed && <View className="absolute inset-0 bg-scrim/30" />}
    </View>
  );
}
