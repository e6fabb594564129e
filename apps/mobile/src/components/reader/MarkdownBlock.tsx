import type { TextBlock } from "@savana/core";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import Markdown, { AstRenderer, renderRules } from "react-native-markdown-display";
import { useReaderLook } from "../../hooks/reader/useReaderLook";
import { useServices } from "../../hooks/useServices";
import { createBlockRules } from "./markdown/blockRules";
import { parser } from "./markdown/parser";
import { createTextRules } from "./markdown/textRules";

/** The space under a block, in multiples of the font size. */
function spaceBelow({ kind, isCutShort }: TextBlock): number {
  if (isCutShort) return kind === "list" ? 0.5 : 0;
  return kind === "heading" ? 0.6 : 1.2;
}

export function MarkdownBlock({ block }: { block: TextBlock }): ReactNode {
  const { device, i18n, overlays } = useServices();
  const look = useReaderLook();
  // A renderer of our own has none of the library's styles, whose weights would replace our faces.
  const renderer = useMemo(() => {
    const openLink = (url: string): void =>
      void device.openUrl(url).catch(() => overlays.toast(i18n.t("reader.cannotOpenLink")));
    const rules = { ...renderRules, ...createBlockRules(look), ...createTextRules(look, openLink) };
    return new AstRenderer(rules, {});
  }, [device, i18n, look, overlays]);

  return (
    <View
      style={{
        paddingTop: block.kind === "heading" ? look.fontSize / 2 : 0,
        paddingBottom: Math.round(look.fontSize * spaceBelow(block)),
      }}
    >
      <Markdown renderer={renderer} markdownit={parser}>
        {block.markdown}
      </Markdown>
    </View>
  );
}
