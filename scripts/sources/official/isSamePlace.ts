import { area } from "@turf/area";
import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import { featureCollection, multiPolygon, polygon } from "@turf/helpers";
import { intersect } from "@turf/intersect";
import type { Feature, MultiPolygon, Position } from "geojson";
import type { Ring } from "@/types/geometry";
import type { PlaceType } from "@/types/place";
import { getDistanceM } from "@/utils/distance";
import type { SourcePlace } from "../sourceTypes";

export const MAX_MATCH_DISTANCE_M = 40;

/** The types that can be merged, and how far apart two markers of one place may be. */
export const MATCH_DISTANCES_M: Partial<Record<PlaceType, number>> = {
  offLeash: MAX_MATCH_DISTANCE_M,
  dogZone: MAX_MATCH_DISTANCE_M,
  leashZone: 20,
  noDogZone: 20,
  water: 15,
  wasteBags: 15,
};

/** Least intersection over union of two outlines of one place. */
const MIN_OVERLAP = 0.5;
const MIN_OVERLAP_ACROSS_CATEGORIES = 0.8;
const MAX_AREA_RATIO = 2;

function isOffLeashArea({ type }: SourcePlace): boolean {
  return type === "offLeash" || type === "dogZone";
}

export function hasSameCategory(first: SourcePlace, second: SourcePlace): boolean {
  return first.type === second.type || (isOffLeashArea(first) && isOffLeashArea(second));
}

function isFacility({ type }: SourcePlace): boolean {
  return type === "water" || type === "wasteBags";
}

function convertRing(ring: Ring): Position[] {
  return ring.map(([lat, lon]) => [lon, lat]);
}

function createShape(place: SourcePlace): Feature<MultiPolygon> | null {
  if (!place.outline) return null;
  const holes = place.innerRings.map(convertRing);
  const parts = [place.outline, ...place.extraOuterRings].map(convertRing).map((outerRing) => {
    const part = polygon([outerRing]);
    const isInPart = (hole: Position[]) => hole.some((point) => booleanPointInPolygon(point, part));
    return [outerRing, ...holes.filter(isInPart)];
  });
  return multiPolygon(parts);
}

function getOverlap(first: Feature<MultiPolygon>, second: Feature<MultiPolygon>): number {
  const intersection = intersect(featureCollection([first, second]));
  if (!intersection) return 0;
  const sharedAreaM2 = area(intersection);
  return sharedAreaM2 / (area(first) + area(second) - sharedAreaM2);
}

/** Whether two records describe one place. In doubt they do not, and both stay on the map. */
export function isSamePlace(official: SourcePlace, osm: SourcePlace): boolean {
  const isSameCategory = hasSameCategory(official, osm);
  const isNear = getDistanceM(official, osm) <= (MATCH_DISTANCES_M[official.type] ?? 0);
  if (isFacility(official) || isFacility(osm)) return isSameCategory && isNear;

  const areaRatio =
    official.areaM2 && osm.areaM2
      ? Math.max(official.areaM2 / osm.areaM2, osm.areaM2 / official.areaM2)
      : null;
  if (areaRatio !== null && areaRatio > MAX_AREA_RATIO) return false;

  const officialShape = createShape(official);
  const osmShape = createShape(osm);
  if (officialShape && osmShape) {
    const minOverlap = isSameCategory ? MIN_OVERLAP : MIN_OVERLAP_ACROSS_CATEGORIES;
    return getOverlap(officialShape, osmShape) >= minOverlap;
  }

  // Dog zones often border on a ban, so only two outlines can match across categories.
  if (!isSameCategory) return false;
  const shape = officialShape ?? osmShape;
  if (!shape) return isNear;
  const marker = officialShape ? osm : official;
  const isInside = booleanPointInPolygon([marker.lon, marker.lat], shape);
  if (isOffLeashArea(official)) return isInside || isNear;
  // A restriction inside a larger one, such as a playground in a park, is a place of its own.
  return isInside && (isNear || areaRatio !== null);
}
