import { LANGUAGES, type Language } from "@/constants/languages";
import { getBreedIds, getBreedName, type BreedId } from "./breedNames";
import { createSearchKeys, type Searchable } from "./nameFilter";

export interface BreedOption extends Searchable {
  breedId: BreedId;
  name: string;
}

/** Sorted by name in `language`, and searchable in every interface language. */
export function createBreedOptions(language: Language): BreedOption[] {
  const collator = new Intl.Collator(language);
  return getBreedIds()
    .map((breedId) => ({
      breedId,
      name: getBreedName(breedId, language),
      searchKeys: createSearchKeys(LANGUAGES.map((code) => getBreedName(breedId, code))),
    }))
    .sort((first, second) => collator.compare(first.name, second.name));
}
