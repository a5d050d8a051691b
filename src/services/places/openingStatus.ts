import { getLocalTime, MINUTES_PER_DAY } from "@/services/time/localTime";
import type { Place, WeeklyHours } from "@/types/place";

const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

/** The next change between open and closed, in the place's local time. */
export interface OpeningChange {
  /** 0 is Monday. */
  weekday: number;
  minuteOfDay: number;
  minutesFromNow: number;
}

export type OpeningStatus = { kind: "alwaysOpen" } | ({ kind: "open" | "closed" } & OpeningChange);

function getWeeklyStatus({ timeZone, intervals }: WeeklyHours, date: Date): OpeningStatus | null {
  const firstInterval = intervals[0];
  if (!firstInterval) return null;
  const { weekday, minuteOfDay } = getLocalTime(date, timeZone);
  const currentMinuteOfWeek = weekday * MINUTES_PER_DAY + minuteOfDay;
  const toChange = (minuteOfWeek: number): OpeningChange => ({
    weekday: Math.floor(minuteOfWeek / MINUTES_PER_DAY) % 7,
    minuteOfDay: minuteOfWeek % MINUTES_PER_DAY,
    minutesFromNow: minuteOfWeek - currentMinuteOfWeek,
  });

  const interval = intervals.find(([, end]) => end > currentMinuteOfWeek);
  if (!interval) return { kind: "closed", ...toChange(MINUTES_PER_WEEK + firstInterval[0]) };
  const [start, end] = interval;
  if (start > currentMinuteOfWeek) return { kind: "closed", ...toChange(start) };
  if (end - start === MINUTES_PER_WEEK) return { kind: "alwaysOpen" };
  const continuesOnMonday = end === MINUTES_PER_WEEK && firstInterval[0] === 0;
  return { kind: "open", ...toChange(continuesOnMonday ? end + firstInterval[1] : end) };
}

/** Null when the place's hours allow no claim. Public holidays are not considered. */
export function getOpeningStatus(
  place: Pick<Place, "open24h" | "weeklyHours">,
  date: Date,
): OpeningStatus | null {
  if (place.open24h) return { kind: "alwaysOpen" };
  return place.weeklyHours && getWeeklyStatus(place.weeklyHours, date);
}
