import type { CountryCode } from "@/constants/countries";
import type { Manifest } from "@/types/manifest";

/** Access to one data build. Both functions reject when their file cannot be read. */
export interface DataSource {
  readManifest: () => Promise<Manifest>;
  readDataFile: (fileName: string) => Promise<Uint8Array>;
}

export const MANIFEST_FILE_NAME = "manifest.json";

// Android resource names drop extensions and hyphens, so base names are unique and use underscores.
export const DATA_FILE_NAMES = {
  towns: "towns.bin",
  regions: "regions.bin",
  coarseBaseMap: "base_map_coarse.bin",
  fineBaseMap: "base_map_fine.bin",
  search: "search.bin",
} as const;

export function getCountryFileName(
  kind: "points" | "details" | "outlines",
  countryCode: CountryCode,
): string {
  return `${kind}_${countryCode.toLowerCase()}.bin`;
}
