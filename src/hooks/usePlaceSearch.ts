import { useRepositories } from "@/context/DataContext";
import { findNearestPlaces, type NearbyPlace } from "@/services/places/nearestPlaces";
import type { PartialResult } from "@/services/places/placeRepository";
import { searchPlaces } from "@/services/search/searchText";
import type { Coordinates } from "@/types/geometry";
import type { PlaceType } from "@/types/place";
import { useSearchQuery, type SearchQuery } from "./useSearchQuery";

const NEAREST_OF_TYPE_COUNT = 15;
const NO_PLACES: PartialResult<NearbyPlace> = { items: [], failedCountryCodes: [] };

interface PlaceResults extends Pick<PartialResult<NearbyPlace>, "failedCountryCodes"> {
  matchedText: string;
  type: PlaceType | null;
  nearestOfType: NearbyPlace[];
  /** Without the places in `nearestOfType`. */
  nameMatches: NearbyPlace[];
}

/** The places whose name matches `text`, and the nearest places of `type` unless it is null. */
export function usePlaceSearch(
  text: string,
  type: PlaceType | null,
  origin: Coordinates,
): SearchQuery<PlaceResults> {
  const repositories = useRepositories();
  return useSearchQuery(["placeSearch", text, type, origin.lat, origin.lon], async () => {
    const [byName, byType] = await Promise.all([
      searchPlaces(repositories, text, origin),
      type
        ? findNearestPlaces(repositories.places, {
            origin,
            types: [type],
            limit: NEAREST_OF_TYPE_COUNT,
          })
        : NO_PLACES,
    ]);
    const listedIds = new Set(byType.items.map(({ place }) => place.id));
    return {
      matchedText: text,
      type,
      nearestOfType: byType.items,
      nameMatches: byName.items.filter(({ place }) => !listedIds.has(place.id)),
      failedCountryCodes: [
        ...new Set([...byName.failedCountryCodes, ...byType.failedCountryCodes]),
      ],
    };
  });
}
