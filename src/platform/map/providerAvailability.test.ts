import Constants from "expo-constants";
import { Platform } from "react-native";
import { isProviderMapAvailable } from "./providerAvailability";

jest.mock("expo-constants", () => ({
  __esModule: true,
  default: {},
  ExecutionEnvironment: { StoreClient: "storeClient" },
}));

it.each([
  ["bare", true, true],
  ["bare", false, Platform.OS === "ios"],
  ["storeClient", false, true],
])(
  "in environment %s with hasGoogleMapsApiKey = %s, availability is %s",
  (executionEnvironment, hasGoogleMapsApiKey, expected) => {
    Object.assign(Constants, {
      executionEnvironment,
      expoConfig: { extra: { hasGoogleMapsApiKey } },
    });
    expect(isProviderMapAvailable()).toBe(expected);
  },
);
