import {
  getCountriesInBounds,
  loadPerCountry,
  type PartialResult,
  type PlaceRepository,
} from "@/services/places/placeRepository";
import type { LocalTime } from "@/services/time/localTime";
import { isInDailyPeriod, isInSeason } from "@/services/time/periods";
import type { Coordinates } from "@/types/geometry";
import type { Place, PlaceType } from "@/types/place";
import { getBoundsAround } from "@/utils/bounds";
import { containsPoint, getDistanceToRingsM } from "@/utils/polygon";

const ZONE_TYPES: readonly PlaceType[] = [
  "noDogZone",
  "leashZone",
  "wildlifeSanctuary",
  "offLeash",
  "dogZone",
  "dogBeach",
];

/** A zone that contains the position, or whose edge is within the position's accuracy. */
export interface ZoneMatch {
  place: Place;
  containsPosition: boolean;
  /** True when the position's uncertainty reaches across the zone's edge. */
  isAtEdge: boolean;
}

/** `unknown`: the zone has a condition that the data does not state in a form that can be checked. */
export type ZoneValidity = "inForce" | "notInForce" | "unknown";

export function getZoneValidity(
  { attributes }: Place,
  { monthDay, minuteOfDay }: LocalTime,
): ZoneValidity {
  if (!attributes.conditions) return "inForce";
  const periods = attributes.conditions.flatMap(({ appliesDuring }) => appliesDuring ?? []);
  if (periods.length < attributes.conditions.length) return "unknown";
  const isInForce = periods.some(
    ({ hours, season }) =>
      (!hours || isInDailyPeriod(hours, minuteOfDay)) && (!season || isInSeason(season, monthDay)),
  );
  return isInForce ? "inForce" : "notInForce";
}

function matchZone(place: Place, coordinates: Coordinates, accuracyM: number): ZoneMatch[] {
  if (!place.outline || !ZONE_TYPES.includes(place.type)) return [];
  const rings = [place.outline, ...place.extraOuterRings, ...place.innerRings];
  const containsPosition = containsPoint(rings, coordinates);
  const isAtEdge = getDistanceToRingsM(rings, coordinates) < accuracyM;
  return containsPosition || isAtEdge ? [{ place, containsPosition, isAtEdge }] : [];
}

export async function findZoneMatches(
  repository: PlaceRepository,
  coordinates: Coordinates,
  accuracyM: number,
): Promise<PartialResult<ZoneMatch>> {
  const bounds = getBoundsAround(coordinates, accuracyM);
  const countryCodes = getCountriesInBounds(await repository.loadManifest(), bounds);
  const { items, failedCountryCodes } = await loadPerCountry(countryCodes, async (countryCode) => {
    const shapes = (await repository.loadOutlines(countryCode)).findShapes(bounds);
    return Promise.all(shapes.map(({ tag }) => repository.getPlace({ countryCode, index: tag })));
  });
  return {
    items: items.flat().flatMap((place) => matchZone(place, coordinates, accuracyM)),
    failedCountryCodes,
  };
}
