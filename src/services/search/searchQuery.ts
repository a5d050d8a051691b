import { foldText } from "@/utils/foldText";
import { getSpellings } from "./spellings";

/** In folded characters. A shorter query matches nothing. */
export const MIN_QUERY_LENGTH = 2;
/** In UTF-16 code units, like the `maxLength` of a text input. */
export const MAX_QUERY_LENGTH = 100;

/** The spellings to look up; none for a query that is too short. Throws on one that is too long. */
export function parseQuery(text: string): string[] {
  if (text.length > MAX_QUERY_LENGTH) {
    throw new RangeError(
      `Search text has ${text.length} characters, the maximum is ${MAX_QUERY_LENGTH}`,
    );
  }
  return foldText(text).length < MIN_QUERY_LENGTH ? [] : getSpellings(text);
}
