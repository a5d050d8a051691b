import Flatbush from "flatbush";
import type { Town } from "@/types/geography";
import type { Coordinates } from "@/types/geometry";
import type { Place } from "@/types/place";
import { getBoundsAround } from "@/utils/bounds";
import { getDistanceM } from "@/utils/distance";
import type { SourcePlace } from "../sources/sourceTypes";

/** Past this distance, "near" a town would mislead. */
const MAX_NEAREST_TOWN_DISTANCE_M = 30_000;
const ROUNDING_MARGIN_M = 1;

/** Of towns at the same distance, the largest wins. */
function findNearestTown(
  tree: Flatbush,
  towns: readonly Town[],
  origin: Coordinates,
): Town | undefined {
  // The nearest town in degrees need not be the nearest in metres, but it limits the search.
  const [estimateIndex] = tree.neighbors(origin.lon, origin.lat, 1);
  const radiusM = Math.min(
    getDistanceM(origin, towns[estimateIndex!]!),
    MAX_NEAREST_TOWN_DISTANCE_M,
  );
  const { west, south, east, north } = getBoundsAround(origin, radiusM + ROUNDING_MARGIN_M);
  const [nearest] = tree
    .search(west, south, east, north)
    .map((index) => ({ town: towns[index]!, distanceM: getDistanceM(origin, towns[index]!) }))
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort(
      (first, second) =>
        first.distanceM - second.distanceM || second.town.population - first.town.population,
    );
  return nearest?.town;
}

/** `towns` must not be empty. */
export function addNearestTowns(places: readonly SourcePlace[], towns: readonly Town[]): Place[] {
  const tree = new Flatbush(towns.length);
  for (const { lat, lon } of towns) tree.add(lon, lat);
  tree.finish();
  // With the spread first, V8 gives each place its own hidden class, which slows every later pass.
  return places.map((place) => ({
    nearestTown: findNearestTown(tree, towns, place)?.name ?? null,
    ...place,
  }));
}
