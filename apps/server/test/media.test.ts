import { randomBytes, randomUUID } from "node:crypto";
import path from "node:path";
import { beforeAll, describe, expect, test } from "vitest";
import { storeMedia } from "../src/media/mediaFiles";
import { insertItem, insertRow } from "./support/builders";
import { HAS_NGINX, startNginx } from "./support/nginx";
import { startTestServer } from "./support/testServer";

const { url: serverUrl, database, settings, guest, logLines } = await startTestServer();
const audio = randomBytes(5000);

const bytesOf = async (reply) => Buffer.from(await reply.arrayBuffer());

const behindNginx = (siteFile?) =>
  startNginx({ instanceUrls: [serverUrl], mediaDirectory: settings.mediaDirectory, siteFile });

describe("without nginx", () => testMedia(async () => ({ url: serverUrl })));
describe.runIf(HAS_NGINX)("behind deploy/nginx.conf", () => testMedia(behindNginx));
describe.runIf(HAS_NGINX)("behind the nginx.conf of 1.0.0", () =>
  testMedia(() => behindNginx(path.join(import.meta.dirname, "fixtures/nginx-1.0.0.conf"))),
);

test.each(["..%2Fsecret.mp3", "a%00.mp3", "unknown.mp3"])("has no file named %s", async (key) => {
  expect((await guest.get(`/media/${key}`)).status).toBe(404);
});

test("logs the key of a published item whose file is missing", async () => {
  const { mediaKey } = await insertItem(database);
  await guest.get(`/media/${mediaKey}`);
  expect(logLines.at(-1)).toContain(mediaKey);
});

function testMedia(start) {
  let url;
  beforeAll(async () => {
    const front = await start();
    url = front.url;
    return front.stop;
  });

  async function addAudio(fields = {}) {
    const { key } = await storeMedia(settings.mediaDirectory, "mp3", audio);
    await insertItem(database, { mediaKey: key, ...fields });
    return `${url}/media/${key}`;
  }

  test("serves a whole recording as MP3", async () => {
    const reply = await fetch(await addAudio());
    expect(reply.headers.get("content-type")).toBe("audio/mpeg");
    expect(await bytesOf(reply)).toEqual(audio);
  });

  test.each([
    ["bytes=0-1", 0, 1],
    ["bytes=4000-", 4000, 4999],
    ["bytes=-100", 4900, 4999],
    ["bytes=4990-9999", 4990, 4999],
  ])("answers %s with those bytes", async (range, first, last) => {
    const reply = await fetch(await addAudio(), { headers: { range } });
    expect(reply.status).toBe(206);
    expect(reply.headers.get("content-range")).toBe(`bytes ${first}-${last}/5000`);
    expect(await bytesOf(reply)).toEqual(audio.subarray(first, last + 1));
  });

  test("gives listeners of a long recording their own parts, while others leave in the middle", async () => {
    const recording = randomBytes(6_000_000);
    const { key } = await storeMedia(settings.mediaDirectory, "mp3", recording);
    await insertItem(database, { mediaKey: key });
    const listenFrom = (first) =>
      fetch(`${url}/media/${key}`, { headers: { range: `bytes=${first}-` } });
    const outcomes = [1, 300_000, 5_000_000].map(async (first) => {
      await (await listenFrom(0)).body.cancel();
      return (await bytesOf(await listenFrom(first))).equals(recording.subarray(first));
    });
    expect(await Promise.all(outcomes)).toEqual([true, true, true]);
  });

  test("answers a range past the end with 416 and the size", async () => {
    const reply = await fetch(await addAudio(), { headers: { range: "bytes=5000-" } });
    expect(reply.status).toBe(416);
    expect(reply.headers.get("content-range")).toBe("bytes */5000");
  });

  test("answers HEAD with the size and that ranges work", async () => {
    const { headers } = await fetch(await addAudio(), { method: "HEAD" });
    expect(Object.fromEntries(headers)).toMatchObject({
      "content-length": "5000",
      "accept-ranges": "bytes",
    });
  });

  test("answers a matching ETag with 304", async () => {
    const address = await addAudio();
    const tag = (await fetch(address)).headers.get("etag");
    const headers = { "if-none-match": tag, "cache-control": "max-age=0" };
    expect((await fetch(address, { headers })).status).toBe(304);
  });

  test("honours a range whose If-Range matches", async () => {
    const address = await addAudio();
    const tag = (await fetch(address)).headers.get("etag");
    const reply = await fetch(address, { headers: { range: "bytes=10-19", "if-range": tag } });
    expect(reply.status).toBe(206);
  });

  test("sends the whole file when If-Range names another version", async () => {
    const headers = { range: "bytes=10-19", "if-range": '"another"' };
    expect(await bytesOf(await fetch(await addAudio(), { headers }))).toEqual(audio);
  });

  test("compresses a whole book", async () => {
    const { key } = await storeMedia(settings.mediaDirectory, "json", "a".repeat(9000));
    await insertItem(database, { kind: "book", mediaKey: key });
    expect((await fetch(`${url}/media/${key}`)).headers.get("content-encoding")).toBe("gzip");
  });

  test("never compresses a range of a book, so that its parts can be joined", async () => {
    const { key } = await storeMedia(settings.mediaDirectory, "json", "a".repeat(9000));
    await insertItem(database, { kind: "book", mediaKey: key });
    const headers = { range: "bytes=0-4999", "accept-encoding": "gzip" };
    const reply = await fetch(`${url}/media/${key}`, { headers });
    expect(reply.headers.get("content-length")).toBe("5000");
  });

  test.each(["draft", "unpublished"])("hides the audio of a %s item", async (status) => {
    expect((await fetch(await addAudio({ status }))).status).toBe(404);
  });

  test("serves a published item's cover", async () => {
    const { key } = await storeMedia(settings.mediaDirectory, "jpg", audio);
    await insertItem(database, { coverKey: key });
    expect((await fetch(`${url}/media/${key}`)).headers.get("content-type")).toBe("image/jpeg");
  });

  test("lets only the listener's own cache keep a file", async () => {
    const { headers } = await fetch(await addAudio());
    expect(headers.get("cache-control")).toBe("max-age=31536000, private, immutable");
  });

  test.each([
    ["published", 200],
    ["draft", 404],
  ])("answers the cover of a series whose one part is %s with %i", async (status, expected) => {
    const { key } = await storeMedia(settings.mediaDirectory, "jpg", audio);
    const seriesId = randomUUID();
    await insertRow(database, "series", { id: seriesId, titleEn: "Retreat", coverKey: key });
    await insertItem(database, { seriesId, seriesPosition: 1, status });
    expect((await fetch(`${url}/media/${key}`)).status).toBe(expected);
  });

  test("answers a missing file in the one error shape", async () => {
    const { mediaKey } = await insertItem(database);
    expect(await (await fetch(`${url}/media/${mediaKey}`)).json()).toHaveProperty(
      "code",
      "not_found",
    );
  });

  test("gives no direct way to the media folder", async () => {
    const address = (await addAudio({ status: "draft" })).replace("/media/", "/stored-media/");
    expect((await fetch(address)).status).toBe(404);
  });
}
