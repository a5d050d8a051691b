import { OfflineMap } from "@/components/map/offline/OfflineMap";
import type { AppDependencies } from "@/context/DependenciesContext";
import type { LocationService } from "@/services/location/locationService";
import { createFakeLocationService, type LocationScenario } from "../fakes/fakeLocationService";
import { createPreviewDataSource } from "./previewDataSource";

function createLocationService(query: URLSearchParams): LocationService {
  const [lat, lon, accuracyM = 10] = query.get("position")?.split(",").map(Number) ?? [];
  const position = lat === undefined || lon === undefined ? undefined : { lat, lon, accuracyM };
  const scenario = query.get("location") ?? (position ? "granted" : "notAsked");
  return createFakeLocationService(scenario as LocationScenario, position);
}

function CrashingMap(): never {
  throw new Error("Simulated render failure");
}

/** Stand-ins for the phone's services, set up by the query parameters in docs/preview.md. */
export function createPreviewDependencies(query: URLSearchParams): AppDependencies {
  const fixedDate = query.get("date");

  /** The preview opens nothing; it logs what a phone would open. */
  async function logAction(action: string, value: string): Promise<void> {
    if (query.has("failLinks")) throw new Error(`Simulated failure of ${action}`);
    console.info(`[preview] ${action} ${value}`);
  }

  async function accessStorage<Result>(access: () => Result): Promise<Result> {
    if (query.has("failStorage")) throw new Error("Simulated storage failure");
    return access();
  }

  return {
    ...createPreviewDataSource({
      dataset: query.get("dataset") ?? "default",
      failingName: query.get("failFile"),
      hangingName: query.get("hangFile"),
    }),
    MapBackground: query.has("crash") ? CrashingMap : OfflineMap,
    locationService: createLocationService(query),
    networkService: {
      watchConnection: (listener) => {
        listener(!query.has("offline"));
        return () => undefined;
      },
    },
    linkService: {
      openUrl: (url) => logAction("openUrl", url),
      openSystemSettings: () => logAction("openSystemSettings", ""),
    },
    shareService: {
      shareText: (text) => logAction("shareText", text),
      shareFile: (file) => logAction("shareFile", file.text),
    },
    keyValueStorage: {
      getItem: (key) => accessStorage(() => localStorage.getItem(key)),
      setItem: (key, value) => accessStorage(() => localStorage.setItem(key, value)),
    },
    getCurrentDate: () => (fixedDate ? new Date(fixedDate) : new Date()),
    deviceLanguageTags: query.has("language") ? query.getAll("language") : navigator.languages,
  };
}
