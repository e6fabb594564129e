import { setAirplaneMode } from "../support/airplaneMode";
import { expect, test } from "../support/fixtures";

test("a talk downloaded from the server plays after a restart in airplane mode", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await phone.setMobileData(true);
  await phone.press(/^Mindfulness of Breathing/);
  await phone.press(/^Download \(/);
  await phone.press("Wait for Wi-Fi");
  await phone.setMobileData(false);
  await phone.control("button", "Downloaded").waitFor();

  await setAirplaneMode(phone, true);
  await phone.page.reload();
  await phone.openTab("Library");
  await expect(phone.control("button", /^Play /)).toHaveCount(1);
  await phone.press("Play Mindfulness of Breathing");
  await expect.poll(async () => (await phone.sound()).positionSec).toBeGreaterThan(1);
  expect(await phone.sound()).toMatchObject({
    isPlaying: true,
    url: expect.stringMatching(/^blob:/),
  });

  await setAirplaneMode(phone, false);
  await expect(phone.control("button", /^Play /).nth(2)).toBeVisible();
});
