import type { TFunction } from "i18next";
import type { Formatters } from "@/services/i18n/formatters";
import { MINUTES_PER_DAY } from "@/services/time/localTime";
import type { OpeningStatus } from "./openingStatus";

/** "Open until 18:00", "Closed, opens Mon 08:00". The weekday is left out for a change today. */
export function describeOpeningStatus(
  status: OpeningStatus,
  t: TFunction,
  formatters: Formatters,
): string {
  if (status.kind === "alwaysOpen") return t("hours.alwaysOpen");
  const { kind, weekday, minuteOfDay, minutesFromNow } = status;
  // Closing at midnight reads as the end of the day before.
  const isMidnightClosing = kind === "open" && minuteOfDay === 0;
  const shownMinute = isMidnightClosing ? MINUTES_PER_DAY : minuteOfDay;
  const shownWeekday = isMidnightClosing ? (weekday + 6) % 7 : weekday;
  const time = formatters.formatTime(shownMinute);
  if (minutesFromNow <= shownMinute) return t(`hours.${kind}Today`, { time });
  return t(`hours.${kind}Later`, { weekday: formatters.formatWeekday(shownWeekday), time });
}
