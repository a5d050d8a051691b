import { findPartitionPoint } from "@/utils/binarySearch";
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

/** Scanning this many points costs less than splitting their node. */
const LEAF_POINT_COUNT = 32;

export function getRootNode(points: PointIndex): QuadNode {
  return { x: 0, y: 0, size: GRID_ROOT_SIZE, start: 0, end: points.xs.length };
}

/** A node of size 1 holds identical positions and cannot be split, however many there are. */
export function isLeafNode(node: QuadNode): boolean {
  return node.end - node.start <= LEAF_POINT_COUNT || node.size === 1;
}

/** Returns the quadrants that hold points. */
export function splitNode(
  { xs, ys }: PointIndex,
  { x, y, size, start, end }: QuadNode,
): QuadNode[] {
  const half = size / 2;
  const middleX = x + half;
  const middleY = y + half;
  const isWest = (index: number) => xs[index]! < middleX;
  const southWest = findPartitionPoint(start, end, (index) => ys[index]! < middleY);
  const northEast = findPartitionPoint(start, southWest, isWest);
  const southEast = findPartitionPoint(southWest, end, isWest);
  return [
    { x, y, size: half, start, end: northEast },
    { x: middleX, y, size: half, start: northEast, end: southWest },
    { x, y: middleY, size: half, start: southWest, end: southEast },
    { x: middleX, y: middleY, size: half, start: southEast, end },
  ].filter((quadrant) => quadrant.end > quadrant.start);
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
  const stack = [getRootNode(points)];
  for (let node = stack.pop(); node; node = stack.pop()) {
    const { x, y, size } = node;
    const isOutside =
      x > bounds.maxX || y > bounds.maxY || x + size <= bounds.minX || y + size <= bounds.minY;
    if (!isOutside && visit(node) === "descend") stack.push(...splitNode(points, node));
  }
}
