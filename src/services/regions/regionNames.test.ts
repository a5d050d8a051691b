import { COUNTRY_CODES } from "@/constants/countries";
import { LANGUAGES } from "@/constants/languages";
import { REGION_IDS } from "@/constants/regions";
import { getCountryName, getRegion } from "./regionNames";

test.each(LANGUAGES)("every region has a distinct name in %s", (language) => {
  const names = REGION_IDS.map((id) => getRegion(id).names[language]).filter(Boolean);
  expect(new Set(names).size).toBe(REGION_IDS.length);
});

test.each(LANGUAGES)("every country has a distinct name in %s", (language) => {
  const names = COUNTRY_CODES.map((code) => getCountryName(code, language)).filter(Boolean);
  expect(new Set(names).size).toBe(COUNTRY_CODES.length);
});

test.each([
  ["CH-BE", "CH", "canton", { en: "Bern", fr: "Berne" }],
  ["DE-BY", "DE", "state", { en: "Bavaria", cs: "Bavorsko", da: "Bayern" }],
  ["FR", "FR", "country", { de: "Frankreich" }],
] as const)("describes %s", (id, countryCode, level, names) => {
  expect(getRegion(id)).toMatchObject({ id, countryCode, level, names });
});
