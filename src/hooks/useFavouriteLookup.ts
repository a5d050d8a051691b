import { queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";
import { useRepositories } from "@/context/DataContext";
import { lookUpFavourite, type FavouriteLookup } from "@/services/favourites/favouriteLookup";
import type { Favourite } from "@/services/favourites/favouritesStore";
import type { PlaceRepository } from "@/services/places/placeRepository";

const QUERY_NAME = "favouriteLookup";

function getLookupOptions(places: PlaceRepository, favourite: Favourite) {
  return queryOptions({
    queryKey: [QUERY_NAME, favourite.placeId],
    queryFn: () => lookUpFavourite(places, favourite),
  });
}

/** Undefined while loading. */
export function useFavouriteLookup(favourite: Favourite): FavouriteLookup | undefined {
  return useQuery(getLookupOptions(useRepositories().places, favourite)).data;
}

/** The returned function awaits the lookup of one favourite, and first retries all failed ones. */
export function useFetchFavouriteLookup(): (favourite: Favourite) => Promise<FavouriteLookup> {
  const { places } = useRepositories();
  const queryClient = useQueryClient();
  return (favourite) => {
    void queryClient.invalidateQueries({
      queryKey: [QUERY_NAME],
      predicate: ({ state }) => (state.data as FavouriteLookup | undefined)?.status === "failed",
    });
    return queryClient.fetchQuery(getLookupOptions(places, favourite));
  };
}
