import { COUNTRY_CODES } from "@/constants/countries";
import { DATA_FORMAT_VERSION } from "@/services/data/sectionFile";
import type { Manifest } from "@/types/manifest";

const MIN_RELEASE_PLACE_COUNT = 155_000;

/** The reasons why a build must not be released; empty for a release dataset. */
export function findReleaseFaults({
  formatVersion,
  isSample,
  countries,
  placeCount,
}: Manifest): string[] {
  const missingCodes = COUNTRY_CODES.filter(
    (code) => !countries.some((country) => country.code === code),
  );
  return [
    formatVersion !== DATA_FORMAT_VERSION &&
      `format version is ${formatVersion}, expected ${DATA_FORMAT_VERSION}`,
    isSample && "the places are sample data",
    missingCodes.length > 0 && `no places in ${missingCodes.join(", ")}`,
    placeCount < MIN_RELEASE_PLACE_COUNT &&
      `${placeCount} places, expected at least ${MIN_RELEASE_PLACE_COUNT}`,
  ].filter((fault) => fault !== false);
}
