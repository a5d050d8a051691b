import { createI18n } from "@/services/i18n/createI18n";
import { createFormatters } from "@/services/i18n/formatters";
import type { WeeklyInterval } from "@/types/place";
import { getOpeningStatus } from "./openingStatus";
import { describeOpeningStatus } from "./openingText";

const { t } = createI18n("en");
const formatters = createFormatters("en", "km");

const createInterval = (weekday: number, startHour: number, endHour: number): WeeklyInterval => [
  (weekday * 24 + startHour) * 60,
  (weekday * 24 + endHour) * 60,
];
const WEEKDAYS = [0, 1, 2, 3, 4].map((weekday) => createInterval(weekday, 8, 18));
const SUNDAY_NIGHT = [createInterval(0, 0, 2), createInterval(6, 20, 24)];

// 2027-01-11 is a Monday.
test.each([
  [WEEKDAYS, "Europe/Zurich", "2027-01-11T10:00Z", "Open until 18:00"],
  [WEEKDAYS, "Europe/Zurich", "2027-01-11T06:59Z", "Closed, opens 08:00"],
  [WEEKDAYS, "Europe/Zurich", "2027-01-11T07:00Z", "Open until 18:00"],
  [WEEKDAYS, "Europe/Zurich", "2027-01-11T17:00Z", "Closed, opens Tue 08:00"],
  [WEEKDAYS, "Europe/Lisbon", "2027-01-11T17:00Z", "Open until 18:00"],
  [WEEKDAYS, "Europe/Zurich", "2027-07-12T16:30Z", "Closed, opens Tue 08:00"],
  [WEEKDAYS, "Europe/Zurich", "2027-01-16T10:00Z", "Closed, opens Mon 08:00"],
  [SUNDAY_NIGHT, "Europe/Zurich", "2027-01-17T21:00Z", "Open until Mon 02:00"],
  [[createInterval(0, 17, 24)], "Europe/Zurich", "2027-01-11T20:00Z", "Open until 24:00"],
  [[createInterval(0, 8, 12)], "Europe/Zurich", "2027-01-11T20:00Z", "Closed, opens Mon 08:00"],
  [[createInterval(0, 0, 168)], "Europe/Zurich", "2027-01-11T20:00Z", "Open 24 hours"],
])("hours %j in %s at %s read %p", (intervals, timeZone, date, expected) => {
  const status = getOpeningStatus(
    { open24h: false, weeklyHours: { timeZone, intervals } },
    new Date(date),
  );

  expect(describeOpeningStatus(status!, t, formatters)).toBe(expected);
});

test("hours that were not compiled allow no claim", () => {
  expect(
    getOpeningStatus({ open24h: false, weeklyHours: null }, new Date("2027-01-11")),
  ).toBeNull();
});
