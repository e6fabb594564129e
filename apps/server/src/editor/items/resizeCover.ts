import sharp from "sharp";
import { invalidInput } from "../../http/refusal";

const SIDE_PIXELS = 800;
const FORMATS = ["jpeg", "png", "webp"];

/** An upright square JPEG, light enough for metered data, without the camera's location. */
export async function resizeCover(body: unknown): Promise<Buffer> {
  const refusal = invalidInput({ cover: "invalid" });
  // Given a string, sharp would read the file of that name.
  if (!Buffer.isBuffer(body)) throw refusal;
  try {
    const picture = sharp(body, { autoOrient: true });
    if (!FORMATS.includes((await picture.metadata()).format)) throw refusal;
    return await picture
      .resize(SIDE_PIXELS, SIDE_PIXELS)
      .flatten({ background: "white" })
      .jpeg({ quality: 75, mozjpeg: true })
      .toBuffer();
  } catch {
    throw refusal;
  }
}
