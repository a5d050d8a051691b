import type { CountryCode } from "@/constants/countries";

/** The tag filters of the query. A request holds all of them or, when split, a subset. */
export const TAG_FILTERS: readonly string[] = [
  '[amenity~"^(veterinary|animal_shelter|animal_boarding|animal_training|dog_training|drinking_water|watering_place)$"]',
  '[drinking_water=yes][amenity~"^(fountain|water_point)$"]',
  "[drinking_water=yes][man_made=water_tap]",
  "[drinking_water=yes][natural=spring]",
  '[leisure~"^(dog_park|nature_reserve)$"]',
  '[boundary=protected_area][protect_class~"^(1a|1b|4)$"]',
  '[vending~"excrement_bag"]',
  '[sport~"dog_(training|agility)"]',
  "[club=dog]",
  "[dog][!highway]",
  '["dog:conditional"][!highway]',
];

export function createOverpassQuery(
  countryCode: CountryCode,
  tagFilters: readonly string[],
  timeoutSeconds: number,
): string {
  return [
    `[out:json][timeout:${timeoutSeconds}];`,
    `area["ISO3166-1"="${countryCode}"][admin_level=2]->.country;`,
    "(",
    ...tagFilters.map((tagFilter) => `  nwr${tagFilter}(area.country);`),
    ");",
    // `out tags geom` would omit the members of relations.
    "out geom;",
  ].join("\n");
}
