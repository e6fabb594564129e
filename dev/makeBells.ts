// Synthesises the timer's bells into apps/mobile/assets/bells: `npx tsx dev/makeBells.ts`.
import { execFileSync } from "node:child_process";
import { writeFileSync } from "node:fs";
import { CLOSING_BELL_SEC } from "@savana/core";

const SAMPLE_RATE = 24_000;
const BITS_PER_SECOND = 32_000;

// G above middle C: any lower, and a small phone's speaker would lose the fundamental.
const PITCH_HZ = 392;
const STRIKE_SEC = 0.006;
const RING_SEC = 15;
const FADE_SEC = 5;

const UNDERTONE_HZ = 20;
const UNDERTONE_GAIN = 0.002;

/** The modes of a struck bowl. Each is two close tones, whose beating makes the sound swell. */
const PARTIALS = [
  { ratio: 1, gain: 0.36, decaySec: 5, beatHz: 0.9 },
  { ratio: 2.71, gain: 0.22, decaySec: 3.2, beatHz: 1.7 },
  { ratio: 5.15, gain: 0.09, decaySec: 1.6, beatHz: 2.6 },
  { ratio: 8.28, gain: 0.04, decaySec: 0.7, beatHz: 3.8 },
  { ratio: 12.06, gain: 0.015, decaySec: 0.3, beatHz: 5.1 },
];

function bowlAt(seconds: number): number {
  if (seconds < 0 || seconds > RING_SEC) return 0;
  const tone = (hertz: number): number => Math.sin(2 * Math.PI * hertz * seconds);
  const envelope = Math.min(1, seconds / STRIKE_SEC, (RING_SEC - seconds) / FADE_SEC);
  return PARTIALS.reduce((sum, { ratio, gain, decaySec, beatHz }) => {
    const pair = 0.75 * tone(PITCH_HZ * ratio) + 0.25 * tone(PITCH_HZ * ratio + beatHz);
    return sum + envelope * gain * Math.exp(-seconds / decaySec) * pair;
  }, 0);
}

/**
 * Xiaomi's phones pause background audio that has been all zeros for a minute, which would stop a
 * locked sitting. So a tone runs under everything, too low and too faint for anyone to hear.
 */
function undertoneAt(seconds: number): number {
  return UNDERTONE_GAIN * Math.sin(2 * Math.PI * UNDERTONE_HZ * seconds);
}

/** With no bit reservoir, header or tags, each frame stands alone, so blocks can be cut and joined. */
function writeBlock(name: string, lengthSec: number, strikesAtSec: number[]): void {
  const input = Float32Array.from({ length: lengthSec * SAMPLE_RATE }, (_sample, index) => {
    const seconds = index / SAMPLE_RATE;
    return strikesAtSec.reduce((sum, atSec) => sum + bowlAt(seconds - atSec), undertoneAt(seconds));
  });
  const source = `-v error -f f32le -ac 1 -ar ${SAMPLE_RATE} -i pipe:`;
  const target = `-b:a ${BITS_PER_SECOND} -reservoir 0 -write_xing 0 -id3v2_version 0 -f mp3 pipe:`;
  const frames = execFileSync("ffmpeg", `${source} ${target}`.split(" "), { input });
  // The encoder pads the end, which would make each later bell a little late.
  const block = frames.subarray(0, (lengthSec * BITS_PER_SECOND) / 8);
  writeFileSync(new URL(`../apps/mobile/assets/bells/${name}.mp3`, import.meta.url), block);
}

writeBlock("bell", 60, [0]);
writeBlock("quiet", 60, []);
writeBlock("closing", CLOSING_BELL_SEC, [0, 4.5, 9]);
writeBlock("single", RING_SEC, [0]);
