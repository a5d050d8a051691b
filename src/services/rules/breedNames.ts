import { BREED_NAME_LOADERS, type BreedId } from "@content/breeds/index";
import type { Language } from "@/constants/languages";

export type { BreedId };

export function getBreedIds(): BreedId[] {
  return Object.keys(BREED_NAME_LOADERS.en()) as BreedId[];
}

export function isBreedId(value: unknown): value is BreedId {
  return getBreedIds().includes(value as BreedId);
}

export function getBreedName(breedId: BreedId, language: Language): string {
  return BREED_NAME_LOADERS[language]()[breedId];
}

/** The names in the alphabetical order of `language`. */
export function getBreedNames(breedIds: readonly BreedId[], language: Language): string[] {
  return breedIds
    .map((breedId) => getBreedName(breedId, language))
    .sort(new Intl.Collator(language).compare);
}
