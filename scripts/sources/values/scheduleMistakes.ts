import { MINUTES_PER_DAY } from "@/services/time/localTime";
const WEEKDAYS = ["Mo", "Tu", "We", "Th", "Fr", "Sa", "Su"];
const WEEKDAY_RANGE = /\b(Mo|Tu|We|Th|Fr|Sa|Su)(?:-(Mo|Tu|We|Th|Fr|Sa|Su))?\b/g;
const TIME_RANGE = /(\d\d):(\d\d)-(\d\d):(\d\d)/g;
const MAX_OVERNIGHT_MINUTES = 18 * 60;

interface Rule {
  dayIndexes: number[];
  /** Minutes after midnight; `end` exceeds one day when the range spans midnight. */
  timeRanges: { start: number; end: number }[];
}

function getDayIndexes(ruleText: string): number[] {
  if (/^\d\d:/.test(ruleText)) return WEEKDAYS.map((_day, index) => index);
  return [...ruleText.matchAll(WEEKDAY_RANGE)].flatMap(([, firstDay, lastDay = firstDay]) => {
    const firstIndex = WEEKDAYS.indexOf(firstDay!);
    const length = ((WEEKDAYS.indexOf(lastDay!) - firstIndex + 7) % 7) + 1;
    return Array.from({ length }, (_value, offset) => (firstIndex + offset) % 7);
  });
}

function parseRule(ruleText: string): Rule {
  const timeRanges = [...ruleText.matchAll(TIME_RANGE)].map((match) => {
    const start = Number(match[1]) * 60 + Number(match[2]);
    const end = Number(match[3]) * 60 + Number(match[4]);
    return { start, end: end > start ? end : end + MINUTES_PER_DAY };
  });
  const isClosingRule = /(off|closed)$/.test(ruleText) && !ruleText.includes(", ");
  return { dayIndexes: getDayIndexes(ruleText), timeRanges: isClosingRule ? [] : timeRanges };
}

/** "08:15-06:45" is valid syntax, but its author meant 18:45. */
function hasImplausibleOvernightRange({ timeRanges }: Rule): boolean {
  return timeRanges.some(
    ({ start, end }) => end > MINUTES_PER_DAY && end - start > MAX_OVERNIGHT_MINUTES,
  );
}

/** In "Mo-Fr 09:00-12:00; Tu 15:00-18:00" the syntax closes Tuesday morning; few mappers mean it. */
function replacesWithOtherHours(later: Rule, earlier: Rule): boolean {
  return (
    later.timeRanges.length > 0 &&
    earlier.timeRanges.length > 0 &&
    later.dayIndexes.some((dayIndex) => earlier.dayIndexes.includes(dayIndex)) &&
    later.timeRanges.every(({ start, end }) =>
      earlier.timeRanges.every((range) => end <= range.start || start >= range.end),
    )
  );
}

/** Whether a normalised `opening_hours` value probably says something that was not intended. */
export function hasLikelyMistake(normalized: string): boolean {
  const rules = normalized.split("; ").map(parseRule);
  return rules.some(
    (rule, index) =>
      hasImplausibleOvernightRange(rule) ||
      rules.slice(0, index).some((earlier) => replacesWithOtherHours(rule, earlier)),
  );
}
