import { readFileSync } from "node:fs";
import { type Language, LANGUAGES } from "@savana/core";
import type { Recording, SampleItem } from "../items/sampleItem";
import { TOPICS } from "../labels";
import {
  BYTES_PER_SECOND,
  FRAME_BYTES,
  passageClip,
  SCRIPTS,
  SILENCE_CLIP,
  titleClip,
} from "./clips";

const PAUSE_AFTER_TITLE_SEC = 0.75;
const PAUSE_AFTER_PASSAGE_SEC = 2;

/** An MP3 of the recording's length: the title in both languages, the teaching and a blessing. */
export function joinRecording(name: string, item: SampleItem, recording: Recording): Buffer {
  const audio = silence(recording.durationSec);
  const title = spokenTitle(name);
  const closing = Buffer.concat(passages("closing", recording.language));
  title.copy(audio);
  closing.copy(audio, audio.length - closing.length);

  const middle = audio.subarray(title.length, -closing.length);
  const clips =
    item.kind === "meditation"
      ? passages(name, recording.language)
      : repeatWithin(middle.length, teaching(item, recording.language));
  spreadOver(middle, clips);
  return audio;
}

function silence(seconds: number): Buffer {
  return Buffer.alloc(wholeFrames(seconds * BYTES_PER_SECOND), readFileSync(SILENCE_CLIP));
}

function wholeFrames(bytes: number): number {
  return Math.floor(bytes / FRAME_BYTES) * FRAME_BYTES;
}

function withPause(clip: string, seconds: number): Buffer {
  return Buffer.concat([readFileSync(clip), silence(seconds)]);
}

function spokenTitle(name: string): Buffer {
  return Buffer.concat(
    LANGUAGES.map((language) => withPause(titleClip(name, language), PAUSE_AFTER_TITLE_SEC)),
  );
}

function passages(scriptName: string, language: Language): Buffer[] {
  const script = SCRIPTS[language][scriptName];
  if (!script) throw new Error(`scripts.json has no "${scriptName}" under "${language}"`);
  return script.map((_text, index) =>
    withPause(passageClip(scriptName, language, index), PAUSE_AFTER_PASSAGE_SEC),
  );
}

/** A talk takes up its own topics first, and then the others. */
function teaching(item: SampleItem, language: Language): Buffer[] {
  const topics = new Set([...item.topics, ...Object.keys(TOPICS)]);
  return [...topics].flatMap((topic) => passages(topic, language));
}

function repeatWithin(bytes: number, clips: Buffer[]): Buffer[] {
  const [next, ...others] = clips;
  if (!next || next.length > bytes) return [];
  return [next, ...repeatWithin(bytes - next.length, [...others, next])];
}

/** Leaves an equal stretch of the silence after each clip. */
function spreadOver(audio: Buffer, clips: Buffer[]): void {
  const spokenBytes = clips.reduce((sum, clip) => sum + clip.length, 0);
  const gap = wholeFrames((audio.length - spokenBytes) / clips.length);
  let offset = 0;
  for (const clip of clips) {
    clip.copy(audio, offset);
    offset += clip.length + gap;
  }
}
