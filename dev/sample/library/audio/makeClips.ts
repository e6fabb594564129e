import { execFileSync } from "node:child_process";
import { mkdirSync } from "node:fs";
import path from "node:path";
import { type Language, LANGUAGES } from "@savana/core";
import { SAMPLE_ITEMS } from "../items";
import {
  BYTES_PER_SECOND,
  passageClip,
  SAMPLE_RATE,
  SCRIPTS,
  SILENCE_CLIP,
  titleClip,
} from "./clips";

const VOICES: Record<Language, string> = { en: "en-gb-x-rp", si: "si" };
const SLOW_AND_LOW = ["-s", "135", "-p", "38", "-a", "85"];
const FORMAT = ["-ac", "1", "-ar", `${SAMPLE_RATE}`, "-b:a", `${BYTES_PER_SECOND * 8}`];
const BARE_FRAMES = ["-reservoir", "0", "-write_xing", "0", "-id3v2_version", "0"];

function encode(file: string, source: string[], input?: Buffer): void {
  mkdirSync(path.dirname(file), { recursive: true });
  const options = ["-v", "error", "-y", ...source, ...FORMAT, ...BARE_FRAMES];
  execFileSync("ffmpeg", [...options, file], { input });
}

function speak(file: string, language: Language, text: string): void {
  const options = ["--stdout", "-v", VOICES[language], ...SLOW_AND_LOW];
  const speech = execFileSync("espeak-ng", [...options, text], { maxBuffer: Infinity });
  encode(file, ["-i", "pipe:"], speech);
}

encode(SILENCE_CLIP, ["-f", "lavfi", "-i", "anullsrc=duration=1"]);

for (const [name, item] of Object.entries(SAMPLE_ITEMS)) {
  if (!("recording" in item)) continue;
  speak(titleClip(name, "en"), "en", item.titleEn);
  speak(titleClip(name, "si"), "si", item.titleSi);
}

for (const language of LANGUAGES) {
  for (const [name, passages] of Object.entries(SCRIPTS[language])) {
    passages.forEach((text, index) => speak(passageClip(name, language, index), language, text));
  }
}
