import type { Language } from "@savana/core";
import { htmlEscape } from "escape-goat";

export const HTML_TYPE = "text/html; charset=utf-8";

const STYLE = `
  * { box-sizing: border-box }
  body { margin: 0; padding: 20px; background: #FFF7EB; color: #242526;
    font: 17px/1.6 Inter, system-ui, "Noto Sans Sinhala", sans-serif }
  header, main { max-width: 560px; margin: 0 auto }
  header { padding: 8px 4px 16px; color: #8A5512; font-weight: 600 }
  main { padding: 24px; border-radius: 20px; background: #FFFFFF; overflow-wrap: anywhere }
  h1, h2 { margin: 0 0 8px; font-family: "Abhaya Libre", "Noto Serif", Georgia, serif; line-height: 1.35 }
  h1 { font-size: 28px }
  h2 { margin-top: 24px; font-size: 21px }
  a { color: #8A5512 }
  img, audio, label { display: block; width: 100% }
  img { margin-bottom: 20px; border-radius: 16px }
  label { margin-top: 16px; font-weight: 600 }
  input, .button { width: 100%; min-height: 56px; padding: 14px 16px; border-radius: 12px; font: inherit }
  input { margin-top: 6px; border: 1px solid #5D5F62 }
  .button { display: block; margin-top: 20px; border: 0; background: #FFAA33; color: #3A2408;
    font-weight: 600; text-align: center; text-decoration: none; cursor: pointer }
  .button.danger { background: #B3261E; color: #FFFFFF }
  .muted { color: #5D5F62 }
  .problem { color: #B3261E }`;

export interface WebPage {
  language: Language;
  title: string;
  /** Both are markup: build them with the `htmlEscape` template tag. */
  headHtml?: string;
  bodyHtml: string;
}

/** The frame of the few public pages that the server draws itself. */
export function renderWebPage({ language, title, headHtml = "", bodyHtml }: WebPage): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${htmlEscape(title)} · Savana</title>
${headHtml}
<style>${STYLE}</style>
</head>
<body><header>සවන · Savana</header><main>${bodyHtml}</main></body>
</html>`;
}
