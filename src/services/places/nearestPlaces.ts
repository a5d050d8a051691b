import type { CountryCode } from "@/constants/countries";
import { findNearestPoints } from "@/services/spatial/nearestPoints";
import type { Coordinates } from "@/types/geometry";
import type { Place, PlaceType } from "@/types/place";
import { getDistanceM, getDistanceToBoundsM } from "@/utils/distance";
import type { PartialResult, PlaceRepository } from "./placeRepository";
import { getTypeMask } from "./placeTypes";
import type { PlaceRef } from "./pointsFile";

export interface NearestPlacesQuery {
  origin: Coordinates;
  types: readonly PlaceType[];
  /** At least 1. */
  limit: number;
  maxDistanceM?: number;
  /** Bits of `PLACE_FLAGS` that must all be set. */
  requiredFlags?: number;
  /** Bits of `PLACE_FLAGS` that must all be clear. */
  excludedFlags?: number;
}

export interface NearbyPlace {
  place: Place;
  distanceM: number;
}

interface NearbyRef extends PlaceRef {
  distanceM: number;
}

/** Loads countries nearest first, and stops at the first that cannot hold a nearer place. */
async function findNearestRefs(
  repository: PlaceRepository,
  query: NearestPlacesQuery,
): Promise<PartialResult<NearbyRef>> {
  const { origin, limit, maxDistanceM = Infinity, requiredFlags = 0, excludedFlags = 0 } = query;
  const countries = (await repository.loadManifest()).countries
    .map(({ code, bounds }) => ({ code, distanceM: getDistanceToBoundsM(origin, bounds) }))
    .sort((first, second) => first.distanceM - second.distanceM);

  let refs: NearbyRef[] = [];
  const failedCountryCodes: CountryCode[] = [];
  for (const country of countries) {
    const radiusM = refs[limit - 1]?.distanceM ?? maxDistanceM;
    if (country.distanceM > radiusM) break;
    const points = await repository.loadPoints(country.code).catch(() => null);
    if (!points) {
      failedCountryCodes.push(country.code);
      continue;
    }
    const countryRefs = findNearestPoints(points, {
      origin,
      limit,
      typeMask: getTypeMask(query.types),
      maxDistanceM: radiusM,
      isMatch: (index) =>
        (points.flags[index]! & (requiredFlags | excludedFlags)) === requiredFlags,
    }).map(({ index, distanceM }) => ({ countryCode: country.code, index, distanceM }));
    refs = [...refs, ...countryRefs]
      .sort((first, second) => first.distanceM - second.distanceM)
      .slice(0, limit);
  }
  return { items: refs, failedCountryCodes };
}

/** The nearest places across borders, nearest first. Rejects only when the manifest fails. */
export async function findNearestPlaces(
  repository: PlaceRepository,
  query: NearestPlacesQuery,
): Promise<PartialResult<NearbyPlace>> {
  const nearest = await findNearestRefs(repository, query);
  const { items, failedCountryCodes } = await repository.getPlaces(nearest.items);
  return {
    items: items.map((place) => ({ place, distanceM: getDistanceM(query.origin, place) })),
    failedCountryCodes: [...new Set([...nearest.failedCountryCodes, ...failedCountryCodes])],
  };
}
