import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { playingAt } from "../support/listening";
import { signIn } from "../support/signIn";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";
import { awards, beginSitting, logListening, streak } from "./support";

const figures = (phone) => phone.services.practice.progress.getState();

test("150 s at 2× and 150 s at 0.75× make the day count", async () => {
  const { phone, player, talk } = await playingAt(0);
  player.setSpeed(talk, 2);
  await pass(150);
  expect(streak(phone)).toMatchObject({ current: 0, secondsNeededToday: 150 });
  player.setSpeed(talk, 0.75);
  await pass(150);
  expect(streak(phone)).toEqual({ current: 1, best: 1, secondsNeededToday: 0 });
});

test("listening and a sitting add up to a counted day", async () => {
  const { phone } = await playingAt(0);
  await pass(180);
  await beginSitting(phone, 2);
  await pass(120);
  expect(streak(phone).current).toBe(1);
});

test("the tenth talk heard to its end earns its milestone", async () => {
  const phone = await startPhone();
  for (let count = 0; count < 10; count += 1) {
    expect(awards(phone).earned).toEqual([]);
    phone.services.playback.player.play(phone.server.addItem({ durationSec: 20 }));
    await pass(21);
  }
  expect(awards(phone)).toEqual({ earned: ["talks_10"], unseen: ["talks_10"] });
});

test("after any changes, the running figures equal a count from scratch", async () => {
  const ids = Array.from({ length: 5 }, () => randomUUID());
  const change = fc.record({
    id: fc.constantFrom(...ids),
    day: fc.constantFrom("2027-01-04", "2027-01-05", "2027-01-06"),
    seconds: fc.integer({ min: 1, max: 400 }),
    isDone: fc.boolean(),
  });
  const property = fc.asyncProperty(fc.array(change), async (changes) => {
    const phone = await startPhone();
    const { listeningLogs, meditationSessions, playbackStates } = phone.services.records;
    const now = new Date().toISOString();
    for (const { id, day, seconds, isDone } of changes) {
      const time = { id, itemId: id, day, seconds, plannedSec: 400, actualSec: seconds };
      (isDone ? meditationSessions : listeningLogs).save({ ...time, endedAt: now });
      const place = { itemId: id, positionSec: 0, completed: isDone, updatedAt: now };
      playbackStates.save({ ...place, kind: "talk" });
    }
    const { total, runs, talksCompleted } = figures(phone);
    await phone.restart();
    expect(figures(phone)).toMatchObject({ total, runs, talksCompleted });
  });
  await fc.assert(property, { seed: 7, numRuns: 25 });
});

describe("with an account", () => {
  const email = "listener@example.org";

  test("three offline days reach a second phone as three bars, streak 3 and one award, with no popup", async () => {
    const phone = await startPhone();
    const secondPhone = await startPhone({ server: phone.server });
    await signIn(phone, { email });
    await signIn(secondPhone, { email });
    phone.setNetwork("none");
    for (const date of [8, 9, 10]) {
      await beginSitting(phone, 10);
      await pass(400);
      phone.services.practice.sitting.endEarly();
      jest.setSystemTime(new Date(2027, 0, date, 9));
    }
    phone.setNetwork("wifi");
    await pass(5);
    await secondPhone.restart();
    await pass(5);

    expect(Object.fromEntries(figures(secondPhone).days)).toEqual({
      "2027-01-07": { listeningSec: 0, meditationSec: 400 },
      "2027-01-08": { listeningSec: 0, meditationSec: 400 },
      "2027-01-09": { listeningSec: 0, meditationSec: 400 },
    });
    expect(streak(secondPhone).current).toBe(3);
    expect(awards(secondPhone)).toEqual({ earned: ["streak_3"], unseen: [] });
    expect(awards(phone)).toEqual({ earned: ["streak_3"], unseen: ["streak_3"] });
  });

  test("an award that the guest has seen is not shown again after signing in", async () => {
    const phone = await startPhone();
    logListening(phone, [2, 1, 0]);
    phone.services.practice.awards.markSeen("streak_3");
    await signIn(phone);
    await pass(5);
    expect(streak(phone).current).toBe(3);
    expect(awards(phone)).toEqual({ earned: ["streak_3"], unseen: [] });
  });

  test("the next person on the phone sees none of an account's streak or awards", async () => {
    const phone = await startPhone();
    await signIn(phone, { email });
    logListening(phone, [2, 1, 0]);
    await phone.services.account.signOut();
    await signIn(phone, { email: "relative@example.org" });
    expect(streak(phone).best).toBe(0);
    expect(awards(phone)).toEqual({ earned: [], unseen: [] });
  });
});
