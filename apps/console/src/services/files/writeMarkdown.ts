import type { List, Root } from "mdast";
import { gfmStrikethroughToMarkdown } from "mdast-util-gfm-strikethrough";
import { gfmTableToMarkdown } from "mdast-util-gfm-table";
import { type Handle, toMarkdown } from "mdast-util-to-markdown";

const ESCAPED_NUMBER = /^(\d+)\\([.)] )/;
const LIST_MARKER = /^(-|\d+[.)]) /;

/** The Reader keeps a plain line end. One would end a row or a "#" heading, and two any heading. */
const writeBreak: Handle = (_node, _parent, { stack }, { before }) => {
  if (stack.includes("tableCell")) return "&#10;";
  if (stack.includes("headingAtx")) return " ";
  return stack.includes("headingSetext") && before === "\n" ? "" : "\n";
};

/**
 * A numbered item's text starts with its label. "21." becomes the item's marker. Markdown has no
 * marker such as "(b)", so that item becomes a paragraph.
 */
const writeList: Handle = (list: List, _parent, state, info) => {
  const items = list.children.map((item) => {
    const text = state.containerFlow({ ...item, spread: true }, info);
    // mammoth wraps an inner item in an empty one when no outer item comes just before it.
    if (item.children[0]?.type === "list") return text;
    const marked = list.ordered ? text.replace(ESCAPED_NUMBER, "$1$2") : `- ${text}`;
    const indent = " ".repeat(LIST_MARKER.exec(marked)?.[0].length ?? 0);
    return marked.replace(/\n(?=.)/g, `\n${indent}`);
  });
  return items.join("\n\n");
};

/** Writes the Markdown that the Reader shows, and escapes any text that would be taken for it. */
export function writeMarkdown(tree: Root): string {
  return toMarkdown(tree, {
    extensions: [gfmStrikethroughToMarkdown(), gfmTableToMarkdown({ tablePipeAlign: false })],
    handlers: { break: writeBreak, list: writeList },
  });
}
