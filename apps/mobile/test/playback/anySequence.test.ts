import { SAVE_INTERVAL_SEC, SPEEDS } from "@savana/core";
import fc from "fast-check";
import { loggedSec, savedSec, savePlace } from "../support/listening";
import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";

const STEP_SEC = 0.5;
const TICK_SEC = 1;
// Each talk is heard only in a stretch of its own, so a position shows which talk it came from.
const STRETCH_SEC = 10_000;

const talk = fc.nat(2);
const action = fc.oneof(
  { weight: 4, arbitrary: fc.record({ type: fc.constant("wait"), steps: fc.nat(50) }) },
  { weight: 3, arbitrary: fc.record({ type: fc.constant("play"), talk }) },
  fc.record({ type: fc.constant("seek"), talk, toSec: fc.integer({ min: 1000, max: 2000 }) }),
  fc.record({ type: fc.constant("speed"), talk, speed: fc.constantFrom(...SPEEDS) }),
  fc.record({ type: fc.constant("pause") }),
  fc.record({ type: fc.constant("kill") }),
);

/** Acts it all out, and notes what the engine really played beside what the app stored. */
async function actOut(actions) {
  jest.clearAllTimers();
  const phone = await startPhone();
  const talks = [0, 1, 2].map(() => phone.server.addItem({ durationSec: 4 * STRETCH_SEC }));
  talks.forEach((item, index) => savePlace(phone, item, index * STRETCH_SEC + 1000));
  const speedsHeard = [];
  const seen = { kills: [], stretches: [], logs: [] };

  async function wait(steps) {
    for (let step = 0; step < steps; step += 1) {
      if (phone.audio.isPlaying) speedsHeard.push(phone.audio.speed);
      await pass(STEP_SEC);
    }
  }

  async function kill() {
    const loaded = talks.find((item) => phone.audio.track?.url.includes(item.mediaKey));
    const reachedSec = phone.audio.positionSec;
    await phone.restart();
    const lastSteps = speedsHeard.slice(-(SAVE_INTERVAL_SEC + TICK_SEC) / STEP_SEC);
    const allowedSec = lastSteps.reduce((sum, speed) => sum + speed * STEP_SEC, 0);
    if (loaded) seen.kills.push({ lostSec: reachedSec - savedSec(phone, loaded), allowedSec });
  }

  for (const { type, talk: index, steps, toSec, speed } of [...actions, { type: "kill" }]) {
    const { player } = phone.services.playback;
    if (type === "wait") await wait(steps);
    if (type === "play") player.play(talks[index]);
    if (type === "seek") player.seek(talks[index], index * STRETCH_SEC + toSec);
    if (type === "speed") player.setSpeed(talks[index], speed);
    if (type === "pause") player.pause();
    if (type === "kill") await kill();
    await pass();
    seen.stretches.push(talks.map((item) => Math.floor(savedSec(phone, item) / STRETCH_SEC)));
    seen.logs.push({ logSec: loggedSec(phone), realSec: speedsHeard.length * STEP_SEC });
  }
  return seen;
}

function afterAnySequence(check) {
  const sequences = fc.array(action, { minLength: 15, maxLength: 40 });
  const property = fc.asyncProperty(sequences, async (actions) => check(await actOut(actions)));
  return fc.assert(property, { seed: 2569, numRuns: 60 });
}

test("a kill never loses more than ten seconds of listening and one tick", () =>
  afterAnySequence(({ kills }) => {
    for (const { lostSec, allowedSec } of kills) expect(lostSec).toBeLessThanOrEqual(allowedSec);
  }));

test("a position never lands on another talk", () =>
  afterAnySequence(({ stretches }) => {
    for (const each of stretches) expect(each).toEqual([0, 1, 2]);
  }));

test("logged time never exceeds the time that sound really played", () =>
  afterAnySequence(({ logs }) => {
    for (const { logSec, realSec } of logs) expect(logSec).toBeLessThanOrEqual(realSec);
  }));
