import { spawnSync } from "node:child_process";

/** Tests of real ffmpeg are skipped where it is missing, except in CI. */
export const SKIP_FFMPEG = !process.env.CI && spawnSync("ffmpeg", ["-version"]).status !== 0;

const SAMPLE_RATE = 48_000;
const HEADER_BYTES = 44;
export const WAV_BYTES_A_SECOND = SAMPLE_RATE * 4;

/** The start of a 16-bit stereo WAV file of that length. */
export function wavHeader(seconds: number): Buffer {
  const header = Buffer.alloc(HEADER_BYTES);
  header.write("RIFF", 0);
  header.writeUInt32LE(HEADER_BYTES - 8 + seconds * WAV_BYTES_A_SECOND, 4);
  header.write("WAVEfmt ", 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(2, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(WAV_BYTES_A_SECOND, 28);
  header.writeUInt16LE(4, 32);
  header.writeUInt16LE(16, 34);
  header.write("data", 36);
  header.writeUInt32LE(seconds * WAV_BYTES_A_SECOND, 40);
  return header;
}

export function secondOfTone(volume = 0.3): Buffer {
  const samples = Int16Array.from({ length: SAMPLE_RATE * 2 }, (_sample, index) => {
    const time = Math.floor(index / 2) / SAMPLE_RATE;
    return Math.sin(2 * Math.PI * 440 * time) * volume * 32_767;
  });
  return Buffer.from(samples.buffer);
}

export function toneWav(seconds: number, volume?: number): Buffer {
  return Buffer.concat([wavHeader(seconds), ...Array<Buffer>(seconds).fill(secondOfTone(volume))]);
}
