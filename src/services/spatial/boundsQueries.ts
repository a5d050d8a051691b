import type { GridBounds } from "./grid";
import { getTypeCount, isTypeSelected, type PointIndex, type TypeMask } from "./pointIndex";
import { isLeafNode, isNodeInside, visitNodes, type QuadNode } from "./quadtree";
import { addTypeCounts, getRangeTotals } from "./rangeTotals";

/** Comparing this many points with the bounds costs less than splitting their node. */
const LEAF_POINT_COUNT = 64;

function scanNode(
  { xs, ys }: PointIndex,
  { start, end }: QuadNode,
  { minX, minY, maxX, maxY }: GridBounds,
  onMatch: (index: number) => void,
): void {
  for (let index = start; index < end; index++) {
    const x = xs[index]!;
    const y = ys[index]!;
    if (x >= minX && x <= maxX && y >= minY && y <= maxY) onMatch(index);
  }
}

/** Number of points inside `bounds`, by type code. */
export function countPointsByType(points: PointIndex, bounds: GridBounds): number[] {
  const counts = new Array<number>(getTypeCount(points)).fill(0);
  const countPoint = (index: number) => (counts[points.types[index]!]! += 1);
  visitNodes(points, bounds, (node) => {
    if (isNodeInside(node, bounds)) addTypeCounts(points, node, counts);
    else if (isLeafNode(node, LEAF_POINT_COUNT)) scanNode(points, node, bounds, countPoint);
    else return "descend";
    return "stop";
  });
  return counts;
}

/** Indexes of the points of the selected types inside `bounds`. */
export function findPointsInBounds(
  points: PointIndex,
  bounds: GridBounds,
  typeMask: TypeMask,
): number[] {
  const indexes: number[] = [];
  const collectPoint = (index: number) => {
    if (isTypeSelected(typeMask, points.types[index]!)) indexes.push(index);
  };
  visitNodes(points, bounds, (node) => {
    if (!isLeafNode(node, LEAF_POINT_COUNT))
      return getRangeTotals(points, node, typeMask).count > 0 ? "descend" : "stop";
    scanNode(points, node, bounds, collectPoint);
    return "stop";
  });
  return indexes;
}
