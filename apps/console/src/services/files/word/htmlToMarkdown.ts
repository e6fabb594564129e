import type { Element, ElementContent, Root as HtmlRoot } from "hast";
import { fromHtml } from "hast-util-from-html";
import { defaultHandlers, type Handle, toMdast } from "hast-util-to-mdast";
import type { Root } from "mdast";
import { visit } from "unist-util-visit";
import { writeMarkdown } from "../writeMarkdown";
import { fitEmphasisToMarkdown } from "./emphasis";

const BLOCK_TAGS = /^(p|h\d|blockquote|ul|ol|li|table|thead|tbody|tr|td|th)$/;
// The arrow that mammoth puts after a note.
const BACK_LINK = /^#(foot|end)note-ref-/;
const LINE_BREAK: Element = { type: "element", tagName: "br", properties: {}, children: [] };

const HANDLERS: Record<string, Handle> = {
  img: () => undefined,
  // Footnote marks and a table of contents link inside the document, which a phone cannot follow.
  a: (state, link) => {
    const address = String(link.properties.href ?? "#");
    if (BACK_LINK.test(address)) return undefined;
    return address.startsWith("#") ? state.all(link) : defaultHandlers.a(state, link);
  },
};

/** A Markdown cell holds only one paragraph, so a cell's paragraphs become its lines. */
function toLines(nodes: ElementContent[]): ElementContent[] {
  return nodes.flatMap((node, index) => {
    if (node.type !== "element" || !BLOCK_TAGS.test(node.tagName)) return node;
    return [...(index > 0 ? [LINE_BREAK] : []), ...toLines(node.children)];
  });
}

function flattenCells(html: HtmlRoot): void {
  visit(html, "element", (element) => {
    if (["td", "th"].includes(element.tagName)) element.children = toLines(element.children);
  });
}

/** mammoth lists the notes at the end. Like any numbered item, each needs its number as text. */
function numberFootnotes(html: HtmlRoot): void {
  visit(html, "element", ({ tagName, properties, children: [paragraph] }, index = 0) => {
    if (tagName !== "li" || !properties.id || paragraph?.type !== "element") return;
    paragraph.children.unshift({ type: "text", value: `${index + 1}. ` });
  });
}

/** Converts the HTML that mammoth makes of a Word file. */
export function htmlToMarkdown(source: string): string {
  const html = fromHtml(source, { fragment: true });
  flattenCells(html);
  numberFootnotes(html);
  const markdown = toMdast(html, { handlers: HANDLERS }) as Root;
  fitEmphasisToMarkdown(markdown);
  return writeMarkdown(markdown);
}
