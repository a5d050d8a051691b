import type { Town } from "@/types/geography";
import { foldText } from "@/utils/foldText";
import { ALTERNATE_FLAG, WORD_FLAG } from "./postings";
import { getSpellings } from "./spellings";

export interface DocumentTerm {
  term: string;
  flags: number;
}

/** A dialect name such as "Bé" would be an exact match, above Berlin, for everyone who types "be". */
const MIN_ALTERNATE_NAME_LENGTH = 3;
/** A smaller town's alternate names match only from their start, which keeps the index small. */
const MIN_ALTERNATE_WORDS_POPULATION = 20_000;

/** The first word needs no term, because it is a prefix of the whole name. */
function getNameTerms(name: string, flags: number): DocumentTerm[] {
  return getSpellings(name).flatMap((spelling) => [
    { term: spelling, flags },
    ...spelling
      .split(" ")
      .slice(1)
      .map((term) => ({ term, flags: flags | WORD_FLAG })),
  ]);
}

/** Lets "altona hamburg" find a document whose name lacks its town. */
function getLocationTerms(townName: string | null): DocumentTerm[] {
  return getSpellings(townName ?? "")
    .flatMap((spelling) => spelling.split(" "))
    .map((term) => ({ term, flags: ALTERNATE_FLAG | WORD_FLAG }));
}

/** Whether every query that matches `other` matches `term` at least as well. */
function coversTerm(term: DocumentTerm, other: DocumentTerm): boolean {
  if ((term.flags & ~other.flags) !== 0) return false;
  return other.flags & WORD_FLAG ? term.term.startsWith(other.term) : term.term === other.term;
}

function removeCoveredTerms(terms: DocumentTerm[]): DocumentTerm[] {
  return terms.reduce<DocumentTerm[]>(
    (keptTerms, term) =>
      keptTerms.some((kept) => coversTerm(kept, term))
        ? keptTerms
        : [...keptTerms.filter((kept) => !coversTerm(term, kept)), term],
    [],
  );
}

/** Short forms count as own names: both halves of "Biel/Bienne", and "Freiburg" im Breisgau. */
function getOwnNames({ name, altNames }: Town): string[] {
  const foldedName = foldText(name);
  return [
    name,
    ...name.replace(/\(.*\)/, "").split(/\/| - /),
    ...altNames.filter((altName) => foldedName.startsWith(`${foldText(altName)} `)),
  ];
}

/** "denhaag" for Den Haag. Longer names are rarely typed without spaces. */
function getJoinedTerms(name: string): DocumentTerm[] {
  return getSpellings(name)
    .filter((spelling) => spelling.split(" ").length === 2)
    .map((spelling) => ({ term: spelling.replace(" ", ""), flags: ALTERNATE_FLAG }));
}

function getAlternateTerms({ altNames, population }: Town): DocumentTerm[] {
  return altNames
    .filter((name) => name.length >= MIN_ALTERNATE_NAME_LENGTH)
    .flatMap((name) => getNameTerms(name, ALTERNATE_FLAG))
    .filter(({ flags }) => !(flags & WORD_FLAG) || population >= MIN_ALTERNATE_WORDS_POPULATION);
}

export function getTownTerms(town: Town): DocumentTerm[] {
  return removeCoveredTerms([
    ...getOwnNames(town).flatMap((name) => getNameTerms(name, 0)),
    ...getAlternateTerms(town),
    ...getJoinedTerms(town.name),
    ...getLocationTerms(town.isCityDistrict ? town.district : null),
  ]);
}

export function getPlaceTerms(name: string, townNames: readonly string[]): DocumentTerm[] {
  return removeCoveredTerms([...getNameTerms(name, 0), ...townNames.flatMap(getLocationTerms)]);
}
