import { execFile, type ExecFileException } from "node:child_process";
import { stat } from "node:fs/promises";
import { promisify } from "node:util";
import type { ConversionFailure } from "@savana/core";

export class ConversionError extends Error {
  constructor(readonly failure: ConversionFailure) {
    super(failure);
  }
}

export interface ConvertedAudio {
  durationSec: number;
  mediaBytes: number;
}

interface Tagged {
  tags?: Record<string, string>;
}

interface Probe {
  format: Tagged & { duration?: string };
  streams: (Tagged & { codec_type: string; disposition: { attached_pic: number } })[];
}

// ffmpeg goes by a file's content, and some contents (playlists) make it open other files and
// addresses. It may read only these containers, from the disk. M4A is "mov" and WMA is "asf".
const ONLY_AUDIO_FILES = "-format_whitelist mp3,mov,wav,flac,ogg,amr,asf -protocol_whitelist file";
// Phones seek inexactly in a variable bitrate.
const CONSTANT_BITRATE_MP3 = "-map_metadata -1 -map_chapters -1 -c:a libmp3lame -b:a 64k -f mp3";
// The sample format is named because a mix of channels is 3 dB louder in floats than in integers.
const TO_MONO = "aformat=sample_fmts=dbl:sample_rates=44100:channel_layouts=mono";
const PEAK_LIMITER = "alimiter=limit=0.84:level=false";

const EXIT_ON_SIGNAL = 255;
const TARGET_LUFS = -16;
const SILENCE_LUFS = -70;
const MOST_GAIN_DB = 30;
const LONGEST_SEC = 24 * 60 * 60;
export const LONGEST_STEP_SEC = 60 * 60;

const execute = promisify(execFile);

async function run(
  program: "ffmpeg" | "ffprobe",
  source: string,
  options: string[],
  signal?: AbortSignal,
): Promise<{ stdout: string; stderr: string }> {
  const input = ["-hide_banner", ...ONLY_AUDIO_FILES.split(" "), "-i", source];
  // A damaged recording prints a warning for each bad frame.
  const limits = { signal, timeout: LONGEST_STEP_SEC * 1000, maxBuffer: 16 * 1024 * 1024 };
  try {
    return await execute(program, [...input, ...options], limits);
  } catch (error) {
    if ((error as ExecFileException).code === "ENOENT") throw new ConversionError("ffmpeg_missing");
    throw error;
  }
}

/** For a step that only reads: if the program ran to its end and failed, the file is at fault. */
function blameTheFile(error: ExecFileException): never {
  const ranToItsEnd = typeof error.code === "number" && error.code !== EXIT_ON_SIGNAL;
  throw ranToItsEnd ? new ConversionError("not_audio") : error;
}

async function probe(file: string): Promise<Probe> {
  const options = "-v error -show_format -show_streams -of json".split(" ");
  const { stdout } = await run("ffprobe", file, options).catch(blameTheFile);
  return JSON.parse(stdout) as Probe;
}

/** Ogg keeps its tags on the stream, and the other containers on the file. */
export async function readTitleTag(file: string): Promise<string | undefined> {
  const { format, streams } = await probe(file);
  const sound = streams.find((stream) => stream.codec_type === "audio");
  const tags = Object.entries({ ...sound?.tags, ...format.tags });
  return tags.find(([name]) => name.toLowerCase() === "title")?.[1];
}

async function requireAudio(file: string): Promise<void> {
  if ((await stat(file)).size === 0) throw new ConversionError("empty");
  const { streams } = await probe(file);
  const kinds = streams
    .filter((stream) => !stream.disposition.attached_pic)
    .map((stream) => stream.codec_type);
  if (!kinds.includes("audio") || kinds.includes("video")) throw new ConversionError("not_audio");
}

function lastNumber(report: string, pattern: RegExp): number {
  return Number([...report.matchAll(pattern)].at(-1)?.[1] ?? 0);
}

/** Decodes the whole recording, because a header can be wrong about its length. */
async function measure(
  file: string,
  signal?: AbortSignal,
): Promise<{ seconds: number; lufs: number }> {
  const meter = `${TO_MONO},ebur128=framelog=verbose`;
  const options = `-nostats -progress pipe:1 -map 0:a:0 -af ${meter} -t ${LONGEST_SEC + 1} -f null -`;
  const { stdout, stderr } = await run("ffmpeg", file, options.split(" "), signal);
  return {
    seconds: lastNumber(stdout, /^out_time_us=(\d+)/gm) / 1_000_000,
    lufs: lastNumber(stderr, /^\s+I:\s+(\S+) LUFS/gm),
  };
}

/**
 * Writes `source` as the MP3 that phones play. One gain serves the whole recording: levelling
 * moment by moment would raise the room's noise in a guided meditation's long silences.
 */
export async function convertToMp3(
  source: string,
  target: string,
  signal?: AbortSignal,
): Promise<ConvertedAudio> {
  await requireAudio(source);
  const { seconds, lufs } = await measure(source, signal).catch(blameTheFile);
  if (seconds === 0) throw new ConversionError("empty");
  if (seconds > LONGEST_SEC) throw new ConversionError("too_long");

  const gain = lufs <= SILENCE_LUFS ? 0 : Math.min(TARGET_LUFS - lufs, MOST_GAIN_DB);
  const filters = `${TO_MONO},volume=${gain.toFixed(1)}dB,${PEAK_LIMITER}`;
  const options = `-v error -map 0:a:0 -af ${filters} ${CONSTANT_BITRATE_MP3}`;
  await run("ffmpeg", source, [...options.split(" "), target], signal);

  const { format } = await probe(target);
  return {
    durationSec: Math.max(1, Math.round(Number(format.duration))),
    mediaBytes: (await stat(target)).size,
  };
}
