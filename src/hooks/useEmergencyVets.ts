import { skipToken, useQuery } from "@tanstack/react-query";
import { useRepositories } from "@/context/DataContext";
import { findEmergencyVets, type EmergencyVets } from "@/services/emergency/findEmergencyVets";
import { useNearbyOrigin, type NearbyOrigin } from "./useOrigin";

export type EmergencyVetsState =
  | { status: "noOrigin"; origin: null }
  | { status: "loading"; origin: NearbyOrigin }
  | { status: "failed"; origin: NearbyOrigin; retry: () => void }
  | ({ status: "ready"; origin: NearbyOrigin; retry: () => void } & EmergencyVets);

/** The vets around the chosen town or the position, never around the map centre. */
export function useEmergencyVets(): EmergencyVetsState {
  const { places } = useRepositories();
  const origin = useNearbyOrigin();
  const { data, isError, refetch } = useQuery({
    queryKey: ["emergencyVets", origin?.kind, origin?.coordinates.lat, origin?.coordinates.lon],
    queryFn: origin ? () => findEmergencyVets(places, origin.coordinates) : skipToken,
    // A new fix must not unmount the Call buttons. Another town must not show the previous vets.
    placeholderData: (previousData, previousQuery) =>
      origin?.kind === "position" && previousQuery?.queryKey[1] === "position"
        ? previousData
        : undefined,
  });
  const retry = () => void refetch();

  if (!origin) return { status: "noOrigin", origin };
  if (data) return { status: "ready", origin, retry, ...data };
  return isError ? { status: "failed", origin, retry } : { status: "loading", origin };
}
