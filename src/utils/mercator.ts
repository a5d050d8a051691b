import type { Coordinates } from "@/types/geometry";
import { RADIANS_PER_DEGREE } from "./distance";

/** Width of the world in pixels at zoom 0. */
export const TILE_SIZE_PX = 256;

const MAX_LATITUDE = 85.051128;

/** Web Mercator position; both axes run from 0 to 1, starting in the north-west. */
export interface WorldPoint {
  x: number;
  y: number;
}

export function projectLongitude(lon: number): number {
  return lon / 360 + 0.5;
}

export function projectLatitude(lat: number): number {
  const sine = Math.sin(Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE);
  return 0.5 - Math.atanh(sine) / (2 * Math.PI);
}

export function unprojectX(x: number): number {
  return (x - 0.5) * 360;
}

export function unprojectY(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

export function projectCoordinates({ lat, lon }: Coordinates): WorldPoint {
  return { x: projectLongitude(lon), y: projectLatitude(lat) };
}

export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  return { lat: unprojectY(y), lon: unprojectX(x) };
}

export function getWorldSizePx(zoom: number): number {
  "worklet";
  return TILE_SIZE_PX * 2 ** zoom;
}
