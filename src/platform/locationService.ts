import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from "expo-location";
import { Platform } from "react-native";
import type { FixQuality, LocationService, Position } from "@/services/location/locationService";

const MAX_FIX_AGE_MS = 2 * 60_000;

/** Under an approximate permission, the systems renew the fix only a few times per hour. */
const MAX_APPROXIMATE_FIX_AGE_MS = 20 * 60_000;
const MIN_APPROXIMATE_ACCURACY_M = 1000;

/** iOS can answer the first request from its cache. */
const MAX_ATTEMPT_COUNT = 2;

function isFixCurrent({ coords, timestamp }: LocationObject): boolean {
  const isApproximate = (coords.accuracy ?? 0) >= MIN_APPROXIMATE_ACCURACY_M;
  return Date.now() - timestamp <= (isApproximate ? MAX_APPROXIMATE_FIX_AGE_MS : MAX_FIX_AGE_MS);
}

async function getPosition(quality: FixQuality = "quick"): Promise<Position> {
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    const fix = await getCurrentPositionAsync({
      // Below `High`, Android rarely uses GPS and finds nothing offline. At `High`, iOS is slow.
      accuracy:
        Platform.OS === "android" || quality === "precise" ? Accuracy.High : Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    });
    if (isFixCurrent(fix)) {
      const { latitude, longitude, accuracy } = fix.coords;
      return { lat: latitude, lon: longitude, accuracyM: accuracy };
    }
  }
  throw new Error(`All ${MAX_ATTEMPT_COUNT} location requests returned a stale fix.`);
}

/** expo-location reports an approximate permission with the status `granted` on both platforms. */
export const locationService: LocationService = {
  getPermission: async () => (await getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
  isEnabled: () => hasServicesEnabledAsync(),
  getPosition,
};
