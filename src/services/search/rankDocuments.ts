import { findPartitionPoint } from "@/utils/binarySearch";
import { ALTERNATE_FLAG, POSTING_FLAG_BITS, WORD_FLAG } from "./postings";
import { findTermRange, type TermRange, type TermTable } from "./termTable";

/** `words`: each query word starts a word of the document, in any order. */
export type MatchKind = "exact" | "prefix" | "words";

/** `mixed` needs an alternate term for some of the query words, `alternate` for all of them. */
export type MatchSource = "own" | "mixed" | "alternate";

/**
 * Orders the matches of one kind, highest first. May return -Infinity to reject a match, or as soon
 * as it is certain that the score is below `minScore`.
 */
export type GetScore = (
  documentId: number,
  kind: MatchKind,
  source: MatchSource,
  minScore: number,
) => number;

export interface RankingOptions {
  table: TermTable;
  documentCount: number;
  limit: number;
  getScore: GetScore;
}

type OnMatch = (documentId: number, source: MatchSource) => void;

/** One bit of a byte per word. Of a longer query, the words with the fewest postings count. */
const MAX_WORD_COUNT = 8;

function visitNameMatches(postings: Uint32Array, start: number, end: number, onMatch: OnMatch) {
  for (let index = start; index < end; index++) {
    const posting = postings[index]!;
    if (posting & WORD_FLAG) continue;
    onMatch(posting >>> POSTING_FLAG_BITS, posting & ALTERNATE_FLAG ? "alternate" : "own");
  }
}

function visitWordMatches(options: RankingOptions, wordRanges: TermRange[], onMatch: OnMatch) {
  const { postings } = options.table;
  const ranges = wordRanges
    .sort((first, second) => first.end - first.start - (second.end - second.start))
    .slice(0, MAX_WORD_COUNT);
  const matchedWordBits = new Uint8Array(options.documentCount);
  const ownWordBits = new Uint8Array(options.documentCount);
  let documentIds: number[] = [];
  for (let wordIndex = 0; wordIndex < ranges.length; wordIndex++) {
    const { start, end } = ranges[wordIndex]!;
    const wordBit = 1 << wordIndex;
    const previousWordBits = wordBit - 1;
    documentIds = [];
    for (let index = start; index < end; index++) {
      const posting = postings[index]!;
      const documentId = posting >>> POSTING_FLAG_BITS;
      const bits = matchedWordBits[documentId]!;
      if (bits < previousWordBits) continue;
      if (bits === previousWordBits) documentIds.push(documentId);
      matchedWordBits[documentId] = bits | wordBit;
      if (!(posting & ALTERNATE_FLAG)) ownWordBits[documentId]! |= wordBit;
    }
    if (documentIds.length === 0) return;
  }
  for (const documentId of documentIds) {
    const ownBits = ownWordBits[documentId]!;
    if (ownBits === matchedWordBits[documentId]) onMatch(documentId, "own");
    else onMatch(documentId, ownBits === 0 ? "alternate" : "mixed");
  }
}

/** The best documents for any of `spellings`: exact before prefix before words, then by score. */
export function rankDocuments(options: RankingOptions, spellings: readonly string[]): number[] {
  const { table, limit, getScore } = options;
  const rankedIds: number[] = [];

  /** Fills the rows that better kinds left free. When none is free, no posting is read. */
  function appendMatches(kind: MatchKind, visitMatches: (onMatch: OnMatch) => void): void {
    const freeRowCount = limit - rankedIds.length;
    if (freeRowCount === 0) return;
    let best: { documentId: number; score: number }[] = [];
    let minScore = -Infinity;
    visitMatches((documentId, source) => {
      const score = getScore(documentId, kind, source, minScore);
      if (score <= minScore || rankedIds.includes(documentId)) return;
      if (best.some((row) => row.documentId === documentId && row.score >= score)) return;
      best = best.filter((row) => row.documentId !== documentId);
      const rank = findPartitionPoint(0, best.length, (at) => best[at]!.score >= score);
      best.splice(rank, 0, { documentId, score });
      if (best.length > freeRowCount) best.pop();
      if (best.length === freeRowCount) minScore = best[freeRowCount - 1]!.score;
    });
    rankedIds.push(...best.map((row) => row.documentId));
  }

  const findRange = (text: string) => findTermRange(table, text);
  const ranges = spellings.map(findRange);
  // "new castle" is Newcastle, but "bad e" is not the start of Baden.
  const joinedRanges = spellings
    .filter((spelling) => spelling.includes(" "))
    .map((spelling) => findRange(spelling.replace(/ /g, "")));

  appendMatches("exact", (onMatch) => {
    for (const { start, exactEnd } of ranges) {
      visitNameMatches(table.postings, start, exactEnd, onMatch);
    }
  });
  appendMatches("prefix", (onMatch) => {
    for (const { exactEnd, end } of ranges)
      visitNameMatches(table.postings, exactEnd, end, onMatch);
    for (const { start, exactEnd } of joinedRanges) {
      visitNameMatches(table.postings, start, exactEnd, onMatch);
    }
  });
  appendMatches("words", (onMatch) => {
    for (const spelling of spellings) {
      const words = [...new Set(spelling.split(" "))];
      // Initials alone, as in "l a", match thousands of unrelated names and take over a frame.
      if (words.every((word) => word.length === 1)) continue;
      visitWordMatches(options, words.map(findRange), onMatch);
    }
  });
  return rankedIds;
}
