import { existsSync } from "node:fs";
import { rename } from "node:fs/promises";
import path from "node:path";
import { fullSizeKey } from "@savana/core";
import sharp from "sharp";
import { storeMedia } from "./mediaFiles";

// Three pixels for each point of a row's cover.
const SIDE_PIXELS = 192;

/** If `key` names a small cover that is not on the disk yet, makes it from the full-size cover. */
export async function ensureSmallCover(mediaDirectory: string, key: string): Promise<void> {
  if (!key.endsWith(".small.jpg")) return;
  const small = path.join(mediaDirectory, key);
  const fullSize = path.join(mediaDirectory, fullSizeKey(key));
  if (existsSync(small) || !existsSync(fullSize)) return;

  const jpeg = await sharp(fullSize)
    .resize(SIDE_PIXELS, SIDE_PIXELS)
    .jpeg({ quality: 65, mozjpeg: true })
    .toBuffer();
  // Written under another name first, so that no other request reads half a file.
  const written = await storeMedia(mediaDirectory, "jpg", jpeg);
  await rename(path.join(mediaDirectory, written.key), small);
}
