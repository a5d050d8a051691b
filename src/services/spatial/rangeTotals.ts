import {
  BLOCK_SIZE,
  getTypeCount,
  isTypeSelected,
  type PointIndex,
  type TypeMask,
} from "./pointIndex";
import type { QuadNode } from "./quadtree";

export interface RangeTotals {
  count: number;
  sumX: number;
  sumY: number;
}

/**
 * Covers a node's index range with whole blocks where possible. `addBlocks` receives the offsets of
 * two prefix-sum rows, and `addPoints` the index ranges that remain at both ends.
 */
function coverRange(
  points: PointIndex,
  { start, end }: QuadNode,
  addPoints: (start: number, end: number) => void,
  addBlocks: (startOffset: number, endOffset: number, typeCount: number) => void,
): void {
  const startRow = Math.ceil(start / BLOCK_SIZE);
  const endRow = Math.floor(end / BLOCK_SIZE);
  if (startRow >= endRow) {
    addPoints(start, end);
    return;
  }
  const typeCount = getTypeCount(points);
  addPoints(start, startRow * BLOCK_SIZE);
  addBlocks(startRow * typeCount, endRow * typeCount, typeCount);
  addPoints(endRow * BLOCK_SIZE, end);
}

/** Adds the node's point count per type code to `counts`. */
export function addTypeCounts(points: PointIndex, node: QuadNode, counts: number[]): void {
  const { types, blockCounts } = points;
  coverRange(
    points,
    node,
    (start, end) => {
      for (let index = start; index < end; index++) counts[types[index]!]! += 1;
    },
    (startOffset, endOffset, typeCount) => {
      for (let type = 0; type < typeCount; type++) {
        counts[type]! += blockCounts[endOffset + type]! - blockCounts[startOffset + type]!;
      }
    },
  );
}

/** Count and coordinate sums of the node's points of the selected types. */
export function getRangeTotals(
  points: PointIndex,
  node: QuadNode,
  typeMask: TypeMask,
): RangeTotals {
  const { xs, ys, types, blockCounts, blockSumsX, blockSumsY } = points;
  const totals = { count: 0, sumX: 0, sumY: 0 };
  coverRange(
    points,
    node,
    (start, end) => {
      for (let index = start; index < end; index++) {
        if (!isTypeSelected(typeMask, types[index]!)) continue;
        totals.count += 1;
        totals.sumX += xs[index]!;
        totals.sumY += ys[index]!;
      }
    },
    (startOffset, endOffset, typeCount) => {
      for (let type = 0; type < typeCount; type++) {
        if (!isTypeSelected(typeMask, type)) continue;
        totals.count += blockCounts[endOffset + type]! - blockCounts[startOffset + type]!;
        totals.sumX += blockSumsX[endOffset + type]! - blockSumsX[startOffset + type]!;
        totals.sumY += blockSumsY[endOffset + type]! - blockSumsY[startOffset + type]!;
      }
    },
  );
  return totals;
}
