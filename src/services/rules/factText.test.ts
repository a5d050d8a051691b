import { REGION_IDS } from "@/constants/regions";
import { createI18n } from "@/services/i18n/createI18n";
import { createFormatters } from "@/services/i18n/formatters";
import {
  describeBreedingSeason,
  describeBreedList,
  describeCompetenceProof,
  describeForestDuty,
  describeLeash,
} from "./factText";
import { getRegionRules } from "./ruleContent";

const { t } = createI18n("en");
const formatters = createFormatters("en", "km");

it.each(REGION_IDS)(
  "%s words every unknown as not confirmed and marks every fact without a source",
  (regionId) => {
    const rules = getRegionRules(regionId);
    const factsWithTexts = [
      [rules.leash, describeLeash(rules, t)],
      [rules.forestLeashAllYear, describeForestDuty(rules, t)],
      [rules.breedingSeason, describeBreedingSeason(rules, t, formatters)],
      [rules.breeds, describeBreedList(rules.breeds, t)],
      [rules.competenceProof, describeCompetenceProof(rules, t)],
    ] as const;
    for (const [fact, { text, certainty }] of factsWithTexts) {
      expect(text === "Not confirmed: ask locally").toBe(fact.value === "unknown");
      expect(certainty === "unconfirmed").toBe(fact.value !== "unknown" && fact.source === null);
    }
  },
);

it.each([
  ["DE-BY", "No region-wide duty; local rules apply"],
  ["AT-9", "Leash or muzzle required in public all year"],
] as const)("words the leash rule of %s", (regionId, expected) => {
  expect(describeLeash(getRegionRules(regionId), t).text).toBe(expected);
});

it.each(["BE", "IT"] as const)("says that local lists may apply in %s", (regionId) => {
  expect(describeBreedList(getRegionRules(regionId).breeds, t).text).toBe(
    "No national list; local lists may apply",
  );
});
