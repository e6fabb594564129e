import { type ContentItem, indexAtOffset, type TextBlock } from "@savana/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { useReaderLook } from "../../hooks/reader/useReaderLook";
import type { Bookmark } from "../../services/reading/bookmark";
import { Icon } from "../common/Icon";
import { MarkdownBlock } from "./MarkdownBlock";
import { type ListPoint, PositionedList } from "./PositionedList";
import { TitlePage } from "./TitlePage";

const END_MARK_HEIGHT = 120;

function toPoint(blocks: TextBlock[], offset: number): ListPoint {
  const index = Math.max(indexAtOffset(blocks, offset), 0);
  const { start = 0, end = 1 } = blocks[index] ?? {};
  return { index, fraction: Math.max(offset - start, 0) / (end - start) };
}

function toOffset(blocks: TextBlock[], { index, fraction }: ListPoint): number {
  const { start = 0, end = 0 } = blocks[index] ?? {};
  return Math.floor(start + fraction * (end - start));
}

/** In multiples of the font size. It belongs to the lower row, which is the one read next. */
function spaceBetween(above: TextBlock | undefined, block: TextBlock): number {
  if (above?.isCutShort) return block.kind === "list" ? 0.5 : 0;
  if (above?.kind === "heading") return 0.6;
  return block.kind === "heading" ? 1.6 : 1.2;
}

/** The text itself. Whenever its lines would break differently, it is laid out anew from the position. */
export function TextPages({
  item,
  bookmark,
}: {
  item: ContentItem;
  bookmark: Bookmark;
}): ReactNode {
  const { t } = useTranslation();
  const { fontSize } = useReaderLook();
  const { width, fontScale } = useWindowDimensions();
  const jumps = useStore(bookmark.store, (state) => state.jumps);
  const { blocks, language, markdown } = bookmark.text;
  return (
    <PositionedList
      key={[jumps, fontSize, fontScale, width, language, markdown.length].join()}
      label={t("reader.text")}
      rows={blocks}
      opensAt={toPoint(blocks, bookmark.store.getState().position.offset)}
      onScroll={(top, distanceToEnd) =>
        bookmark.scrollTo({
          offset: toOffset(blocks, top),
          isFinished: distanceToEnd < END_MARK_HEIGHT,
        })
      }
      onOpenAtEnd={(distanceToEnd) => {
        if (distanceToEnd < END_MARK_HEIGHT) bookmark.finish();
      }}
      renderRow={(block, index) => (
        <View className="w-full max-w-2xl self-center px-6">
          {index === 0 && <TitlePage item={item} />}
          <View
            style={{ paddingTop: Math.round(fontSize * spaceBetween(blocks[index - 1], block)) }}
          >
            <MarkdownBlock markdown={block.markdown} />
          </View>
          {index === blocks.length - 1 && (
            <View className="items-center pt-4" style={{ height: END_MARK_HEIGHT }}>
              <Icon name="spa-outline" tone="accentIcon" label={t("reader.end")} />
            </View>
          )}
        </View>
      )}
    />
  );
}
