import type { KeyValueStore } from '@/services/KeyValueStore';

export function createMemoryKeyValueStore(
  initialItems: Record<string, string> = {},
): KeyValueStore {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  };
}
