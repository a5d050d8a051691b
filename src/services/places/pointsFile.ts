import type { CountryCode } from "@/constants/countries";
import { decodeSections, encodeSections, type Sections } from "@/services/data/sectionFile";
import {
  buildPointIndex,
  getPointCoordinates,
  POINT_INDEX_LAYOUT,
} from "@/services/spatial/pointIndex";
import type { Coordinates } from "@/types/geometry";
import { PLACE_TYPES, type Place, type PlaceType } from "@/types/place";

/** What the map and the nearest-place queries need of a country, without any text. */
const POINTS_FILE_LAYOUT = { ...POINT_INDEX_LAYOUT, flags: "uint8" } as const;

/** Facts that a nearest-place query can filter on without reading details. */
export const PLACE_FLAGS = { open24h: 1, hasPhone: 2, notForDogs: 4, hasConditions: 8 } as const;

export interface CountryPoints extends Sections<typeof POINTS_FILE_LAYOUT> {
  countryCode: CountryCode;
}

/** Address of a place within one data build. Store `Place.id`, never this. */
export interface PlaceRef {
  countryCode: CountryCode;
  index: number;
}

export interface PlacePoint extends PlaceRef, Coordinates {
  type: PlaceType;
}

function getFlags({ open24h, phone, attributes }: Place): number {
  return (
    (open24h ? PLACE_FLAGS.open24h : 0) |
    (phone ? PLACE_FLAGS.hasPhone : 0) |
    (attributes.notForDogs ? PLACE_FLAGS.notForDogs : 0) |
    (attributes.conditions ? PLACE_FLAGS.hasConditions : 0)
  );
}

/** `places` must be in the order of `sortByMortonOrder`. */
export function encodePointsFile(places: readonly Place[]): Uint8Array {
  const points = places.map(({ lat, lon, type }) => ({
    lat,
    lon,
    typeCode: PLACE_TYPES.indexOf(type),
  }));
  return encodeSections(POINTS_FILE_LAYOUT, {
    ...buildPointIndex(points, PLACE_TYPES.length),
    flags: Uint8Array.from(places, getFlags),
  });
}

export function decodePointsFile(countryCode: CountryCode, bytes: Uint8Array): CountryPoints {
  return { countryCode, ...decodeSections(POINTS_FILE_LAYOUT, bytes) };
}

export function getPlacePoint(points: CountryPoints, index: number): PlacePoint {
  const { lat, lon } = getPointCoordinates(points, index);
  return {
    countryCode: points.countryCode,
    index,
    type: PLACE_TYPES[points.types[index]!]!,
    lat,
    lon,
  };
}
