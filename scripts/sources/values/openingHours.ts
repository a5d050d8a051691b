import OpeningHours, { type opening_hours_warning_type as WarningType } from "opening_hours";
import { MINUTES_PER_DAY } from "@/services/time/localTime";
import type { WeeklyInterval } from "@/types/place";
import { hasLikelyMistake } from "./scheduleMistakes";

export interface CompiledHours {
  /** Null unless the hours are certain and the same in every week, holidays aside. */
  intervals: WeeklyInterval[] | null;
  /** The place never closes, holidays included. */
  open24h: boolean;
}

const UNCOMPILED: CompiledHours = { intervals: null, open24h: false };
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

// The library evaluates local dates and needs a holiday calendar to parse PH and SH. This week has
// no holiday in that calendar and no clock change in any time zone, so the result is the same on
// every machine.
const REFERENCE_YEAR = 2024;
const REFERENCE_MONDAY = 15;
const HOLIDAY_LOCATION = { lat: 52.5, lon: 13.4, address: { country_code: "de", state: "Berlin" } };

/** Everything that a normalised weekly schedule consists of. School holidays may only close. */
const WEEKLY_TOKENS =
  /SH(?:,PH)? (?:off|closed)|Mo|Tu|We|Th|Fr|Sa|Su|PH|24\/7|\d\d:\d\d-\d\d:\d\d|off|closed|open|[-,; ]/g;

/** Comments, fallback rules, open ends and unknown states. */
const UNCERTAIN_SYNTAX = /["|+]|unknown/;
const CLOSING_RULE = /off|closed/;

/** Warnings about style only. Any other warning means that the parser guessed. */
const STYLE_WARNINGS = new Set<WarningType>([
  "combine_rules",
  "hour_min_separator",
  "no_colon_after",
  "nothing_useful",
  "omit_ko",
  "please_use_ok_for_ko",
  "public_holiday",
  "separator_for_readability",
  "strange_24_7",
  "value_ends_with_token",
  "word_error_correction",
  // These depend on the build date, which must not change the result.
  "date_past",
  "date_range_past",
  "year_past",
]);

function isUnambiguous(hours: OpeningHours, normalized: string): boolean {
  return (
    !hasLikelyMistake(normalized) &&
    hours.getStructuredWarnings().every((warning) => STYLE_WARNINGS.has(warning.type))
  );
}

function getMinuteOfWeek(date: Date): number {
  const dayIndex = date.getDate() - REFERENCE_MONDAY;
  return dayIndex * MINUTES_PER_DAY + date.getHours() * 60 + date.getMinutes();
}

/** The library splits an open period wherever the matching rule changes; this joins the parts. */
function getOpenPeriods(hours: OpeningHours, from: Date, to: Date): [Date, Date][] {
  const periods: [Date, Date][] = [];
  for (const [start, end] of hours.getOpenIntervals(from, to)) {
    const previous = periods.at(-1);
    if (previous && start <= previous[1]) previous[1] = end;
    else if (start < end) periods.push([start, end]);
  }
  return periods;
}

/** Checks the reference year and every year that `normalized` names. */
function isAlwaysOpen(hours: OpeningHours, normalized: string): boolean {
  const namedYears = (normalized.match(/\b\d{4}\b/g) ?? []).map(Number);
  return [...new Set([REFERENCE_YEAR, ...namedYears])].every((year) => {
    const [from, to] = [new Date(year, 0, 1), new Date(year + 1, 0, 1)];
    const [period] = getOpenPeriods(hours, from, to);
    return period !== undefined && period[0] <= from && period[1] >= to;
  });
}

function evaluateHours(text: string): CompiledHours {
  // Parsing dominates the import's run time, so text that cannot compile is not parsed.
  if (UNCERTAIN_SYNTAX.test(text)) return UNCOMPILED;
  const hours = new OpeningHours(text, HOLIDAY_LOCATION);
  const normalized = hours.prettifyValue();
  if (UNCERTAIN_SYNTAX.test(normalized) || !isUnambiguous(hours, normalized)) {
    return UNCOMPILED;
  }
  const intervals = getOpenPeriods(
    hours,
    new Date(REFERENCE_YEAR, 0, REFERENCE_MONDAY),
    new Date(REFERENCE_YEAR, 0, REFERENCE_MONDAY + 7),
  ).map(([start, end]): WeeklyInterval => [getMinuteOfWeek(start), getMinuteOfWeek(end)]);
  const [first] = intervals;
  if (!first) return UNCOMPILED;

  const coversWeek = first[0] === 0 && first[1] === MINUTES_PER_WEEK;
  const open24h = coversWeek && !CLOSING_RULE.test(normalized) && isAlwaysOpen(hours, normalized);
  const isWeekly = normalized.replace(WEEKLY_TOKENS, "") === "";
  return { intervals: open24h || isWeekly ? intervals : null, open24h };
}

const compiledHoursByText = new Map<string, CompiledHours>();

/** Compiles an OpenStreetMap `opening_hours` value. Invalid text gives no intervals. */
export function compileOpeningHours(text: string): CompiledHours {
  let compiled = compiledHoursByText.get(text);
  if (!compiled) {
    try {
      compiled = evaluateHours(text);
    } catch {
      // The library throws on any syntax error, and free text is common in this tag.
      compiled = UNCOMPILED;
    }
    compiledHoursByText.set(text, compiled);
  }
  return compiled;
}
