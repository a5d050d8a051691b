import { createRecordCodec } from "@/services/data/recordCodec";
import {
  buildRecordTable,
  createRecordReader,
  RECORD_TABLE_LAYOUT,
} from "@/services/data/recordTable";
import { decodeSections, encodeSections, type Sections } from "@/services/data/sectionFile";
import {
  buildPointIndex,
  getPointCoordinates,
  POINT_INDEX_LAYOUT,
} from "@/services/spatial/pointIndex";
import type { Town } from "@/types/geography";

/** All towns of all countries. The point type is the size class. */
const TOWNS_FILE_LAYOUT = {
  ...POINT_INDEX_LAYOUT,
  populations: "uint32",
  ...RECORD_TABLE_LAYOUT,
} as const;

/** Minimum population of each size class. City districts form one more class after these. */
export const SIZE_CLASS_POPULATIONS = [500_000, 100_000, 20_000, 5_000, 0];
export const CITY_DISTRICT_CLASS = SIZE_CLASS_POPULATIONS.length;

export interface TownsFile extends Sections<typeof TOWNS_FILE_LAYOUT> {
  readRecord: (index: number) => string;
}

const { encodeRecord, decodeRecord } = createRecordCodec<
  Omit<Town, "lat" | "lon" | "population" | "isCityDistrict">
>({ id: "", name: "", countryCode: "DE", regionId: null, district: null, altNames: [] });

function getSizeClass({ isCityDistrict, population }: Town): number {
  if (isCityDistrict) return CITY_DISTRICT_CLASS;
  return SIZE_CLASS_POPULATIONS.findIndex((minimum) => population >= minimum);
}

/** `towns` must be in the order of `sortByMortonOrder`. */
export function encodeTownsFile(towns: readonly Town[]): Uint8Array {
  const points = towns.map((town) => ({
    lat: town.lat,
    lon: town.lon,
    typeCode: getSizeClass(town),
  }));
  return encodeSections(TOWNS_FILE_LAYOUT, {
    ...buildPointIndex(points, CITY_DISTRICT_CLASS + 1),
    populations: Uint32Array.from(towns, (town) => town.population),
    ...buildRecordTable(towns.map(encodeRecord)),
  });
}

export function decodeTownsFile(bytes: Uint8Array): TownsFile {
  const sections = decodeSections(TOWNS_FILE_LAYOUT, bytes);
  return { ...sections, readRecord: createRecordReader(sections) };
}

export function readTown(towns: TownsFile, index: number): Town {
  return {
    ...decodeRecord(towns.readRecord(index)),
    ...getPointCoordinates(towns, index),
    population: towns.populations[index]!,
    isCityDistrict: towns.types[index] === CITY_DISTRICT_CLASS,
  };
}
