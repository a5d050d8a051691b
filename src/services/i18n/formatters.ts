import type { Language } from "@/constants/languages";
import type { Units } from "@/services/settings/settingsStore";

export const METERS_PER_MILE = 1609.344;
export const METERS_PER_YARD = 0.9144;
const SQUARE_METERS_PER_HECTARE = 10_000;
const NO_BREAK_SPACE = "\u00a0";

/** A leap year that starts on a Monday. */
const REFERENCE_YEAR = 2024;

export interface Formatters {
  formatInteger: (value: number) => string;
  /** `ratio` runs from 0 to 1. */
  formatPercent: (ratio: number) => string;
  formatDistance: (distanceM: number) => string;
  formatArea: (areaM2: number) => string;
  /** `YYYY-MM-DD` as "1 May 2012". */
  formatDate: (isoDate: string) => string;
  /** `MM-DD` as "1 April". */
  formatMonthDay: (monthDay: string) => string;
  /** 0 as "Mon". */
  formatWeekday: (weekday: number) => string;
  /** Minutes after midnight as "08:00". */
  formatTime: (minuteOfDay: number) => string;
}

/** The app's English follows British conventions, such as "1 May". */
function getLocale(language: Language): string {
  return language === "en" ? "en-GB" : language;
}

export function createFormatters(language: Language, units: Units): Formatters {
  const locale = getLocale(language);
  const integerFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 0 });
  const decimalFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(locale, { style: "percent" });
  const weekdayFormat = new Intl.DateTimeFormat(locale, { weekday: "short", timeZone: "UTC" });

  function formatQuantity(value: number, unit: string): string {
    return `${(value < 10 ? decimalFormat : integerFormat).format(value)}${NO_BREAK_SPACE}${unit}`;
  }

  function formatCalendarDay(isoDate: string, options: Intl.DateTimeFormatOptions): string {
    const format = new Intl.DateTimeFormat(locale, {
      day: "numeric",
      month: "long",
      timeZone: "UTC",
      ...options,
    });
    return format.format(new Date(`${isoDate}T12:00:00Z`));
  }

  return {
    formatInteger: (value) => integerFormat.format(value),
    formatPercent: (ratio) => percentFormat.format(ratio),
    formatDistance(distanceM) {
      if (units === "mi") {
        const miles = distanceM / METERS_PER_MILE;
        const yards = Math.round(distanceM / METERS_PER_YARD / 10) * 10;
        return miles < 0.5 ? formatQuantity(yards, "yd") : formatQuantity(miles, "mi");
      }
      const meters = Math.round(distanceM / 10) * 10;
      return meters < 1000 ? formatQuantity(meters, "m") : formatQuantity(distanceM / 1000, "km");
    },
    formatArea: (areaM2) =>
      Math.round(areaM2) < SQUARE_METERS_PER_HECTARE
        ? formatQuantity(Math.round(areaM2), "m²")
        : formatQuantity(areaM2 / SQUARE_METERS_PER_HECTARE, "ha"),
    formatDate: (isoDate) => formatCalendarDay(isoDate, { year: "numeric" }),
    formatMonthDay: (monthDay) => formatCalendarDay(`${REFERENCE_YEAR}-${monthDay}`, {}),
    formatWeekday: (weekday) => weekdayFormat.format(Date.UTC(REFERENCE_YEAR, 0, 1 + weekday)),
    formatTime: (minuteOfDay) =>
      [Math.floor(minuteOfDay / 60), minuteOfDay % 60]
        .map((part) => String(part).padStart(2, "0"))
        .join(":"),
  };
}
