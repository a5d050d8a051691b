import type { CountryCode } from "@/constants/countries";
import type { Repositories } from "@/services/data/repositories";
import type { NearbyPlace } from "@/services/places/nearestPlaces";
import type { PartialResult } from "@/services/places/placeRepository";
import type { NearbyTown } from "@/services/towns/nearestTowns";
import { readTown } from "@/services/towns/townsFile";
import type { Coordinates } from "@/types/geometry";
import { getDistanceM } from "@/utils/distance";
import { rankPlaces } from "./rankPlaces";
import { rankTowns } from "./rankTowns";

export interface SearchResults {
  towns: NearbyTown[];
  places: NearbyPlace[];
  /** Countries with matching places that are missing from `places`. */
  failedCountryCodes: CountryCode[];
}

/** Reads no country file, so a screen can show towns before `searchPlaces` resolves. */
export async function searchTowns(
  repositories: Repositories,
  text: string,
  origin: Coordinates,
): Promise<NearbyTown[]> {
  const [index, towns] = await Promise.all([
    repositories.loadSearchIndex(),
    repositories.loadTowns(),
  ]);
  return rankTowns(index, towns, text, origin).map((townIndex) => {
    const town = readTown(towns, townIndex);
    return { town, distanceM: getDistanceM(origin, town) };
  });
}

/** Loads only the countries of the returned rows. */
export async function searchPlaces(
  repositories: Repositories,
  text: string,
  origin: Coordinates,
): Promise<PartialResult<NearbyPlace>> {
  const refs = rankPlaces(await repositories.loadSearchIndex(), text, origin);
  const { items, failedCountryCodes } = await repositories.places.getPlaces(refs);
  return {
    items: items.map((place) => ({ place, distanceM: getDistanceM(origin, place) })),
    failedCountryCodes,
  };
}

/** Rejects when `text` exceeds `MAX_QUERY_LENGTH`, or the index or the towns fail to load. */
export async function searchText(
  repositories: Repositories,
  text: string,
  origin: Coordinates,
): Promise<SearchResults> {
  const [towns, { items, failedCountryCodes }] = await Promise.all([
    searchTowns(repositories, text, origin),
    searchPlaces(repositories, text, origin),
  ]);
  return { towns, places: items, failedCountryCodes };
}
