import { BLOCK_SIZE, getTypeCount, type PointIndex, type TypeMask } from "./pointIndex";
import type { QuadNode } from "./quadtree";

// The loops test `typeMask` inline and sum into locals: they are most of a map query on Hermes.

export interface RangeTotals {
  count: number;
  sumX: number;
  sumY: number;
}

/** The whole blocks within a node's index range. Empty, at `node.end`, when there are none. */
function getBlockRange({ start, end }: QuadNode): { blocksStart: number; blocksEnd: number } {
  const blocksStart = Math.ceil(start / BLOCK_SIZE) * BLOCK_SIZE;
  const blocksEnd = end - (end % BLOCK_SIZE);
  return blocksStart < blocksEnd
    ? { blocksStart, blocksEnd }
    : { blocksStart: end, blocksEnd: end };
}

/** Adds the node's point count per type code to `counts`. */
export function addTypeCounts(points: PointIndex, node: QuadNode, counts: number[]): void {
  const { types, blockCounts } = points;
  const { start, end } = node;
  const { blocksStart, blocksEnd } = getBlockRange(node);
  for (let index = start; index < blocksStart; index++) counts[types[index]!]! += 1;
  for (let index = blocksEnd; index < end; index++) counts[types[index]!]! += 1;
  if (blocksStart === blocksEnd) return;

  const typeCount = getTypeCount(points);
  const startOffset = (blocksStart / BLOCK_SIZE) * typeCount;
  const endOffset = (blocksEnd / BLOCK_SIZE) * typeCount;
  for (let type = 0; type < typeCount; type++) {
    counts[type]! += blockCounts[endOffset + type]! - blockCounts[startOffset + type]!;
  }
}

function scanTotals(
  { xs, ys, types }: PointIndex,
  start: number,
  end: number,
  typeMask: TypeMask,
): RangeTotals {
  let count = 0;
  let sumX = 0;
  let sumY = 0;
  for (let index = start; index < end; index++) {
    if (((typeMask >> types[index]!) & 1) === 0) continue;
    count += 1;
    sumX += xs[index]!;
    sumY += ys[index]!;
  }
  return { count, sumX, sumY };
}

/** Count and coordinate sums of the node's points of the selected types. */
export function getRangeTotals(
  points: PointIndex,
  node: QuadNode,
  typeMask: TypeMask,
): RangeTotals {
  const { blocksStart, blocksEnd } = getBlockRange(node);
  const head = scanTotals(points, node.start, blocksStart, typeMask);
  if (blocksStart === blocksEnd) return head;

  let { count, sumX, sumY } = scanTotals(points, blocksEnd, node.end, typeMask);
  const { blockCounts, blockSumsX, blockSumsY } = points;
  const typeCount = getTypeCount(points);
  const startOffset = (blocksStart / BLOCK_SIZE) * typeCount;
  const endOffset = (blocksEnd / BLOCK_SIZE) * typeCount;
  for (let type = 0; type < typeCount; type++) {
    const typeTotal = blockCounts[endOffset + type]! - blockCounts[startOffset + type]!;
    if (typeTotal === 0 || ((typeMask >> type) & 1) === 0) continue;
    count += typeTotal;
    sumX += blockSumsX[endOffset + type]! - blockSumsX[startOffset + type]!;
    sumY += blockSumsY[endOffset + type]! - blockSumsY[startOffset + type]!;
  }
  return { count: head.count + count, sumX: head.sumX + sumX, sumY: head.sumY + sumY };
}
