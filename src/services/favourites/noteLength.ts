import { splitGraphemes } from "unicode-segmenter/grapheme";

/** In Unicode code points, which bounds the stored size; a grapheme can be of any length. */
export const MAX_NOTE_LENGTH = 500;

export function getNoteLength(text: string): number {
  return Array.from(text).length;
}

function countCommonPrefix(first: readonly string[], second: readonly string[]): number {
  const mismatchIndex = first.findIndex((grapheme, index) => grapheme !== second[index]);
  return mismatchIndex === -1 ? first.length : mismatchIndex;
}

/**
 * Returns `nextText` with its inserted part shortened to fit `MAX_NOTE_LENGTH`, at a grapheme
 * boundary. Text that was in `previousText` is never cut, even when that exceeds the limit.
 */
export function limitNoteLength(previousText: string, nextText: string): string {
  if (getNoteLength(nextText) <= MAX_NOTE_LENGTH) return nextText;

  const previous = [...splitGraphemes(previousText)];
  const next = [...splitGraphemes(nextText)];
  const start = countCommonPrefix(previous, next);
  const suffixCount = countCommonPrefix(
    previous.slice(start).reverse(),
    next.slice(start).reverse(),
  );
  const end = next.length - suffixCount;
  const suffix = next.slice(end).join("");

  let text = next.slice(0, start).join("");
  let length = getNoteLength(text + suffix);
  for (const grapheme of next.slice(start, end)) {
    length += getNoteLength(grapheme);
    if (length > MAX_NOTE_LENGTH) break;
    text += grapheme;
  }
  return text + suffix;
}
