import type { CountryCode } from "@/constants/countries";
import type { NearbyPlace } from "@/services/places/nearestPlaces";
import type { PartialResult, PlaceRepository } from "@/services/places/placeRepository";
import { PLACE_FLAGS } from "@/services/places/pointsFile";
import type { Coordinates } from "@/types/geometry";
import { concatResults, findNearestVets } from "./findNearestVets";
import { listVets } from "./listVets";

const DISTANT_VET_COUNT = 3;

export interface EmergencyVets {
  /** The result of `listVets`. Empty only when no vet is stored within `VET_RADIUS_M`. */
  listedVets: NearbyPlace[];
  /** The nearest vet with a phone, then the nearest 24-hour vet with a phone if it is another. */
  pinnedVets: NearbyPlace[];
  /** The nearest vets beyond `VET_RADIUS_M`. Filled only when `listedVets` is empty. */
  distantVets: NearbyPlace[];
  failedCountryCodes: CountryCode[];
}

async function findPinnedVets(
  repository: PlaceRepository,
  origin: Coordinates,
): Promise<PartialResult<NearbyPlace>> {
  const findNearestVet = (requiredFlags: number) =>
    findNearestVets(repository, { origin, limit: 1, requiredFlags });

  const nearest = await findNearestVet(PLACE_FLAGS.hasPhone);
  if (nearest.items[0]?.place.open24h) return nearest;
  return concatResults([nearest, await findNearestVet(PLACE_FLAGS.hasPhone | PLACE_FLAGS.open24h)]);
}

/** Rejects when missing data, and not the absence of vets, may be why the list is empty. */
export async function findEmergencyVets(
  repository: PlaceRepository,
  origin: Coordinates,
): Promise<EmergencyVets> {
  const { placeCount } = await repository.loadManifest();
  if (placeCount === 0) throw new Error("Cannot list vets: the manifest's placeCount is 0");

  const listed = await listVets(repository, origin);
  if (listed.items.length > 0) {
    const pinned = await findPinnedVets(repository, origin);
    const { failedCountryCodes } = concatResults([listed, pinned]);
    return {
      listedVets: listed.items,
      pinnedVets: pinned.items,
      distantVets: [],
      failedCountryCodes,
    };
  }
  if (listed.failedCountryCodes.length > 0) {
    throw new Error(`Cannot list vets: ${listed.failedCountryCodes.join(", ")} failed to load`);
  }

  const { items: distantVets, failedCountryCodes } = await findNearestVets(repository, {
    origin,
    limit: DISTANT_VET_COUNT,
    maxDistanceM: Infinity,
  });
  return { listedVets: [], pinnedVets: [], distantVets, failedCountryCodes };
}
