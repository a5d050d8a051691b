import { findPartitionPoint } from "@/utils/binarySearch";

/**
 * Sorted terms, each with one 32-bit posting. Terms are front-coded in blocks: a byte below
 * `FIRST_TEXT_BYTE` starts a term and gives the length of the prefix that it shares with the
 * previous one; the remaining bytes follow. The first term of a block shares nothing.
 */
export interface TermTable {
  blockOffsets: Uint32Array;
  bytes: Uint8Array;
  postings: Uint32Array;
}

export interface TermEntry {
  /** Folded text. */
  term: string;
  posting: number;
}

/** Indexes into `postings`: equal terms span `[start, exactEnd)`, longer ones `[exactEnd, end)`. */
export interface TermRange {
  start: number;
  exactEnd: number;
  end: number;
}

const TERMS_PER_BLOCK = 64;
const FIRST_TEXT_BYTE = 0x20;

/** Greek and Cyrillic letters take one byte instead of UTF-8's two. Other scripts are escaped. */
function toByteString(term: string): string {
  return term.replace(/[\u0080-\uffff]/g, (character) => {
    const code = character.charCodeAt(0);
    if (code >= 0x3b1 && code <= 0x3c9) return String.fromCharCode(code - 0x3b1 + 0x80);
    if (code >= 0x430 && code <= 0x45f) return String.fromCharCode(code - 0x430 + 0xa0);
    return `%${code.toString(16).padStart(4, "0")}`;
  });
}

function getSharedLength(first: string, second: string): number {
  const maxLength = Math.min(first.length, FIRST_TEXT_BYTE - 1);
  let length = 0;
  while (length < maxLength && first[length] === second[length]) length++;
  return length;
}

export function buildTermTable(entries: readonly TermEntry[]): TermTable {
  const sortedEntries = entries
    .map(({ term, posting }) => ({ term: toByteString(term), posting }))
    .sort((first, second) => {
      if (first.term === second.term) return first.posting - second.posting;
      return first.term < second.term ? -1 : 1;
    });
  const blockOffsets: number[] = [];
  const bytes: number[] = [];
  sortedEntries.forEach(({ term }, index) => {
    const isBlockStart = index % TERMS_PER_BLOCK === 0;
    if (isBlockStart) blockOffsets.push(bytes.length);
    const sharedLength = isBlockStart ? 0 : getSharedLength(term, sortedEntries[index - 1]!.term);
    bytes.push(sharedLength);
    for (let at = sharedLength; at < term.length; at++) bytes.push(term.charCodeAt(at));
  });
  return {
    blockOffsets: Uint32Array.from(blockOffsets),
    bytes: Uint8Array.from(bytes),
    postings: Uint32Array.from(sortedEntries, (entry) => entry.posting),
  };
}

/** How many of the first `maxCount` terms of a block sort before `key`. Builds no strings. */
function countBlockTermsBefore(
  { blockOffsets, bytes }: TermTable,
  blockIndex: number,
  key: string,
  maxCount: number,
): number {
  const endOffset = blockOffsets[blockIndex + 1] ?? bytes.length;
  let offset = blockOffsets[blockIndex]!;
  // Length of the prefix that the previous term shares with `key`.
  let matchedLength = 0;
  let count = 0;
  for (; count < maxCount && offset < endOffset; count++) {
    const sharedLength = bytes[offset++]!;
    // A term that shares more repeats the byte that put the previous term before `key`.
    if (sharedLength <= matchedLength) {
      matchedLength = sharedLength;
      while (bytes[offset]! >= FIRST_TEXT_BYTE && bytes[offset] === key.charCodeAt(matchedLength)) {
        offset++;
        matchedLength++;
      }
      if (matchedLength === key.length) break;
      if (bytes[offset]! >= FIRST_TEXT_BYTE && bytes[offset]! > key.charCodeAt(matchedLength))
        break;
    }
    while (bytes[offset]! >= FIRST_TEXT_BYTE) offset++;
  }
  return count;
}

function countTermsBefore(table: TermTable, key: string): number {
  const blockCount = findPartitionPoint(
    0,
    table.blockOffsets.length,
    (blockIndex) => countBlockTermsBefore(table, blockIndex, key, 1) === 1,
  );
  if (blockCount === 0) return 0;
  const lastBlock = blockCount - 1;
  return (
    lastBlock * TERMS_PER_BLOCK + countBlockTermsBefore(table, lastBlock, key, TERMS_PER_BLOCK)
  );
}

/** The postings of all terms that start with the folded text `prefix`. */
export function findTermRange(table: TermTable, prefix: string): TermRange {
  const key = toByteString(prefix);
  return {
    start: countTermsBefore(table, key),
    exactEnd: countTermsBefore(table, `${key}\u0000`),
    end: countTermsBefore(table, `${key}\uffff`),
  };
}
