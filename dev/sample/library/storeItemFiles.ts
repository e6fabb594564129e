import { readFile } from "node:fs/promises";
import path from "node:path";
import type { BookFile, ContentItem, Language } from "@savana/core";
import { storeMedia } from "../../../apps/server/src/media/mediaFiles";
import { joinRecording } from "./audio/joinRecording";
import type { SampleItem } from "./items/sampleItem";

/** Writes an item's recording or book and its cover. Returns the fields that come from files. */
export async function storeItemFiles(
  mediaDirectory: string,
  name: string,
  item: SampleItem,
): Promise<Partial<ContentItem>> {
  const content = await storeContent(mediaDirectory, name, item);
  if (!item.hasCover) return content;
  const picture = await readFile(path.join(import.meta.dirname, "covers", `${name}.jpg`));
  const cover = await storeMedia(mediaDirectory, "jpg", picture);
  return { ...content, coverKey: cover.key };
}

async function storeContent(
  mediaDirectory: string,
  name: string,
  item: SampleItem,
): Promise<Partial<ContentItem>> {
  const { recording } = item;
  if (recording) {
    const audio = await storeMedia(mediaDirectory, "mp3", joinRecording(name, item, recording));
    return { mediaKey: audio.key, mediaBytes: audio.bytes, durationSec: recording.durationSec };
  }
  // A book or an article has a text in each language that it has a title in.
  const bodies: BookFile = {
    bodySi: item.titleSi ? await readText(name, "si") : null,
    bodyEn: item.titleEn ? await readText(name, "en") : null,
  };
  if (item.kind === "article") return bodies;
  const book = await storeMedia(mediaDirectory, "json", JSON.stringify(bodies));
  return { ...bodies, mediaKey: book.key, mediaBytes: book.bytes };
}

function readText(name: string, language: Language): Promise<string> {
  return readFile(path.join(import.meta.dirname, "texts", `${name}.${language}.md`), "utf8");
}
