import type { Language } from "@savana/core";
import { htmlEscape } from "escape-goat";

interface MailContent {
  language: Language;
  heading: string;
  lead: string;
  /** The code or number that the mail is about, shown large. */
  figure: string;
  closing: string;
  footnote: string;
}

/** The one layout of our mails, as plain text and as HTML. */
export function layOutMail(content: MailContent): { text: string; html: string } {
  const { language, heading, lead, figure, closing, footnote } = content;
  const text = [heading, lead, figure, closing, footnote].join("\n\n");

  // Mail programs drop style sheets and most layout, hence the tables and inline styles.
  const html = htmlEscape`<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${heading}</title>
</head>
<body style="margin: 0; background: #FFF7EB">
<table role="presentation" width="100%" cellpadding="20" cellspacing="0" bgcolor="#FFF7EB"><tr><td align="center">
  <table role="presentation" width="100%" cellspacing="0"
    style="max-width: 480px; color: #242526; font: 17px/1.6 Inter, Arial, 'Noto Sans Sinhala', sans-serif">
    <tr><td style="padding: 8px 4px 16px; color: #8A5512; font-weight: 600">සවන · Savana</td></tr>
    <tr><td style="padding: 24px; border-radius: 20px; background: #FFFFFF">
      <h1 style="margin: 0; font: 700 26px/1.35 'Abhaya Libre', 'Noto Serif', Georgia, serif">${heading}</h1>
      <p style="margin: 8px 0 0">${lead}</p>
      <p style="margin: 20px 0; padding: 14px 0; border-radius: 16px; background: #FFE5C0; color: #3A2408;
        font-size: 36px; font-weight: 700; letter-spacing: 6px; text-align: center">${figure}</p>
      <p style="margin: 0">${closing}</p>
    </td></tr>
    <tr><td style="padding: 16px 4px; color: #5D5F62; font-size: 14px">${footnote}</td></tr>
  </table>
</td></tr></table>
</body>
</html>`;
  return { text, html };
}
