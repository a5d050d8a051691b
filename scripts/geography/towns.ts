import { COUNTRY_CODES } from "@/constants/countries";
import type { RegionIndex } from "@/services/regions/regionIndex";
import type { TownRow } from "../build/geographyFiles";
import { findParentCity, getAdminName, isCitySection, readAdminNames } from "./districts";
import type { GeonamesRecord } from "./geonames";
import { getAltNames, getLocalName } from "./townNames";

/** A section with this share of its city's population carries the figure of the whole city. */
const MAX_SECTION_POPULATION_SHARE = 0.8;

/** GeoNames ids of places that carry the population of a larger area which the share misses. */
const INFLATED_POPULATION_IDS = [
  2761669, // Weinzierl bei Krems
  2911287, // Marienthal
  2638703, // Saint Peters
  6947756, // Mendip
  8299617, // High Peak
  11777624, // Archway
  3046619, // Parádsasvár
];

function buildTownRow(
  record: GeonamesRecord,
  parentCity: GeonamesRecord | null,
  adminName: string | null,
  regionIndex: RegionIndex,
): TownRow {
  const name = getLocalName(record);
  const district = parentCity ? getLocalName(parentCity) : adminName;
  const hasCityPopulation =
    parentCity !== null &&
    record.population >= parentCity.population * MAX_SECTION_POPULATION_SHARE;
  const location = regionIndex.locateCoordinates(record);
  return [
    record.id,
    name,
    record.lat,
    record.lon,
    hasCityPopulation || INFLATED_POPULATION_IDS.includes(record.id) ? 0 : record.population,
    record.countryCode,
    location?.countryCode === record.countryCode ? location.regionId : null,
    district === name ? null : district,
    isCitySection(record) ? 1 : 0,
    ...getAltNames(record, name),
  ];
}

export function buildTownRows(records: GeonamesRecord[], regionIndex: RegionIndex): TownRow[] {
  const adminNames = readAdminNames();
  return COUNTRY_CODES.flatMap((countryCode) => {
    const towns = records.filter((record) => record.countryCode === countryCode);
    return towns.map((record) =>
      isCitySection(record)
        ? buildTownRow(record, findParentCity(record, towns), null, regionIndex)
        : buildTownRow(record, null, getAdminName(record, adminNames), regionIndex),
    );
  });
}
