import * as Location from "expo-location";
import { Platform } from "react-native";
import { locationService } from "./locationService";

jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
}));

const native = jest.mocked(Location);

function createFix(ageMinutes: number, accuracy: number | null, latitude = 47) {
  const timestamp = Date.now() - ageMinutes * 60_000;
  return { timestamp, coords: { latitude, longitude: 7, accuracy } } as Location.LocationObject;
}

function createPermission(status: string) {
  return { status, android: { accuracy: "coarse" } } as Location.LocationPermissionResponse;
}

beforeEach(() => {
  jest.resetAllMocks();
});

describe("locationService", () => {
  it.each(["granted", "denied", "undetermined"])("reads %s without a dialog", async (status) => {
    native.getForegroundPermissionsAsync.mockResolvedValue(createPermission(status));
    await expect(locationService.getPermission()).resolves.toBe(status);
    expect(native.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it("counts an approximate permission as granted", async () => {
    native.requestForegroundPermissionsAsync.mockResolvedValue(createPermission("granted"));
    await expect(locationService.requestPermission()).resolves.toBe("granted");
  });

  it("reports disabled location services", async () => {
    native.hasServicesEnabledAsync.mockResolvedValue(false);
    await expect(locationService.isEnabled()).resolves.toBe(false);
  });

  it("requests a fix without the settings dialog, and with GPS on Android", async () => {
    native.getCurrentPositionAsync.mockResolvedValue(createFix(0, 10));
    await locationService.getPosition();
    expect(native.getCurrentPositionAsync).toHaveBeenCalledWith({
      mayShowUserSettingsDialog: false,
      accuracy: Platform.OS === "android" ? Location.Accuracy.High : Location.Accuracy.Balanced,
    });
  });

  it.each([
    [0, 10],
    [0, null],
    [15, 3000],
  ])("accepts a fix aged %d minutes with accuracy %s", async (ageMinutes, accuracyM) => {
    native.getCurrentPositionAsync.mockResolvedValue(createFix(ageMinutes, accuracyM));
    await expect(locationService.getPosition()).resolves.toEqual({ lat: 47, lon: 7, accuracyM });
  });

  it.each([
    [5, 10],
    [60, 3000],
  ])("rejects a fix aged %d minutes with accuracy %d", async (ageMinutes, accuracyM) => {
    native.getCurrentPositionAsync.mockResolvedValue(createFix(ageMinutes, accuracyM));
    await expect(locationService.getPosition()).rejects.toThrow("stale fix");
  });

  it("retries after a stale fix", async () => {
    native.getCurrentPositionAsync
      .mockResolvedValueOnce(createFix(30, 10, 40))
      .mockResolvedValueOnce(createFix(0, 10, 50));
    await expect(locationService.getPosition()).resolves.toMatchObject({ lat: 50 });
  });
});
