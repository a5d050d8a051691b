import type { Coordinates, Ring } from "@/types/geometry";
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from "./distance";

// The segment functions take scalars so that loops over typed arrays allocate nothing.

/** Whether the segment crosses the ray that runs east from `point`. Counts a shared vertex once. */
export function crossesEastwardRay(
  point: Coordinates,
  startLat: number,
  startLon: number,
  endLat: number,
  endLon: number,
): boolean {
  if (startLat > point.lat === endLat > point.lat) return false;
  const fraction = (point.lat - startLat) / (endLat - startLat);
  return point.lon < startLon + fraction * (endLon - startLon);
}

/** Uses a planar projection around `point`: the error is below 1% up to about 50 km. */
export function getDistanceToSegmentM(
  point: Coordinates,
  startLat: number,
  startLon: number,
  endLat: number,
  endLon: number,
): number {
  const lonScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
  const startX = (startLon - point.lon) * lonScale;
  const startY = startLat - point.lat;
  const deltaX = (endLon - startLon) * lonScale;
  const deltaY = endLat - startLat;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const projection = squaredLength === 0 ? 0 : -(startX * deltaX + startY * deltaY) / squaredLength;
  const fraction = Math.max(0, Math.min(1, projection));
  const nearestX = startX + fraction * deltaX;
  const nearestY = startY + fraction * deltaY;
  return Math.sqrt(nearestX * nearestX + nearestY * nearestY) * METERS_PER_DEGREE;
}

/** Even-odd rule: pass outer rings and holes together, in any order and orientation. */
export function containsPoint(rings: readonly Ring[], point: Coordinates): boolean {
  let isInside = false;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const start = ring[index - 1]!;
      const end = ring[index]!;
      if (crossesEastwardRay(point, start[0], start[1], end[0], end[1])) isInside = !isInside;
    }
  }
  return isInside;
}

/** Distance in metres to the nearest edge, from inside as from outside. `Infinity` without edges. */
export function getDistanceToRingsM(rings: readonly Ring[], point: Coordinates): number {
  let distanceM = Infinity;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const start = ring[index - 1]!;
      const end = ring[index]!;
      const edgeDistanceM = getDistanceToSegmentM(point, start[0], start[1], end[0], end[1]);
      distanceM = Math.min(distanceM, edgeDistanceM);
    }
  }
  return distanceM;
}
