import { childNamed, childrenNamed, descendantsNamed, indexBy, valueOf } from "./xml";

/** Finds a paragraph's or a run's properties, whether they are set on it or come from a style. */
export class WordStyles {
  private readonly byId: Map<unknown, Element>;
  private readonly defaultParagraphStyleId?: string | null;
  private readonly defaultRun?: Element;

  constructor(stylesXml: Document) {
    this.byId = indexBy(stylesXml, "w:style", "w:styleId");
    this.defaultParagraphStyleId = [...this.byId.values()]
      .find(
        (style) => style.getAttribute("w:type") === "paragraph" && style.getAttribute("w:default"),
      )
      ?.getAttribute("w:styleId");
    this.defaultRun = descendantsNamed(stylesXml, "w:rPrDefault")[0];
  }

  /** Such as "heading 1" or "Quote". */
  nameOf(paragraph: Element): string {
    const id = this.styleIdOf(paragraph);
    return valueOf(childNamed(this.byId.get(id), "w:name")) ?? id ?? "";
  }

  /** Every setting of the property, starting with the one that wins. */
  paragraphProperties(paragraph: Element, name: string): Element[] {
    const sources = [paragraph, ...this.withAncestors(this.styleIdOf(paragraph))];
    return sources.flatMap((source) => childNamed(childNamed(source, "w:pPr"), name) ?? []);
  }

  /** Every setting of the property, starting with the one that wins. */
  runProperties(paragraph: Element, run: Element, name: string): Element[] {
    const inherited = [...this.withAncestors(this.styleIdOf(paragraph)), this.defaultRun];
    return [...this.ownRunProperties(run, name), ...runPropertiesIn(inherited, name)];
  }

  /** As `runProperties`, without what the run inherits from its paragraph. */
  ownRunProperties(run: Element, name: string): Element[] {
    const styleId = valueOf(childNamed(childNamed(run, "w:rPr"), "w:rStyle"));
    return runPropertiesIn([run, ...this.withAncestors(styleId)], name);
  }

  /** Whether the table's style gives its first row a look of its own. */
  setsOffFirstRow(table: Element): boolean {
    const properties = childNamed(table, "w:tblPr");
    if (childNamed(properties, "w:tblLook")?.getAttribute("w:firstRow") === "0") return false;
    return this.withAncestors(valueOf(childNamed(properties, "w:tblStyle")))
      .flatMap((style) => childrenNamed(style, "w:tblStylePr"))
      .some((part) => part.getAttribute("w:type") === "firstRow");
  }

  private styleIdOf(paragraph: Element): string | null | undefined {
    const style = childNamed(childNamed(paragraph, "w:pPr"), "w:pStyle");
    return valueOf(style) ?? this.defaultParagraphStyleId;
  }

  private withAncestors(styleId: unknown): Element[] {
    const styles: Element[] = [];
    let style = this.byId.get(styleId);
    while (style && !styles.includes(style)) {
      styles.push(style);
      style = this.byId.get(valueOf(childNamed(style, "w:basedOn")));
    }
    return styles;
  }
}

function runPropertiesIn(sources: (Element | undefined)[], name: string): Element[] {
  return sources.flatMap((source) => childNamed(childNamed(source, "w:rPr"), name) ?? []);
}
