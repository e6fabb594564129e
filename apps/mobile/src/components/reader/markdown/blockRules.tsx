import { shownListNumbers } from "@savana/core";
import { ScrollView, View, type ViewStyle } from "react-native";
import type { ASTNode, RenderFunction, RenderRules } from "react-native-markdown-display";
import { PALETTES } from "../../../constants/colors";
import { type ReaderLook, readingTypeface } from "../../../constants/readerLook";
import { Text } from "../../common/Text";
import { textOf } from "./textRules";

// In multiples of the font size. A table that needs more than the page scrolls sideways.
const NARROWEST_COLUMN = 7.5;

function box(style: ViewStyle): RenderFunction {
  return function Box(node, children) {
    return (
      <View key={node.key} style={style}>
        {children}
      </View>
    );
  };
}

function markerOf(item: ASTNode, [list]: ASTNode[]): string {
  if (list?.type !== "ordered_list") return "•";
  const written = list.children.map(({ attributes }) => Number(attributes.number));
  return `${shownListNumbers(written)[item.index]}${item.markup}`;
}

/** The rules for lists, quotes, code and tables. Their spacing grows with the font. */
export function createBlockRules({ fontSize, ink, fillColor, ruleColor }: ReaderLook): RenderRules {
  const gap = fontSize / 2;
  const cell = box({ flex: 1, padding: gap });
  return {
    body: box({ gap }),
    hr: box({
      alignSelf: "center",
      width: 72,
      height: 1,
      marginVertical: gap,
      backgroundColor: PALETTES.light.progress,
    }),
    blockquote: box({
      gap: fontSize,
      paddingLeft: 16,
      borderLeftWidth: 3,
      borderColor: PALETTES.light.progress,
    }),
    bullet_list: box({ gap }),
    ordered_list: box({ gap }),
    list_item: (node, children, parents) => (
      <View key={node.key} className="flex-row gap-2">
        <Text tone={ink} style={[readingTypeface(textOf(node), fontSize), { minWidth: fontSize }]}>
          {markerOf(node, parents)}
        </Text>
        <View style={{ flex: 1, gap }}>{children}</View>
      </View>
    ),
    fence: ({ key, content }) => (
      <View key={key} className="rounded-thumbnail p-3" style={{ backgroundColor: fillColor }}>
        <Text tone={ink} style={readingTypeface(content, fontSize * 0.9)}>
          {content.trimEnd()}
        </Text>
      </View>
    ),
    table: (node, children) => {
      const columns = node.children[0]?.children[0]?.children.length ?? 1;
      const width = columns * NARROWEST_COLUMN * fontSize;
      return (
        <ScrollView key={node.key} horizontal persistentScrollbar contentContainerClassName="grow">
          <View style={{ width, flexGrow: 1 }}>{children}</View>
        </ScrollView>
      );
    },
    // Markdown demands a header, so a table without one has an empty one.
    thead: (node, children) =>
      textOf(node) !== "" && (
        <View key={node.key} style={{ backgroundColor: fillColor }}>
          {children}
        </View>
      ),
    tr: box({ flexDirection: "row", borderBottomWidth: 1, borderColor: ruleColor }),
    th: cell,
    td: cell,
  };
}
