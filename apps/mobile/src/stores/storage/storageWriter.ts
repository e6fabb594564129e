import type { KeyValueStorage } from "../../device/device";
import type { StoredEntry } from "./storedCollection";

/** Carries changes to the phone. What a full phone refused is written once it takes another change. */
export class StorageWriter {
  private readonly underWay = new Set<Promise<void>>();
  /** The latest value of each key, until the phone has taken it. */
  private readonly unsaved = new Map<string, string>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onFailure: () => void,
  ) {}

  write(entries: StoredEntry[]): void {
    for (const [key, json] of entries) this.unsaved.set(key, json);
    void this.watch(this.save(entries));
  }

  erase(keys: string[]): void {
    for (const key of keys) this.unsaved.delete(key);
    void this.watch(this.storage.multiRemove(keys));
  }

  dropUnsaved(prefix: string): void {
    for (const key of this.unsaved.keys()) if (key.startsWith(prefix)) this.unsaved.delete(key);
  }

  async whenSaved(): Promise<void> {
    await Promise.all(this.underWay);
  }

  private async save(entries: StoredEntry[]): Promise<void> {
    await this.storage.multiSet(entries);
    for (const [key, json] of entries) if (this.unsaved.get(key) === json) this.unsaved.delete(key);
  }

  private async watch(change: Promise<void>): Promise<void> {
    this.underWay.add(change);
    try {
      await change;
    } catch {
      return this.onFailure();
    } finally {
      this.underWay.delete(change);
    }
    const hasRefused = this.underWay.size === 0 && this.unsaved.size > 0;
    // The first failure has been announced already.
    if (hasRefused) await this.save(Array.from(this.unsaved)).catch(() => undefined);
  }
}
