import { execFile, type ExecFileException } from "node:child_process";
import { existsSync } from "node:fs";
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
  format: Tagged;
  streams: (Tagged & { codec_type: string })[];
}

/** A recording's sound after `filters`. */
interface Sound {
  filters: string;
  seconds: number;
  lufs: number;
}

// ffmpeg goes by a file's content, and a playlist makes it open other files and addresses. So it may
// read only these containers, from the disk. "mov" covers M4A, MP4 and 3GP, and "asf" covers WMA.
const CONTAINERS =
  "aac,ac3,aiff,amr,ape,asf,au,avi,caf,dss,flac,flv,matroska,mov,mp3,mpeg,mpegts,ogg,rm,w64,wav,wv";

// The sample format is named because a mix of channels is 3 dB louder in floats than in integers.
const MONO_MIX = "aformat=sample_fmts=dbl:sample_rates=44100:channel_layouts=mono";
const INVERT_RIGHT_CHANNEL = "aformat=channel_layouts=stereo,pan=stereo|c0=c0|c1=-1*c1";
// A video's sound can start late or have gaps, which an MP3 does not keep.
const TIME_BY_SAMPLES = "asetpts=N/SR/TB";
const PEAK_LIMITER = "alimiter=limit=0.84:level=false";

const EXIT_ON_SIGNAL = 255;
const DISK_FULL = /No space left on device|Disk quota exceeded/;
const TARGET_LUFS = -16;
const SILENCE_LUFS = -70;
const MAX_GAIN_DB = 30;
const OPPOSITE_PHASE_DB = 3;
// Editors try the console with clips of a few seconds, so those may be silent.
const MAX_SILENT_SEC = 5;
const MAX_LENGTH_SEC = 24 * 60 * 60;
const LENGTH_TOLERANCE_SEC = 0.25;
export const STEP_TIMEOUT_SEC = 60 * 60;

const execute = promisify(execFile);

async function run(
  program: "ffmpeg" | "ffprobe",
  source: string,
  options: string[],
  signal?: AbortSignal,
): Promise<{ stdout: string; stderr: string }> {
  const input = ["-format_whitelist", CONTAINERS, "-protocol_whitelist", "file", "-i", source];
  // A damaged recording prints a warning for each bad frame.
  const limits = { signal, timeout: STEP_TIMEOUT_SEC * 1000, maxBuffer: 16 * 1024 * 1024 };
  try {
    return await execute(program, ["-hide_banner", ...input, ...options], limits);
  } catch (error) {
    const { code, stderr = "" } = error as ExecFileException;
    if (code === "ENOENT") throw new ConversionError("ffmpeg_missing");
    if (DISK_FULL.test(stderr)) throw new ConversionError("disk_full");
    throw error;
  }
}

/** For a step that only reads: if the program failed by itself, the file is unreadable. */
function rethrowAsNotAudio(error: ExecFileException): never {
  const failedByItself = typeof error.code === "number" && error.code !== EXIT_ON_SIGNAL;
  throw failedByItself ? new ConversionError("not_audio") : error;
}

async function probe(file: string): Promise<Probe> {
  const options = "-v error -show_format -show_streams -of json".split(" ");
  const { stdout } = await run("ffprobe", file, options).catch(rethrowAsNotAudio);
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
  if (!existsSync(file)) throw new ConversionError("original_missing");
  if ((await stat(file)).size === 0) throw new ConversionError("empty");
  const { streams } = await probe(file);
  const hasSound = streams.some((stream) => stream.codec_type === "audio");
  if (!hasSound) throw new ConversionError("not_audio");
}

function lastNumber(report: string, pattern: RegExp): number {
  return Number([...report.matchAll(pattern)].at(-1)?.[1] ?? 0);
}

/** Decodes the whole recording, because a header can be wrong about its length. */
async function measure(file: string, filters: string, signal?: AbortSignal): Promise<Sound> {
  const meter = `${filters},${TIME_BY_SAMPLES},ebur128=framelog=verbose`;
  const options = `-nostats -progress pipe:1 -map 0:a:0 -af ${meter} -t ${MAX_LENGTH_SEC + 1} -f null -`;
  const report = await run("ffmpeg", file, options.split(" "), signal).catch(rethrowAsNotAudio);
  return {
    filters,
    seconds: lastNumber(report.stdout, /^out_time_us=(\d+)/gm) / 1_000_000,
    lufs: lastNumber(report.stderr, /^\s+I:\s+(\S+) LUFS/gm),
  };
}

/** Channels in opposite phase cancel each other in a mix, unless one is inverted first. */
async function chooseMonoMix(file: string, signal?: AbortSignal): Promise<Sound> {
  const plain = await measure(file, MONO_MIX, signal);
  const inverted = await measure(file, `${INVERT_RIGHT_CHANNEL},${MONO_MIX}`, signal);
  return inverted.lufs > plain.lufs + OPPOSITE_PHASE_DB ? inverted : plain;
}

/** Returns the file's size. The bitrate is constant, because phones seek inexactly otherwise. */
async function writeMp3(
  source: string,
  target: string,
  { filters, seconds, kbps }: { filters: string; seconds: number; kbps: number },
  signal?: AbortSignal,
): Promise<number> {
  const options = `-v error -map 0:a:0 -map_metadata -1 -map_chapters -1 -af ${filters} -c:a libmp3lame -b:a ${kbps}k -f mp3`;
  const { stderr } = await run("ffmpeg", source, [...options.split(" "), target], signal);

  // ffmpeg exits with 0 when the disk fills during its last write.
  if (DISK_FULL.test(stderr)) throw new ConversionError("disk_full");
  const { size } = await stat(target);
  const writtenSec = (size * 8) / (kbps * 1000);
  if (writtenSec < seconds - LENGTH_TOLERANCE_SEC) throw new ConversionError("cut_short");
  return size;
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
  const { filters: mix, seconds, lufs } = await chooseMonoMix(source, signal);
  const durationSec = Math.max(1, Math.round(seconds));
  const isSilent = lufs <= SILENCE_LUFS;
  if (seconds === 0) throw new ConversionError("empty");
  if (seconds > MAX_LENGTH_SEC) throw new ConversionError("too_long");
  if (isSilent && durationSec > MAX_SILENT_SEC) throw new ConversionError("silent");

  const gain = isSilent ? 0 : Math.min(TARGET_LUFS - lufs, MAX_GAIN_DB);
  const filters = `${mix},volume=${gain.toFixed(1)}dB,${PEAK_LIMITER}`;
  const mediaBytes = await writeMp3(source, target, { filters, seconds, kbps: 64 }, signal);
  return { durationSec, mediaBytes };
}

/** Writes the copy for mobile data. It is made from the MP3, so positions in the two agree. */
export async function writeSmallMp3(
  source: string,
  target: string,
  signal?: AbortSignal,
): Promise<void> {
  const filters = "aformat=sample_rates=22050:channel_layouts=mono";
  const { seconds } = await measure(source, filters, signal);
  await writeMp3(source, target, { filters, seconds, kbps: 32 }, signal);
}
