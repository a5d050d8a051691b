import { isInSeason } from "@/services/time/periods";
import type { Season } from "@/types/place";
import type { RegionRules, RuleSeason } from "./ruleSchema";

export const MONTH_NUMBERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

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
