import { hasSinhalaLetters, isOpenableLink } from "@savana/core";
import type { ReactNode } from "react";
import { Text as Span, type TextStyle } from "react-native";
import { type ASTNode, hasParents, type RenderRules } from "react-native-markdown-display";
import { PALETTES } from "../../../constants/colors";
import { type Emphasis, type ReaderLook, readingTypeface } from "../../../constants/readerLook";
import { Text } from "../../common/Text";

const LATIN = "A-Za-z\\u00C0-\\u024F\\u1E00-\\u1EFF";
const LATIN_PHRASE = new RegExp(`([${LATIN}]+(?:[ ,.'’-]+[${LATIN}]+)*)`);

export function textOf(node: ASTNode): string {
  return node.children.length > 0 ? node.children.map(textOf).join("") : node.content;
}

function emphasisOf(parents: ASTNode[]): Emphasis {
  const heading = parents.find((parent) => parent.type.startsWith("heading"));
  return {
    isBold: hasParents(parents, "strong") || hasParents(parents, "th"),
    isItalic: hasParents(parents, "em"),
    headingLevel: heading && Number(heading.type.replace("heading", "")),
  };
}

/** The rules for what lies within a line. A `Span` takes its colour from the `Text` around it. */
export function createTextRules(look: ReaderLook, openLink: (url: string) => void): RenderRules {
  /** Abhaya Libre lacks Pali's dotted letters, so Latin words among Sinhala get the Latin face. */
  function words(node: ASTNode, parents: ASTNode[], style?: TextStyle): ReactNode {
    const { content, key } = node;
    const emphasis = emphasisOf(parents);
    const runs = hasSinhalaLetters(content) ? content.split(LATIN_PHRASE) : [content];
    return runs.filter(Boolean).map((run, index) => {
      const { fontFamily, fontSize } = readingTypeface(run, look.fontSize, emphasis);
      return (
        <Span key={`${key}.${index}`} style={{ fontFamily, fontSize, ...style }}>
          {run}
        </Span>
      );
    });
  }

  return {
    textgroup: (node, children, parents) => {
      const emphasis = emphasisOf(parents);
      return (
        <Text
          key={node.key}
          tone={look.ink}
          role={emphasis.headingLevel ? "heading" : undefined}
          style={readingTypeface(textOf(node), look.fontSize, emphasis)}
        >
          {children}
        </Text>
      );
    },
    text: (node, _children, parents) => words(node, parents),
    code_inline: (node, _children, parents) =>
      words(node, parents, { backgroundColor: look.fillColor }),
    softbreak: () => "\n",
    strong: (_node, children) => children,
    em: (_node, children) => children,
    s: (node, children) => (
      <Span key={node.key} style={{ textDecorationLine: "line-through" }}>
        {children}
      </Span>
    ),
    link: (node, children) => {
      const url = String(node.attributes.href);
      if (!isOpenableLink(url)) return children;
      return (
        <Span
          key={node.key}
          role="link"
          onPress={() => openLink(url)}
          style={{ color: PALETTES.light[look.link], textDecorationLine: "underline" }}
        >
          {children}
        </Span>
      );
    },
  };
}
