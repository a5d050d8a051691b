import type { Coordinates } from "@/types/geometry";
import { findPartitionPoint } from "@/utils/binarySearch";
import { getDistanceM, getDistanceToBoundsM } from "@/utils/distance";
import { fromGridSquare } from "./grid";
import { getPointCoordinates, isTypeSelected, type PointIndex, type TypeMask } from "./pointIndex";
import { getRootNode, isLeafNode, splitNode, type QuadNode } from "./quadtree";
import { getRangeTotals } from "./rangeTotals";

/** Scanning this many points costs less than splitting their node. */
const LEAF_POINT_COUNT = 128;

export interface NearestQuery {
  origin: Coordinates;
  typeMask: TypeMask;
  /** At least 1. */
  limit: number;
  maxDistanceM?: number;
  isMatch?: (index: number) => boolean;
}

export interface NearestPoint {
  index: number;
  distanceM: number;
}

/** The nearest matching points by haversine distance, nearest first. */
export function findNearestPoints(points: PointIndex, query: NearestQuery): NearestPoint[] {
  const { origin, typeMask, limit, isMatch } = query;
  const results: NearestPoint[] = [];
  let radiusM = query.maxDistanceM ?? Infinity;

  function addCandidate(index: number): void {
    const distanceM = getDistanceM(origin, getPointCoordinates(points, index));
    if (distanceM > radiusM) return;
    const rank = findPartitionPoint(
      0,
      results.length,
      (candidateIndex) => results[candidateIndex]!.distanceM <= distanceM,
    );
    results.splice(rank, 0, { index, distanceM });
    if (results.length > limit) results.pop();
    if (results.length === limit) radiusM = results[limit - 1]!.distanceM;
  }

  function searchNode(node: QuadNode): void {
    if (isLeafNode(node, LEAF_POINT_COUNT)) {
      for (let index = node.start; index < node.end; index++) {
        if (isTypeSelected(typeMask, points.types[index]!) && (!isMatch || isMatch(index))) {
          addCandidate(index);
        }
      }
      return;
    }
    // Without this check, a search for a rare type would walk every leaf.
    if (getRangeTotals(points, node, typeMask).count === 0) return;

    // The nearest quadrant goes first, so that `radiusM` shrinks early and prunes the others.
    const quadrants = splitNode(points, node)
      .map((quadrant) => ({
        quadrant,
        distanceM: getDistanceToBoundsM(
          origin,
          fromGridSquare(quadrant.x, quadrant.y, quadrant.size),
        ),
      }))
      .sort((first, second) => first.distanceM - second.distanceM);
    for (const { quadrant, distanceM } of quadrants) {
      if (distanceM <= radiusM) searchNode(quadrant);
    }
  }

  searchNode(getRootNode(points));
  return results;
}
