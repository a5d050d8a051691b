import { COUNTRY_CODES } from "@/constants/countries";
import { DATA_FILE_NAMES, getCountryFileName } from "@/services/data/dataSource";
import { groupBy } from "@/services/data/groupBy";
import { DATA_FORMAT_VERSION } from "@/services/data/sectionFile";
import { encodeBaseMapFile } from "@/services/map/baseMap";
import { encodeDetailsFile } from "@/services/places/detailsFile";
import { encodeOutlinesFile } from "@/services/places/outlinesFile";
import { createRecordByType } from "@/services/places/placeTypes";
import { encodePointsFile } from "@/services/places/pointsFile";
import { encodeSearchIndex } from "@/services/search/searchIndex";
import { sortByMortonOrder } from "@/services/spatial/pointIndex";
import { encodeTownsFile } from "@/services/towns/townsFile";
import type { Town } from "@/types/geography";
import type { Vertex } from "@/types/geometry";
import type { Manifest, ManifestCountry } from "@/types/manifest";
import type { Place } from "@/types/place";
import { getVertexBounds } from "@/utils/bounds";
import type { BaseMap } from "./geographyFiles";

export interface DatasetContent extends Pick<Manifest, "isSample" | "sources"> {
  places: readonly Place[];
  towns: readonly Town[];
  regionFile: Uint8Array;
  baseMap: BaseMap;
}

export interface Dataset {
  manifest: Manifest;
  files: Map<string, Uint8Array>;
}

function getPlaceVertices({ lat, lon, outline, extraOuterRings }: Place): Vertex[] {
  return [[lat, lon], ...(outline ?? []), ...extraOuterRings.flat()];
}

/** Pure: the same content gives the same bytes. */
export function encodeDataset(content: DatasetContent): Dataset {
  const towns = sortByMortonOrder(content.towns);
  const places = sortByMortonOrder(content.places);
  const files = new Map<string, Uint8Array>([
    [DATA_FILE_NAMES.towns, encodeTownsFile(towns)],
    [DATA_FILE_NAMES.search, encodeSearchIndex(towns, places)],
    [DATA_FILE_NAMES.regions, content.regionFile],
    [DATA_FILE_NAMES.coarseBaseMap, encodeBaseMapFile(content.baseMap.coarse)],
    [DATA_FILE_NAMES.fineBaseMap, encodeBaseMapFile(content.baseMap.fine)],
  ]);

  const placesByCountry = groupBy(places, (place) => place.countryCode);
  const placesByType = groupBy(places, (place) => place.type);
  const countries: ManifestCountry[] = [];
  for (const code of COUNTRY_CODES) {
    const countryPlaces = placesByCountry.get(code);
    if (!countryPlaces) continue;
    files.set(getCountryFileName("points", code), encodePointsFile(countryPlaces));
    files.set(getCountryFileName("details", code), encodeDetailsFile(countryPlaces));
    files.set(getCountryFileName("outlines", code), encodeOutlinesFile(countryPlaces));
    const bounds = getVertexBounds(countryPlaces.flatMap(getPlaceVertices));
    countries.push({ code, placeCount: countryPlaces.length, bounds });
  }

  const manifest: Manifest = {
    formatVersion: DATA_FORMAT_VERSION,
    isSample: content.isSample,
    placeCount: places.length,
    townCount: towns.length,
    countByType: createRecordByType((type) => placesByType.get(type)?.length ?? 0),
    countries,
    sources: content.sources,
  };
  return { manifest, files };
}
