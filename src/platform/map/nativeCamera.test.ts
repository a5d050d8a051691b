import fc from "fast-check";
import { Platform } from "react-native";
import { getCameraBounds } from "@/services/map/camera";
import { fromRegion, toAppleRegion } from "./nativeCamera";

const SIZE = { width: 390, height: 844 };

describe("fromRegion", () => {
  it("recovers the camera from the platform's region under any symmetric padding", () => {
    const cameras = fc.record({
      lat: fc.double({ min: 34, max: 71, noNaN: true }),
      lon: fc.double({ min: -25, max: 40, noNaN: true }),
      zoom: fc.double({ min: 4, max: 19, noNaN: true }),
    });
    const property = fc.property(cameras, fc.nat(200), (camera, paddingPx) => {
      const paddedSize = { ...SIZE, height: SIZE.height - 2 * paddingPx };
      const { south, west, north, east } = getCameraBounds(camera, paddedSize);
      const region = {
        latitude: Platform.OS === "android" ? (south + north) / 2 : camera.lat,
        longitude: (west + east) / 2,
        latitudeDelta: north - south,
        longitudeDelta: east - west,
      };
      expect(fromRegion(region, SIZE.width)).toEqual({
        lat: expect.closeTo(camera.lat, 6),
        lon: expect.closeTo(camera.lon, 6),
        zoom: expect.closeTo(camera.zoom, 6),
      });
    });
    fc.assert(property, { seed: 1 });
  });

  it("derives the zoom of a region across the antimeridian", () => {
    const region = { latitude: 0, longitude: 179, latitudeDelta: 40, longitudeDelta: -315 };
    expect(fromRegion(region, 256).zoom).toBeCloseTo(3);
  });
});

describe("toAppleRegion", () => {
  it("spans one tile's longitudes in a view one tile wide", () => {
    expect(toAppleRegion({ lat: 47, lon: 7, zoom: 3 }, 256)).toMatchObject({
      latitude: 47,
      longitude: 7,
      longitudeDelta: 45,
    });
  });
});
