import { execFileSync } from "node:child_process";
import { SKIP_FFMPEG } from "../../../server/test/support/audio";
import { startPhone } from "../support/testPhone";
import { beginSitting } from "./support";

const RATE = 8000;

async function decodedSitting(minutes, bells) {
  const phone = await startPhone();
  await beginSitting(phone, minutes, bells);
  const [mp3] = phone.files.stored.values();
  const decode = `-v error -f mp3 -i pipe: -ar ${RATE} -f s16le pipe:`.split(" ");
  const pcm = execFileSync("ffmpeg", decode, { input: mp3, maxBuffer: Infinity });
  return new Int16Array(pcm.buffer, pcm.byteOffset, pcm.length / 2);
}

/** The moments at which sound begins after two seconds or more of quiet. */
function soundsIn(samples) {
  const startsSec = [];
  let lastLoud = -Infinity;
  samples.forEach((sample, index) => {
    if (sample < 500) return;
    if (index - lastLoud > RATE * 2) startsSec.push(index / RATE);
    lastLoud = index;
  });
  return startsSec;
}

function peakDecibelsAt(second, samples) {
  const peak = Math.max(...samples.subarray(second * RATE, (second + 1) * RATE));
  return 20 * Math.log10(peak / 2 ** 15);
}

(SKIP_FFMPEG ? describe.skip : describe)("decoded by real ffmpeg", () => {
  test("each bell of a 20-minute sitting is within 0.25 s of its time", async () => {
    const samples = await decodedSitting(20, { intervalMinutes: 5 });
    const errorsSec = soundsIn(samples).map((atSec, bell) => Math.abs(atSec - bell * 300));
    expect(errorsSec).toHaveLength(5);
    expect(Math.max(...errorsSec)).toBeLessThan(0.25);
  });

  test("the quiet between bells is faint, but never the zeros that some phones pause", async () => {
    const samples = await decodedSitting(2, { hasStartBell: true });
    const levels = Array.from({ length: 100 }, (_, index) => peakDecibelsAt(20 + index, samples));
    expect(Math.min(...levels)).toBeGreaterThan(-60);
    expect(Math.max(...levels)).toBeLessThan(-50);
  });
});
