import { execFileSync, spawnSync } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdir, readFile, rm, stat, utimes, writeFile } from "node:fs/promises";
import { createServer as createHttpServer } from "node:http";
import path from "node:path";
import { MAX_RECORDING_BYTES } from "@savana/core";
import { afterEach, describe, expect, onTestFinished, test, vi } from "vitest";
import { createServer } from "../../src/createServer";
import { HousekeepingJob } from "../../src/editor/housekeeping.job";
import { Conversions } from "../../src/editor/recordings/conversions";
import { Uploads } from "../../src/editor/recordings/uploads";
import { Log } from "../../src/platform/log";
import { SKIP_FFMPEG, toneWav } from "../support/audio";
import { insertRow } from "../support/builders";
import { startTestServer } from "../support/testServer";
import { createUploader, uploadIdOf } from "../support/uploader";

const { url, app, settings, database, guest, logLines, member } = await startTestServer();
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

function loudnessOf(mediaKey) {
  const meter = ["-i", mediaPath(mediaKey), "-af", "ebur128", "-f", "null", "-"];
  return Number(/^\s+I:\s+(\S+) LUFS/m.exec(spawnSync("ffmpeg", meter).stderr)[1]);
}

/** Puts a script in ffmpeg's place. It runs the real one, and then `command` on any MP3 written. */
async function afterEachMp3(command) {
  const real = execFileSync("which", ["ffmpeg"], { encoding: "utf8" }).trim();
  const script = `#!/bin/sh\n${real} "$@"\nfor mp3; do :; done\ncase $mp3 in *.mp3) ${command};; esac\n`;
  await mkdir(mediaPath("bin"), { recursive: true });
  await writeFile(mediaPath("bin", "ffmpeg"), script, { mode: 0o755 });
  vi.stubEnv("PATH", `${mediaPath("bin")}:${process.env.PATH}`);
}

/** A conversion that has no job, as a dead instance leaves it. Returns its item's id. */
async function abandonedConversion(fields = {}) {
  const { body: draft } = await editor.post("/editor/content", { kind: "talk" });
  const id = await uploader.upload(toneWav(1));
  await insertRow(database, "recordings", { id, itemId: draft.id, fileName: "a.wav", ...fields });
  return draft.id;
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
  expect((await uploader.start(MAX_RECORDING_BYTES + 1)).status).toBe(413);
});

