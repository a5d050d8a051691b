export const MINUTES_PER_DAY = 24 * 60;

export interface LocalTime {
  /** `MM-DD`. */
  monthDay: string;
  /** 0 is Monday. */
  weekday: number;
  minuteOfDay: number;
}

/** Creating a format is slow on Hermes. */
const formatsByTimeZone = new Map<string | undefined, Intl.DateTimeFormat>();

/** The wall clock at `date` in an IANA time zone, by default the device's. */
export function getLocalTime(date: Date, timeZone?: string): LocalTime {
  let format = formatsByTimeZone.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat("en-GB", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    });
    // The device's zone changes on a journey, so its format is not kept.
    if (timeZone) formatsByTimeZone.set(timeZone, format);
  }
  // Hermes on iOS has no `formatToParts`; en-GB prints "31/12/2027, 23:59".
  const [day, month, year, hour, minute] = format.format(date).match(/\d+/g)!;
  const sundayBasedWeekday = new Date(
    Date.UTC(Number(year), Number(month) - 1, Number(day)),
  ).getUTCDay();
  return {
    monthDay: `${month}-${day}`,
    weekday: (sundayBasedWeekday + 6) % 7,
    minuteOfDay: Number(hour) * 60 + Number(minute),
  };
}
