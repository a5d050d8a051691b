import type {
  LocationPermission,
  LocationService,
  Position,
} from "@/services/location/locationService";

/** `notAsked` grants the permission on request. `hanging` never delivers a position. */
export type LocationScenario = "granted" | "notAsked" | "denied" | "switchedOff" | "hanging";

/** Sample position: the old town of Bern. */
const DEFAULT_POSITION: Position = { lat: 46.948, lon: 7.447, accuracyM: 10 };

export function createFakeLocationService(
  scenario: LocationScenario,
  position: Position = DEFAULT_POSITION,
): LocationService {
  let permission: LocationPermission = scenario === "denied" ? "denied" : "granted";
  if (scenario === "notAsked") permission = "undetermined";
  return {
    getPermission: async () => permission,
    requestPermission: async () => {
      if (permission === "undetermined") permission = "granted";
      return permission;
    },
    isEnabled: async () => scenario !== "switchedOff",
    getPosition: () =>
      scenario === "hanging" ? new Promise(() => undefined) : Promise.resolve({ ...position }),
  };
}
