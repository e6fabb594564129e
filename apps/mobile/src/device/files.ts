/**
 * The app's own files. A path is relative to its documents folder, such as "downloads/talk.mp3".
 * Store paths and never addresses: iOS moves that folder when the app is updated.
 */
export interface Files {
  /** Adds to the end of a file, creating it and its folder if need be. Fails when the phone is full. */
  append(path: string, bytes: Uint8Array): Promise<void>;
  /** Zero for a file that is not there. */
  size(path: string): Promise<number>;
  readText(path: string): Promise<string>;
  /** Within one folder. It replaces any file at `toPath`. */
  rename(path: string, toPath: string): Promise<void>;
  /** Does nothing for a file that is not there. */
  remove(path: string): Promise<void>;
  /** The paths of the files in a folder. */
  list(folder: string): Promise<string[]>;
  /** The address at which the audio engine or a picture opens a file. */
  urlOf(path: string): string;
  freeBytes(): Promise<number>;
}
