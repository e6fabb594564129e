import { hasSinhalaLetters, isOpenableLink, shownListNumbers } from "@savana/core";
import type { Root } from "mdast";
import { memo, type ReactElement } from "react";
import Markdown, { type Components, type Options } from "react-markdown";
import remarkGfm from "remark-gfm";
import { visit } from "unist-util-visit";

// What the app's Reader shows as plain text.
const NOT_IN_THE_APP = [
  "codeIndented",
  "definition",
  "gfmFootnoteDefinition",
  "htmlFlow",
  "htmlText",
  "tasklistCheck",
];

/** The parser keeps only a list's first number, so each item's marker is read from the source. */
function keepItemNumbers(tree: Root, source: { toString(): string }): void {
  visit(tree, "list", ({ ordered, children: items }) => {
    if (!ordered) return;
    const texts = items.map(({ position }) => source.toString().slice(position?.start.offset));
    const numbers = shownListNumbers(texts.map((text) => parseInt(text, 10)));
    items.forEach((item, index) => {
      const delimiter = texts[index]?.match(/[.)]/)?.[0];
      item.data = { hProperties: { dataMarker: `${numbers[index]}${delimiter}` } };
    });
  });
}

const PLUGINS: Options["remarkPlugins"] = [
  [remarkGfm, { singleTilde: false }],
  () => keepItemNumbers,
  function keepToTheAppsMarkdown() {
    const { micromarkExtensions } = this.data() as { micromarkExtensions: object[] };
    micromarkExtensions.push({ disable: { null: NOT_IN_THE_APP } });
  },
];

// As in the app, no picture is fetched. A link must not lead the editor away from their work.
const COMPONENTS: Components = {
  img: ({ alt }) => alt,
  a: ({ href = "", children }) =>
    isOpenableLink(href) ? <span className="text-accentText underline">{children}</span> : children,
  // Sinhala has no italic, so its emphasis is bold.
  em: ({ children }) =>
    hasSinhalaLetters(String(children)) ? <b>{children}</b> : <em>{children}</em>,
};

export const PreviewBlock = memo(function PreviewBlock({
  markdown,
}: {
  markdown: string;
}): ReactElement {
  return (
    <div lang={hasSinhalaLetters(markdown) ? "si" : "en"} className="reader">
      <Markdown remarkPlugins={PLUGINS} components={COMPONENTS}>
        {markdown}
      </Markdown>
    </div>
  );
});
