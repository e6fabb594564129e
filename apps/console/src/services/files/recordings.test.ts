import { expect, test } from "vitest";
import { droppedFiles, isRecording, UnreadableFile } from "./recordings";

const aFile = (path) => ({
  name: path.split("/").at(-1),
  fullPath: `/${path}`,
  isFile: true,
  file: (give) => give(new File([], "")),
});

/** Like a browser's, its reader gives the entries a batch at a time. */
function aFolder(name, ...batches) {
  const reader = { readEntries: (give) => give(batches.shift() ?? []) };
  return { name, isDirectory: true, createReader: () => reader };
}

const drop = (entry) => droppedFiles({ items: [{ webkitGetAsEntry: () => entry }] });
const namesDropped = async (entry) => (await drop(entry)).map((file) => file.name);

test("a folder gives the recordings at every depth, by their paths and in order", async () => {
  const inner = aFolder("Vesak", [aFile("2019/Vesak/Morning.WAV")]);
  const folder = aFolder("2019", [inner, aFile("2019/Part 10.mp3")], [aFile("2019/Part 2.mp3")]);
  expect(await namesDropped(folder)).toEqual([
    "2019/Part 2.mp3",
    "2019/Part 10.mp3",
    "2019/Vesak/Morning.WAV",
  ]);
});

test("a file that cannot be opened does not hold back the rest of its folder", async () => {
  const locked = { ...aFile("A.mp3"), file: (_give, fail) => fail(new Error("Locked")) };
  const files = await drop(aFolder("2019", [locked, aFile("B.mp3")]));
  expect(files.map((file) => file instanceof UnreadableFile)).toEqual([true, false]);
});

test("a folder's system files are passed over", async () => {
  const folder = aFolder("2019", ["Thumbs.db", ".DS_Store", "._Talk.mp3", "Talk.mp3"].map(aFile));
  expect(await namesDropped(folder)).toEqual(["Talk.mp3"]);
});

test("a folder's file of an unknown kind is kept, so that the editor is told of it", async () => {
  expect(await namesDropped(aFolder("2019", [aFile("Talk.dvf")]))).toEqual(["Talk.dvf"]);
});

test.each(["a.aac", "a.MP4", "a.mov", "a.webm", "a.aiff", "a.3gp"])("%s is a recording", (name) => {
  expect(isRecording(new File([], name))).toBe(true);
});

test.each(["a.m3u", "a.m3u8", "a.pls", "a.pdf"])("%s is not a recording", (name) => {
  expect(isRecording(new File([], name))).toBe(false);
});
