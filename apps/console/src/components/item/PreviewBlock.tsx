import { hasSinhalaLetters, isOpenableLink } from "@savana/core";
import { memo, type ReactElement } from "react";
import Markdown, { type Components, type Options } from "react-markdown";
import remarkGfm from "remark-gfm";

// What the app's Reader shows as plain text.
const NOT_IN_THE_APP = [
  "codeIndented",
  "definition",
  "gfmFootnoteDefinition",
  "htmlFlow",
  "htmlText",
  "tasklistCheck",
];

const PLUGINS: Options["remarkPlugins"] = [
  [remarkGfm, { singleTilde: false }],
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
