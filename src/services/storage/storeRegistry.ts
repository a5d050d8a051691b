import type { Entries } from "./entryText";
import type { KeyValueStorage } from "./keyValueStorage";
import { PersistentStore, type StoreDefinition } from "./persistentStore";

export interface StoreRegistry {
  /** The single store of `definition`. The first call starts reading it. */
  getStore: <Value extends Entries>(definition: StoreDefinition<Value>) => PersistentStore<Value>;
  /** Retries the failed reads and writes of every store in use. */
  synchronizeStores: () => void;
}

export function createStoreRegistry(
  storage: KeyValueStorage,
  onWriteError: () => void,
): StoreRegistry {
  const stores = new Map<string, Pick<PersistentStore<Entries>, "synchronize">>();
  return {
    getStore<Value extends Entries>(definition: StoreDefinition<Value>) {
      if (!stores.has(definition.key)) {
        const store = new PersistentStore(storage, definition, onWriteError);
        stores.set(definition.key, store);
        void store.synchronize();
      }
      return stores.get(definition.key) as PersistentStore<Value>;
    },
    synchronizeStores() {
      stores.forEach((store) => void store.synchronize());
    },
  };
}
