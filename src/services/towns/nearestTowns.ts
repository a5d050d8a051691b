import { findNearestPoints } from "@/services/spatial/nearestPoints";
import type { Town } from "@/types/geography";
import type { Coordinates } from "@/types/geometry";
import { readTown, type TownsFile } from "./townsFile";

const ALL_SIZE_CLASSES = ~0;

export interface NearbyTown {
  town: Town;
  distanceM: number;
}

/** The nearest towns and city districts, nearest first. */
export function findNearestTowns(
  towns: TownsFile,
  origin: Coordinates,
  limit: number,
): NearbyTown[] {
  return findNearestPoints(towns, { origin, limit, typeMask: ALL_SIZE_CLASSES }).map(
    ({ index, distanceM }) => ({ town: readTown(towns, index), distanceM }),
  );
}
