import { parseGermanPeriod } from "./parseGermanPeriod";

const hours = { start: 600, end: 1320 };
const season = { start: "04-01", end: "09-30" };

test.each([
  ["10 bis 22 Uhr", { hours }],
  [" 10:00 – 22.00  UHR", { hours }],
  ["22 bis 6.30 Uhr", { hours: { start: 1320, end: 390 } }],
  ["1. April bis 30. September", { season }],
  ["1. November bis 31. März", { season: { start: "11-01", end: "03-31" } }],
  ["1. April bis 30. September 10-22 Uhr", { hours, season }],
])("parses %j", (text, expected) => {
  expect(parseGermanPeriod(text)).toEqual(expected);
});

test.each([
  "",
  "ausser 10 bis 22 Uhr",
  "10 bis 22 Uhr an Sonntagen",
  "1. April bis 30. September, Hunde erlaubt",
  "1. April bis 31. September",
  "1. Ostern bis 30. September 10-22 Uhr",
  "10 bis 25 Uhr",
])("makes no claim about %j", (text) => {
  expect(parseGermanPeriod(text)).toBeUndefined();
});
