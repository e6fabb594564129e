import { talkLink } from "@savana/core";
import { SAMPLE_ITEMS } from "../../dev/sample/library/items";
import { expect, test } from "../support/fixtures";
import { dragSeekBar } from "../support/seekBar";

const talk = SAMPLE_ITEMS.mindfulnessOfBreathing;
const MEMBER = "two.phones@example.org";

const savedState = (stack) =>
  stack.sql.firstRow(
    `SELECT position_sec AS seconds, completed FROM playback_states
     WHERE user_id = (SELECT id FROM users WHERE email = $1)`,
    [MEMBER],
  );

async function slipToTheEnd(phone) {
  await phone.openLink(talkLink(talk.id, 1305));
  await phone.press("Forward 15 seconds");
  await dragSeekBar(phone, 1.02);
  await phone.page.mouse.up();
  await phone.control("button", "Back to 22:00").waitFor();
}

test("after a slip on the seek bar and a restart, one tap goes back", async ({ openPhone }) => {
  const phone = await openPhone();
  await slipToTheEnd(phone);
  await phone.page.reload();
  await phone.openLink(talkLink(talk.id));
  await phone.press("Back to 22:00");
  await phone.press("Play");
  await expect.poll(() => phone.sound()).toMatchObject({ isPlaying: true, startedAtSec: 1320 });
});

test("going back from a slip to the end leaves the talk unfinished", async ({
  openPhone,
  stack,
}) => {
  const phone = await openPhone({ signedInAs: MEMBER });
  await slipToTheEnd(phone);
  await expect.poll(() => savedState(stack)).toMatchObject({ completed: true });
  await phone.press("Back to 22:00");
  await expect.poll(() => savedState(stack)).toEqual({ seconds: 1320, completed: false });
});

test("Play on a phone that was already open moves to where the other phone stopped", async ({
  openPhone,
  stack,
}) => {
  const phone = await openPhone({ signedInAs: MEMBER });
  const firstReply = phone.page.waitForResponse("**/sync/positions/*");
  await phone.openLink(talkLink(talk.id));
  await firstReply;

  const other = await openPhone({ signedInAs: MEMBER });
  await other.openLink(talkLink(talk.id, 1295));
  await other.press("Forward 15 seconds");
  await expect.poll(() => savedState(stack)).toMatchObject({ seconds: 1310 });

  await phone.press("Play");
  await phone.text("Moved to 21:50, where you stopped on your other phone").waitFor();
  await expect.poll(async () => (await phone.sound()).positionSec).toBeGreaterThanOrEqual(1310);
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
