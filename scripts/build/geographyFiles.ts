import { readFileSync } from "node:fs";
import path from "node:path";
import type { CountryCode } from "@/constants/countries";
import type { RegionId } from "@/constants/regions";
import type { BaseMapFeature } from "@/services/map/baseMap";
import type { RegionBoundary } from "@/services/regions/regionFile";
import type { Town } from "@/types/geography";

export const GEOGRAPHY_DIRECTORY = path.resolve(__dirname, "../../data/geography");

/** One line of towns.json. */
export type TownRow = [
  geonamesId: number,
  name: string,
  lat: number,
  lon: number,
  population: number,
  countryCode: CountryCode,
  regionId: RegionId | null,
  district: string | null,
  isCityDistrict: 0 | 1,
  ...altNames: string[],
];

/** Both lists are in drawing order: land, lakes, rivers, borders. */
export interface BaseMap {
  /** For zoom levels below 6. */
  coarse: BaseMapFeature[];
  /** Each feature spans a few degrees at most, so that a view can skip the rest by bounds. */
  fine: BaseMapFeature[];
}

function readGeographyFile<Content>(fileName: string): Content {
  return JSON.parse(readFileSync(path.join(GEOGRAPHY_DIRECTORY, fileName), "utf8")) as Content;
}

export function readTowns(): Town[] {
  return readGeographyFile<TownRow[]>("towns.json").map(
    ([
      id,
      name,
      lat,
      lon,
      population,
      countryCode,
      regionId,
      district,
      isCityDistrict,
      ...altNames
    ]) => ({
      id: String(id),
      name,
      altNames,
      lat,
      lon,
      district,
      isCityDistrict: isCityDistrict === 1,
      population,
      countryCode,
      regionId,
    }),
  );
}

export function readRegionBoundaries(): RegionBoundary[] {
  return readGeographyFile("region_boundaries.json");
}

export function readBaseMap(): BaseMap {
  return readGeographyFile("base_map.json");
}
