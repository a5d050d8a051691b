import type { TFunction } from "i18next";
import type { Formatters } from "@/services/i18n/formatters";
import type { BreedGroup, RegionRules, RuleSeason, Statute } from "./ruleSchema";

export interface FactText {
  text: string;
  /** `unconfirmed`: the fact has a value but no source. */
  certainty: "confirmed" | "unconfirmed" | "unknown";
}

/** The only path from a fact to its text, so that an unknown value never reaches `describeValue`. */
function describeFact<Value>(
  fact: { value: Value | "unknown"; source: string | null },
  t: TFunction,
  describeValue: (value: Exclude<Value, "unknown">) => string,
): FactText {
  if (fact.value === "unknown") return { text: t("rules.unknown"), certainty: "unknown" };
  return {
    text: describeValue(fact.value as Exclude<Value, "unknown">),
    certainty: fact.source === null ? "unconfirmed" : "confirmed",
  };
}

export function describeLeash(rules: RegionRules, t: TFunction): FactText {
  return describeFact(rules.leash, t, (leash) =>
    rules.muzzleReplacesLeash && (leash === "general" || leash === "urban")
      ? t(`rules.leash.orMuzzle.${leash}`)
      : t(`rules.leash.${leash}`),
  );
}

export function describeForestDuty(rules: RegionRules, t: TFunction): FactText {
  return describeFact(rules.forestLeashAllYear, t, (isRequired) =>
    t(isRequired ? "rules.forest.allYear" : "rules.forest.notAllYear"),
  );
}

export function describeCompetenceProof(rules: RegionRules, t: TFunction): FactText {
  return describeFact(rules.competenceProof, t, (duty) => t(`rules.competence.${duty}`));
}

export function describeSeasonDates(
  season: RuleSeason,
  t: TFunction,
  formatters: Formatters,
): string {
  return t("rules.season.dates", {
    start: formatters.formatMonthDay(season.start),
    end: formatters.formatMonthDay(season.end),
  });
}

export function describeSeasonScopes(season: RuleSeason, t: TFunction): string {
  const areas = season.scopes.map((scope) => t(`rules.season.scopes.${scope}`)).join(", ");
  return t("rules.season.where", { areas });
}

export function describeBreedingSeason(
  rules: RegionRules,
  t: TFunction,
  formatters: Formatters,
): FactText {
  return describeFact(rules.breedingSeason, t, (season) =>
    season === "none" ? t("rules.season.none") : describeSeasonDates(season, t, formatters),
  );
}

function describeMeasures(groups: readonly BreedGroup[], t: TFunction): string {
  const measures = new Set(groups.flatMap((group) => group.measures));
  return [...measures].map((measure) => t(`rules.breeds.measures.${measure}`)).join(" · ");
}

/** The measures of one group, with its pedigree condition if it has one. */
export function describeBreedGroup(group: BreedGroup, t: TFunction): string {
  const measures = describeMeasures([group], t);
  return group.pedigree ? t(`rules.breeds.${group.pedigree}`, { measures }) : measures;
}

export function describeBreedList(breeds: RegionRules["breeds"], t: TFunction): FactText {
  return describeFact(breeds, t, ({ groups, isComplete }) => {
    if (groups.length > 0) return describeMeasures(groups, t);
    return t(isComplete ? "rules.breeds.none" : "rules.breeds.localOnly");
  });
}

export function describeValidFrom(
  statute: Statute,
  t: TFunction,
  formatters: Formatters,
): FactText {
  return describeFact(statute.validFrom, t, (isoDate) =>
    t("rules.statute.validFromDate", { date: formatters.formatDate(isoDate) }),
  );
}
