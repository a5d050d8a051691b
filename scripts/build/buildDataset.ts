import path from "node:path";
import { encodeRegionFile } from "@/services/regions/regionFile";
import { createRegionIndex } from "@/services/regions/regionIndex";
import type { Manifest } from "@/types/manifest";
import { importOfficialSources } from "../sources/official/importOfficialSources";
import { mergeOfficialPlaces } from "../sources/official/mergeOfficialPlaces";
import { importOsmSources } from "../sources/osm/importOsmSources";
import type { SourceContext, SourceImport } from "../sources/sourceTypes";
import { addNearestTowns } from "./addNearestTowns";
import { assertReplaceable, writeDataset } from "./datasetDirectory";
import { encodeDataset } from "./encodeDataset";
import { readBaseMap, readRegionBoundaries, readTowns } from "./geographyFiles";

export interface BuildOptions {
  /** Null builds towns, regions and the base map, with no places. */
  sourceDirectory: string | null;
  outputDirectory: string;
  isSample?: boolean;
  reportProgress: (message: string) => void;
}

export interface BuildReport {
  manifest: Manifest;
  dropCountByReason: Map<string, number>;
  byteCount: number;
}

function importSources(sourceDirectory: string, context: SourceContext): SourceImport {
  const osm = importOsmSources(path.join(sourceDirectory, "osm"), context);
  const official = importOfficialSources(path.join(sourceDirectory, "official"), context);
  return {
    places: mergeOfficialPlaces(osm.places, official.places, context.countDrop),
    sources: [...osm.sources, ...official.sources],
  };
}

/** Throws on a malformed source, before anything in `outputDirectory` changes. */
export function buildDataset(options: BuildOptions): BuildReport {
  const { sourceDirectory, outputDirectory, isSample = false, reportProgress } = options;
  assertReplaceable(outputDirectory);

  const regionFile = encodeRegionFile(readRegionBoundaries());
  const dropCountByReason = new Map<string, number>();
  const context: SourceContext = {
    locateCoordinates: createRegionIndex(regionFile).locateCoordinates,
    countDrop: (reason) => dropCountByReason.set(reason, (dropCountByReason.get(reason) ?? 0) + 1),
    reportProgress,
  };
  const imported = sourceDirectory
    ? importSources(sourceDirectory, context)
    : { places: [], sources: [] };

  reportProgress("Finding the nearest towns");
  const towns = readTowns();
  const places = addNearestTowns(imported.places, towns);

  reportProgress("Indexing places and towns");
  const dataset = encodeDataset({
    places,
    towns,
    regionFile,
    baseMap: readBaseMap(),
    isSample,
    sources: imported.sources,
  });
  writeDataset(dataset, outputDirectory);

  const byteCount = [...dataset.files.values()].reduce((sum, bytes) => sum + bytes.length, 0);
  return { manifest: dataset.manifest, dropCountByReason, byteCount };
}
