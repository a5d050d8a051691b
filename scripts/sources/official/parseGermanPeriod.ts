import { MINUTES_PER_DAY } from "@/services/time/localTime";
import type { DailyPeriod, PlaceCondition, Season } from "@/types/place";

// prettier-ignore
const MONTH_NAMES = [
  "januar", "februar", "märz", "april", "mai", "juni",
  "juli", "august", "september", "oktober", "november", "dezember",
];
const MONTH_LENGTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

const DATE = String.raw`(\d{1,2})\. ?([a-zä]+)`;
const TIME = String.raw`(\d{1,2})(?:[.:]([0-5]\d))?`;
const SEPARATOR = " ?(?:bis|-|–) ?";
const SEASON_PATTERN = new RegExp(`^${DATE}${SEPARATOR}${DATE}(?:,? |$)`);
const HOURS_PATTERN = new RegExp(`^${TIME}${SEPARATOR}${TIME} uhr$`);

function formatMonthDay(day = "", monthName = ""): string | null {
  const monthIndex = MONTH_NAMES.indexOf(monthName);
  if (Number(day) < 1 || Number(day) > (MONTH_LENGTHS[monthIndex] ?? 0)) return null;
  return `${String(monthIndex + 1).padStart(2, "0")}-${day.padStart(2, "0")}`;
}

function parseSeason(match: RegExpExecArray): Season | null {
  const start = formatMonthDay(match[1], match[2]);
  const end = formatMonthDay(match[3], match[4]);
  return start && end ? { start, end } : null;
}

function parseHours(text: string): DailyPeriod | null {
  const match = HOURS_PATTERN.exec(text);
  if (!match) return null;
  const start = Number(match[1]) * 60 + Number(match[2] ?? 0);
  const end = Number(match[3]) * 60 + Number(match[4] ?? 0);
  return start < MINUTES_PER_DAY && end <= MINUTES_PER_DAY ? { start, end } : null;
}

/**
 * Parses a season, daily hours or both, as in "1. April bis 30. September 10-22 Uhr". Returns
 * undefined if `text` holds anything else, since one more word ("ausser") can invert the meaning.
 */
export function parseGermanPeriod(text: string): PlaceCondition["appliesDuring"] {
  const normalizedText = text.normalize("NFC").toLowerCase().replace(/\s+/g, " ").trim();
  const seasonMatch = SEASON_PATTERN.exec(normalizedText);
  const hoursText = normalizedText.slice(seasonMatch?.[0].length);
  const hours = parseHours(hoursText);
  if (!seasonMatch) return hours ? { hours } : undefined;

  const season = parseSeason(seasonMatch);
  if (!season) return undefined;
  if (!hoursText) return { season };
  return hours ? { hours, season } : undefined;
}
