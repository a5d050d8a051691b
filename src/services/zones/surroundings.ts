import type { CountryCode } from "@/constants/countries";
import type { Position } from "@/services/location/locationService";
import { findNearestPlaces, type NearbyPlace } from "@/services/places/nearestPlaces";
import type { PlaceRepository } from "@/services/places/placeRepository";
import { RESTRICTIVE_TYPES } from "@/services/places/placeTypes";
import { findZoneMatches, type ZoneMatch } from "./zoneMatches";

/** With a coarser fix, or one of unknown accuracy, no zone can be told from its neighbours. */
const MAX_ACCURACY_M = 100;

/** A restriction that is stored as a point may reach this far. */
const POINT_RESTRICTION_RADIUS_M = 300;

const MAX_OFF_LEASH_DISTANCE_M = 100_000;
const CANDIDATE_LIMIT = 50;

export interface Surroundings {
  isFixTooCoarse: boolean;
  /** Empty when the fix is too coarse. */
  zones: ZoneMatch[];
  /** Restrictions nearby that have no outline, nearest first. */
  pointRestrictions: NearbyPlace[];
  /** The nearest off-leash area or dog zone that the position is not inside. */
  nearestOffLeashArea: NearbyPlace | null;
  failedCountryCodes: CountryCode[];
}

/** What the place data holds at and around a position. */
export async function findSurroundings(
  repository: PlaceRepository,
  position: Position,
): Promise<Surroundings> {
  const accuracyM = position.accuracyM ?? Infinity;
  const isFixTooCoarse = accuracyM > MAX_ACCURACY_M;
  const query = { origin: position, limit: CANDIDATE_LIMIT };
  const [zones, restrictions, offLeashAreas] = await Promise.all([
    isFixTooCoarse
      ? { items: [], failedCountryCodes: [] }
      : findZoneMatches(repository, position, accuracyM),
    findNearestPlaces(repository, {
      ...query,
      types: RESTRICTIVE_TYPES,
      maxDistanceM: POINT_RESTRICTION_RADIUS_M,
    }),
    findNearestPlaces(repository, {
      ...query,
      types: ["offLeash", "dogZone"],
      maxDistanceM: MAX_OFF_LEASH_DISTANCE_M,
    }),
  ]);

  const containingIds = zones.items
    .filter((zone) => zone.containsPosition)
    .map((zone) => zone.place.id);
  return {
    isFixTooCoarse,
    zones: zones.items,
    pointRestrictions: restrictions.items.filter(({ place }) => place.outline === null),
    nearestOffLeashArea:
      offLeashAreas.items.find(({ place }) => !containingIds.includes(place.id)) ?? null,
    failedCountryCodes: [
      ...new Set(
        [zones, restrictions, offLeashAreas].flatMap((result) => result.failedCountryCodes),
      ),
    ],
  };
}
