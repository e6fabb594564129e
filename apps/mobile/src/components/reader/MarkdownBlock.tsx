import { type ReactNode, useMemo } from "react";
import Markdown, { AstRenderer, renderRules } from "react-native-markdown-display";
import { useReaderLook } from "../../hooks/reader/useReaderLook";
import { useServices } from "../../hooks/useServices";
import { createBlockRules } from "./markdown/blockRules";
import { parser } from "./markdown/parser";
import { createTextRules } from "./markdown/textRules";

export function MarkdownBlock({ markdown }: { markdown: string }): ReactNode {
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
    <Markdown renderer={renderer} markdownit={parser}>
      {markdown}
    </Markdown>
  );
}
