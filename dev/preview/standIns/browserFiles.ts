import type { Files } from "@savana/mobile/src/device/files";
import { createStore, del, entries, set } from "idb-keyval";

/** Keeps each file as a blob in IndexedDB, so that it outlasts a reload. */
export function createBrowserFiles(): Files {
  const database = createStore("savana", "files");
  const blobs = new Map<string, Blob>();
  const urls = new Map<string, string>();
  const opened = entries<string, Blob>(database).then((stored) =>
    stored.forEach(([path, blob]) => blobs.set(path, blob)),
  );

  async function read(path: string): Promise<Blob> {
    await opened;
    const blob = blobs.get(path);
    if (!blob) throw new Error(`There is no file at ${path}`);
    return blob;
  }

  async function write(path: string, blob: Blob | null): Promise<void> {
    await opened;
    await (blob ? set(path, blob, database) : del(path, database));
    urls.delete(path);
    if (blob) blobs.set(path, blob);
    else blobs.delete(path);
  }

  return {
    async append(path, bytes) {
      await opened;
      await write(path, new Blob([blobs.get(path) ?? "", bytes.slice()]));
    },
    async rename(path, toPath) {
      await write(toPath, await read(path));
      await write(path, null);
    },
    urlOf(path) {
      const blob = blobs.get(path);
      if (blob && !urls.has(path)) urls.set(path, URL.createObjectURL(blob));
      return urls.get(path) ?? "data:,";
    },
    size: (path) => opened.then(() => blobs.get(path)?.size ?? 0),
    readText: async (path) => (await read(path)).text(),
    remove: (path) => write(path, null),
    list: (folder) =>
      opened.then(() => [...blobs.keys()].filter((path) => path.startsWith(`${folder}/`))),
    async freeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },
  };
}
