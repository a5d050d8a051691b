import { createRecordByType } from "@/services/places/placeTypes";
import { getPlacePoint, type CountryPoints, type PlacePoint } from "@/services/places/pointsFile";
import { countPointsByType } from "@/services/spatial/boundsQueries";
import { fromGridPoint, getCellSize, toGridBounds } from "@/services/spatial/grid";
import { isTypeSelected, type TypeMask } from "@/services/spatial/pointIndex";
import { visitNodes, type QuadNode } from "@/services/spatial/quadtree";
import { getRangeTotals, type RangeTotals } from "@/services/spatial/rangeTotals";
import type { Bounds, Coordinates } from "@/types/geometry";
import type { PlaceType } from "@/types/place";
import { clampNumber } from "@/utils/clamp";
import { MAX_ZOOM } from "./camera";

/** Keeps a cluster this share of a cell from the cell's edges, so that neighbours barely touch. */
const CLUSTER_INSET_RATIO = 0.33;

/** A map reports 12.9999 after it was sent to zoom 13. */
const ZOOM_TOLERANCE = 0.02;

/** Square in grid units. */
type Cell = Pick<QuadNode, "x" | "y" | "size">;

export interface PlaceMarker extends PlacePoint {
  kind: "place";
  key: string;
}

export interface ClusterMarker extends Coordinates {
  kind: "cluster";
  key: string;
  count: number;
  cell: Cell;
}

/** Markers with equal keys are equal, as long as the data build is the same. */
export type MapMarker = PlaceMarker | ClusterMarker;

/** A cell's totals over all countries, with the first country node that contributed. */
interface CellTotals extends RangeTotals {
  points: CountryPoints;
  node: QuadNode;
}

export function getZoomStep(zoom: number): number {
  return clampNumber(Math.floor(zoom + ZOOM_TOLERANCE), 0, MAX_ZOOM);
}

function createPlaceMarker({ points, node }: CellTotals, typeMask: TypeMask): PlaceMarker {
  let index = node.start;
  while (!isTypeSelected(typeMask, points.types[index]!)) index++;
  return { kind: "place", key: `${points.countryCode}/${index}`, ...getPlacePoint(points, index) };
}

function createClusterMarker({ node, count, sumX, sumY }: CellTotals): ClusterMarker {
  const { x, y, size } = node;
  const inset = size * CLUSTER_INSET_RATIO;
  const { lat, lon } = fromGridPoint(
    clampNumber(sumX / count, x + inset, x + size - inset),
    clampNumber(sumY / count, y + inset, y + size - inset),
  );
  // A native marker is drawn once, so a cluster whose members change needs a new key.
  const key = `${size}/${x}/${y}/${count}/${sumX}`;
  return { kind: "cluster", key, count, lat, lon, cell: { x, y, size } };
}

/** One marker for each cell that intersects `bounds` and holds a place of a selected type. */
export function getMapMarkers(
  countries: readonly CountryPoints[],
  bounds: Bounds,
  zoom: number,
  typeMask: TypeMask,
): MapMarker[] {
  const cellSize = getCellSize(getZoomStep(zoom));
  const gridBounds = toGridBounds(bounds);
  const cells = new Map<string, CellTotals>();

  for (const points of countries) {
    visitNodes(points, gridBounds, (node) => {
      if (node.size > cellSize) return "descend";
      const { count, sumX, sumY } = getRangeTotals(points, node, typeMask);
      if (count === 0) return "stop";
      const cellKey = `${node.x}/${node.y}`;
      const cell = cells.get(cellKey) ?? { points, node, count: 0, sumX: 0, sumY: 0 };
      cell.count += count;
      cell.sumX += sumX;
      cell.sumY += sumY;
      cells.set(cellKey, cell);
      return "stop";
    });
  }
  return Array.from(cells.values(), (cell) =>
    cell.count === 1 ? createPlaceMarker(cell, typeMask) : createClusterMarker(cell),
  );
}

/** Places inside `bounds` per type, whatever the filters are. */
export function countPlacesByType(
  countries: readonly CountryPoints[],
  bounds: Bounds,
): Record<PlaceType, number> {
  const gridBounds = toGridBounds(bounds);
  const countsPerCountry = countries.map((points) => countPointsByType(points, gridBounds));
  return createRecordByType((_type, typeCode) =>
    countsPerCountry.reduce((sum, counts) => sum + counts[typeCode]!, 0),
  );
}
