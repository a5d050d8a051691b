import type { DailyPeriod, Season } from "@/types/place";

/** Both end days count. `MM-DD` strings sort in calendar order. */
export function isInSeason({ start, end }: Season, monthDay: string): boolean {
  return start <= end ? monthDay >= start && monthDay <= end : monthDay >= start || monthDay <= end;
}

export function isInDailyPeriod({ start, end }: DailyPeriod, minuteOfDay: number): boolean {
  return start < end
    ? minuteOfDay >= start && minuteOfDay < end
    : minuteOfDay >= start || minuteOfDay < end;
}
