import { COUNTRY_CODES, type CountryCode } from "@/constants/countries";
import { LANGUAGES, type Language } from "@/constants/languages";
import { REGION_IDS, type RegionId } from "@/constants/regions";
import type { LocalizedNames, Region } from "@/types/geography";
import { readPackageJson } from "./files";
import subdivisionNames from "./subdivision_names.json";

interface CldrTerritories {
  main: Record<string, { localeDisplayNames: { territories: Record<string, string> } }>;
}

/** A language without an entry uses `default`. */
const SUBDIVISION_NAMES: Record<string, Partial<LocalizedNames> & { default: string }> =
  subdivisionNames;

function buildNames(getName: (language: Language) => string): LocalizedNames {
  return Object.fromEntries(
    LANGUAGES.map((language) => [language, getName(language)]),
  ) as LocalizedNames;
}

function readCountryNames(code: CountryCode): LocalizedNames {
  return buildNames((language) => {
    const file = readPackageJson<CldrTerritories>(
      `cldr-localenames-full/main/${language}/territories.json`,
    );
    return file.main[language]!.localeDisplayNames.territories[code]!;
  });
}

function buildRegion(id: RegionId): Region {
  const countryCode = id.slice(0, 2) as CountryCode;
  const subdivisionLevel = countryCode === "CH" ? "canton" : "state";
  const level = id === countryCode ? "country" : subdivisionLevel;
  // The region GB has an entry too, because it covers England and Wales only.
  const names = SUBDIVISION_NAMES[id];
  if (names)
    return {
      id,
      countryCode,
      level,
      names: buildNames((language) => names[language] ?? names.default),
    };
  if (level !== "country") throw new Error(`subdivision_names.json has no entry for ${id}`);
  return { id, countryCode, level, names: readCountryNames(countryCode) };
}

export function buildRegionNames(): {
  countries: Record<string, LocalizedNames>;
  regions: Record<string, Region>;
} {
  return {
    countries: Object.fromEntries(COUNTRY_CODES.map((code) => [code, readCountryNames(code)])),
    regions: Object.fromEntries(REGION_IDS.map((id) => [id, buildRegion(id)])),
  };
}
