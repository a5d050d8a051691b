import { PLACE_TYPES, type PlaceType } from "@/types/place";
import { parseQuery } from "./searchQuery";
import { getSpellings } from "./spellings";

/** Two letters start too many words of type names, and would push town results down. */
const MIN_PARTIAL_LENGTH = 3;

function isNameMatch(name: string, query: string): boolean {
  if (query.length < MIN_PARTIAL_LENGTH) return name === query;
  return query.split(" ").every((word) => ` ${name}`.includes(` ${word}`));
}

/** The types with a name in which each word of `text` starts a word, in `PLACE_TYPES` order. */
export function findMatchingPlaceTypes(
  text: string,
  namesByType: Record<PlaceType, readonly string[]>,
): PlaceType[] {
  const queries = parseQuery(text);
  return PLACE_TYPES.filter((type) =>
    namesByType[type]
      .flatMap(getSpellings)
      .some((name) => queries.some((query) => isNameMatch(name, query))),
  );
}
