import type { Bounds, Coordinates } from "@/types/geometry";

const EARTH_RADIUS_M = 6_371_008.8;

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Haversine distance in metres. */
export function getDistanceM(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonTerm = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosProduct =
    Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latTerm * latTerm + cosProduct * lonTerm * lonTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

function getLongitudeGap(firstLon: number, secondLon: number): number {
  const difference = Math.abs(firstLon - secondLon);
  return Math.min(difference, 360 - difference);
}

/** Distance in metres to the nearest point of `bounds`; 0 inside. */
export function getDistanceToBoundsM(from: Coordinates, bounds: Bounds): number {
  const { south, west, north, east } = bounds;
  if (from.lon >= west && from.lon <= east) {
    return Math.max(0, south - from.lat, from.lat - north) * METERS_PER_DEGREE;
  }
  const lon = getLongitudeGap(from.lon, west) < getLongitudeGap(from.lon, east) ? west : east;
  // On a sphere, the nearest point of a meridian lies poleward of `from.lat`.
  const nearestLat =
    Math.atan2(
      Math.tan(from.lat * RADIANS_PER_DEGREE),
      Math.cos((from.lon - lon) * RADIANS_PER_DEGREE),
    ) / RADIANS_PER_DEGREE;
  if (nearestLat > south && nearestLat < north) return getDistanceM(from, { lat: nearestLat, lon });
  return Math.min(getDistanceM(from, { lat: south, lon }), getDistanceM(from, { lat: north, lon }));
}
