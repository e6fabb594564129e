import { createElement } from "react";
import { renderToStaticMarkup } from "react-dom/server";
import { expect, test } from "vitest";
import { PreviewBlock } from "./PreviewBlock";

test.each([
  ["153. A\n\n154. B\n\n183. C", ["153.", "154.", "183."]],
  ["1. A\n1. B\n1. C", ["1.", "2.", "3."]],
  ["> 7) A\n> 9) B", ["7)", "9)"]],
])("the list %j shows the markers %j", (markdown, markers) => {
  const html = renderToStaticMarkup(createElement(PreviewBlock, { markdown }));
  expect(html.match(/(?<=data-marker=")[^"]+/g)).toEqual(markers);
});
