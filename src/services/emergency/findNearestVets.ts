import {
  findNearestPlaces,
  type NearbyPlace,
  type NearestPlacesQuery,
} from "@/services/places/nearestPlaces";
import type { PartialResult, PlaceRepository } from "@/services/places/placeRepository";
import { PLACE_FLAGS } from "@/services/places/pointsFile";

export const VET_RADIUS_M = 100_000;

/** Vets that treat dogs, nearest first, within `VET_RADIUS_M` unless `maxDistanceM` is set. */
export function findNearestVets(
  repository: PlaceRepository,
  { excludedFlags = 0, ...query }: Omit<NearestPlacesQuery, "types">,
): Promise<PartialResult<NearbyPlace>> {
  return findNearestPlaces(repository, {
    maxDistanceM: VET_RADIUS_M,
    ...query,
    types: ["vet"],
    excludedFlags: excludedFlags | PLACE_FLAGS.notForDogs,
  });
}

export function concatResults<Item>(results: readonly PartialResult<Item>[]): PartialResult<Item> {
  return {
    items: results.flatMap((result) => result.items),
    failedCountryCodes: [...new Set(results.flatMap((result) => result.failedCountryCodes))],
  };
}
