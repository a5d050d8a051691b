import type { Language } from "@/constants/languages";
import { isInSeason } from "@/services/time/periods";
import type { Season } from "@/types/place";
import type { RegionRules, RuleSeason } from "./ruleSchema";

/** Null when the region has no season or the season is unknown. */
export function getBreedingSeason(rules: RegionRules): RuleSeason | null {
  const { value } = rules.breedingSeason;
  return typeof value === "object" ? value : null;
}

/** Null when nothing can be claimed: no dates are stored, or another district's may be running. */
export function getSeasonState(rules: RegionRules, monthDay: string): "active" | "inactive" | null {
  const season = getBreedingSeason(rules);
  if (!season) return null;
  if (isInSeason(season, monthDay)) return "active";
  return season.variesLocally || rules.breedingSeason.source === null ? null : "inactive";
}

/** Whether any day of the month lies in `season`. `monthNumber` 1 is January. */
export function isMonthInSeason(season: Season, monthNumber: number): boolean {
  const month = String(monthNumber).padStart(2, "0");
  return isInSeason(season, `${month}-01`) || season.start.startsWith(month);
}

/** January first. Taken from the full name, since the narrow form is a digit in Czech. */
export function getMonthInitials(language: Language): string[] {
  const format = new Intl.DateTimeFormat(language, { month: "long", timeZone: "UTC" });
  return Array.from({ length: 12 }, (_item, monthIndex) =>
    format
      .format(Date.UTC(2024, monthIndex, 15))
      .charAt(0)
      .toUpperCase(),
  );
}
