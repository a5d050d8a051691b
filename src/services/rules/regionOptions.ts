import { LANGUAGES, type Language } from "@/constants/languages";
import { REGION_IDS, type RegionId } from "@/constants/regions";
import { getCountryName, getRegion } from "@/services/regions/regionNames";
import { createSearchKeys, type Searchable } from "./nameFilter";

export interface RegionLabel {
  name: string;
  /** Null for a region that is a whole country. */
  countryName: string | null;
}

export interface RegionOption extends RegionLabel, Searchable {
  regionId: RegionId;
}

export interface RegionSection {
  /** A country with several regions, or null for a run of countries that are one region each. */
  title: string | null;
  items: RegionOption[];
}

export function getRegionLabel(regionId: RegionId, language: Language): RegionLabel {
  const { names, countryCode } = getRegion(regionId);
  const countryName = getCountryName(countryCode, language);
  const isWholeCountry = names.en === getCountryName(countryCode, "en");
  return { name: names[language], countryName: isWholeCountry ? null : countryName };
}

/** Sorted by country, then by name. Searchable by both, in every interface language. */
export function createRegionOptions(language: Language): RegionOption[] {
  const collator = new Intl.Collator(language);
  return REGION_IDS.map((regionId) => {
    const { names, countryCode } = getRegion(regionId);
    const label = getRegionLabel(regionId, language);
    const searchKeys = createSearchKeys(
      LANGUAGES.flatMap((code) => [names[code], getCountryName(countryCode, code)]),
    );
    return { regionId, ...label, searchKeys };
  }).sort(
    (first, second) =>
      collator.compare(first.countryName ?? first.name, second.countryName ?? second.name) ||
      collator.compare(first.name, second.name),
  );
}

/** Keeps the order of `options`. */
export function groupByCountry(options: readonly RegionOption[]): RegionSection[] {
  const sections: RegionSection[] = [];
  for (const option of options) {
    const lastSection = sections[sections.length - 1];
    if (lastSection?.title === option.countryName) lastSection.items.push(option);
    else sections.push({ title: option.countryName, items: [option] });
  }
  return sections;
}
