import path from "node:path";
import type { Language } from "@savana/core";
import scripts from "./scripts.json" with { type: "json" };

// Every clip is a bare run of MP3 frames of one size, each complete in itself. So clips can be
// joined at any frame, and a recording's duration follows from its size.
export const SAMPLE_RATE = 24_000;
export const BYTES_PER_SECOND = 4000;
export const FRAME_BYTES = 96;

/** What is said on each topic, in each guided meditation and in closing: one clip a passage. */
export const SCRIPTS: Record<Language, Record<string, string[]>> = scripts;

export const SILENCE_CLIP = clipPath("silence");

export function titleClip(itemName: string, language: Language): string {
  return clipPath(`titles/${itemName}.${language}`);
}

export function passageClip(scriptName: string, language: Language, index: number): string {
  return clipPath(`${language}/${scriptName.replaceAll(" ", "-")}.${index + 1}`);
}

function clipPath(name: string): string {
  return path.join(import.meta.dirname, "clips", `${name}.mp3`);
}
