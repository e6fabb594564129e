import type { KeyValueStorage } from "../../device/device";

const UNUSED_KEY = "unused";

/**
 * Reads the keys, leaving out any that the phone cannot read. AsyncStorage fails a whole read for
 * one bad row, such as one over Android's 2 MB, so a read that fails is halved until that row is alone.
 */
export async function readWhatCanBeRead(
  storage: KeyValueStorage,
  keys: string[],
): ReturnType<KeyValueStorage["multiGet"]> {
  try {
    return await storage.multiGet(keys);
  } catch {
    // This fails if storage itself is down, which must never pass for an empty phone.
    await storage.multiGet([UNUSED_KEY]);
    if (keys.length <= 1) return [];

    // One after the other, because AsyncStorage joins reads that are made together.
    const half = Math.ceil(keys.length / 2);
    const first = await readWhatCanBeRead(storage, keys.slice(0, half));
    return [...first, ...(await readWhatCanBeRead(storage, keys.slice(half)))];
  }
}
