import { createHmac, timingSafeEqual } from "node:crypto";
import { Injectable } from "@nestjs/common";
import { z } from "zod";
import { DAY_MS } from "@savana/core";
import { Settings } from "../../platform/settings";

export const previewPassSchema = z.object({
  expires: z.coerce.number().int(),
  signature: z.hex().length(64),
});
export type PreviewPass = z.infer<typeof previewPassSchema>;

/** An <audio> or <img> element cannot send a token, so an editor is given signed links. */
@Injectable()
export class PreviewLinks {
  constructor(private readonly settings: Settings) {}

  /** The link is the same all day, so that a browser's cache serves it. It ends the next night. */
  linkTo(key: string): string {
    const expires = (Math.floor(Date.now() / DAY_MS) + 2) * DAY_MS;
    const signature = this.sign(key, expires).toString("hex");
    return `/previews/${key}?expires=${expires}&signature=${signature}`;
  }

  admits(key: string, { expires, signature }: PreviewPass): boolean {
    const isGenuine = timingSafeEqual(Buffer.from(signature, "hex"), this.sign(key, expires));
    return isGenuine && expires > Date.now();
  }

  private sign(key: string, expires: number): Buffer {
    const hmac = createHmac("sha256", this.settings.tokenSecret);
    return hmac.update(`preview ${key} ${expires}`).digest();
  }
}
