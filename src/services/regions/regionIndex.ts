import { COUNTRY_CODES, type CountryCode } from "@/constants/countries";
import { REGION_IDS, type RegionId } from "@/constants/regions";
import type { Coordinates } from "@/types/geometry";
import { createBoundaryShape, type BoundaryShape } from "./boundaryShape";
import { decodeRegionFile, NO_SUBDIVISION } from "./regionFile";

/** Closes the gaps that simplification leaves between neighbouring countries. */
const COUNTRY_TOLERANCE_M = 300;

export interface RegionLocation {
  countryCode: CountryCode;
  regionId: RegionId;
}

export interface RegionIndex {
  /** Null outside the covered countries and their coastal waters. */
  locateCoordinates(coordinates: Coordinates): RegionLocation | null;
  /** Regions within `maxDistanceM`, nearest first, without the region at `coordinates`. */
  findNeighbourRegions(coordinates: Coordinates, maxDistanceM: number): RegionId[];
}

interface Subdivision {
  regionId: RegionId;
  shape: BoundaryShape;
}

interface Country {
  countryCode: CountryCode;
  shape: BoundaryShape;
  subdivisions: Subdivision[];
}

interface RegionDistance {
  regionId: RegionId;
  distanceM: number;
}

function readCountries(bytes: Uint8Array): Country[] {
  const sections = decodeRegionFile(bytes);
  const boundaries = Array.from(sections.countryIndexes, (countryIndex, index) => ({
    countryCode: COUNTRY_CODES[countryIndex]!,
    subdivisionIndex: sections.subdivisionIndexes[index]!,
    shape: createBoundaryShape(sections, index),
  }));
  const subdivisions = boundaries.filter((entry) => entry.subdivisionIndex !== NO_SUBDIVISION);
  return boundaries
    .filter((entry) => entry.subdivisionIndex === NO_SUBDIVISION)
    .map(({ countryCode, shape }) => ({
      countryCode,
      shape,
      subdivisions: subdivisions
        .filter((entry) => entry.countryCode === countryCode)
        .map((entry) => ({ regionId: REGION_IDS[entry.subdivisionIndex]!, shape: entry.shape })),
    }));
}

/** The area that contains `point`, else the nearest one within `maxDistanceM`. */
function findNearestArea<Area extends { shape: BoundaryShape }>(
  areas: readonly Area[],
  point: Coordinates,
  maxDistanceM: number,
): Area | undefined {
  const containingArea = areas.find((area) => area.shape.containsPoint(point));
  if (containingArea) return containingArea;

  let nearestArea: Area | undefined;
  let nearestDistanceM = maxDistanceM;
  for (const area of areas) {
    const distanceM = area.shape.getDistanceM(point, nearestDistanceM);
    if (distanceM < nearestDistanceM) {
      nearestArea = area;
      nearestDistanceM = distanceM;
    }
  }
  return nearestArea;
}

function findRegionId(country: Country, point: Coordinates): RegionId {
  // A country without subdivisions is a region whose id is its code.
  if (country.subdivisions.length === 0) return country.countryCode as RegionId;
  return findNearestArea(country.subdivisions, point, Infinity)!.regionId;
}

/**
 * Country outlines are more precise than subdivision outlines, so the nearest subdivision begins at
 * the country's border and no other begins before it.
 */
function getRegionDistances(
  country: Country,
  point: Coordinates,
  maxDistanceM: number,
): RegionDistance[] {
  const countryDistanceM = country.shape.getDistanceM(point, maxDistanceM);
  if (countryDistanceM > maxDistanceM) return [];
  const nearestRegionId = findRegionId(country, point);
  const otherRegions = country.subdivisions
    .filter(({ regionId }) => regionId !== nearestRegionId)
    .map(({ regionId, shape }) => ({
      regionId,
      distanceM: Math.max(countryDistanceM, shape.getDistanceM(point, maxDistanceM)),
    }))
    .filter(({ distanceM }) => distanceM <= maxDistanceM);
  return [{ regionId: nearestRegionId, distanceM: countryDistanceM }, ...otherRegions];
}

/** `bytes` comes from `encodeRegionFile`. Throws on a foreign, outdated or truncated file. */
export function createRegionIndex(bytes: Uint8Array): RegionIndex {
  const countries = readCountries(bytes);

  function locateCoordinates(coordinates: Coordinates): RegionLocation | null {
    const country = findNearestArea(countries, coordinates, COUNTRY_TOLERANCE_M);
    if (!country) return null;
    return { countryCode: country.countryCode, regionId: findRegionId(country, coordinates) };
  }

  function findNeighbourRegions(coordinates: Coordinates, maxDistanceM: number): RegionId[] {
    const ownRegionId = locateCoordinates(coordinates)?.regionId;
    return countries
      .flatMap((country) => getRegionDistances(country, coordinates, maxDistanceM))
      .filter(({ regionId }) => regionId !== ownRegionId)
      .sort((first, second) => first.distanceM - second.distanceM)
      .map(({ regionId }) => regionId);
  }

  return { locateCoordinates, findNeighbourRegions };
}
