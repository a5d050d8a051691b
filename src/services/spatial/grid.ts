import type { Bounds, Coordinates } from "@/types/geometry";
import {
  projectLatitude,
  projectLongitude,
  TILE_SIZE_PX,
  unprojectX,
  unprojectY,
} from "@/utils/mercator";

/**
 * Points are stored on an integer Web Mercator grid. Its scale makes a 60 px cluster cell a power
 * of two at every zoom step, so each cell is one quadtree node and one range of the Morton order.
 * A grid unit is under 2 cm, fine enough to restore coordinates with six decimals exactly.
 */

export const CELL_SIZE_PX = 60;
export const GRID_ROOT_SIZE = 2 ** 32;

const CELL_SIZE_AT_ZOOM_0 = 2 ** 29;
const GRID_WORLD_SIZE = (CELL_SIZE_AT_ZOOM_0 * TILE_SIZE_PX) / CELL_SIZE_PX;

/** Rectangle in grid units, edges included. */
export interface GridBounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Cell size in grid units at an integer zoom step. */
export function getCellSize(zoomStep: number): number {
  return CELL_SIZE_AT_ZOOM_0 / 2 ** zoomStep;
}

export function toGridX(lon: number): number {
  return Math.floor(projectLongitude(lon) * GRID_WORLD_SIZE);
}

export function toGridY(lat: number): number {
  return Math.floor(projectLatitude(lat) * GRID_WORLD_SIZE);
}

export function toGridBounds({ south, west, north, east }: Bounds): GridBounds {
  return { minX: toGridX(west), minY: toGridY(north), maxX: toGridX(east), maxY: toGridY(south) };
}

export function fromGridPoint(x: number, y: number): Coordinates {
  // The middle of the grid unit is the best estimate of a coordinate that was rounded down.
  return {
    lat: Math.round(unprojectY((y + 0.5) / GRID_WORLD_SIZE) * 1e6) / 1e6,
    lon: Math.round(unprojectX((x + 0.5) / GRID_WORLD_SIZE) * 1e6) / 1e6,
  };
}

/** Bounds of a grid square, cut off at the edge of the world. */
export function fromGridSquare(x: number, y: number, size: number): Bounds {
  return {
    south: unprojectY((y + size) / GRID_WORLD_SIZE),
    west: unprojectX(x / GRID_WORLD_SIZE),
    north: unprojectY(y / GRID_WORLD_SIZE),
    east: Math.min(180, unprojectX((x + size) / GRID_WORLD_SIZE)),
  };
}
