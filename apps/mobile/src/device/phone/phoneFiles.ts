import { Directory, File, FileMode, Paths } from "expo-file-system";
import { getFreeDiskStorageAsync } from "expo-file-system/legacy";
import type { Files } from "../files";

function fileAt(path: string): File {
  return new File(Paths.document, path);
}

export const phoneFiles: Files = {
  async append(path, bytes) {
    const file = fileAt(path);
    if (!file.exists) file.create({ intermediates: true });
    // Not `file.write`: on a full iPhone it raises an exception that Swift cannot catch.
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  },

  async size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : 0;
  },

  async remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },

  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    return directory.exists ? directory.list().map(({ name }) => `${folder}/${name}`) : [];
  },

  readText: (path) => fileAt(path).text(),
  rename: (path, toPath) => fileAt(path).move(fileAt(toPath), { overwrite: true }),
  urlOf: (path) => fileAt(path).uri,
  // `Paths.availableDiskSpace` leaves out the space that iOS would free on demand.
  freeBytes: getFreeDiskStorageAsync,
};
