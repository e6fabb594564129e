import { type Heading, indexAtOffset, percentRead } from "@savana/core";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useReaderLook } from "../../hooks/reader/useReaderLook";
import { useServices } from "../../hooks/useServices";
import { useColors } from "../../hooks/useTheme";
import type { Bookmark } from "../../services/reading/bookmark";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { plainText } from "./markdown/parser";
import { PositionedList } from "./PositionedList";

const ROWS_ABOVE_CURRENT = 3;
const INDENT = 16;

/** Covers the page, in the page's own colours. A book may have far too many headings for a sheet. */
export function Contents({
  bookmark,
  onClose,
}: {
  bookmark: Bookmark;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { lifecycle } = useServices().device;
  const look = useReaderLook();
  useEffect(() => lifecycle.onBackPress(onClose), [lifecycle, onClose]);

  const { headings, markdown } = bookmark.text;
  const current = indexAtOffset(headings, bookmark.store.getState().position.offset);
  const topLevel = headings.reduce((top, { level }) => Math.min(top, level), Infinity);

  function renderHeading(heading: Heading, index: number): ReactElement {
    const percent = percentRead({ offset: heading.start, isFinished: false }, markdown.length);
    return (
      <View
        className="mx-3 rounded-control"
        style={index === current && { backgroundColor: look.fillColor }}
      >
        <Touchable
          aria-selected={index === current}
          onPress={() => {
            bookmark.jumpTo(heading.start);
            onClose();
          }}
          className="min-h-target flex-row items-center gap-3 px-3 py-2.5"
        >
          <Text
            strong={heading.level === topLevel}
            tone={look.ink}
            numberOfLines={3}
            style={{ flex: 1, marginLeft: (heading.level - topLevel) * INDENT }}
          >
            {plainText(heading.markdown)}
          </Text>
          <Text variant="secondary" tone={look.quiet}>{`${percent}%`}</Text>
        </Touchable>
      </View>
    );
  }

  return (
    <View className="absolute inset-0" style={{ backgroundColor: colors[look.page] }}>
      <View className="min-h-button flex-row items-center pl-6 pr-2">
        <Text variant="heading" role="heading" tone={look.ink} className="flex-1">
          {t("reader.contents")}
        </Text>
        <IconButton icon="close" tone={look.ink} label={t("common.close")} onPress={onClose} />
      </View>
      <PositionedList
        label={t("reader.contents")}
        rows={headings}
        opensAt={{ index: Math.max(current - ROWS_ABOVE_CURRENT, 0), fraction: 0 }}
        renderRow={renderHeading}
      />
    </View>
  );
}
