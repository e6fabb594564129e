import { playingAt, savedSec, savePlace, stoppedAt } from "../support/listening";
import { pass } from "../support/time";

test("one unreadable record costs none of the others", async () => {
  const { phone, talk: damaged } = await stoppedAt(100);
  const whole = phone.server.addItem();
  savePlace(phone, whole, 750);
  phone.stored.set(
    [...phone.stored.keys()].find((key) => key.endsWith(damaged.id)),
    '{"rec',
  );

  await phone.restart();
  expect([savedSec(phone, damaged), savedSec(phone, whole)]).toEqual([undefined, 750]);
});

test("says so when the phone cannot save", async () => {
  const { phone } = await playingAt(100);
  phone.storage.multiSet = () => Promise.reject(new Error("The disk is full"));
  await pass(10);
  expect(phone.services.overlays.store.getState().toast).toMatch("could not save");
});
