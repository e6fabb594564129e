import { execFileSync, spawnSync } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { readFile, stat, utimes, writeFile } from "node:fs/promises";
import { createServer as createHttpServer } from "node:http";
import path from "node:path";
import { MOST_RECORDING_BYTES } from "@savana/core";
import { afterEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { createServer } from "../../src/createServer";
import { HousekeepingJob } from "../../src/editor/housekeeping.job";
import { Log } from "../../src/platform/log";
import { SKIP_FFMPEG, toneWav } from "../support/audio";
import { insertRow } from "../support/builders";
import { startTestServer } from "../support/testServer";
import { createUploader, uploadIdOf } from "../support/uploader";

const { url, app, settings, database, guest, member } = await startTestServer();
const editor = await member("editor");
const uploader = createUploader(url, editor.accessToken);

const mediaPath = (...names) => path.join(settings.mediaDirectory, ...names);

async function addRecording(file, fields = {}) {
  const uploadId = await uploader.upload(file);
  const reply = await editor.post("/editor/recordings", { uploadId, fileName: "a.wav", ...fields });
  return { ...reply.body, uploadId };
}

function afterConversion(itemId) {
  return vi.waitUntil(
    async () => {
      const { body } = await editor.get(`/editor/content/${itemId}`);
      return body.recording.state !== "converting" && body;
    },
    { timeout: 25_000 },
  );
}

async function convert(file, fields) {
  return afterConversion((await addRecording(file, fields)).id);
}

async function encode(name, ...options) {
  const input = ["-v", "error", "-i", "pipe:"];
  execFileSync("ffmpeg", [...input, ...options, mediaPath(name)], { input: toneWav(2) });
  return readFile(mediaPath(name));
}

afterEach(() => vi.unstubAllEnvs());

test("an upload cut halfway goes on from where it stopped", async () => {
  const file = toneWav(4);
  const upload = (await uploader.start(file.length)).headers.get("location");
  const { readable, writable } = new TransformStream();
  const link = writable.getWriter();
  const firstTry = uploader.send(upload, 0, readable).catch(() => "cut");
  await link.write(file.subarray(0, file.length / 2));
  const stored = mediaPath("originals", uploadIdOf(upload));
  await vi.waitUntil(async () => (await stat(stored)).size === file.length / 2, 10_000);
  await link.abort();
  await firstTry;

  const offset = await uploader.offsetOf(upload);
  await uploader.send(upload, offset, file.subarray(offset));

  expect(offset).toBe(file.length / 2);
  expect(file.equals(await readFile(stored))).toBe(true);
});

test("refuses a file over 2 GB before any of it is sent", async () => {
  expect((await uploader.start(MOST_RECORDING_BYTES + 1)).status).toBe(413);
});

test("makes no draft of an upload that is not finished", async () => {
  const uploadId = uploadIdOf((await uploader.start(100)).headers.get("location"));
  const reply = await editor.post("/editor/recordings", { uploadId, fileName: "a.wav" });
  expect(reply).toMatchObject({ status: 422, body: { fields: { uploadId: "invalid" } } });
});

test("makes one draft of an upload that is handed in three times at once", async () => {
  const recording = { uploadId: await uploader.upload(Buffer.alloc(0)), fileName: "a.wav" };
  const replies = await Promise.all(
    [1, 2, 3].map(() => editor.post("/editor/recordings", recording)),
  );
  expect(replies.map((reply) => reply.status)).toEqual([201, 201, 201]);
  expect(new Set(replies.map((reply) => reply.body.id)).size).toBe(1);
});

test("clears away an abandoned upload but never an original", async () => {
  const abandoned = await uploader.upload(Buffer.alloc(10));
  const { uploadId: original } = await addRecording(Buffer.alloc(0));
  const files = [abandoned, original].map((id) => mediaPath("originals", id));
  await Promise.all(files.map((file) => utimes(file, 0, 0)));
  await app.get(HousekeepingJob).tidy();
  expect(files.map((file) => existsSync(file))).toEqual([false, true]);
});

describe.skipIf(SKIP_FFMPEG)("with real ffmpeg", () => {
  test("turns a WAV into mono 64 kbit/s MP3, measured from the result", async () => {
    const item = await convert(toneWav(3));
    const probe = ["-v", "error", "-show_streams", "-of", "json", mediaPath(item.mediaKey)];
    expect(JSON.parse(execFileSync("ffprobe", probe)).streams).toMatchObject([
      { codec_name: "mp3", channels: 1, sample_rate: "44100", bit_rate: "64000" },
    ]);
    const { size } = await stat(mediaPath(item.mediaKey));
    expect(item).toMatchObject({ durationSec: 3, mediaBytes: size, recording: { state: "ready" } });
  });

  test.each([0.02, 0.9])("levels a recording made at volume %s", async (volume) => {
    const { mediaKey } = await convert(toneWav(3, volume));
    const meter = ["-i", mediaPath(mediaKey), "-af", "ebur128", "-f", "null", "-"];
    const [, lufs] = /^\s+I:\s+(\S+) LUFS/m.exec(spawnSync("ffmpeg", meter).stderr);
    expect(Math.abs(Number(lufs) + 16)).toBeLessThan(1);
  });

  test.each(["mp3", "m4a", "flac", "ogg", "opus", "wma"])(
    "converts %s and titles the draft from its tag",
    async (extension) => {
      const file = await encode(`tagged.${extension}`, "-metadata", "title=මෛත්‍රී භාවනාව");
      expect(await convert(file)).toMatchObject({ titleSi: "මෛත්‍රී භාවනාව", durationSec: 2 });
    },
  );

  test.each([
    ["a document", "not_audio", Buffer.from("Minutes of the meeting\n".repeat(100))],
    ["a file of no bytes", "empty", Buffer.alloc(0)],
    ["a WAV with no sound in it", "empty", toneWav(0)],
  ])("fails %s as %s", async (_name, failure, file) => {
    expect((await convert(file)).recording).toMatchObject({ state: "failed", failure });
  });

  test("never opens what a playlist names", async () => {
    let requests = 0;
    const station = createHttpServer((_request, reply) => reply.end(String((requests += 1))));
    await once(station.listen(0, "127.0.0.1"), "listening");
    onTestFinished(() => station.close());
    await writeFile(mediaPath("originals", "beside.wav"), toneWav(1));
    const playlists = [
      `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\nhttp://127.0.0.1:${station.address().port}/a.mp3\n#EXT-X-ENDLIST\n`,
      "ffconcat version 1.0\nfile beside.wav\n",
    ];

    const items = await Promise.all(playlists.map((playlist) => convert(Buffer.from(playlist))));

    expect(items.map((item) => item.recording.failure)).toEqual(["not_audio", "not_audio"]);
    expect(requests).toBe(0);
  });

  test("says that ffmpeg is missing, and one Retry converts the whole batch once it is there", async () => {
    vi.stubEnv("PATH", settings.mediaDirectory);
    const batch = [await convert(toneWav(1)), await convert(toneWav(1))];
    vi.unstubAllEnvs();
    await editor.post(`/editor/content/${batch[0].id}/retry`);

    for (const failed of batch) {
      expect(failed.recording.failure).toBe("ffmpeg_missing");
      expect((await afterConversion(failed.id)).recording.state).toBe("ready");
    }
  });

  test("gives a published talk's new audio a new key, and keeps both originals", async () => {
    const first = await addRecording(toneWav(1));
    const { mediaKey: oldKey } = await afterConversion(first.id);
    await editor.patch(`/editor/content/${first.id}`, { speaker: "A monk", status: "published" });

    const second = await addRecording(toneWav(2), { itemId: first.id });
    await afterConversion(first.id);

    const { body: talk } = await guest.get(`/content/${first.id}`);
    expect(talk.durationSec).toBe(2);
    expect((await guest.get(`/media/${talk.mediaKey}`)).status).toBe(200);
    expect((await guest.get(`/media/${oldKey}`)).status).toBe(404);
    for (const { uploadId } of [first, second]) {
      expect(existsSync(mediaPath("originals", uploadId))).toBe(true);
    }
  });

  test("a talk keeps its audio when the replacement fails", async () => {
    const { id, mediaKey } = await convert(toneWav(1));
    const talk = await convert(Buffer.alloc(0), { itemId: id });
    expect(talk).toMatchObject({ mediaKey, recording: { state: "failed" } });
  });

  test("a draft's audio plays through the editor's link only", async () => {
    const { mediaKey, audioUrl } = await convert(toneWav(1));
    const later = audioUrl.replace("expires=1", "expires=2");
    const paths = [audioUrl, later, `/media/${mediaKey}`];
    const replies = await Promise.all(paths.map((address) => guest.get(address)));
    expect(replies.map((reply) => reply.status)).toEqual([200, 404, 404]);
  });

  test("a server that starts takes up the conversion that a crash cut short", async () => {
    const { body: draft } = await editor.post("/editor/content", { kind: "talk" });
    const id = await uploader.upload(toneWav(1));
    await insertRow(database, "recordings", { id, itemId: draft.id, fileName: "a.wav" });

    const restarted = await (await createServer(settings, new Log())).init();
    onTestFinished(() => restarted.close());

    expect((await afterConversion(draft.id)).recording.state).toBe("ready");
  });
});
