import { extensionOf } from "./readText";

export const AUDIO_EXTENSIONS = ".mp3,.m4a,.wav,.flac,.ogg,.oga,.opus,.amr,.wma";

/** A Mac leaves a hidden "._talk.mp3", which holds no sound, beside each file on a memory stick. */
export function isRecording(file: File): boolean {
  return AUDIO_EXTENSIONS.split(",").includes(extensionOf(file)) && !file.name.startsWith("._");
}

/** A reader gives a folder's entries in batches, and then an empty one. */
async function readEntries(reader: FileSystemDirectoryReader): Promise<FileSystemEntry[]> {
  const batch = await new Promise<FileSystemEntry[]>((resolve, reject) =>
    reader.readEntries(resolve, reject),
  );
  return batch.length === 0 ? [] : [...batch, ...(await readEntries(reader))];
}

async function filesUnder(entry: FileSystemEntry): Promise<File[]> {
  if (entry.isFile) {
    const fileEntry = entry as FileSystemFileEntry;
    return [await new Promise<File>((resolve, reject) => fileEntry.file(resolve, reject))];
  }
  const entries = await readEntries((entry as FileSystemDirectoryEntry).createReader());
  entries.sort((first, second) => first.name.localeCompare(second.name, "en", { numeric: true }));
  return (await Promise.all(entries.map(filesUnder))).flat();
}

/** The files of a drop. A folder stands for the recordings in it, without its pictures and notes. */
export async function droppedFiles({ items }: DataTransfer): Promise<File[]> {
  const groups = Array.from(items, async (item) => {
    const entry = item.webkitGetAsEntry();
    if (entry?.isDirectory) return (await filesUnder(entry)).filter(isRecording);
    return item.getAsFile() ?? [];
  });
  return (await Promise.all(groups)).flat();
}
