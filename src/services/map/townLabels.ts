import { findPointsInBounds } from "@/services/spatial/boundsQueries";
import { toGridBounds } from "@/services/spatial/grid";
import { getPointCoordinates } from "@/services/spatial/pointIndex";
import { readTown, type TownsFile } from "@/services/towns/townsFile";
import type { Coordinates } from "@/types/geometry";
import type { Camera, MapSize } from "@/types/map";
import { getCameraBounds } from "./camera";
import { createProjection } from "./svgPaths";

/** The zoom from which each size class of the towns file is labelled. */
const MIN_ZOOM_BY_SIZE_CLASS = [3, 6, 7.5, 9, 10, 11];

/** Space that one label keeps free of others. */
export const TOWN_LABEL_SIZE: MapSize = { width: 130, height: 44 };

export interface TownLabel extends Coordinates {
  id: string;
  name: string;
}

/** Labels for the towns in view; of two that would overlap, the larger town's stays. */
export function getTownLabels(towns: TownsFile, camera: Camera, size: MapSize): TownLabel[] {
  const sizeClassMask = MIN_ZOOM_BY_SIZE_CLASS.reduce(
    (mask, minZoom, sizeClass) => (camera.zoom >= minZoom ? mask | (1 << sizeClass) : mask),
    0,
  );
  const candidates = findPointsInBounds(
    towns,
    toGridBounds(getCameraBounds(camera, size)),
    sizeClassMask,
  ).sort((first, second) => towns.populations[second]! - towns.populations[first]!);

  const project = createProjection(camera, size);
  const labels: { index: number; x: number; y: number }[] = [];
  for (const index of candidates) {
    const { lat, lon } = getPointCoordinates(towns, index);
    const [x, y] = project([lat, lon]);
    const isOverlapping = labels.some(
      (label) =>
        Math.abs(label.x - x) < TOWN_LABEL_SIZE.width &&
        Math.abs(label.y - y) < TOWN_LABEL_SIZE.height,
    );
    if (!isOverlapping) labels.push({ index, x, y });
  }
  return labels.map(({ index }) => readTown(towns, index));
}
