import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { OfflineMap } from "@/components/map/offline/OfflineMap";
import type { AppDependencies } from "@/context/DependenciesContext";
import { createBundledDataSource, type ModuleContext } from "./bundledDataSource";
import { linkService } from "./linkService";
import { locationService } from "./locationService";
import { isProviderMapAvailable } from "./map/providerAvailability";
import { ProviderMap } from "./map/ProviderMap";
import { networkService } from "./networkService";
import { shareService } from "./shareService";

export function createPhoneDependencies(dataFiles: ModuleContext): AppDependencies {
  return {
    ...createBundledDataSource(dataFiles),
    MapBackground: isProviderMapAvailable() ? ProviderMap : OfflineMap,
    locationService,
    networkService,
    linkService,
    shareService,
    keyValueStorage: AsyncStorage,
    getCurrentDate: () => new Date(),
    deviceLanguageTags: getLocales().map((locale) => locale.languageTag),
  };
}
