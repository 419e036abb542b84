import type { KeyValueStore } from '@/platform/keyValueStore';

export function createBrowserKeyValueStore(prefix: string): KeyValueStore {
  return {
    getItem: async key => localStorage.getItem(`${prefix}:${key}`),
    setItem: async (key, value) => localStorage.setItem(`${prefix}:${key}`, value),
    removeItem: async key => localStorage.removeItem(`${prefix}:${key}`),
  };
}
