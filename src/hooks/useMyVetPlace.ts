import { skipToken, useQuery } from "@tanstack/react-query";
import { useRepositories } from "@/context/DataContext";
import type { MyVet } from "@/services/emergency/myVetStore";
import type { Place } from "@/types/place";

/** The current record of a marked vet; null for a typed vet, and whenever it is unavailable. */
export function useMyVetPlace({ place }: MyVet): Place | null {
  const { places } = useRepositories();
  const { data } = useQuery({
    queryKey: ["myVetPlace", place],
    queryFn: place
      ? () =>
          places.findPlace(place.id, {
            south: place.lat,
            north: place.lat,
            west: place.lon,
            east: place.lon,
          })
      : skipToken,
  });
  return data ?? null;
}
