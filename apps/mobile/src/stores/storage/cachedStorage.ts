import type { KeyValueStorage } from "../../device/device";
import { Emitter } from "../emitter";

export type StoredEntry = [key: string, json: string];

// AsyncStorage compares each key of a read with all the keys before it, so one long read is slow.
const KEYS_PER_READ = 200;

/** Undefined for text that is missing or damaged. */
export function parseJson(json: string | null | undefined): unknown {
  try {
    return JSON.parse(json ?? "");
  } catch {
    return undefined;
  }
}

/**
 * AsyncStorage fails a whole read for one bad row, such as one over Android's 2 MB. So a read that
 * fails is halved until that row is alone, and the row is left out.
 */
async function readSkippingBadRows(
  disk: KeyValueStorage,
  keys: readonly string[],
): ReturnType<KeyValueStorage["multiGet"]> {
  try {
    return await disk.multiGet(keys);
  } catch {
    // This throws if storage itself is down, which must not be mistaken for an empty phone.
    await disk.multiGet(["unused"]);
    if (keys.length <= 1) return [];

    // One after the other, because AsyncStorage joins reads that are made together.
    const half = Math.ceil(keys.length / 2);
    const first = await readSkippingBadRows(disk, keys.slice(0, half));
    return [...first, ...(await readSkippingBadRows(disk, keys.slice(half)))];
  }
}

/** The phone's storage, loaded once. Reads come from memory, and writes go on to the disk. */
export class CachedStorage {
  readonly writeFailed = new Emitter();
  private readonly pendingWrites = new Set<Promise<void>>();
  /** Keys whose latest value is not on the disk yet. */
  private readonly unsavedKeys = new Set<string>();

  private constructor(
    private readonly disk: KeyValueStorage,
    private readonly cache: Map<string, string>,
  ) {}

  static async load(disk: KeyValueStorage): Promise<CachedStorage> {
    const keys = await disk.getAllKeys();
    const cache = new Map<string, string>();
    for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
      const entries = await readSkippingBadRows(disk, keys.slice(start, start + KEYS_PER_READ));
      for (const [key, json] of entries) if (json !== null) cache.set(key, json);
    }
    return new CachedStorage(disk, cache);
  }

  get(key: string): string | undefined {
    return this.cache.get(key);
  }

  keys(prefix = ""): string[] {
    return Array.from(this.cache.keys()).filter((key) => key.startsWith(prefix));
  }

  write(entries: StoredEntry[]): void {
    if (entries.length === 0) return;
    for (const [key, json] of entries) {
      this.cache.set(key, json);
      this.unsavedKeys.add(key);
    }
    void this.track(this.save(entries));
  }

  remove(keys: string[]): void {
    if (keys.length === 0) return;
    for (const key of keys) {
      this.cache.delete(key);
      this.unsavedKeys.delete(key);
    }
    void this.track(this.disk.multiRemove(keys));
  }

  /** Resolves once the pending writes are on the disk, and rejects if one of them fails. */
  async whenSaved(): Promise<void> {
    await Promise.all(this.pendingWrites);
  }

  private async save(entries: StoredEntry[]): Promise<void> {
    await this.disk.multiSet(entries);
    for (const [key, json] of entries) if (this.get(key) === json) this.unsavedKeys.delete(key);
  }

  /** Writes that failed on a full phone are tried again after the next one that succeeds. */
  private async track(write: Promise<void>): Promise<void> {
    this.pendingWrites.add(write);
    try {
      await write;
    } catch {
      return this.writeFailed.emit();
    } finally {
      this.pendingWrites.delete(write);
    }
    if (this.pendingWrites.size > 0 || this.unsavedKeys.size === 0) return;
    const unsaved = Array.from(this.cache).filter(([key]) => this.unsavedKeys.has(key));
    // The first failure has been announced already.
    await this.save(unsaved).catch(() => undefined);
  }
}
