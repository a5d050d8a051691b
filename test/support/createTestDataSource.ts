import { MANIFEST_FILE_NAME, type DataSource } from "@/services/data/dataSource";
import { encodeRegionFile } from "@/services/regions/regionFile";
import type { Town } from "@/types/geography";
import type { Place } from "@/types/place";
import { encodeDataset } from "../../scripts/build/encodeDataset";
import { readRegionBoundaries } from "../../scripts/build/geographyFiles";
import { PLACES, TOWNS } from "../fixtures/places";

let regionFile: Uint8Array | undefined;

export interface TestDataSource extends DataSource {
  /** Reads of these files reject; change the set to simulate a recovery. */
  failingFileNames: Set<string>;
  readFileNames: string[];
}

/** An in-memory build from the real encoders, with the real region boundaries. */
export function createTestDataSource(
  places: Place[] = PLACES,
  towns: Town[] = TOWNS,
): TestDataSource {
  regionFile ??= encodeRegionFile(readRegionBoundaries());
  const { manifest, files } = encodeDataset({
    places,
    towns,
    regionFile,
    baseMap: { coarse: [], fine: [] },
    isSample: false,
    sources: [],
  });
  const failingFileNames = new Set<string>();
  const readFileNames: string[] = [];

  function recordRead(fileName: string): void {
    readFileNames.push(fileName);
    if (failingFileNames.has(fileName)) throw new Error(`Simulated failure of ${fileName}`);
  }

  return {
    failingFileNames,
    readFileNames,
    readManifest: async () => {
      recordRead(MANIFEST_FILE_NAME);
      return manifest;
    },
    readDataFile: async (fileName) => {
      recordRead(fileName);
      return files.get(fileName)!;
    },
  };
}
