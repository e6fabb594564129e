import { talkLink } from "@savana/core";
import { SAMPLE_ITEMS } from "../../dev/sample/library/items";
import { expect, test } from "../support/fixtures";
import { dragSeekBar } from "../support/seekBar";

const talk = SAMPLE_ITEMS.mindfulnessOfBreathing;

test("after a slip on the seek bar and a restart, one tap goes back", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.openLink(talkLink(talk.id, 1305));
  await phone.press("Forward 15 seconds");
  await dragSeekBar(phone, 0.9);
  await phone.page.mouse.up();
  await phone.control("button", "Back to 22:00").waitFor();

  await phone.page.reload();
  await phone.openLink(talkLink(talk.id));
  await phone.press("Back to 22:00");
  await phone.press("Play");
  await expect.poll(() => phone.sound()).toMatchObject({ isPlaying: true, startedAtSec: 1320 });
});

test("a shared moment plays from its second on the public page", async ({ openPhone, page }) => {
  const phone = await openPhone();
  const sharedText = phone.page.waitForEvent("dialog").then(async (dialog) => {
    await dialog.dismiss();
    return dialog.defaultValue();
  });
  await phone.openLink(talkLink(talk.id, 747));
  await phone.press("Share");
  await phone.press(/^From 12:27/);

  await page.goto((await sharedText).match(/http\S+/)[0]);
  const positionSec = await page.locator("audio").evaluate(async (audio) => {
    await audio.play();
    return Math.floor(audio.currentTime);
  });
  expect(positionSec).toBe(747);
});
