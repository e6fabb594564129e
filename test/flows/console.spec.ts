import { SKIP_FFMPEG, toneWav } from "../../apps/server/test/support/audio";
import { EditorConsole } from "../support/editorConsole";
import { expect, test } from "../support/fixtures";

test("with real ffmpeg, a WAV becomes a talk that is heard in the app until it is unpublished", async ({
  page,
  stack,
  openPhone,
}) => {
  test.skip(SKIP_FFMPEG, "ffmpeg is missing");
  const desk = await EditorConsole.open(page, stack);
  await desk.signIn();
  await desk.choose("Choose recordings", { "A_quiet_morning.wav": toneWav(40) });
  await desk.link("A quiet morning").click();
  await expect(page.getByText("00:40 · 0.3 MB")).toBeVisible();

  await desk.field("Speaker").fill("abbot");
  await desk.field("Speaker").blur();
  await desk.button("Publish").click();
  await expect(page.getByRole("alert")).toContainText("It needs a speaker.");
  await expect(page.getByText("Not added yet.")).toBeVisible();
  await desk.field("Speaker").click();
  await page.getByRole("option", { name: /^The Abbot/ }).click();
  await desk.field("Speaker").click();
  await page.keyboard.press("Enter");
  await page.keyboard.press("Escape");
  await expect(desk.button("Remove The Abbot")).toBeVisible();
  await desk.button("Publish").click();
  await expect(desk.button("Unpublish")).toBeVisible();

  const phone = await openPhone();
  await phone.openTab("Library");
  await expect(phone.control("button", /^A quiet morning/)).toBeVisible();
  await phone.press("Play A quiet morning");
  await expect.poll(async () => (await phone.sound())?.positionSec).toBeGreaterThan(1);
  await phone.press("Open the player: A quiet morning");
  await phone.press("Pause");
  await phone.press(/^Download \(/);
  await phone.control("button", "Downloaded").waitFor();

  await desk.button("Unpublish").click();
  await expect(desk.button("Publish")).toBeVisible();
  await phone.page.reload();
  await phone.openTab("Library");
  await expect(phone.control("button", "Play Mindfulness of Breathing")).toBeVisible();
  await expect(phone.control("button", /^A quiet morning/)).toBeHidden();
  await phone.press("Play");
  await expect
    .poll(() => phone.sound())
    .toMatchObject({ isPlaying: true, url: expect.stringMatching(/^blob:/) });
});

test("unsaved work survives a reload, an expired sign-in and another editor's save", async ({
  page,
  context,
  stack,
}) => {
  const desk = await EditorConsole.open(page, stack);
  await desk.signIn();
  await desk.button("New article").click();
  await desk.field("Title (English)").fill("My title");
  await desk.choose("Import a file (English)", { "patience.md": "# Waiting well" });
  await expect(page.getByRole("heading", { name: "Waiting well" })).toBeVisible();

  await desk.link("Library").click();
  await expect(desk.link(/Unsaved changes/)).toBeVisible();
  await page.reload();
  await desk.link(/Unsaved changes/).click();
  await expect(desk.field("Title (English)")).toHaveValue("My title");

  const colleague = await EditorConsole.open(await context.browser().newPage(), stack);
  await colleague.signIn();
  await colleague.link("Untitled").click();
  await colleague.field("Title (English)").fill("Their title");
  await colleague.field("Title (Sinhala)").fill("ඉවසීම");
  await colleague.button("Save").click();
  await expect(colleague.page.getByText("All changes saved")).toBeVisible();
  await colleague.page.close();

  await stack.sql.run("DELETE FROM refresh_tokens");
  await page.route("**/editor/content/*", (route) => route.fulfill({ status: 401 }), { times: 1 });
  await desk.button("Save").click();
  await desk.signIn();
  await desk.button("Save").click();
  await page.getByRole("radio", { name: "Yours My title" }).check();
  await desk.button("Save").click();

  await expect(page.getByText("All changes saved")).toBeVisible();
  await expect(desk.field("Title (English)")).toHaveValue("My title");
  await expect(desk.field("Title (Sinhala)")).toHaveValue("ඉවසීම");
  await expect(desk.field("Text (English)")).toHaveValue("# Waiting well");
});

test("an upload goes on from where it was after the server has been away", async ({
  page,
  stack,
}) => {
  const desk = await EditorConsole.open(page, stack);
  await desk.signIn();
  const requests = [];
  await page.route("**/editor/uploads/*", async (route) => {
    const offset = route.request().headers()["upload-offset"];
    const count = requests.push(offset ? `from ${offset}` : "how far?");
    if (count === 3) await expect(page.getByText("Waiting for the connection.")).toBeVisible();
    return count === 2 || count === 3 ? route.fulfill({ status: 502 }) : route.continue();
  });

  await desk.choose("Choose recordings", { "long.wav": toneWav(50) });

  await expect(page.getByText("1 of 1 uploaded")).toBeVisible();
  expect(requests).toEqual(["from 0", "from 8388608", "how far?", "how far?", "from 8388608"]);
});
