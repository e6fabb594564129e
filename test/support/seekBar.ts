import type { Phone } from "./phone";

/** Drags the Player's bar to a fraction of its length, and keeps the finger down. */
export async function dragSeekBar(phone: Phone, fraction: number): Promise<void> {
  const bar = phone.control("slider", phone.t("player.position"));
  await bar.hover();
  const box = await bar.boundingBox();
  if (!box) throw new Error("The seek bar is not showing.");
  await phone.page.mouse.down();
  await phone.page.mouse.move(box.x + box.width * fraction, box.y + box.height / 2, { steps: 5 });
}
