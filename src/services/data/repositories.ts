import { createPlaceRepository, type PlaceRepository } from "@/services/places/placeRepository";
import { createRegionIndex, type RegionIndex } from "@/services/regions/regionIndex";
import { decodeSearchIndex, type SearchIndex } from "@/services/search/searchIndex";
import { decodeTownsFile, type TownsFile } from "@/services/towns/townsFile";
import { loadOnce } from "@/utils/memoizeAsync";
import { DATA_FILE_NAMES, type DataSource } from "./dataSource";
import { decodeShapeFile, type ShapeFile } from "./shapeFile";

/** Lazy, cached access to a data build. A failed load rejects, and the next call retries. */
export interface Repositories {
  places: PlaceRepository;
  loadTowns: () => Promise<TownsFile>;
  loadSearchIndex: () => Promise<SearchIndex>;
  loadRegionIndex: () => Promise<RegionIndex>;
  loadCoarseBaseMap: () => Promise<ShapeFile>;
  loadFineBaseMap: () => Promise<ShapeFile>;
}

export function createRepositories(dataSource: DataSource): Repositories {
  function createLoader<Value>(
    fileName: string,
    decode: (bytes: Uint8Array) => Value,
  ): () => Promise<Value> {
    return loadOnce(async () => decode(await dataSource.readDataFile(fileName)));
  }

  return {
    places: createPlaceRepository(dataSource),
    loadTowns: createLoader(DATA_FILE_NAMES.towns, decodeTownsFile),
    loadSearchIndex: createLoader(DATA_FILE_NAMES.search, decodeSearchIndex),
    loadRegionIndex: createLoader(DATA_FILE_NAMES.regions, createRegionIndex),
    loadCoarseBaseMap: createLoader(DATA_FILE_NAMES.coarseBaseMap, decodeShapeFile),
    loadFineBaseMap: createLoader(DATA_FILE_NAMES.fineBaseMap, decodeShapeFile),
  };
}
