import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useRepositories } from "@/context/DataContext";
import { useSettings } from "@/context/SettingsContext";
import { findNearestPlaces, type NearbyPlace } from "@/services/places/nearestPlaces";
import type { PartialResult } from "@/services/places/placeRepository";
import { getEnabledTypes } from "@/services/places/placeTypes";
import type { Coordinates } from "@/types/geometry";
import { useManifest } from "./useDataFiles";

const NEARBY_PLACE_COUNT = 50;
const NO_PLACES: PartialResult<NearbyPlace> = { items: [], failedCountryCodes: [] };

/** The places of the enabled types that are nearest to `origin`. Pending until the manifest loads. */
export function useNearbyPlaces(origin: Coordinates): UseQueryResult<PartialResult<NearbyPlace>> {
  const { places } = useRepositories();
  const types = getEnabledTypes(useSettings().filters);
  const manifest = useManifest();
  return useQuery({
    enabled: manifest.isSuccess,
    queryKey: ["nearbyPlaces", origin.lat, origin.lon, types],
    // With empty `types`, the search would load every country and match nothing.
    queryFn: () =>
      types.length === 0
        ? NO_PLACES
        : findNearestPlaces(places, { origin, types, limit: NEARBY_PLACE_COUNT }),
  });
}
