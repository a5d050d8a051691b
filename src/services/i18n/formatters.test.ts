import { createFormatters } from "./formatters";

const replaceNoBreakSpaces = (text: string) => text.replace(/\u00a0/g, " ");

test.each([
  ["en", "km", 384, "380 m"],
  ["en", "km", 997, "1 km"],
  ["en", "km", 2449, "2.4 km"],
  ["de", "km", 2449, "2,4 km"],
  ["de", "km", 1_234_000, "1.234 km"],
  ["en", "mi", 183, "200 yd"],
  ["en", "mi", 4023, "2.5 mi"],
] as const)("distance in %s and %s: %p m reads %p", (language, units, distanceM, expected) => {
  expect(replaceNoBreakSpaces(createFormatters(language, units).formatDistance(distanceM))).toBe(
    expected,
  );
});

test.each([
  [2521, "2,521 m²"],
  [9999.6, "1 ha"],
  [14_200, "1.4 ha"],
])("an area of %p m² reads %p", (areaM2, expected) => {
  expect(replaceNoBreakSpaces(createFormatters("en", "km").formatArea(areaM2))).toBe(expected);
});

test.each([
  ["en", "1 May 2012"],
  ["pl", "1 maja 2012"],
] as const)("a date in %s reads %p", (language, expected) => {
  expect(createFormatters(language, "km").formatDate("2012-05-01")).toBe(expected);
});

test("29 February is a valid day of a season", () => {
  expect(createFormatters("en", "km").formatMonthDay("02-29")).toBe("29 February");
});
