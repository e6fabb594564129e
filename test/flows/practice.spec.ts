import { expect, test } from "../support/fixtures";

test("a guest sits to the closing bell, and finds the day counted after a restart", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.openTab("Meditate");
  await phone.press("Shorter");
  await phone.press("Begin");
  await expect.poll(() => phone.sound()).toMatchObject({ isPlaying: true });

  await phone.page.locator("audio#player").evaluate((audio) => (audio.currentTime = 299));
  await phone.text("Today is counted").waitFor();
  await phone.press("Done");

  await phone.page.reload();
  await phone.press("1-day streak");
  await expect(phone.text("Meditation 5 min")).toBeVisible();
});
