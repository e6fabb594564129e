import { type ContentSummary, sceneFor } from "@savana/core";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SCENES } from "../../constants/scenes";
import { useDownloads } from "../../hooks/downloads/useDownloads";
import { useServices } from "../../hooks/useServices";

interface CoverProps {
  item: Pick<ContentSummary, "id" | "coverKey">;
  /** Gives the size and the corners. */
  className: string;
}

/** An item's cover. Its scene stands in while that loads, and for good if it has none. */
export function Cover({ item, className }: CoverProps): ReactNode {
  const { downloads } = useServices();
  const url = useDownloads(() => downloads.coverUrl(item));
  const { picture } = SCENES[sceneFor(item.id)];
  return (
    <View aria-hidden className={`overflow-hidden bg-soft ${className}`}>
      <Image
        source={url ?? picture}
        placeholder={url ? picture : null}
        placeholderContentFit="cover"
        recyclingKey={item.id}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
