import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { sceneFor } from "@savana/core";

const { resolve } = createRequire(import.meta.url);

/** The scene that the app shows for an item with no cover, as a PNG: messengers show no SVG. */
export function readScenePicture(itemId: string): Promise<Buffer> {
  const fileName = sceneFor(itemId).replace(/[A-Z]/g, "-$&").toLowerCase();
  return readFile(resolve(`@savana/theme/art/scene-${fileName}.png`));
}
