import Flatbush from "flatbush";
import type { Bounds, Vertex } from "@/types/geometry";
import { getBoundsAround, getVertexBounds } from "@/utils/bounds";
import { getDistanceM } from "@/utils/distance";
import type { SourceContext, SourcePlace } from "../sourceTypes";
import {
  hasSameCategory,
  isSamePlace,
  MATCH_DISTANCES_M,
  MAX_MATCH_DISTANCE_M,
} from "./isSamePlace";

interface Match {
  official: SourcePlace;
  osm: SourcePlace;
}

/** Covers the place's outlines and the match distance around its marker. */
function getMatchBounds(place: SourcePlace): Bounds {
  const { south, west, north, east } = getBoundsAround(place, MAX_MATCH_DISTANCE_M);
  const corners: Vertex[] = [
    [south, west],
    [north, east],
  ];
  return getVertexBounds(corners.concat(place.outline ?? [], ...place.extraOuterRings));
}

/** Every pair that may be one place, nearest first. */
function findMatches(osmPlaces: SourcePlace[], officialPlaces: SourcePlace[]): Match[] {
  const index = new Flatbush(officialPlaces.length);
  for (const { west, south, east, north } of officialPlaces.map(getMatchBounds)) {
    index.add(west, south, east, north);
  }
  index.finish();

  const matches: Match[] = [];
  for (const osm of osmPlaces.filter(({ type }) => type in MATCH_DISTANCES_M)) {
    const { west, south, east, north } = getMatchBounds(osm);
    for (const officialIndex of index.search(west, south, east, north)) {
      const official = officialPlaces[officialIndex];
      if (official && isSamePlace(official, osm)) matches.push({ official, osm });
    }
  }
  const getMatchDistanceM = ({ official, osm }: Match) => getDistanceM(official, osm);
  return matches.sort((first, second) => getMatchDistanceM(first) - getMatchDistanceM(second));
}

function combinePlaces({ official, osm }: Match): SourcePlace {
  // The details of an object in another category would contradict the city's.
  if (!hasSameCategory(official, osm)) return official;

  const { lat, lon, outline, extraOuterRings, innerRings, areaM2 } =
    !official.outline && osm.outline ? osm : official;
  const osmAttributes = { ...osm.attributes };
  const isRestriction = official.type === "noDogZone" || official.type === "leashZone";
  // Only the city can limit its own restriction.
  if (isRestriction) delete osmAttributes.conditions;
  return {
    ...official,
    ...{ lat, lon, outline, extraOuterRings, innerRings, areaM2 },
    ...(!isRestriction && {
      open24h: osm.open24h,
      openingHours: osm.openingHours,
      weeklyHours: osm.weeklyHours,
    }),
    name: official.name || osm.name,
    notes: official.notes ?? osm.notes,
    attributes: { ...osmAttributes, ...official.attributes },
  };
}

/**
 * Returns all places, with one place where a city record and an OpenStreetMap object are the
 * same. It has the city's id and category, and the city's outline where there is one. No city
 * record is ever removed, and each replaces at most one object.
 */
export function mergeOfficialPlaces(
  osmPlaces: SourcePlace[],
  officialPlaces: SourcePlace[],
  countDrop: SourceContext["countDrop"],
): SourcePlace[] {
  if (officialPlaces.length === 0) return osmPlaces;

  const combinedById = new Map<string, SourcePlace>();
  const mergedOsmIds = new Set<string>();
  for (const match of findMatches(osmPlaces, officialPlaces)) {
    if (combinedById.has(match.official.id) || mergedOsmIds.has(match.osm.id)) continue;
    combinedById.set(match.official.id, combinePlaces(match));
    mergedOsmIds.add(match.osm.id);
    countDrop("merged into a city record");
  }
  return [
    ...osmPlaces.filter(({ id }) => !mergedOsmIds.has(id)),
    ...officialPlaces.map((place) => combinedById.get(place.id) ?? place),
  ];
}
