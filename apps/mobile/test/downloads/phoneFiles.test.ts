// These run on expo-file-system's own in-memory model of its native half.
import { File, Paths } from "expo-file-system";
import { phoneFiles as files } from "../../src/device/phone/phoneFiles";

jest.mock("expo-file-system/legacy", () => ({ getFreeDiskStorageAsync: async () => 7000 }));

const write = (path, text) => files.append(path, new Uint8Array(Buffer.from(text)));

afterEach(() => jest.restoreAllMocks());

test("appending creates the file and its folder, then adds to the end", async () => {
  await write("appended/book.json", "සති");
  await write("appended/book.json", "ය");
  expect(await files.readText("appended/book.json")).toBe("සතිය");
  expect(await files.size("appended/book.json")).toBe(12);
});

test("what is not there has no size, lists as nothing and can be removed", async () => {
  expect(await files.size("missing/talk.mp3")).toBe(0);
  expect(await files.list("missing")).toEqual([]);
  await expect(files.remove("missing/talk.mp3")).resolves.toBeUndefined();
});

test("renaming replaces a file that has the new name", async () => {
  await write("renamed/talk.mp3", "old");
  await write("renamed/talk.mp3.part", "new");
  await files.rename("renamed/talk.mp3.part", "renamed/talk.mp3");
  expect(await files.list("renamed")).toEqual(["renamed/talk.mp3"]);
  expect(await files.readText("renamed/talk.mp3")).toBe("new");
});

test("a removed file leaves its folder's list", async () => {
  await write("removed/first.mp3", "1");
  await write("removed/second.mp3", "2");
  await files.remove("removed/first.mp3");
  expect(await files.list("removed")).toEqual(["removed/second.mp3"]);
});

test("files are in the documents folder, which the system never clears", () => {
  expect(files.urlOf("downloads/talk.mp3")).toBe(`${Paths.document.uri}downloads/talk.mp3`);
});

test("free space comes from the call that counts what iOS can purge", async () => {
  expect(await files.freeBytes()).toBe(7000);
});

test("a write to a full phone fails, and still closes the file", async () => {
  const handle = {
    close: jest.fn(),
    writeBytes: () => {
      throw new Error("No space left on device");
    },
  };
  jest.spyOn(File.prototype, "open").mockReturnValue(handle);
  await expect(write("full/talk.mp3", "1")).rejects.toThrow("No space");
  expect(handle.close).toHaveBeenCalled();
});
