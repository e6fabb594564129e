import { expect, test } from "vitest";
import { droppedFiles, isRecording } from "./recordings";

const aFile = (name) => ({ name, isFile: true, file: (give) => give(new File([], name)) });

/** Like a browser's, its reader gives the entries a batch at a time. */
function aFolder(name, ...batches) {
  const reader = { readEntries: (give) => give(batches.shift() ?? []) };
  return { name, isDirectory: true, createReader: () => reader };
}

async function namesDropped(entry) {
  const item = { webkitGetAsEntry: () => entry, getAsFile: () => new File([], entry.name) };
  return (await droppedFiles({ items: [item] })).map((file) => file.name);
}

test("a folder gives the recordings at every depth, in the order of their names", async () => {
  const inner = aFolder("Vesak", [aFile("Morning.WAV")]);
  const folder = aFolder("2019", [inner, aFile("Part 10.mp3")], [aFile("Part 2.mp3")]);
  expect(await namesDropped(folder)).toEqual(["Part 2.mp3", "Part 10.mp3", "Morning.WAV"]);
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
