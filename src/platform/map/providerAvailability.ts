import Constants, { ExecutionEnvironment } from "expo-constants";
import { Platform } from "react-native";

/** Google Maps crashes without an API key. Expo Go contains its own, and Apple Maps needs none. */
export function isProviderMapAvailable(): boolean {
  return (
    Platform.OS !== "android" ||
    Constants.executionEnvironment === ExecutionEnvironment.StoreClient ||
    Constants.expoConfig?.extra?.hasGoogleMapsApiKey === true
  );
}
