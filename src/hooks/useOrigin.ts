import { use } from "react";
import { useLocation } from "@/context/LocationContext";
import { MapCenterContext } from "@/context/MapCenterContext";
import type { Town } from "@/types/geography";
import type { Coordinates } from "@/types/geometry";

interface PositionOrigin {
  kind: "position";
  coordinates: Coordinates;
}

export type DistanceOrigin = PositionOrigin | { kind: "mapCenter"; coordinates: Coordinates };

export type NearbyOrigin = PositionOrigin | { kind: "town"; coordinates: Town };

/** Where distances are measured from: the position, else the map centre. */
export function useDistanceOrigin(): DistanceOrigin {
  const { position } = useLocation();
  // With a position, the conditional `use` spares hidden tabs a render on every map move.
  return position
    ? { kind: "position", coordinates: position }
    : { kind: "mapCenter", coordinates: use(MapCenterContext) };
}

/** Where "nearest" lists start from: a town that the user picked, else the position. */
export function useNearbyOrigin(): NearbyOrigin | null {
  const { position, chosenTown } = useLocation();
  if (chosenTown) return { kind: "town", coordinates: chosenTown };
  return position && { kind: "position", coordinates: position };
}
