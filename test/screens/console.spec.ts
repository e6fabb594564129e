import path from "node:path";
import { TRANSLATIONS } from "../../apps/console/src/i18n";
import { toneWav } from "../../apps/server/test/support/audio";
import { LOCAL_DIRECTORY } from "../../dev/paths";
import { EditorConsole, LAPTOP } from "../support/editorConsole";
import { test } from "../support/fixtures";

const SHEET = `Date,Sinhala,English,Source
2090-02-01,සියලු දේට සිත පෙරටු වෙයි.,Mind goes before all things.,Dhammapada 1
03/02/2090,,Heedfulness is the path to the deathless.,Dhammapada 21
2090-02-04,,Be your own refuge.,`;

const WINDOWS = [
  { language: "en", size: LAPTOP },
  { language: "si", size: LAPTOP },
  { language: "en", size: { width: 390, height: 844 } },
  { language: "si", size: { width: 320, height: 640 } },
];

for (const { language, size } of WINDOWS) {
  test(`the console in ${language} at ${size.width}`, async ({ page, stack }) => {
    const words = TRANSLATIONS[language];
    const desk = await EditorConsole.open(page, stack);
    await page.setViewportSize(size);

    // A whole page is taken in a window as tall as it is, so that its docked bar is at the foot.
    async function photograph(name, isWholePage = false) {
      await page.waitForTimeout(500);
      if (isWholePage) {
        await page.setViewportSize({
          ...size,
          height: await page.evaluate("document.body.scrollHeight"),
        });
      }
      const file = `console-${name}.${language}-${size.width}.png`;
      await page.screenshot({ path: path.join(LOCAL_DIRECTORY, "screens", file) });
      await page.setViewportSize(size);
    }

    async function photographDialog(name, opener) {
      await opener.click();
      await photograph(name);
      await desk.button(words.common.close).click();
    }

    async function photographItem(name, row) {
      await desk.link(row).click();
      await page.getByText(words.item.allSaved).waitFor();
      await photograph(name, true);
    }

    await desk.button(words.languages[language]).click();
    await photograph("sign-in", true);
    await desk.signIn();
    await page.getByRole("checkbox").first().waitFor();
    await photograph("library");

    const recordings = { "Evening talk.wav": toneWav(5), "REC0042.mp3": "", "Notes.pdf": "" };
    await desk.choose(words.uploads.choose, recordings);
    await desk.link(new RegExp(`REC0042.*${words.recording.failed}`)).waitFor();
    await photograph("uploads");
    for (const row of [1, 2, 5]) await page.getByRole("checkbox").nth(row).check();
    await photograph("selection");
    await photographDialog("bulk-speaker", desk.button(words.bulk.speaker));
    await desk.button(words.item.publish).click();
    await photographDialog("bulk-skipped", desk.button(words.item.publish));

    await photographItem("failed-draft", "REC0042");
    await desk.button(words.item.publish).click();
    await photograph("missing");
    await page.goBack();
    await photographItem("book", new RegExp(`${words.kind.book} ·`));
    await page.goBack();
    await photographItem("talk", new RegExp(` ${words.kind.talk} ·.*${words.status.published}`));
    await page.locator("[name=titleEn]").fill("The Breath");
    await stack.sql.run(
      "UPDATE content_items SET title_en = 'On Breathing', version = version + 1",
    );
    await photographDialog("clash", desk.button(words.common.save));

    for (const name of ["names", "members", "quotes"]) {
      await desk.link(words.frame[name]).click();
      await photograph(name, true);
    }
    await photographDialog("quote", page.locator("[aria-current=date]"));
    await desk.button(words.quoteImport.title).click();
    await photograph("import");
    await desk.choose(words.quoteImport.choose, { "February.csv": SHEET });
    await photograph("import-preview");
  });
}
