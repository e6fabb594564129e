// A longer run: RECORDINGS=200 npx playwright test consoleArchive -g "ordered series"
import { readFile } from "node:fs/promises";
import { SKIP_FFMPEG, toneWav } from "../../apps/server/test/support/audio";
import { insertItem, insertRow } from "../../apps/server/test/support/builders";
import { EditorConsole } from "../support/editorConsole";
import { expect, test } from "../support/fixtures";

const RECORDINGS = Number(process.env.RECORDINGS ?? 10);
const DRAFT = { status: "draft", publishedAt: null };

test.use({ withSampleContent: false });

async function titlesInSeries(stack) {
  const { id } = await stack.sql.oneRow("SELECT id FROM series");
  // A series is 404 until one of its parts is published.
  const { items = [] } = await (await fetch(`${stack.apiUrl}/series/${id}`)).json();
  return items.map((item) => item.titleEn);
}

test("recordings become a published, ordered series without any being opened", async ({
  page,
  stack,
}) => {
  test.skip(SKIP_FFMPEG, "ffmpeg is missing");
  const timeout = 60_000 + RECORDINGS * 5000;
  test.setTimeout(timeout);
  const titles = Array.from({ length: RECORDINGS }, (_, index) => `Evening talk ${index + 1}`);
  const editor = await EditorConsole.openSignedIn(page, stack);
  const files = titles.toReversed().map((title) => [`${title}.wav`, toneWav(1)]);
  await editor.choose("Choose recordings", Object.fromEntries(files));
  await expect
    .poll(() => stack.sql.oneRow("SELECT count(media_key) FROM content_items"), { timeout })
    .toEqual({ count: RECORDINGS });

  await editor.field("Select all").check();
  await editor.giveSelectedNewName("Set the speaker", "The Abbot");
  await editor.giveSelectedNewName("Add to a series", "Evenings");
  await editor.button("Publish").click();
  await editor.button("Publish").click();

  await expect.poll(() => titlesInSeries(stack), { timeout }).toEqual(titles);
});

test("Select all, less one, reaches the items beyond the first page", async ({ page, stack }) => {
  for (let count = 0; count < 52; count += 1) await insertItem(stack.sql);
  const editor = await EditorConsole.openSignedIn(page, stack);
  await editor.field("Select all").check();
  await editor.field("Select A talk").first().uncheck();
  await editor.button("Unpublish").click();
  await editor.button("Unpublish").click();
  await expect(page.getByText("51 of 51 done")).toBeVisible();
});

test("publishing many names an item that has unsaved changes", async ({ page, stack }) => {
  await insertItem(stack.sql, DRAFT);
  const editor = await EditorConsole.openSignedIn(page, stack);
  await editor.link("A talk").click();
  await editor.field("Title (English)").fill("A better title");
  await editor.link("Library").click();
  await editor.link(/Unsaved changes/).waitFor();
  await editor.field("Select all").check();
  await editor.button("Publish").click();
  await editor.button("Publish").click();
  await expect(page.getByRole("dialog", { name: "0 of 1 done" })).toContainText(
    "It has unsaved changes.",
  );
});

test("a title edited in the exported sheet is saved by importing it", async ({ page, stack }) => {
  await insertItem(stack.sql);
  const editor = await EditorConsole.openSignedIn(page, stack);
  await editor.button("Spreadsheet").click();
  const download = page.waitForEvent("download");
  await editor.button("Export 1 item").click();
  const sheet = await readFile(await (await download).path(), "utf8");
  await editor.choose("Import a sheet", { "edited.csv": sheet.replace("A talk", "On patience") });
  await editor.button("Save 1 item").click();
  await expect(editor.link("On patience")).toBeVisible();
});

test.describe("a series' last part", () => {
  test.beforeEach(async ({ page, stack }) => {
    const seriesId = crypto.randomUUID();
    await insertRow(stack.sql, "series", { id: seriesId, titleEn: "Rains" });
    for (const [index, titleEn] of ["A", "B", "C"].entries()) {
      await insertItem(stack.sql, { titleEn, seriesId, seriesPosition: index + 1 });
    }
    const editor = await EditorConsole.openSignedIn(page, stack);
    await editor.link("Names").click();
    await editor.button("Series").click();
    await editor.button(/^Rains/).click();
  });

  test("can be dragged to the top", async ({ page, stack }) => {
    const parts = page.getByRole("listitem");
    await parts.nth(2).dragTo(parts.first(), { sourcePosition: { x: 18, y: 30 } });
    await expect.poll(() => titlesInSeries(stack)).toEqual(["C", "A", "B"]);
  });

  test("keeps the focus while the keyboard moves it up", async ({ page, stack }) => {
    await page.getByRole("button", { name: "Move C up" }).press("Enter");
    await expect(page.getByLabel("Number of C")).toHaveValue("2");
    await page.keyboard.press("Enter");
    await expect.poll(() => titlesInSeries(stack)).toEqual(["C", "A", "B"]);
  });
});
