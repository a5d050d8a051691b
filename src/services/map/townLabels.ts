import { findPointsInBounds } from "@/services/spatial/boundsQueries";
import { toGridBounds } from "@/services/spatial/grid";
import { getPointCoordinates } from "@/services/spatial/pointIndex";
import { readTown, type TownsFile } from "@/services/towns/townsFile";
import type { Coordinates } from "@/types/geometry";
import type { Camera, MapSize } from "@/types/map";
import { getCameraBounds } from "./camera";
import { createProjection, type ScreenPoint } from "./svgPaths";

/** The zoom from which each size class of the towns file is labelled. */
const MIN_ZOOM_BY_SIZE_CLASS = [3, 6, 7.5, 9, 10, 11];

/** Space that one label keeps free of others. */
export const TOWN_LABEL_SIZE: MapSize = { width: 130, height: 56 };

/** Vertical distances from the town to the middle of its name, in order of preference. */
const TEXT_OFFSETS_PX = [12, -12, 28, -28];
const TEXT_HEIGHT_PX = 12;
const AVERAGE_LETTER_WIDTH_PX = 6;
const MARKER_DIAMETER_PX = 36;

export interface TownLabel extends Coordinates {
  id: string;
  name: string;
  textOffsetPx: number;
}

function isAnyPointWithin(
  points: ScreenPoint[],
  [x, y]: ScreenPoint,
  distanceX: number,
  distanceY: number,
): boolean {
  return points.some(
    (point) => Math.abs(point[0] - x) < distanceX && Math.abs(point[1] - y) < distanceY,
  );
}

/** Labels for the towns in view, largest first, each clear of the others and of the markers. */
export function getTownLabels(
  towns: TownsFile,
  camera: Camera,
  size: MapSize,
  markers: readonly Coordinates[],
): TownLabel[] {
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
  const markerPoints = markers.map(({ lat, lon }) => project([lat, lon]));
  const takenPoints: ScreenPoint[] = [];
  const labels: TownLabel[] = [];
  for (const index of candidates) {
    const { lat, lon } = getPointCoordinates(towns, index);
    const [x, y] = project([lat, lon]);
    if (isAnyPointWithin(takenPoints, [x, y], TOWN_LABEL_SIZE.width, TOWN_LABEL_SIZE.height))
      continue;
    takenPoints.push([x, y]);

    const { id, name } = readTown(towns, index);
    const clearanceX = (name.length * AVERAGE_LETTER_WIDTH_PX + MARKER_DIAMETER_PX) / 2;
    const clearanceY = (TEXT_HEIGHT_PX + MARKER_DIAMETER_PX) / 2;
    const textOffsetPx = TEXT_OFFSETS_PX.find(
      (offset) => !isAnyPointWithin(markerPoints, [x, y + offset], clearanceX, clearanceY),
    );
    if (textOffsetPx !== undefined) labels.push({ id, name, lat, lon, textOffsetPx });
  }
  return labels;
}
