import { getPointCoordinates } from "@/services/spatial/pointIndex";
import type { TownsFile } from "@/services/towns/townsFile";
import type { Coordinates } from "@/types/geometry";
import { getDistanceM } from "@/utils/distance";
import { rankDocuments, type GetScore } from "./rankDocuments";
import type { SearchIndex } from "./searchIndex";
import { parseQuery } from "./searchQuery";

export const TOWN_RESULT_LIMIT = 10;

/** Added to each population, which is 0 where it is unknown. */
const BASE_POPULATION = 500;
/** How many times larger a town must be for its alternate name to beat another's own name. */
const EXACT_ALTERNATE_DIVISOR = 10;
/** Higher, because a capital has a foreign name for many a prefix: "be" starts "Bécs" (Wien). */
const PARTIAL_ALTERNATE_DIVISOR = 50;
/** Distance starts to count at about this radius. */
const LOCAL_RADIUS_M = 20_000;

/** The score is the population, divided by the square root of the distance. */
export function createTownScorer(towns: TownsFile, origin: Coordinates): GetScore {
  const { populations } = towns;
  return (townIndex, kind, source, minScore) => {
    let size = populations[townIndex]! + BASE_POPULATION;
    if (source !== "own") {
      size /= kind === "exact" ? EXACT_ALTERNATE_DIVISOR : PARTIAL_ALTERNATE_DIVISOR;
    }
    // Distance only lowers the score, so most matches of a short prefix need no trigonometry.
    if (size < minScore) return -Infinity;
    const distanceM = getDistanceM(origin, getPointCoordinates(towns, townIndex));
    return size / Math.sqrt(1 + distanceM / LOCAL_RADIUS_M);
  };
}

/** Indexes into `towns` of the best matches, best first. Decodes no record. */
export function rankTowns(
  index: SearchIndex,
  towns: TownsFile,
  text: string,
  origin: Coordinates,
): number[] {
  return rankDocuments(
    {
      table: index.townTerms,
      documentCount: towns.populations.length,
      limit: TOWN_RESULT_LIMIT,
      getScore: createTownScorer(towns, origin),
    },
    parseQuery(text),
  );
}
