import { getSpellings } from "@/services/search/spellings";

export interface Searchable {
  /** From `createSearchKeys`. */
  searchKeys: string[];
}

/** Folded and without spaces, so that "pitbull" finds "Pit Bull" and the reverse. */
export function createSearchKeys(names: readonly string[]): string[] {
  return [...new Set(names)].flatMap(getSpellings).map((spelling) => spelling.replace(/ /g, ""));
}

/** The items in whose names each word of `text` occurs. Text without a word keeps all items. */
export function filterByName<Item extends Searchable>(
  items: readonly Item[],
  text: string,
): readonly Item[] {
  const queries = getSpellings(text).map((spelling) => spelling.split(" "));
  if (queries.length === 0) return items;
  return items.filter(({ searchKeys }) =>
    queries.some((words) => words.every((word) => searchKeys.some((key) => key.includes(word)))),
  );
}
