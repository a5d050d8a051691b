import type { CountryCode } from "@/constants/countries";
import type { Bounds, Coordinates } from "@/types/geometry";
import { containsCoordinates } from "@/utils/bounds";

/** Keyed by country, because coordinate lookup libraries are lossy near borders. */
// prettier-ignore
const MAINLAND_TIME_ZONES: Record<CountryCode, string> = {
  AD: "Europe/Andorra", AL: "Europe/Tirane", AT: "Europe/Vienna", BA: "Europe/Sarajevo",
  BE: "Europe/Brussels", BG: "Europe/Sofia", CH: "Europe/Zurich", CY: "Asia/Nicosia",
  CZ: "Europe/Prague", DE: "Europe/Berlin", DK: "Europe/Copenhagen", EE: "Europe/Tallinn",
  ES: "Europe/Madrid", FI: "Europe/Helsinki", FR: "Europe/Paris", GB: "Europe/London",
  GR: "Europe/Athens", HR: "Europe/Zagreb", HU: "Europe/Budapest", IE: "Europe/Dublin",
  IS: "Atlantic/Reykjavik", IT: "Europe/Rome", LI: "Europe/Vaduz", LT: "Europe/Vilnius",
  LU: "Europe/Luxembourg", LV: "Europe/Riga", MC: "Europe/Monaco", MD: "Europe/Chisinau",
  ME: "Europe/Podgorica", MK: "Europe/Skopje", MT: "Europe/Malta", NL: "Europe/Amsterdam",
  NO: "Europe/Oslo", PL: "Europe/Warsaw", PT: "Europe/Lisbon", RO: "Europe/Bucharest",
  RS: "Europe/Belgrade", SE: "Europe/Stockholm", SI: "Europe/Ljubljana", SK: "Europe/Bratislava",
  SM: "Europe/San_Marino", XK: "Europe/Belgrade",
  // Phones with time zone data from before 2022 do not know the current name, Europe/Kyiv.
  UA: "Europe/Kiev",
};

// prettier-ignore
const REGIONAL_TIME_ZONES: { countryCode: CountryCode; timeZone: string; bounds: Bounds }[] = [
  { countryCode: "ES", timeZone: "Atlantic/Canary", bounds: { south: 27, west: -19, north: 30, east: -13 } },
  { countryCode: "PT", timeZone: "Atlantic/Azores", bounds: { south: 36, west: -32, north: 41, east: -24 } },
  { countryCode: "PT", timeZone: "Atlantic/Madeira", bounds: { south: 29, west: -18, north: 34, east: -15 } },
  { countryCode: "UA", timeZone: "Europe/Simferopol", bounds: { south: 44, west: 32.3, north: 46, east: 36.7 } },
];

const EUROPE_BOUNDS: Bounds = { south: 27, west: -32, north: 82, east: 41 };

/** IANA time zone at `coordinates` in `countryCode`; null in overseas territories. */
export function getTimeZone(countryCode: CountryCode, coordinates: Coordinates): string | null {
  if (!containsCoordinates(EUROPE_BOUNDS, coordinates)) return null;
  const regionalZone = REGIONAL_TIME_ZONES.find(
    (zone) => zone.countryCode === countryCode && containsCoordinates(zone.bounds, coordinates),
  );
  return regionalZone?.timeZone ?? MAINLAND_TIME_ZONES[countryCode];
}
