export function childrenNamed(parent: Element | undefined, name: string): Element[] {
  return Array.from(parent?.childNodes ?? []).filter(
    (node): node is Element => node.nodeName === name,
  );
}

export function childNamed(parent: Element | undefined, name: string): Element | undefined {
  return childrenNamed(parent, name)[0];
}

export function descendantsNamed(parent: Document | Element, name: string): Element[] {
  return Array.from(parent.getElementsByTagName(name));
}

/** The elements of that name, by the value of one of their attributes. */
export function indexBy(xml: Document, name: string, attribute: string): Map<unknown, Element> {
  return new Map(descendantsNamed(xml, name).map((node) => [node.getAttribute(attribute), node]));
}

export function valueOf(element: Element | undefined): string | undefined {
  return element?.getAttribute("w:val") || undefined;
}

/** Word writes a switch such as bold as an element, which is on unless its value says otherwise. */
export function isOn(element: Element | undefined): boolean {
  return element !== undefined && !["0", "false", "off", "none"].includes(valueOf(element) ?? "");
}

export function textOf(element: Element): string {
  return descendantsNamed(element, "w:t")
    .map((text) => text.textContent)
    .join("");
}

/** Adds an element as the first child of `parent`. */
export function prependElement(parent: Element, name: string): Element {
  const element = parent.ownerDocument.createElementNS(parent.namespaceURI, name);
  return parent.insertBefore(element, parent.firstChild);
}

/** Sets a property on a paragraph (w:p), which keeps them in w:pPr, or likewise on a run or a row. */
export function setProperty(owner: Element, name: string, value: string): void {
  const listName = `${owner.nodeName}Pr`;
  const properties = childNamed(owner, listName) ?? prependElement(owner, listName);
  const property = childNamed(properties, name) ?? prependElement(properties, name);
  property.setAttributeNS(owner.namespaceURI, "w:val", value);
}
