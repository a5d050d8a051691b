import type { KeyValueStorage } from "@/services/storage/keyValueStorage";

export interface FakeStorage extends KeyValueStorage {
  items: Map<string, string>;
  /** Decides for each call whether it rejects. */
  shouldFail: (operation: "read" | "write", key: string) => boolean;
}

export function createFakeStorage(initialItems: Record<string, string> = {}): FakeStorage {
  const storage: FakeStorage = {
    items: new Map(Object.entries(initialItems)),
    shouldFail: () => false,
    async getItem(key) {
      if (storage.shouldFail("read", key)) throw new Error(`Simulated read failure of ${key}`);
      return storage.items.get(key) ?? null;
    },
    async setItem(key, value) {
      if (storage.shouldFail("write", key)) throw new Error(`Simulated write failure of ${key}`);
      storage.items.set(key, value);
    },
  };
  return storage;
}
