import type { Storage } from '../../src/services/storage';

interface MemoryStorage extends Storage {
  values: Map<string, string>;
}

export function createMemoryStorage(values = new Map<string, string>()): MemoryStorage {
  return {
    values,
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}
