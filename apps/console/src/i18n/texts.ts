export const en = {
  body: {
    hint: "Type here, or import a Word (.docx), text (.txt) or Markdown (.md) file. Headings become a book's chapters.",
    import: "Import a file",
    replaceTitle: "Replace the text?",
    replaceText: "The file's text will take the place of what is in this box.",
    replace: "Replace",
    heading: "Heading",
    bold: "Bold",
    italic: "Italic",
    quote: "Verse or quotation",
    list: "List",
  },
  oldFont: {
    explanation:
      "Some of this is typed in an old font, such as FM Abhaya, which a phone shows as Latin letters. Convert it to Unicode first.",
    paragraph: "Paragraph {{number}}",
    more: "And {{count}} more.",
  },
};

export const si: typeof en = {
  body: {
    hint: "මෙහි ලියන්න, නැතහොත් Word (.docx), පෙළ (.txt) හෝ Markdown (.md) ගොනුවකින් ගන්න. ශීර්ෂ පොතක පරිච්ඡේද බවට පත් වේ.",
    import: "ගොනුවකින් ගන්න",
    replaceTitle: "පෙළ මාරු කරන්නද?",
    replaceText: "දැන් මෙම කොටුවේ ඇති දේ වෙනුවට ගොනුවේ පෙළ යෙදේ.",
    replace: "මාරු කරන්න",
    heading: "ශීර්ෂය",
    bold: "තද අකුරු",
    italic: "ඇල අකුරු",
    quote: "ගාථාව හෝ උද්ධෘතය",
    list: "ලැයිස්තුව",
  },
  oldFont: {
    explanation:
      "මෙහි කොටසක් FM Abhaya වැනි පැරණි අකුරු වර්ගයකින් ලියා ඇත. දුරකථනයක එය පෙනෙන්නේ ඉංග්‍රීසි අකුරු ලෙසයි. පළමුව එය යුනිකෝඩ් බවට හරවන්න.",
    paragraph: "{{number}} වන ඡේදය",
    more: "තවත් {{count}}ක් ඇත.",
  },
};
