import { NATIONAL_RULE_LOADERS, REGION_RULE_LOADERS } from "@content/rules/index";
import type { CountryCode } from "@/constants/countries";
import type { RegionId } from "@/constants/regions";
import type { RuleLanguage } from "./ruleLanguages";
import type { NationalRules, RegionRules, RuleText } from "./ruleSchema";

export function getRegionRules(regionId: RegionId): RegionRules {
  return REGION_RULE_LOADERS[regionId]();
}

/** Federal law of Austria, Germany or Switzerland. Null elsewhere: the region's rules include it. */
export function getNationalRules(countryCode: CountryCode): NationalRules | null {
  return NATIONAL_RULE_LOADERS[countryCode]?.() ?? null;
}

/** Throws when `language` is not offered for `rules`. */
export function getRuleText(rules: RegionRules | NationalRules, language: RuleLanguage): RuleText {
  const text = rules.texts[language];
  if (!text) throw new RangeError(`The rules have no text for language "${language}"`);
  return text;
}
