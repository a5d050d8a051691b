import type { NearbyPlace } from "@/services/places/nearestPlaces";
import type { PartialResult, PlaceRepository } from "@/services/places/placeRepository";
import { PLACE_FLAGS } from "@/services/places/pointsFile";
import type { Coordinates } from "@/types/geometry";
import { concatResults, findNearestVets } from "./findNearestVets";

const MAX_VET_COUNT = 20;

/**
 * The emergency list: 24-hour vets first, then by distance, across borders. It has at most
 * `MAX_VET_COUNT` entries within `VET_RADIUS_M`. Rejects only when the manifest fails to load.
 */
export async function listVets(
  repository: PlaceRepository,
  origin: Coordinates,
): Promise<PartialResult<NearbyPlace>> {
  const open24hVets = await findNearestVets(repository, {
    origin,
    limit: MAX_VET_COUNT,
    requiredFlags: PLACE_FLAGS.open24h,
  });
  const remainingCount = MAX_VET_COUNT - open24hVets.items.length;
  if (remainingCount === 0) return open24hVets;

  const otherVets = await findNearestVets(repository, {
    origin,
    limit: remainingCount,
    excludedFlags: PLACE_FLAGS.open24h,
  });
  return concatResults([open24hVets, otherVets]);
}
