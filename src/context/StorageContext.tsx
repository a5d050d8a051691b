import {
  createContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";
import type { Entries } from "@/services/storage/entryText";
import type {
  PersistentStore,
  StoreDefinition,
  StoreSnapshot,
} from "@/services/storage/persistentStore";
import { createStoreRegistry, type StoreRegistry } from "@/services/storage/storeRegistry";
import { useDependencies } from "./DependenciesContext";
import { useShowToast } from "./ToastContext";
import { useRequiredContext } from "./useRequiredContext";

const StorageContext = createContext<StoreRegistry | null>(null);

export function StorageProvider({ children }: { children: ReactNode }): ReactElement {
  const { keyValueStorage } = useDependencies();
  const { i18n } = useTranslation();
  const showToast = useShowToast();
  const [registry] = useState(() =>
    createStoreRegistry(keyValueStorage, () => showToast({ message: i18n.t("common.saveFailed") })),
  );

  useEffect(() => {
    // Leaving the foreground is the last chance to save what a failed write left in memory.
    const subscription = AppState.addEventListener("change", registry.synchronizeStores);
    return () => subscription.remove();
  }, [registry]);

  return <StorageContext value={registry}>{children}</StorageContext>;
}

/** The current state of a store, and the store for updates. */
export function useStore<Value extends Entries>(
  definition: StoreDefinition<Value>,
): StoreSnapshot<Value> & { store: PersistentStore<Value> } {
  const store = useRequiredContext(StorageContext, "StorageContext").getStore(definition);
  return { ...useSyncExternalStore(store.subscribe, store.getSnapshot), store };
}
