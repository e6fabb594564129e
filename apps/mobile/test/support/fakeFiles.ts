import type { Files } from "../../src/device/files";

export interface FakeFiles extends Files {
  /** Every file, by path. */
  readonly stored: Map<string, Buffer>;
  /** The room for the app's files. Lower it to fill the phone. */
  capacityBytes: number;
}

export function createFakeFiles(): FakeFiles {
  const stored = new Map<string, Buffer>();

  function read(path: string): Buffer {
    const bytes = stored.get(path);
    if (!bytes) throw new Error(`There is no file at ${path}`);
    return bytes;
  }

  function freeBytes(): number {
    return [...stored.values()].reduce((free, file) => free - file.length, files.capacityBytes);
  }

  const files: FakeFiles = {
    stored,
    capacityBytes: 8_000_000_000,
    async append(path, bytes) {
      if (bytes.length > freeBytes()) throw new Error("No space left on device");
      stored.set(path, Buffer.concat([stored.get(path) ?? Buffer.alloc(0), bytes]));
    },
    async rename(path, toPath) {
      stored.set(toPath, read(path));
      stored.delete(path);
    },
    size: async (path) => stored.get(path)?.length ?? 0,
    readText: async (path) => read(path).toString(),
    remove: async (path) => void stored.delete(path),
    list: async (folder) => [...stored.keys()].filter((path) => path.startsWith(`${folder}/`)),
    urlOf: (path) => `file:///documents/${path}`,
    freeBytes: async () => freeBytes(),
  };
  return files;
}
