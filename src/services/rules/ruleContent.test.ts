import { readdirSync } from "node:fs";
import { BREED_NAME_LOADERS } from "@content/breeds/index";
import { COUNTRY_CODES } from "@/constants/countries";
import { LANGUAGES } from "@/constants/languages";
import { REGION_IDS } from "@/constants/regions";
import { getRegion } from "@/services/regions/regionNames";
import { getBreedIds } from "./breedNames";
import { getNationalRules, getRegionRules, getRuleText } from "./ruleContent";
import { getOfferedLanguages } from "./ruleLanguages";
import { nationalRulesSchema, regionRulesSchema } from "./ruleSchema";

const FEDERAL_COUNTRY_CODES = ["AT", "CH", "DE"] as const;

describe("regional rules", () => {
  it("has one file for each of the 93 regions", () => {
    const fileNames = readdirSync("content/rules/regions");
    expect(fileNames).toHaveLength(93);
    expect(fileNames.sort()).toEqual(REGION_IDS.map((id) => `${id}.json`).sort());
  });

  it.each(REGION_IDS)("%s passes the schema", (regionId) => {
    expect(regionRulesSchema.parse(getRegionRules(regionId)).regionId).toBe(regionId);
  });

  it.each(REGION_IDS)("%s has a distinct text in each offered language", (regionId) => {
    const rules = getRegionRules(regionId);
    const languages = getOfferedLanguages(rules.localLanguages);
    const texts = languages.map((language) => getRuleText(rules, language).paragraphs.join());
    expect(Object.keys(rules.texts).sort()).toEqual([...languages].sort());
    expect(new Set(texts).size).toBe(languages.length);
  });

  it("rejects a breed id without a name", () => {
    const value = { groups: [{ measures: ["ban"], breedIds: ["unicorn"] }], isComplete: true };
    const rules = { ...getRegionRules("DK"), breeds: { value, source: null } };
    expect(regionRulesSchema.safeParse(rules).success).toBe(false);
  });

  it("throws for a language that is not offered", () => {
    expect(() => getRuleText(getRegionRules("DK"), "fr")).toThrow('language "fr"');
  });
});

describe("national rules", () => {
  it("exist for the federal countries only", () => {
    expect(COUNTRY_CODES.filter(getNationalRules)).toEqual(FEDERAL_COUNTRY_CODES);
  });

  it.each(FEDERAL_COUNTRY_CODES)("%s passes the schema", (countryCode) => {
    expect(nationalRulesSchema.parse(getNationalRules(countryCode)).countryCode).toBe(countryCode);
  });

  it.each(FEDERAL_COUNTRY_CODES)("%s has a text in each language of its regions", (countryCode) => {
    const languages = REGION_IDS.filter((id) => getRegion(id).countryCode === countryCode).flatMap(
      (id) => getOfferedLanguages(getRegionRules(id).localLanguages),
    );
    expect(Object.keys(getNationalRules(countryCode)!.texts)).toEqual(
      expect.arrayContaining(languages),
    );
  });
});

describe("breed names", () => {
  it.each(LANGUAGES)("%s has a distinct name for each breed id", (language) => {
    const names = BREED_NAME_LOADERS[language]();
    expect(Object.keys(names).sort()).toEqual(getBreedIds().sort());
    expect(new Set(Object.values(names).filter(Boolean)).size).toBe(getBreedIds().length);
  });
});
