import { expect, test } from "../support/fixtures";

test("a newcomer plays a talk from the server and resumes it after closing the app", async ({
  openPhone,
}) => {
  const phone = await openPhone({ isFreshInstall: true });
  await phone.control("radio", /English/).click();
  await phone.press("Continue");
  await phone.press(phone.t("account.continueAsGuest"));
  await phone.press("Play Mindfulness of Breathing");
  await phone.press("Open the player: Mindfulness of Breathing");
  await phone.control("button", "Forward 15 seconds").click({ clickCount: 4 });
  await expect.poll(async () => (await phone.sound()).positionSec).toBeGreaterThan(63);
  await phone.press("Pause");
  await phone.control("button", "Play").waitFor();
  const stoppedAtSec = Math.floor((await phone.sound()).positionSec);

  await phone.page.reload();
  await phone.press("Play");
  await expect
    .poll(() => phone.sound())
    .toMatchObject({ isPlaying: true, startedAtSec: stoppedAtSec - 3 });
});

test("the speed sheet changes how fast the talk really plays", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.press("Play Mindfulness of Breathing");
  await phone.press("Open the player: Mindfulness of Breathing");
  await phone.press("Playback speed: 1×");
  await phone.control("radio", /^1\.5×/).click();
  await expect.poll(() => phone.sound()).toMatchObject({ isPlaying: true, speed: 1.5 });
});
