import { serializeEntries } from './storedState';

/** An in-memory AsyncStorage. Each method is a Jest mock, so a test can count or fail calls. */
export function createMemoryStorage(stored = {}) {
  const entries = new Map(serializeEntries(stored));
  return {
    entries,
    getItem: jest.fn(async (key) => entries.get(key) ?? null),
    setItem: jest.fn(async (key, text) => void entries.set(key, text)),
    removeItem: jest.fn(async (key) => void entries.delete(key)),
    getAllKeys: jest.fn(async () => [...entries.keys()]),
    multiGet: jest.fn(async (keys) => keys.map((key) => [key, entries.get(key) ?? null])),
  };
}
