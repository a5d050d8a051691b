import { GRID_ROOT_SIZE, type GridBounds } from "./grid";
import type { PointIndex } from "./pointIndex";

/**
 * A grid square and the index range `[start, end)` of its points. The tree is implicit: in Morton
 * order, a binary search on each axis splits a range into its four quadrants.
 */
export interface QuadNode {
  x: number;
  y: number;
  size: number;
  start: number;
  end: number;
}

export function getRootNode(points: PointIndex): QuadNode {
  return { x: 0, y: 0, size: GRID_ROOT_SIZE, start: 0, end: points.xs.length };
}

/**
 * Whether to scan the node instead of splitting it. A node of size 1 holds identical positions and
 * cannot be split, however many there are.
 */
export function isLeafNode(node: QuadNode, maxPointCount: number): boolean {
  return node.end - node.start <= maxPointCount || node.size === 1;
}

/** `findPartitionPoint` without its callback, which Hermes does not inline. */
function findFirstAtLeast(
  values: Uint32Array,
  start: number,
  end: number,
  minValue: number,
): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (values[middle]! < minValue) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns the quadrants that hold points. */
export function splitNode(
  { xs, ys }: PointIndex,
  { x, y, size, start, end }: QuadNode,
): QuadNode[] {
  const half = size / 2;
  const middleX = x + half;
  const middleY = y + half;
  const southWest = findFirstAtLeast(ys, start, end, middleY);
  const northEast = findFirstAtLeast(xs, start, southWest, middleX);
  const southEast = findFirstAtLeast(xs, southWest, end, middleX);
  const quadrants: QuadNode[] = [];
  if (start < northEast) quadrants.push({ x, y, size: half, start, end: northEast });
  if (northEast < southWest)
    quadrants.push({ x: middleX, y, size: half, start: northEast, end: southWest });
  if (southWest < southEast)
    quadrants.push({ x, y: middleY, size: half, start: southWest, end: southEast });
  if (southEast < end)
    quadrants.push({ x: middleX, y: middleY, size: half, start: southEast, end });
  return quadrants;
}

export function isNodeInside({ x, y, size }: QuadNode, bounds: GridBounds): boolean {
  return (
    x >= bounds.minX &&
    y >= bounds.minY &&
    x + size - 1 <= bounds.maxX &&
    y + size - 1 <= bounds.maxY
  );
}

/** Visits the nodes that intersect `bounds`, from the root down while `visit` returns "descend". */
export function visitNodes(
  points: PointIndex,
  bounds: GridBounds,
  visit: (node: QuadNode) => "descend" | "stop",
): void {
  const { minX, minY, maxX, maxY } = bounds;

  function visitSubtree(node: QuadNode): void {
    const { x, y, size } = node;
    if (x > maxX || y > maxY || x + size <= minX || y + size <= minY) return;
    if (visit(node) === "descend") splitNode(points, node).forEach(visitSubtree);
  }

  visitSubtree(getRootNode(points));
}
