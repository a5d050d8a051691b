import { LANGUAGES } from "@/constants/languages";
import type { RegionId } from "@/constants/regions";
import { getBreedNames } from "./breedNames";
import { getRegionRules, getRuleText } from "./ruleContent";
import { getOfferedLanguages, type RuleLanguage } from "./ruleLanguages";
import type { RegionRules } from "./ruleSchema";
import { getBreedingSeason } from "./seasonState";

const FACT_NAMES = [
  "leash",
  "breedingSeason",
  "breedList",
  "competenceProof",
  "validFrom",
] as const;

type FactName = (typeof FACT_NAMES)[number];

/** One region's own rules in one language, as a flat record. */
export interface RuleSet {
  regionId: RegionId;
  lang: RuleLanguage;
  leash: RegionRules["leash"]["value"];
  /** `MM-DD`. Null means no region-wide season, unless `unknownFacts` has `breedingSeason`. */
  breedingSeasonStart: string | null;
  breedingSeasonEnd: string | null;
  /** Names in `lang` where translated, else in English. Empty means no list; null means unknown. */
  breedList: string[] | null;
  competenceProof: RegionRules["competenceProof"]["value"];
  text: string;
  /** The day on which the statute took effect; null when unknown. */
  validFrom: string | null;
  sourceUrl: string | null;
  unknownFacts: FactName[];
  /** Facts that have a value but no source. */
  unconfirmedFacts: FactName[];
}

const UNKNOWN_FACT = { value: "unknown", source: null } as const;

function getFacts(rules: RegionRules) {
  const breeds = rules.breeds.value;
  // Only local lists exist, and their content is not stored.
  const hasOnlyLocalLists = breeds !== "unknown" && !breeds.isComplete && !breeds.groups.length;
  return {
    leash: rules.leash,
    breedingSeason: rules.breedingSeason,
    breedList: hasOnlyLocalLists ? UNKNOWN_FACT : rules.breeds,
    competenceProof: rules.competenceProof,
    validFrom: rules.statute?.validFrom ?? UNKNOWN_FACT,
  };
}

/** One `RuleSet` per offered language: English, German, then the local languages. */
export function getRuleSets(regionId: RegionId): RuleSet[] {
  const rules = getRegionRules(regionId);
  const facts = getFacts(rules);
  const season = getBreedingSeason(rules);
  const breeds = facts.breedList.value;
  const breedIds =
    breeds === "unknown" ? null : [...new Set(breeds.groups.flatMap((group) => group.breedIds))];

  return getOfferedLanguages(rules.localLanguages).map((lang) => {
    const { paragraphs, visitors } = getRuleText(rules, lang);
    const breedLanguage = LANGUAGES.find((language) => language === lang) ?? "en";
    return {
      regionId,
      lang,
      leash: facts.leash.value,
      breedingSeasonStart: season?.start ?? null,
      breedingSeasonEnd: season?.end ?? null,
      breedList: breedIds && getBreedNames(breedIds, breedLanguage),
      competenceProof: facts.competenceProof.value,
      text: [...paragraphs, visitors].join("\n\n"),
      validFrom: facts.validFrom.value === "unknown" ? null : facts.validFrom.value,
      sourceUrl: rules.statute?.url ?? null,
      unknownFacts: FACT_NAMES.filter((name) => facts[name].value === "unknown"),
      unconfirmedFacts: FACT_NAMES.filter(
        (name) => facts[name].value !== "unknown" && facts[name].source === null,
      ),
    };
  });
}
