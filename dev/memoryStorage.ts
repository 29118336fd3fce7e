import type { KeyValueStorage } from '../src/services/coreServices';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    getMany: async (keys) =>
      Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null])),
    getAllKeys: async () => [...values.keys()],
    setItem: async (key, value) => {
      values.set(key, value);
    },
    setMany: async (valuesByKey) =>
      Object.entries(valuesByKey).forEach(([key, value]) =>
        values.set(key, value),
      ),
    removeItem: async (key) => {
      values.delete(key);
    },
    removeMany: async (keys) => keys.forEach((key) => values.delete(key)),
    clear: async () => values.clear(),
  };
}
