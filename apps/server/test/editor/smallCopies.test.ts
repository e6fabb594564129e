import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { rm } from "node:fs/promises";
import path from "node:path";
import { smallCopyKey } from "@savana/core";
import sharp from "sharp";
import { describe, expect, test, vi } from "vitest";
import { HousekeepingJob } from "../../src/editor/housekeeping.job";
import { storeMedia } from "../../src/media/mediaFiles";
import { SKIP_FFMPEG, toneWav } from "../support/audio";
import { insertItem, insertRow } from "../support/builders";
import { startTestServer } from "../support/testServer";

const { url, app, settings, database, guest, member } = await startTestServer();
const editor = await member("editor");

const mediaPath = (key) => path.join(settings.mediaDirectory, key);
const load = async (id) => (await editor.get(`/editor/content/${id}`)).body;

describe("a small cover", () => {
  async function storeCover() {
    const canvas = { width: 800, height: 800, channels: 3, background: "orange" };
    const picture = await sharp({ create: canvas }).jpeg().toBuffer();
    return (await storeMedia(settings.mediaDirectory, "jpg", picture)).key;
  }

  async function itemWithCover() {
    const key = await storeCover();
    const { id } = await insertItem(database, { coverKey: key });
    return { id, smallKey: smallCopyKey(key) };
  }

  test("is made from an existing cover when it is first asked for", async () => {
    const { smallKey } = await itemWithCover();
    const reply = await fetch(`${url}/media/${smallKey}`);
    expect(await sharp(await reply.arrayBuffer()).metadata()).toMatchObject({ width: 192 });
  });

  test.each([
    ["published", 200],
    ["draft", 404],
  ])("of a series whose only part is %s answers %i", async (status, expected) => {
    const series = { id: randomUUID(), titleEn: "Rains retreat", coverKey: await storeCover() };
    await insertRow(database, "series", series);
    await insertItem(database, { status, seriesId: series.id, seriesPosition: 1 });
    expect((await guest.get(`/media/${smallCopyKey(series.coverKey)}`)).status).toBe(expected);
  });

  test("is not served once its item is unpublished", async () => {
    const { id, smallKey } = await itemWithCover();
    await guest.get(`/media/${smallKey}`);
    await editor.patch(`/editor/content/${id}`, { status: "unpublished" });
    expect((await guest.get(`/media/${smallKey}`)).status).toBe(404);
  });

  test("is deleted with its cover", async () => {
    const { id, smallKey } = await itemWithCover();
    await guest.get(`/media/${smallKey}`);
    await editor.delete(`/editor/content/${id}/cover`);
    expect(existsSync(mediaPath(smallKey))).toBe(false);
  });
});

describe.skipIf(SKIP_FFMPEG)("a recording's small copy", () => {
  async function storeMp3() {
    const options = "-v error -i pipe: -ac 1 -b:a 64k -f mp3 pipe:".split(" ");
    const mp3 = execFileSync("ffmpeg", options, { input: toneWav(3) });
    return (await storeMedia(settings.mediaDirectory, "mp3", mp3)).key;
  }

  async function talkWithSmallCopy() {
    const { id } = await insertItem(database, { mediaKey: await storeMp3() });
    await app.get(HousekeepingJob).tidy();
    await vi.waitUntil(async () => (await load(id)).smallMediaKey, 25_000);
    return load(id);
  }

  function decodedSeconds(key) {
    const options = ["-v", "error", "-i", mediaPath(key), "-ar", "8000", "-f", "u8", "pipe:"];
    return execFileSync("ffmpeg", options).length / 8000;
  }

  test("has a bitrate of 32 kbit/s", async () => {
    const { smallMediaKey } = await talkWithSmallCopy();
    const served = Buffer.from(await (await fetch(`${url}/media/${smallMediaKey}`)).arrayBuffer());
    const probe = "-v error -show_streams -of json pipe:".split(" ");
    const { streams } = JSON.parse(execFileSync("ffprobe", probe, { input: served }));
    expect(streams).toMatchObject([{ codec_name: "mp3", bit_rate: "32000" }]);
  });

  test("is as long as the recording", async () => {
    const { mediaKey, smallMediaKey } = await talkWithSmallCopy();
    expect(decodedSeconds(smallMediaKey)).toBeCloseTo(decodedSeconds(mediaKey), 2);
  });

  test("is not served once its talk is unpublished", async () => {
    const { id, smallMediaKey } = await talkWithSmallCopy();
    await editor.patch(`/editor/content/${id}`, { status: "unpublished" });
    expect((await guest.get(`/media/${smallMediaKey}`)).status).toBe(404);
  });

  test("goes when the talk gets other audio", async () => {
    const { id, smallMediaKey } = await talkWithSmallCopy();
    const change = { mediaKey: await storeMp3(), durationSec: 3 };
    const { body: changed } = await editor.patch(`/editor/content/${id}`, change);
    expect([changed.smallMediaKey, existsSync(mediaPath(smallMediaKey))]).toEqual([null, false]);
  });

  test("is made again if its file is lost", async () => {
    const { smallMediaKey } = await talkWithSmallCopy();
    await rm(mediaPath(smallMediaKey));
    await app.get(HousekeepingJob).tidy();
    await expect.poll(() => existsSync(mediaPath(smallMediaKey)), { timeout: 25_000 }).toBe(true);
  });
});
