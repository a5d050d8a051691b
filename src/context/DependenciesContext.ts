import { createContext, type ComponentType } from "react";
import type { DataSource } from "@/services/data/dataSource";
import type { LocationService } from "@/services/location/locationService";
import type { KeyValueStorage } from "@/services/storage/keyValueStorage";
import type { MapBackgroundProps } from "./mapBackground";
import { useRequiredContext } from "./useRequiredContext";

export interface NetworkService {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  watchConnection: (listener: (isOnline: boolean) => void) => () => void;
}

/** Both functions reject when the system cannot open the target. */
export interface LinkService {
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** Uniform Type Identifier, for iOS. */
  uti: string;
  text: string;
}

/** Both functions resolve when the user dismisses the share sheet, and reject when it fails. */
export interface ShareService {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface AppDependencies extends DataSource {
  MapBackground: ComponentType<MapBackgroundProps>;
  locationService: LocationService;
  networkService: NetworkService;
  linkService: LinkService;
  shareService: ShareService;
  keyValueStorage: KeyValueStorage;
  getCurrentDate: () => Date;
  /** BCP 47 tags in the user's order of preference. */
  deviceLanguageTags: readonly string[];
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext, "DependenciesContext");
}
