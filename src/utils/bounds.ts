import type { Bounds, Coordinates, Vertex } from "@/types/geometry";
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from "./distance";

/** `vertices` must not be empty. */
export function getVertexBounds(vertices: Iterable<Vertex>): Bounds {
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const [lat, lon] of vertices) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

/** Bounds that reach `radiusM` from `center`. Accurate for radii up to a few hundred kilometres. */
export function getBoundsAround(center: Coordinates, radiusM: number): Bounds {
  const latRadius = radiusM / METERS_PER_DEGREE;
  const polewardLat = Math.min(89, Math.abs(center.lat) + latRadius);
  const lonRadius = latRadius / Math.cos(polewardLat * RADIANS_PER_DEGREE);
  return {
    south: center.lat - latRadius,
    west: center.lon - lonRadius,
    north: center.lat + latRadius,
    east: center.lon + lonRadius,
  };
}

export function containsCoordinates(bounds: Bounds, { lat, lon }: Coordinates): boolean {
  return lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first.west <= second.east &&
    first.east >= second.west &&
    first.south <= second.north &&
    first.north >= second.south
  );
}
