import { startPhone } from "../support/testPhone";

test("Begin sets the player up at once, before the phone can be locked", async () => {
  const { audio, services } = await startPhone();
  services.practice.sitting.begin({ minutes: 10, intervalMinutes: 0, hasStartBell: true });
  expect(audio.prepare).toHaveBeenCalled();
});
