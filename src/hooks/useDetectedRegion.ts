import type { RegionId } from "@/constants/regions";
import { useLocation } from "@/context/LocationContext";
import { useRegionIndex } from "./useDataFiles";

/** About half an hour's walk. */
const NEIGHBOUR_DISTANCE_M = 2000;
const MAX_NEIGHBOUR_COUNT = 3;

export type DetectedRegion =
  | { status: "locating" | "loading" | "noPosition" }
  | { status: "failed"; retry: () => unknown }
  /** `regionId` is null outside all regions. */
  | { status: "located"; regionId: RegionId | null; neighbourIds: RegionId[] };

/** The region at the position, and the regions that are near or within the fix's error. */
export function useDetectedRegion(): DetectedRegion {
  const { status, position } = useLocation();
  const { data: regionIndex, isError, refetch } = useRegionIndex();

  if (!position) {
    return { status: status === "checking" || status === "locating" ? "locating" : "noPosition" };
  }
  if (isError) return { status: "failed", retry: refetch };
  if (!regionIndex) return { status: "loading" };
  return {
    status: "located",
    regionId: regionIndex.locateCoordinates(position)?.regionId ?? null,
    neighbourIds: regionIndex
      .findNeighbourRegions(position, NEIGHBOUR_DISTANCE_M + (position.accuracyM ?? 0))
      .slice(0, MAX_NEIGHBOUR_COUNT),
  };
}
