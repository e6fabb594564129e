import { CLOSING_BELL_SEC } from "@savana/core";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";

async function beginTenMinutes() {
  const phone = await startPhone();
  phone.services.practice.sitting.begin({ minutes: 10, intervalMinutes: 0, hasStartBell: true });
  return phone;
}

test("Begin sets the player up at once, before the phone can be locked", async () => {
  const { audio } = await beginTenMinutes();
  expect(audio.prepare).toHaveBeenCalled();
});

test("the backup notice is set before any sound has started", async () => {
  const { services, sittingAids } = await beginTenMinutes();
  expect(services.practice.sitting.store.getState().status).toBe("starting");
  expect(sittingAids.noticeAtMs).toBe(Date.now() + (600 + CLOSING_BELL_SEC) * 1000);
});

test("after a call the backup notice moves to the sitting's new end", async () => {
  const { audio, sittingAids } = await beginTenMinutes();
  await pass(100);
  audio.interrupt();
  await pass(120);
  audio.resume();
  await pass();
  expect(sittingAids.noticeAtMs).toBe(Date.now() + (500 + CLOSING_BELL_SEC) * 1000);
});

describe("when the app is killed in mid-sitting and the background task starts it", () => {
  async function startedInBackground() {
    const phone = await beginTenMinutes();
    phone.setForeground(false);
    await pass(100);
    await phone.restart();
    return phone;
  }

  test("the backup notice stays", async () => {
    const { sittingAids } = await startedInBackground();
    expect(sittingAids.noticeAtMs).toBe(Date.now() + (500 + CLOSING_BELL_SEC) * 1000);
  });

  test("opening the app cancels the notice", async () => {
    const phone = await startedInBackground();
    phone.setForeground(true);
    expect(phone.sittingAids.noticeAtMs).toBeNull();
  });
});
