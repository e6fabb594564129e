import { type ContentItem, indexAtOffset, percentRead } from "@savana/core";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";
import { useReaderLook } from "../../hooks/reader/useReaderLook";
import type { Bookmark } from "../../services/reading/bookmark";
import { CompactView } from "../common/CompactView";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { DownloadIconButton } from "../downloads/DownloadIconButton";
import { AppearanceSheet } from "./AppearanceSheet";
import { plainText } from "./markdown/parser";

/** The chapter, the progress, the download, and the way to the font size and the colours. */
export function ReaderFooter({
  item,
  bookmark,
}: {
  item: ContentItem;
  bookmark: Bookmark;
}): ReactNode {
  const { t } = useTranslation();
  const { ink, quiet, ruleColor } = useReaderLook();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { headings, markdown } = bookmark.text;
  const percent = useStore(bookmark.store, ({ position }) =>
    percentRead(position, markdown.length),
  );
  const heading = useStore(
    bookmark.store,
    ({ position }) => headings[indexAtOffset(headings, position.offset)],
  );
  return (
    <View>
      <View aria-hidden className="h-0.5" style={{ backgroundColor: ruleColor }}>
        <View className="h-full bg-progress" style={{ width: `${percent}%` }} />
      </View>
      <CompactView className="flex-row items-center pl-6 pr-2">
        <Text variant="secondary" tone={quiet} numberOfLines={1} className="flex-1">
          {heading && plainText(heading.markdown)}
        </Text>
        <Text
          variant="secondary"
          tone={quiet}
          className="px-2"
          aria-label={t("reader.percentRead", { percent })}
        >
          {`${percent}%`}
        </Text>
        <DownloadIconButton item={item} tone={ink} />
        <IconButton
          icon="format-size"
          tone={ink}
          label={t("reader.appearance")}
          onPress={() => setIsSheetOpen(true)}
        />
      </CompactView>
      {isSheetOpen && <AppearanceSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}
