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
    const editor = await EditorConsole.open(page, stack);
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
      await editor.button(words.common.close).click();
    }

    async function photographItem(name, row) {
      await editor.link(row).click();
      await page.getByText(words.item.allSaved).waitFor();
      await photograph(name, true);
    }

    await editor.button(words.languages[language]).click();
    await photograph("sign-in", true);
    await editor.signIn();
    await page.getByRole("checkbox").first().waitFor();
    await photograph("library");

    const recordings = { "Evening talk.wav": toneWav(5), "REC0042.mp3": "", "Notes.pdf": "" };
    await editor.choose(words.uploads.choose, recordings);
    await editor.link(new RegExp(`REC0042.*${words.recording.failed}`)).waitFor();
    await photograph("uploads");
    for (const row of [1, 2, 5]) await page.getByRole("checkbox").nth(row).check();
    await photograph("selection");
    for (const action of ["speaker", "details", "schedule"]) {
      if (size === LAPTOP) await editor.button(words.bulk[action]).click();
      else await editor.field(words.bulk.more).selectOption(action);
      await photograph(`bulk-${action}`);
      await editor.button(words.common.close).click();
    }
    await editor.button(words.item.publish).click();
    await photographDialog("bulk-skipped", editor.button(words.item.publish));

    await photographItem("failed-draft", "REC0042");
    await editor.button(words.item.publish).click();
    await photograph("missing");
    await page.goBack();
    await photographItem("book", new RegExp(`${words.kind.book} ·`));
    await page.goBack();
    await photographItem("talk", new RegExp(` ${words.kind.talk} ·.*${words.status.published}`));
    await page.locator("[name=titleEn]").fill("The Breath");
    await stack.sql.run(
      "UPDATE content_items SET title_en = 'On Breathing', version = version + 1",
    );
    await photographDialog("conflict", editor.button(words.common.save));

    await editor.link(words.frame.library).click();
    await editor.button(words.catalogue.open).click();
    await photograph("catalogue");
    const [first, second] = await stack.sql.rows("SELECT id FROM content_items LIMIT 2");
    await editor.choose(words.catalogue.import, {
      "Catalogue.csv": `ID,Title (Sinhala),Day taught,Version\n${first.id},ඉවසීමේ අගය,2018-02-14,1\n${second.id},සතිය,2018,1`,
    });
    await editor.button(words.catalogue.save_one.replace("{{count}}", "1")).waitFor();
    await photograph("catalogue-preview");
    await editor.button(words.common.close).click();

    await editor.link(words.frame.days).click();
    await photograph("days", true);
    await photographDialog("day", editor.button(new RegExp(words.days.poya)));

    await editor.link(words.frame.names).click();
    await photograph("names", true);
    await photographDialog("teacher", editor.button(/The Abbot/));
    await photographDialog("merge", editor.button(words.names.merge));
    await editor.button(words.names.list.series).click();
    await editor.button(/Rains/).click();
    await photograph("series", true);

    for (const name of ["members", "quotes"]) {
      await editor.link(words.frame[name]).click();
      await photograph(name, true);
    }
    await photographDialog("quote", page.locator("[aria-current=date]"));
    await editor.button(words.quoteImport.title).click();
    await photograph("import");
    await editor.choose(words.quoteImport.choose, { "February.csv": SHEET });
    await photograph("import-preview");
  });
}
