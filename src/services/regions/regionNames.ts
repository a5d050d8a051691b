import type { CountryCode } from "@/constants/countries";
import type { Language } from "@/constants/languages";
import type { RegionId } from "@/constants/regions";
import type { Region } from "@/types/geography";
import regionNames from "../../../data/geography/region_names.json";

export function getRegion(id: RegionId): Region {
  // A JSON import widens the literal types of `id`, `countryCode` and `level` to `string`.
  return regionNames.regions[id] as Region;
}

export function getCountryName(code: CountryCode, language: Language): string {
  return regionNames.countries[code][language];
}
