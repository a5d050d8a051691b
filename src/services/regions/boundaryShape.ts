import type { Coordinates } from "@/types/geometry";
import { containsCoordinates, getBoundsAround, intersectsBounds } from "@/utils/bounds";
import { crossesEastwardRay, getDistanceToSegmentM } from "@/utils/polygon";
import { getBandIndex, UNITS_PER_DEGREE, type RegionSections } from "./regionFile";

export interface BoundaryShape {
  containsPoint(point: Coordinates): boolean;
  /** Distance in metres to the shape: 0 inside, `Infinity` beyond `maxDistanceM`. */
  getDistanceM(point: Coordinates, maxDistanceM: number): number;
}

/** Geometric queries on one boundary of a region file. */
export function createBoundaryShape(sections: RegionSections, index: number): BoundaryShape {
  const { bandOffsets, bandEdges, latitudes, longitudes } = sections;
  const bounds = {
    south: sections.bounds[index * 4]!,
    west: sections.bounds[index * 4 + 1]!,
    north: sections.bounds[index * 4 + 2]!,
    east: sections.bounds[index * 4 + 3]!,
  };
  const firstBand = sections.firstBands[index]!;

  function getBand(lat: number): number {
    const clampedLat = Math.max(bounds.south, Math.min(bounds.north, lat));
    return firstBand + getBandIndex(bounds.south, clampedLat);
  }

  function getEdgeDistanceM(point: Coordinates, edge: number): number {
    return getDistanceToSegmentM(
      point,
      latitudes[edge]! / UNITS_PER_DEGREE,
      longitudes[edge]! / UNITS_PER_DEGREE,
      latitudes[edge + 1]! / UNITS_PER_DEGREE,
      longitudes[edge + 1]! / UNITS_PER_DEGREE,
    );
  }

  function containsPoint(point: Coordinates): boolean {
    if (!containsCoordinates(bounds, point)) return false;
    const band = getBand(point.lat);
    const endOffset = bandOffsets[band + 1]!;
    const unitPoint = { lat: point.lat * UNITS_PER_DEGREE, lon: point.lon * UNITS_PER_DEGREE };
    let isInside = false;
    for (let offset = bandOffsets[band]!; offset < endOffset; offset++) {
      const edge = bandEdges[offset]!;
      if (
        crossesEastwardRay(
          unitPoint,
          latitudes[edge]!,
          longitudes[edge]!,
          latitudes[edge + 1]!,
          longitudes[edge + 1]!,
        )
      ) {
        isInside = !isInside;
      }
    }
    return isInside;
  }

  function getDistanceM(point: Coordinates, maxDistanceM: number): number {
    if (containsPoint(point)) return 0;
    const searchBounds = getBoundsAround(point, maxDistanceM);
    if (!intersectsBounds(bounds, searchBounds)) return Infinity;
    const endOffset = bandOffsets[getBand(searchBounds.north) + 1]!;
    let distanceM = Infinity;
    for (let offset = bandOffsets[getBand(searchBounds.south)]!; offset < endOffset; offset++) {
      distanceM = Math.min(distanceM, getEdgeDistanceM(point, bandEdges[offset]!));
    }
    return distanceM <= maxDistanceM ? distanceM : Infinity;
  }

  return { containsPoint, getDistanceM };
}
