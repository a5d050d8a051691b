import type { CountryPoints, PlaceRef } from "@/services/places/pointsFile";
import { findPointsInBounds } from "@/services/spatial/boundsQueries";
import { fromGridPoint, getCellSize, type GridBounds } from "@/services/spatial/grid";
import type { TypeMask } from "@/services/spatial/pointIndex";
import type { Camera, MapSize } from "@/types/map";
import { fitCamera, MAX_ZOOM, STREET_ZOOM } from "./camera";
import type { ClusterMarker } from "./clusters";

/** Share of the view that the members may fill; the rest lies under the map's controls. */
const FIT_RATIO = 0.7;

export type ClusterExpansion =
  { kind: "zoom"; camera: Camera } | { kind: "list"; refs: PlaceRef[] };

function findSplitZoomStep({ minX, minY, maxX, maxY }: GridBounds): number | null {
  for (let zoomStep = 0; zoomStep <= MAX_ZOOM; zoomStep++) {
    const cellSize = getCellSize(zoomStep);
    const isSplit = (min: number, max: number) =>
      Math.floor(min / cellSize) !== Math.floor(max / cellSize);
    if (isSplit(minX, maxX) || isSplit(minY, maxY)) return zoomStep;
  }
  return null;
}

/** A camera at which the cluster splits, or its members when no zoom separates them. */
export function expandCluster(
  countries: readonly CountryPoints[],
  { cell }: ClusterMarker,
  typeMask: TypeMask,
  size: MapSize,
): ClusterExpansion {
  const cellBounds = {
    minX: cell.x,
    minY: cell.y,
    maxX: cell.x + cell.size - 1,
    maxY: cell.y + cell.size - 1,
  };
  const refs: PlaceRef[] = [];
  const extent = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const points of countries) {
    for (const index of findPointsInBounds(points, cellBounds, typeMask)) {
      refs.push({ countryCode: points.countryCode, index });
      extent.minX = Math.min(extent.minX, points.xs[index]!);
      extent.maxX = Math.max(extent.maxX, points.xs[index]!);
      extent.minY = Math.min(extent.minY, points.ys[index]!);
      extent.maxY = Math.max(extent.maxY, points.ys[index]!);
    }
  }

  const splitZoomStep = findSplitZoomStep(extent);
  if (splitZoomStep === null) return { kind: "list", refs };

  const { lat: north, lon: west } = fromGridPoint(extent.minX, extent.minY);
  const { lat: south, lon: east } = fromGridPoint(extent.maxX, extent.maxY);
  const fitSize = { width: size.width * FIT_RATIO, height: size.height * FIT_RATIO };
  const camera = fitCamera(
    { south, west, north, east },
    fitSize,
    Math.min(MAX_ZOOM, Math.max(STREET_ZOOM, splitZoomStep + 1)),
  );
  return { kind: "zoom", camera: { ...camera, zoom: Math.max(camera.zoom, splitZoomStep) } };
}
