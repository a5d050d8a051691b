import type { CountryCode } from "@/constants/countries";
import type { GeonamesRecord } from "./geonames";
import { findNativeName } from "./nativeScript";
import townNameOverrides from "./town_name_overrides.json";

const NAMES_BY_GEONAMES_ID: Record<number, string> = townNameOverrides;

/** Countries whose GeoNames names often lack accents, with the accented letters of each language. */
const ACCENTED_LETTERS: Partial<Record<CountryCode, string>> = {
  LT: "ąčęėįšųūž",
  LV: "āčēģīķļņšūž",
  MD: "ăâîșț",
  RO: "ăâîșț",
};

const SEARCHABLE_NAME = /^[\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\p{M}\d .'’ʼ/()-]+$/u;
const AIRPORT_CODE = /^[A-Z\d]{2,5}$/;
/** Names of a municipality, as in "Gmina Purda", which only repeat the town's name. */
const MUNICIPALITY_NAME = /^(Comuna|Gmina|Obshhina|Ґміна|Гмина|Община) | Municipality$/;
/** As in "Zürich (Kreis 11) / Oerlikon". */
const CITY_PREFIX = /^.+ \(Kreis \d+\) \/ /;

/** Equal for names that differ only by case or accents. */
function foldName(name: string): string {
  return name.toLowerCase().normalize("NFD").replace(/\p{M}/gu, "").replace(/ł/g, "l");
}

/** GeoNames often has the Turkish cedilla where Romanian has a comma below. */
export function fixRomanianLetters(name: string): string {
  return name
    .replace(/ş/g, "ș")
    .replace(/Ş/g, "Ș")
    .replace(/ţ/g, "ț")
    .replace(/Ţ/g, "Ț")
    .replace(/ã/g, "ă");
}

function getAccentedLetters(name: string): string[] {
  return name.toLowerCase().match(/[^ -~]/g) ?? [];
}

function restoreAccents(name: string, alternateNames: string[], accentedLetters: string): string {
  return alternateNames
    .filter(
      (alternate) =>
        foldName(alternate) === foldName(name) && alternate !== alternate.toLowerCase(),
    )
    .filter((alternate) =>
      getAccentedLetters(alternate).every((letter) => accentedLetters.includes(letter)),
    )
    .reduce(
      (best, alternate) =>
        getAccentedLetters(alternate).length > getAccentedLetters(best).length ? alternate : best,
      name,
    );
}

export function getLocalName({ id, name, alternateNames, countryCode }: GeonamesRecord): string {
  const knownName = NAMES_BY_GEONAMES_ID[id] ?? findNativeName(name, alternateNames, countryCode);
  if (knownName) return knownName;
  const accentedLetters = ACCENTED_LETTERS[countryCode];
  if (!accentedLetters) return name.replace(CITY_PREFIX, "");
  return countryCode === "RO" || countryCode === "MD"
    ? restoreAccents(
        fixRomanianLetters(name),
        alternateNames.map(fixRomanianLetters),
        accentedLetters,
      )
    : restoreAccents(name, alternateNames, accentedLetters);
}

function isSearchable(name: string): boolean {
  // Machine romanisations of Asian and Arabic names are all lowercase.
  return (
    SEARCHABLE_NAME.test(name) &&
    !AIRPORT_CODE.test(name) &&
    !MUNICIPALITY_NAME.test(name) &&
    name !== name.toLowerCase()
  );
}

/** Other names that people may type. Of names that differ only by case or accents, one is kept. */
export function getAltNames({ name, alternateNames }: GeonamesRecord, localName: string): string[] {
  // GeoNames lists an ASCII copy of each name; visiting accented names first keeps the original.
  const alternates = alternateNames
    .filter(isSearchable)
    .sort((first, second) => getAccentedLetters(second).length - getAccentedLetters(first).length);
  const namesByFoldedName = new Map<string, string>();
  for (const candidate of [localName, name.replace(CITY_PREFIX, ""), ...alternates]) {
    const foldedName = foldName(candidate);
    if (!namesByFoldedName.has(foldedName)) namesByFoldedName.set(foldedName, candidate);
  }
  return [...namesByFoldedName.values()].slice(1).sort();
}
