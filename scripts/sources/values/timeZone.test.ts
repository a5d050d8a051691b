import { COUNTRY_CODES, type CountryCode } from "@/constants/countries";
import { getTimeZone } from "./timeZone";

test.each<[string, CountryCode, number, number, string | null]>([
  ["Tenerife", "ES", 28.46, -16.25, "Atlantic/Canary"],
  ["Ceuta", "ES", 35.89, -5.32, "Europe/Madrid"],
  ["Flores", "PT", 39.45, -31.13, "Atlantic/Azores"],
  ["Funchal", "PT", 32.65, -16.91, "Atlantic/Madeira"],
  ["Valença, at the border", "PT", 42.03, -8.64, "Europe/Lisbon"],
  ["Tui, at the border", "ES", 42.05, -8.64, "Europe/Madrid"],
  ["Simferopol", "UA", 44.95, 34.1, "Europe/Simferopol"],
  ["Réunion", "FR", -20.88, 55.45, null],
])("gives the time zone of %s", (_name, countryCode, lat, lon, expected) => {
  expect(getTimeZone(countryCode, { lat, lon })).toBe(expected);
});

test.each(COUNTRY_CODES)("gives a valid IANA name for %s", (countryCode) => {
  const timeZone = getTimeZone(countryCode, { lat: 50, lon: 10 })!;
  expect(() => new Intl.DateTimeFormat("en", { timeZone })).not.toThrow();
});
