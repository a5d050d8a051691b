import { useRepositories } from "@/context/DataContext";
import { parseQuery } from "@/services/search/searchQuery";
import { searchTowns } from "@/services/search/searchText";
import { findNearestTowns, type NearbyTown } from "@/services/towns/nearestTowns";
import type { Coordinates } from "@/types/geometry";
import { useSearchQuery, type SearchQuery } from "./useSearchQuery";

const NEAREST_TOWN_COUNT = 30;

export interface TownResults {
  /** The text that `items` match; null when they are the nearest towns. */
  matchedText: string | null;
  items: NearbyTown[];
}

/** The towns that match `text`, or the nearest towns while `text` is too short to search. */
export function useTownSearch(text: string, origin: Coordinates): SearchQuery<TownResults> {
  const repositories = useRepositories();
  const matchedText = parseQuery(text).length > 0 ? text : null;
  return useSearchQuery(["townSearch", matchedText, origin.lat, origin.lon], async () => ({
    matchedText,
    items:
      matchedText === null
        ? findNearestTowns(await repositories.loadTowns(), origin, NEAREST_TOWN_COUNT)
        : await searchTowns(repositories, matchedText, origin),
  }));
}
