import type { PlaceRef } from "@/services/places/pointsFile";
import type { Coordinates } from "@/types/geometry";
import { getDistanceM, METERS_PER_DEGREE } from "@/utils/distance";
import { rankDocuments, type GetScore } from "./rankDocuments";
import { getPlaceRef, MICRODEGREES_PER_DEGREE, type SearchIndex } from "./searchIndex";
import { parseQuery } from "./searchQuery";

export const PLACE_RESULT_LIMIT = 25;

/** Longer than any distance, so that a match in the name alone always comes first. */
const TOWN_WORD_PENALTY_M = 1e8;

/** The score is the negated distance. */
export function createPlaceScorer(
  { placeLats, placeLons }: SearchIndex,
  origin: Coordinates,
): GetScore {
  return (documentId, _kind, source, minScore) => {
    // A place's only alternate terms are its town's name, which alone is no match.
    if (source === "alternate") return -Infinity;
    const maxScore = source === "own" ? 0 : -TOWN_WORD_PENALTY_M;
    const lat = placeLats[documentId]! / MICRODEGREES_PER_DEGREE;
    // The latitude difference is a lower bound of the distance that needs no trigonometry.
    if (maxScore - Math.abs(lat - origin.lat) * METERS_PER_DEGREE < minScore) return -Infinity;
    const lon = placeLons[documentId]! / MICRODEGREES_PER_DEGREE;
    return maxScore - getDistanceM(origin, { lat, lon });
  };
}

/** The best matches among the named places of all countries, best first. Reads no country file. */
export function rankPlaces(index: SearchIndex, text: string, origin: Coordinates): PlaceRef[] {
  return rankDocuments(
    {
      table: index.placeTerms,
      documentCount: index.placeIndexes.length,
      limit: PLACE_RESULT_LIMIT,
      getScore: createPlaceScorer(index, origin),
    },
    parseQuery(text),
  ).map((documentId) => getPlaceRef(index, documentId));
}