test("refuses a file that the disk has no room for", async () => {
  vi.spyOn(app.get(Uploads), "hasRoomFor").mockResolvedValueOnce(false);
  expect((await uploader.start(100)).status).toBe(507);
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

test("says when an upload had been added before", async () => {
  const recording = { uploadId: await uploader.upload(Buffer.alloc(0)), fileName: "a.wav" };
  const first = await editor.post("/editor/recordings", recording);
  const again = await editor.post("/editor/recordings", { ...recording, kind: "meditation" });
  expect([first.body.wasAddedBefore, again.body.wasAddedBefore]).toEqual([false, true]);
});

test("housekeeping writes a book's missing file again", async () => {
  const { body: book } = await editor.post("/editor/content", { kind: "book", bodyEn: "Text" });
  await rm(mediaPath(book.mediaKey));
  await app.get(HousekeepingJob).tidy();
  expect((await editor.get(`/editor/content/${book.id}`)).body.isFileMissing).toBe(false);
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
    expect(Math.abs(loudnessOf(mediaKey) + 16)).toBeLessThan(1);
  });

  test("keeps the sound of channels in opposite phase", async () => {
    const { mediaKey } = await convert(await encode("a.flac", "-af", "pan=stereo|c0=c0|c1=-1*c0"));
    expect(Math.abs(loudnessOf(mediaKey) + 16)).toBeLessThan(1);
  });

  test.each(["aac", "aiff"])("converts %s", async (extension) => {
    expect((await convert(await encode(`a.${extension}`))).durationSec).toBe(2);
  });

  test.each(["mp4", "webm"])("takes the sound of a %s video", async (extension) => {
    const video = await encode(`a.${extension}`, "-f", "lavfi", "-i", "color=s=32x32:r=1:d=2");
    expect((await convert(video)).durationSec).toBe(2);
  });

  test("titles a batch that shares one tag by its file names", async () => {
    const file = await encode("album.mp3", "-metadata", "title=Rains retreat");
    const first = await addRecording(file, { fileName: "Giving.mp3" });
    const second = await addRecording(file, { fileName: "Virtue.mp3" });
    const drafts = [await afterConversion(first.id), await afterConversion(second.id)];
    expect(drafts.map((draft) => draft.titleEn)).toEqual(["Giving", "Virtue"]);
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
    ["a silent recording", "silent", toneWav(6, 0)],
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

  test("says that ffmpeg is missing", async () => {
    vi.stubEnv("PATH", settings.mediaDirectory);
    expect((await convert(toneWav(1))).recording.failure).toBe("ffmpeg_missing");
  });

  test("one retry converts the whole batch that a missing ffmpeg failed", async () => {
    vi.stubEnv("PATH", settings.mediaDirectory);
    const [first, second] = [await convert(toneWav(1)), await convert(toneWav(1))];
    vi.unstubAllEnvs();
    await editor.post(`/editor/content/${first.id}/retry`);
    expect((await afterConversion(second.id)).recording.state).toBe("ready");
  });

  test("refuses a result that is shorter than its original", async () => {
    await afterEachMp3('truncate -s -8000 "$mp3"');
    expect(await convert(toneWav(3))).toMatchObject({
      mediaKey: null,
      recording: { failure: "cut_short" },
    });
  });

  test("reports a full disk to the editor and the log, though ffmpeg exits with 0", async () => {
    await afterEachMp3('echo "Error writing trailer: No space left on device" >&2');
    expect((await convert(toneWav(1))).recording.failure).toBe("disk_full");
    expect(logLines.join()).toContain('"failure":"disk_full"');
  });

  test("a published talk's new audio takes the place of the old", async () => {
    const old = await convert(toneWav(1));
    await editor.patch(`/editor/content/${old.id}`, { speaker: "A monk", status: "published" });
    const talk = await convert(toneWav(2), { itemId: old.id });
    const replies = await Promise.all(
      [old, talk].map(({ mediaKey }) => guest.get(`/media/${mediaKey}`)),
    );
    expect(replies.map((reply) => reply.status)).toEqual([404, 200]);
  });

  test("a replaced recording's original is kept", async () => {
    const first = await addRecording(toneWav(1));
    await convert(toneWav(1), { itemId: first.id });
    expect(existsSync(mediaPath("originals", first.uploadId))).toBe(true);
  });

  test("a converted recording gets its small copy", async () => {
    const { id } = await convert(toneWav(1));
    const smallKey = async () => (await afterConversion(id)).smallMediaKey;
    await expect.poll(smallKey, { timeout: 25_000 }).not.toBeNull();
  });

  test("dismissing a failed replacement brings back the earlier recording", async () => {
    const { id } = await convert(toneWav(1), { fileName: "good.wav" });
    await convert(Buffer.alloc(0), { itemId: id });
    const { body: talk } = await editor.delete(`/editor/content/${id}/failed-recording`);
    expect(talk.recording).toEqual({ fileName: "good.wav", state: "ready", failure: null });
  });

  describe("a missing audio file", () => {
    async function talkWithoutFile() {
      const talk = await convert(toneWav(1));
      await rm(mediaPath(talk.mediaKey));
      return talk;
    }

    test("is shown to the editor", async () => {
      const { id } = await talkWithoutFile();
      expect((await editor.get(`/editor/content/${id}`)).body.isFileMissing).toBe(true);
    });

    test("is logged by housekeeping", async () => {
      const { id } = await talkWithoutFile();
      await app.get(HousekeepingJob).tidy();
      expect(logLines.find((line) => line.includes(id))).toContain("A media file is missing");
    });

    test("is made again from its original by a retry", async () => {
      const { id } = await talkWithoutFile();
      await editor.post(`/editor/content/${id}/retry`);
      expect(existsSync(mediaPath((await afterConversion(id)).mediaKey))).toBe(true);
    });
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
    const itemId = await abandonedConversion();
    const restarted = await (await createServer(settings, new Log())).init();
    onTestFinished(() => restarted.close());
    expect((await afterConversion(itemId)).recording.state).toBe("ready");
  });

  test("a conversion whose heartbeat has stopped is taken over", async () => {
    const itemId = await abandonedConversion({ heartbeatAt: new Date(Date.now() - 90_000) });
    await app.get(Conversions).takeOverStalled();
    expect((await afterConversion(itemId)).recording.state).toBe("ready");
  });
});
