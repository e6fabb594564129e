import { inLanguage } from "@savana/core";
import { SAMPLE_ITEMS } from "../../dev/sample/library/items";
import { test } from "../support/fixtures";
import { PHONES_PHOTOGRAPHED } from "../support/phone";
import { openFromLibrary, publishBook, readerPage, scrollReader } from "../support/reading";

const LONG_TITLE =
  "Every kind of Markdown, under a title far too long for the top of a small phone";
const EVERY_KIND = `# Satipaṭṭhāna

**Bold**, *italic*, ~~struck~~, \`code\`, [a link](https://example.org), <b>HTML</b> and ![a picture](https://example.org/a.png).

9. Body
   - Breath
10. සතිපට්ඨානය (*satipaṭṭhāna*) යනු *සිහිය* පිහිටුවීමයි.
183. Do no evil.

---

| Pali | Meaning |
|---|---|
| sabbe sattā&#10;sukhī hontu | May all beings be happy |
| mettā | Wishing that all beings be well |

\`\`\`
5:00  Sitting
\`\`\``;

for (const options of PHONES_PHOTOGRAPHED) {
  test(`the reader in ${options.language} at ${options.width}`, async ({ openPhone, stack }) => {
    await publishBook(stack, LONG_TITLE, { bodyEn: EVERY_KIND });
    const phone = await openPhone(options);
    const { t, page } = phone;
    const title = inLanguage(SAMPLE_ITEMS.dhammapada, "title", options.language);
    await openFromLibrary(phone, "book", new RegExp(title));
    await readerPage(phone).waitFor();
    await phone.photograph("reader-opening");
    await scrollReader(phone, 620);
    await phone.press(t("reader.appearance"));
    await phone.photograph("reader-appearance");
    await phone.control("radio", t("reader.themes.dark")).click();
    await phone.press(t("common.close"));
    await phone.press(t("reader.contents"));
    await phone.photograph("reader-contents");
    await page.getByLabel(t("reader.contents")).getByRole("button").nth(3).click();
    await phone.photograph("reader-dark-after-a-jump");
    await phone.press(t("common.back"));
    await phone.photograph("reader-library");

    const held = [];
    await page.route("**/media/*.json", (route) => held.push(route), { times: 1 });
    await phone.press(new RegExp(LONG_TITLE));
    await phone.photograph("reader-loading");
    await held[0].abort();
    await phone.photograph("reader-error");
    await phone.press(t("common.retry"));
    await phone.press(t("reader.appearance"));
    await phone.control("radio", t("reader.themes.light")).click();
    await phone.press(t("common.close"));
    await phone.photograph("reader-markdown");
    await scrollReader(phone, 2000);
    await phone.photograph("reader-markdown-end");

    await phone.press(t("common.back"));
    await phone.openTab("Home");
    await phone.text(t("home.newTalks")).scrollIntoViewIfNeeded();
    await phone.photograph("reader-continue");
  });

  test(`a corrected book in ${options.language} at ${options.width}`, async ({
    openPhone,
    stack,
  }) => {
    await publishBook(stack, "Corrected", { bodyEn: EVERY_KIND });
    const phone = await openPhone(options);
    const download = phone.t("downloads.download", { size: "0.1 MB" });
    await openFromLibrary(phone, "book", /^Corrected/);
    await readerPage(phone).waitFor();
    await phone.press(download);
    await phone.text(download).click();
    await phone.page
      .getByLabel(phone.t("downloads.status.done"))
      .last()
      .waitFor({ state: "attached" });
    await stack.sql.run(
      "UPDATE content_items SET media_key = 'new.json' WHERE title_en = 'Corrected'",
    );
    await phone.page.reload();
    await openFromLibrary(phone, "book", /^Corrected/);
    await phone.text(new RegExp(phone.t("reader.corrected"))).waitFor();
    await phone.photograph("reader-new-version");
  });
}
