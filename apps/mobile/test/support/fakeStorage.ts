import type { KeyValueStorage, Secrets } from "../../src/device/device";

export function createFakeStorage(stored: Map<string, string>): KeyValueStorage {
  return {
    getAllKeys: async () => [...stored.keys()],
    multiGet: async (keys) => keys.map((key) => [key, stored.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => stored.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => stored.delete(key)),
  };
}

export function createFakeSecrets(stored: Map<string, string>): Secrets {
  return {
    get: async (key) => stored.get(key) ?? null,
    set: async (key, value) => void stored.set(key, value),
    remove: async (key) => void stored.delete(key),
  };
}
