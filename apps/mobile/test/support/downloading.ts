import { randomBytes } from "node:crypto";
import type { ContentItem } from "@savana/core";
import type { FakeRequest } from "../../../../test/fakeApi";
import { progressOf as selectProgress } from "../../src/services/downloads/downloadsState";
import type { DownloadProgress } from "../../src/services/downloads/downloadStatus";
import type { WireReply } from "./fakeHttp";
import { startPhone, type TestPhone } from "./testPhone";
import { pass } from "./time";

export const MB = 1_000_000;

/** Serves media to one phone, over a link whose speed and faults a test sets. */
export class MediaLink {
  readonly files = new Map<string, Buffer>();
  /** The first byte of each range that was asked for. */
  readonly starts: number[] = [];
  bytesPerSec = Infinity;
  /** Answers a range in the server's place, or throws to cut the connection. */
  meddle: (start: number) => WireReply | void = () => undefined;

  constructor(private readonly phone: TestPhone) {
    phone.wire = (request) =>
      request.path.startsWith("/media/") ? this.serve(request) : phone.server.handle(request);
  }

  publish(fields: Partial<ContentItem> = {}, content?: Buffer): ContentItem {
    const bytes = content ?? randomBytes(fields.mediaBytes ?? MB);
    const item = this.phone.server.addItem({ ...fields, mediaBytes: bytes.length });
    this.files.set(`/media/${item.mediaKey}`, bytes);
    if (item.coverKey) this.files.set(`/media/${item.coverKey}`, Buffer.from("a picture"));
    return item;
  }

  /** Whether the file that the phone would play is, byte for byte, the server's. */
  hasArrivedWhole(item: ContentItem): boolean {
    const { files, services } = this.phone;
    const url = services.downloads.audioUrl(item);
    const original = this.files.get(`/media/${item.mediaKey}`);
    return [...files.stored].some(
      ([path, bytes]) => files.urlOf(path) === url && original?.equals(bytes),
    );
  }

  private async serve({ path, headers }: FakeRequest): Promise<WireReply> {
    const file = this.files.get(path);
    if (!file) return { status: 404, body: new ArrayBuffer(0) };
    if (!headers?.range) {
      return {
        status: 200,
        headers: { "content-type": "image/jpeg" },
        body: new Uint8Array(file).buffer,
      };
    }

    const [start = 0, end = 0] = headers.range.replace("bytes=", "").split("-").map(Number);
    this.starts.push(start);
    const body = new Uint8Array(file.subarray(start, end + 1)).buffer;
    const travelMs = (1000 * body.byteLength) / this.bytesPerSec;
    if (travelMs > 0) await new Promise((resolve) => setTimeout(resolve, travelMs));
    const range = { "content-range": `bytes ${start}-${end}/${file.length}` };
    return this.meddle(start) ?? { status: 206, headers: range, body };
  }
}

interface Downloader {
  phone: TestPhone;
  link: MediaLink;
  talk: ContentItem;
}

export async function withTalk(fields: Partial<ContentItem> = {}): Promise<Downloader> {
  const phone = await startPhone();
  const link = new MediaLink(phone);
  return { phone, link, talk: link.publish(fields) };
}

export async function withDownload(fields: Partial<ContentItem> = {}): Promise<Downloader> {
  const downloader = await withTalk(fields);
  await download(downloader.phone, downloader.talk);
  return downloader;
}

export async function download(phone: TestPhone, ...items: ContentItem[]): Promise<void> {
  await phone.services.downloads.add(items);
  await pass();
}

export function progressOf(phone: TestPhone, ...items: ContentItem[]): DownloadProgress {
  return selectProgress(phone.services.downloads.state, items);
}
