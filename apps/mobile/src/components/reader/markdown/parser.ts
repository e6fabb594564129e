import { MarkdownIt } from "react-native-markdown-display";

interface Token {
  type: string;
  content: string;
  children: Token[] | null;
  /** For a list item, the "." or ")" after its number, or else its bullet. */
  markup: string;
  map: [firstLine: number, endLine: number];
  attrSet(name: string, value: string): void;
}

function wordsOf(token: Token): string {
  if (token.type === "softbreak") return " ";
  return token.children ? token.children.map(wordsOf).join("") : token.content;
}

/** The library would fetch a picture, and it loses the emphasis that runs across a hard break. */
function keepToText({ tokens }: { tokens: Token[] }): void {
  for (const token of tokens.flatMap((block) => block.children ?? [])) {
    if (token.type === "hardbreak") token.type = "softbreak";
    if (token.type === "image") {
      Object.assign(token, { type: "text", content: wordsOf(token), children: null });
    }
  }
}

/** markdown-it keeps only a list's first number, so each item's is read from its line. */
function keepItemNumbers({ src, tokens }: { src: string; tokens: Token[] }): void {
  const numbersByLine = src.split("\n").map((line) => line.match(/\d+/g));
  for (const token of tokens) {
    if (token.type !== "list_item_open" || !/[.)]/.test(token.markup)) continue;
    token.attrSet("number", numbersByLine[token.map[0]]?.shift() ?? "1");
  }
}

// An indent is far likelier to be a verse than code, and a block cannot see another's references.
export const parser = MarkdownIt({ html: false, linkify: true }).disable(["code", "reference"]);
parser.core.ruler.push("keepToText", keepToText);
parser.core.ruler.push("keepItemNumbers", keepItemNumbers);
// Otherwise a missing space after a full stop can make a link of two words.
parser.linkify.set({ fuzzyLink: false });
// The link rule decides what opens. Refused here, a link would show its brackets and address.
parser.validateLink = () => true;

/** A heading's words without their Markdown. */
export function plainText(markdown: string): string {
  const tokens: Token[] = parser.parse(markdown, {});
  return tokens.map(wordsOf).join("");
}
