import type { Sections } from "@/services/data/sectionFile";
import type { Coordinates } from "@/types/geometry";
import { fromGridPoint, toGridX, toGridY } from "./grid";

/** Points per prefix-sum block. Smaller blocks shorten scans and enlarge the file. */
export const BLOCK_SIZE = 64;

/**
 * Points in Morton order. The three `block…` arrays are prefix sums with one row per block and one
 * column per type: row `b` covers the points before index `b * BLOCK_SIZE`.
 */
export const POINT_INDEX_LAYOUT = {
  xs: "uint32",
  ys: "uint32",
  types: "uint8",
  blockCounts: "uint32",
  blockSumsX: "float64",
  blockSumsY: "float64",
} as const;

export type PointIndex = Sections<typeof POINT_INDEX_LAYOUT>;

/** Bit `t` is set when type code `t` is selected. */
export type TypeMask = number;

export interface TypedPoint extends Coordinates {
  typeCode: number;
}

/** Returns a sorted copy. Items at the same position keep their order. */
export function sortByMortonOrder<Item extends Coordinates>(items: readonly Item[]): Item[] {
  const xs = Uint32Array.from(items, (item) => toGridX(item.lon));
  const ys = Uint32Array.from(items, (item) => toGridY(item.lat));
  return items
    .map((_item, index) => index)
    .sort((first, second) => {
      // The axis with the highest differing bit decides, which avoids 64-bit Morton codes.
      const isYDecisive =
        Math.clz32(ys[first]! ^ ys[second]!) <= Math.clz32(xs[first]! ^ xs[second]!);
      return isYDecisive ? ys[first]! - ys[second]! : xs[first]! - xs[second]!;
    })
    .map((index) => items[index]!);
}

function getBlockRowCount(pointCount: number): number {
  return Math.floor(pointCount / BLOCK_SIZE) + 1;
}

/** `points` must be in the order of `sortByMortonOrder`, with `typeCode < typeCount <= 31`. */
export function buildPointIndex(points: readonly TypedPoint[], typeCount: number): PointIndex {
  const xs = Uint32Array.from(points, (point) => toGridX(point.lon));
  const ys = Uint32Array.from(points, (point) => toGridY(point.lat));
  const types = Uint8Array.from(points, (point) => point.typeCode);

  const rowCount = getBlockRowCount(points.length);
  const blockCounts = new Uint32Array(rowCount * typeCount);
  const blockSumsX = new Float64Array(rowCount * typeCount);
  const blockSumsY = new Float64Array(rowCount * typeCount);
  for (let row = 1; row < rowCount; row++) {
    const rowOffset = row * typeCount;
    for (const sums of [blockCounts, blockSumsX, blockSumsY]) {
      sums.copyWithin(rowOffset, rowOffset - typeCount, rowOffset);
    }
    for (let index = (row - 1) * BLOCK_SIZE; index < row * BLOCK_SIZE; index++) {
      const offset = rowOffset + types[index]!;
      blockCounts[offset]! += 1;
      blockSumsX[offset]! += xs[index]!;
      blockSumsY[offset]! += ys[index]!;
    }
  }
  return { xs, ys, types, blockCounts, blockSumsX, blockSumsY };
}

export function getTypeCount(points: PointIndex): number {
  return points.blockCounts.length / getBlockRowCount(points.xs.length);
}

export function getPointCoordinates(points: PointIndex, index: number): Coordinates {
  return fromGridPoint(points.xs[index]!, points.ys[index]!);
}

export function isTypeSelected(typeMask: TypeMask, typeCode: number): boolean {
  return ((typeMask >> typeCode) & 1) === 1;
}
