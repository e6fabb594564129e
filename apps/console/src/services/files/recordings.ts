import { extensionOf } from "./readText";

const SOUND =
  ".mp3,.mp2,.mpga,.m4a,.m4b,.aac,.wav,.w64,.flac,.ogg,.oga,.opus,.spx,.amr,.awb,.3ga,.wma,.aif,.aiff,.aifc,.caf,.ac3,.au,.ape,.wv,.mka,.weba,.ra,.dss";
const VIDEO =
  ".mp4,.m4v,.mov,.webm,.mkv,.3gp,.3gpp,.3g2,.avi,.wmv,.asf,.flv,.mpg,.mpeg,.vob,.ts,.mts,.m2ts,.ogv,.rm";
export const RECORDING_EXTENSIONS = `${SOUND},${VIDEO}`;

// What Windows and macOS leave in folders, such as a hidden "._talk.mp3" beside each talk.
const SYSTEM_FILE = /^(\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/i;

export function isRecording(file: File): boolean {
  return (
    RECORDING_EXTENSIONS.split(",").includes(extensionOf(file)) && !SYSTEM_FILE.test(file.name)
  );
}

/** A reader gives a folder's entries in batches, and then an empty one. */
async function readEntries(reader: FileSystemDirectoryReader): Promise<FileSystemEntry[]> {
  const batch = await new Promise<FileSystemEntry[]>((resolve, reject) =>
    reader.readEntries(resolve, reject),
  );
  return batch.length === 0 ? [] : [...batch, ...(await readEntries(reader))];
}

/** Stands in for a file that the browser could not open, so that the list can name it. */
export class UnreadableFile extends File {}

/** The file is named by its path, so that a folder's talks can be found and ordered together. */
function openFile(entry: FileSystemFileEntry): Promise<File> {
  const path = entry.fullPath.slice(1);
  return new Promise((resolve) =>
    entry.file(
      (file) => resolve(new File([file], path, { lastModified: file.lastModified })),
      () => resolve(new UnreadableFile([], path)),
    ),
  );
}

async function filesUnder(entry: FileSystemEntry): Promise<File[]> {
  if (SYSTEM_FILE.test(entry.name)) return [];
  if (entry.isFile) return [await openFile(entry as FileSystemFileEntry)];
  const entries = await readEntries((entry as FileSystemDirectoryEntry).createReader());
  entries.sort((first, second) => first.name.localeCompare(second.name, "en", { numeric: true }));
  return (await Promise.all(entries.map(filesUnder))).flat();
}

/** The files of a drop. Those that are not recordings are kept, so that the list can name them. */
export async function droppedFiles({ items }: DataTransfer): Promise<File[]> {
  const groups = Array.from(items, async (item) => {
    const entry = item.webkitGetAsEntry();
    return entry?.isDirectory ? filesUnder(entry) : (item.getAsFile() ?? []);
  });
  return (await Promise.all(groups)).flat();
}
