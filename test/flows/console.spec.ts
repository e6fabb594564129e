import { SKIP_FFMPEG, toneWav } from "../../apps/server/test/support/audio";
import { insertItem } from "../../apps/server/test/support/builders";
import { EditorConsole } from "../support/editorConsole";
import { expect, test } from "../support/fixtures";

const DRAFT_TALK = { status: "draft", publishedAt: null, speaker: "", titleEn: "A quiet morning" };

test("with real ffmpeg, a WAV becomes a talk that is heard in the app", async ({
  page,
  stack,
  openPhone,
}) => {
  test.skip(SKIP_FFMPEG, "ffmpeg is missing");
  const editor = await EditorConsole.openSignedIn(page, stack);
  await editor.choose("Choose recordings", { "A_quiet_morning.wav": toneWav(40) });
  await editor.link("A quiet morning").click();
  await expect(page.getByText("00:40 · 0.3 MB")).toBeVisible();
  await editor.field("Speaker").fill("abbot");
  await page.getByRole("option", { name: /^The Abbot/ }).click();
  await editor.button("Publish").click();
  await editor.button("Unpublish").waitFor();

  const phone = await openPhone();
  await phone.openTab("Library");
  await phone.press("Play A quiet morning");
  await expect.poll(async () => (await phone.sound())?.positionSec).toBeGreaterThan(1);
});

test("a downloaded talk still plays after it is unpublished", async ({ stack, openPhone }) => {
  const phone = await openPhone();
  await phone.openTab("Library");
  await phone.press("Play Mindfulness of Breathing");
  await phone.press("Open the player: Mindfulness of Breathing");
  await phone.press("Pause");
  await phone.press(/^Download \(/);
  await phone.control("button", "Downloaded").waitFor();

  await stack.sql.run(
    "UPDATE content_items SET status = 'unpublished' WHERE title_en = 'Mindfulness of Breathing'",
  );
  await phone.page.reload();
  await phone.press("Play");
  await expect
    .poll(() => phone.sound())
    .toMatchObject({ isPlaying: true, url: expect.stringMatching(/^blob:/) });
});

test.describe("editing an item", () => {
  test.use({ withSampleContent: false });

  async function openTalk(page, stack, fields = DRAFT_TALK) {
    await insertItem(stack.sql);
    await insertItem(stack.sql, fields);
    const editor = await EditorConsole.openSignedIn(page, stack);
    await editor.link(fields.titleEn).click();
    return editor;
  }

  test("Unpublish takes it from listeners", async ({ page, stack }) => {
    const editor = await openTalk(page, stack, { titleEn: "A quiet morning" });
    await editor.button("Unpublish").click();
    await editor.button("Publish").waitFor();
    const { items } = await (await fetch(`${stack.apiUrl}/content`)).json();
    expect(items).toMatchObject([{ titleEn: "A talk" }]);
  });

  test("a chosen time is read in the computer's time zone", async ({ page, stack }) => {
    const editor = await openTalk(page, stack, { ...DRAFT_TALK, speaker: "The Abbot" });
    await editor.button("Publish later").click();
    await editor.field("Date and time").fill("2090-01-01T06:00");
    await editor.button("Set the time").click();
    await page.getByText("Publishes 1 Jan 2090, 6:00 am").waitFor();
    const scheduled = await stack.sql.rows(
      "SELECT id FROM content_items WHERE scheduled_for = '2090-01-01 06:00+05:30'",
    );
    expect(scheduled).toHaveLength(1);
  });

  test("a speaker who is typed but not chosen is pointed out", async ({ page, stack }) => {
    const editor = await openTalk(page, stack);
    await editor.field("Speaker").fill("abbot");
    await editor.field("Speaker").blur();
    await editor.button("Publish").click();
    await expect(page.getByText("It needs a speaker.")).toBeVisible();
    await expect(page.getByText("Not added yet.")).toBeVisible();
  });

  test("Enter in the empty speaker box keeps the speaker", async ({ page, stack }) => {
    const editor = await openTalk(page, stack, { ...DRAFT_TALK, speaker: "A nun" });
    await editor.field("Speaker").click();
    await page.getByRole("option", { name: /^The Abbot/ }).waitFor();
    await page.keyboard.press("Enter");
    await expect(editor.button("Remove A nun")).toBeVisible();
  });

  test("unsaved work survives a reload", async ({ page, stack }) => {
    const editor = await EditorConsole.openSignedIn(page, stack);
    await editor.button("New article").click();
    await editor.choose("Import a file (English)", { "patience.md": "# Waiting well" });
    await page.getByRole("heading", { name: "Waiting well" }).waitFor();
    await editor.link("Library").click();
    await editor.link(/Unsaved changes/).waitFor();
    await page.reload();
    await editor.link(/Unsaved changes/).click();
    await expect(editor.field("Text (English)")).toHaveValue("# Waiting well");
  });

  test("unsaved work survives an expired sign-in", async ({ page, stack }) => {
    const editor = await openTalk(page, stack);
    await editor.field("Title (English)").fill("My title");
    await stack.sql.run("DELETE FROM refresh_tokens");
    await page.route("**/editor/content/*", (route) => route.fulfill({ status: 401 }), {
      times: 1,
    });
    await editor.button("Save").click();
    await editor.signIn();
    await editor.button("Save").click();
    await expect(page.getByRole("heading", { name: "My title", level: 1 })).toBeVisible();
  });

  test("choosing one's own title keeps another editor's other changes", async ({ page, stack }) => {
    const editor = await openTalk(page, stack);
    await editor.field("Title (English)").fill("My title");
    await stack.sql.run(
      "UPDATE content_items SET title_en = 'Their title', title_si = 'ඉවසීම', version = version + 1",
    );
    await editor.button("Save").click();
    await page.getByRole("radio", { name: "Yours My title" }).check();
    await editor.button("Save").click();
    await page.getByText("All changes saved").waitFor();
    await expect(editor.field("Title (English)")).toHaveValue("My title");
    await expect(editor.field("Title (Sinhala)")).toHaveValue("ඉවසීම");
  });
});

test("an upload goes on from where it was after the server has been away", async ({
  page,
  stack,
}) => {
  const editor = await EditorConsole.openSignedIn(page, stack);
  const requests = [];
  await page.route("**/editor/uploads/*", async (route) => {
    const offset = route.request().headers()["upload-offset"];
    const count = requests.push(offset ? `from ${offset}` : "how far?");
    if (count === 3) await expect(page.getByText("Waiting for the connection.")).toBeVisible();
    return count === 2 || count === 3 ? route.fulfill({ status: 502 }) : route.continue();
  });

  await editor.choose("Choose recordings", { "long.wav": toneWav(50) });

  await expect(page.getByText("1 of 1 uploaded")).toBeVisible();
  expect(requests).toEqual(["from 0", "from 8388608", "how far?", "how far?", "from 8388608"]);
});
