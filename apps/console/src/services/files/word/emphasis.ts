// In Word, emphasis can begin and end anywhere. In Markdown it cannot.
import type { Delete, Emphasis, PhrasingContent, Root, Strong, Text } from "mdast";
import { visit } from "unist-util-visit";

// It draws nothing and search ignores it, but Markdown takes it for a letter.
const WORD_JOINER: Text = { type: "text", value: "\u2060" };
const SPACE_OR_PUNCTUATION = /[\s\p{P}]/u;
const LETTER = /[\p{L}\p{M}\p{N}]/u;

function isEmphasis(node?: PhrasingContent): node is Strong | Emphasis | Delete {
  return node?.type === "strong" || node?.type === "emphasis" || node?.type === "delete";
}

function isBlank(node: PhrasingContent): boolean {
  return node.type === "break" || (node.type === "text" && node.value.trim() === "");
}

/** Moves line breaks, and the spaces at either end, out of emphasis. */
function withBlanksOutside(node: PhrasingContent): PhrasingContent[] {
  if (node.type === "text") {
    const pieces = node.value.split(/(\S(?:.*\S)?)/s);
    return pieces.filter(Boolean).map((value) => ({ type: "text", value }));
  }
  if (!isEmphasis(node)) return [node];

  const lines: PhrasingContent[][] = [[]];
  for (const child of node.children.flatMap(withBlanksOutside)) {
    if (child.type === "break") lines.push([]);
    lines.at(-1)?.push(child);
  }
  return lines.flatMap((line) => {
    const start = line.findIndex((child) => !isBlank(child));
    const end = line.findLastIndex((child) => !isBlank(child)) + 1;
    if (start === -1) return line;
    return line.toSpliced(start, end - start, { ...node, children: line.slice(start, end) });
  });
}

/** A node's first or last character, or "" for markup. The end of a line counts as a space. */
function edgeOf(node: PhrasingContent | undefined, index: 0 | -1): string {
  if (!node || node.type === "break") return " ";
  return node.type === "text" ? (node.value.at(index) ?? "") : "";
}

/** Markers need letters just inside them or gaps just outside: "**Question:**Why" shows its stars. */
function wouldShowMarkers(content: PhrasingContent[], outside: string[]): boolean {
  const inside = [edgeOf(content[0], 0), edgeOf(content.at(-1), -1)];
  if (inside.every((edge) => LETTER.test(edge))) return false;
  const mayTouchMarker = content.length > 1 || inside.includes("~");
  return mayTouchMarker || !outside.every((edge) => SPACE_OR_PUNCTUATION.test(edge));
}

/** Without the joiners, the library makes markers work by writing a "W" beside one as "&#x57;". */
function withJoiners(nodes: PhrasingContent[]): PhrasingContent[] {
  return nodes.flatMap((node, index) => {
    if (!isEmphasis(node)) return node;
    const outside = [edgeOf(nodes[index - 1], -1), edgeOf(nodes[index + 1], 0)];
    const padding = wouldShowMarkers(node.children, outside) ? [WORD_JOINER] : [];
    node.children = withJoiners([...padding, ...node.children, ...padding]);
    return isEmphasis(nodes[index + 1]) ? [node, WORD_JOINER] : node;
  });
}

export function fitEmphasisToMarkdown(markdown: Root): void {
  visit(markdown, (node) => {
    if (node.type === "paragraph" || node.type === "heading" || node.type === "tableCell") {
      node.children = withJoiners(node.children.flatMap(withBlanksOutside));
    }
  });
}
