import type { KeyValueStorage } from "@/services/storage/keyValueStorage";
import type { AppDriver } from "../AppDriver";

export type StorageWriter = (storage: KeyValueStorage) => Promise<unknown>;

/** One screen in one state. The browser tests audit it and `npm run screenshots` captures it. */
export interface Scene {
  name: string;
  /** Query parameters of docs/preview.md, added to a position in Bern and a fixed date. */
  parameters?: Record<string, string>;
  storedData?: StorageWriter[];
  /** Skips the scrolled screenshots, where they would repeat those of another scene. */
  isTopOnly?: boolean;
  /** Starts on the map, and ends by waiting for something that only this state shows. */
  runSteps: (app: AppDriver) => Promise<void>;
}
