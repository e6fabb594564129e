import { SAMPLE_ITEMS } from "../../dev/sample/library/items";
import { expect, test } from "../support/fixtures";

test("dragging a talk in Up next changes its place", async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.setMobileData(true);
  await phone.openLink(`savana://talk/${SAMPLE_ITEMS.mindfulnessOfBreathing.id}`);
  await phone.control("link", /^Rains retreat/).click();
  await phone.press(/^Queue and download/);
  await phone.press("Wait for Wi-Fi");
  await phone.openLink("savana://home");
  await phone.press("Up next: see all");

  // The list ignores touches until 100 ms after it is measured, and nothing shows when that is.
  await expect(async () => {
    const first = await phone.control("button", /^Number 1:/).boundingBox();
    await phone.control("button", /move Mindfulness of Breathing$/).hover();
    await phone.page.mouse.down();
    await phone.page.mouse.move(first.x + first.width / 2, first.y, { steps: 60 });
    await phone.page.mouse.up();
    const moved = phone.control("button", "Number 1: move Mindfulness of Breathing");
    await expect(moved).toBeVisible({ timeout: 2000 });
  }).toPass({ timeout: 20_000 });
});
