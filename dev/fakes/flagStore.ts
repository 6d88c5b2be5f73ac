import type { FlagStore } from '../../src/platform/storage';

export function createFakeFlagStore(): FlagStore {
  const valueByKey = new Map<string, string>();
  return {
    getFlag: async (key) => valueByKey.get(key) ?? null,
    setFlag: async (key, value) => void valueByKey.set(key, value),
  };
}
