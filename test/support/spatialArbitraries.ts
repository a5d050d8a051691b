import fc from "fast-check";
import { getCameraBounds } from "@/services/map/camera";
import {
  decodePointsFile,
  encodePointsFile,
  type CountryPoints,
} from "@/services/places/pointsFile";
import { sortByMortonOrder } from "@/services/spatial/pointIndex";
import type { Coordinates } from "@/types/geometry";
import { PLACE_TYPES, type Place } from "@/types/place";
import { BERN, createPlace } from "../fixtures/places";

export const PHONE_SIZE = { width: 390, height: 844 };

/** Each place gets one of these at random, so that borders run through every cell. */
const COUNTRY_CODES = ["CH", "DE", "FR"] as const;

/** Around Bern, from identical positions to the width of Europe, with six decimals. */
export const coordinatesArbitrary: fc.Arbitrary<Coordinates> = fc
  .noBias(
    fc.tuple(
      fc.constantFrom(0, 1e-4, 1e-2, 1, 20),
      fc.integer({ min: -1e6, max: 1e6 }),
      fc.integer({ min: -1e6, max: 1e6 }),
    ),
  )
  .map(([spread, latOffset, lonOffset]) => ({
    lat: Math.round(BERN.lat * 1e6 + spread * latOffset) / 1e6,
    lon: Math.round(BERN.lon * 1e6 + spread * lonOffset) / 1e6,
  }));

/** Long enough for several prefix-sum blocks and quadtree levels per country. */
export const placesArbitrary: fc.Arbitrary<Place[]> = fc
  .noBias(
    fc.array(
      fc.record({
        coordinates: coordinatesArbitrary,
        type: fc.constantFrom(...PLACE_TYPES),
        countryCode: fc.constantFrom(...COUNTRY_CODES),
        open24h: fc.boolean(),
        phone: fc.constantFrom(null, "+41315550123"),
      }),
      { maxLength: 1500, size: "max" },
    ),
  )
  .map((rows) =>
    rows.map(({ coordinates, ...fields }, index) =>
      createPlace(`sample-${index}`, { ...coordinates, ...fields }),
    ),
  );

export const typesArbitrary = fc.noBias(fc.subarray([...PLACE_TYPES]));

export const viewArbitrary = fc
  .tuple(coordinatesArbitrary, fc.noBias(fc.integer({ min: 20, max: 190 })))
  .map(([center, zoomTenths]) => {
    const camera = { ...center, zoom: zoomTenths / 10 };
    return { camera, bounds: getCameraBounds(camera, PHONE_SIZE) };
  });

/** One decoded points file per country; a country without places has an empty one. */
export function createCountryPoints(places: readonly Place[]): CountryPoints[] {
  return COUNTRY_CODES.map((code) => {
    const countryPlaces = sortByMortonOrder(places.filter((place) => place.countryCode === code));
    return decodePointsFile(code, encodePointsFile(countryPlaces));
  });
}
