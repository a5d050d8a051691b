import type { Bounds } from "@/types/geometry";
import type { Camera, MapSize } from "@/types/map";
import { clampNumber } from "@/utils/clamp";
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from "@/utils/distance";
import {
  getWorldSizePx,
  projectCoordinates,
  TILE_SIZE_PX,
  unprojectPoint,
  unprojectX,
  unprojectY,
} from "@/utils/mercator";

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 19;
export const TOWN_ZOOM = 13;
export const STREET_ZOOM = 16;

export const EUROPE_CAMERA: Camera = { lat: 50, lon: 10, zoom: 3.6 };

/** The visible bounds, grown by `marginPx` on every side. */
export function getCameraBounds(camera: Camera, size: MapSize, marginPx = 0): Bounds {
  const { x, y } = projectCoordinates(camera);
  const worldSizePx = getWorldSizePx(camera.zoom);
  const halfWidth = (size.width / 2 + marginPx) / worldSizePx;
  const halfHeight = (size.height / 2 + marginPx) / worldSizePx;
  return {
    south: unprojectY(y + halfHeight),
    west: unprojectX(x - halfWidth),
    north: unprojectY(y - halfHeight),
    east: unprojectX(x + halfWidth),
  };
}

/** Size of `bounds` on screen at `zoom`. */
export function getBoundsSizePx({ south, west, north, east }: Bounds, zoom: number): MapSize {
  const northWest = projectCoordinates({ lat: north, lon: west });
  const southEast = projectCoordinates({ lat: south, lon: east });
  const worldSizePx = getWorldSizePx(zoom);
  return {
    width: (southEast.x - northWest.x) * worldSizePx,
    height: (southEast.y - northWest.y) * worldSizePx,
  };
}

/** The closest camera, up to `maxZoom`, at which `bounds` fit into `size`. */
export function fitCamera(bounds: Bounds, size: MapSize, maxZoom = MAX_ZOOM): Camera {
  const { width, height } = getBoundsSizePx(bounds, 0);
  const zoom = Math.log2(Math.min(size.width / width, size.height / height));
  const northWest = projectCoordinates({ lat: bounds.north, lon: bounds.west });
  const center = unprojectPoint({
    x: northWest.x + width / TILE_SIZE_PX / 2,
    y: northWest.y + height / TILE_SIZE_PX / 2,
  });
  return { ...center, zoom: clampNumber(zoom, MIN_ZOOM, maxZoom) };
}

export function getMetersPerPixel({ lat, zoom }: Camera): number {
  return (360 * METERS_PER_DEGREE * Math.cos(lat * RADIANS_PER_DEGREE)) / getWorldSizePx(zoom);
}
