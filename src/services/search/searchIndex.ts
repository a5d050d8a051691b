import { COUNTRY_CODES } from "@/constants/countries";
import { groupBy } from "@/services/data/groupBy";
import { decodeSections, encodeSections, type Sections } from "@/services/data/sectionFile";
import type { PlaceRef } from "@/services/places/pointsFile";
import type { Town } from "@/types/geography";
import type { Place } from "@/types/place";
import { getDistanceM } from "@/utils/distance";
import { getPlaceTerms, getTownTerms, type DocumentTerm } from "./documentTerms";
import { POSTING_FLAG_BITS } from "./postings";
import { buildTermTable, type TermTable } from "./termTable";

/**
 * One term table for towns and one for named places. A town's document id is its index in the towns
 * file, which holds its size and position. A place's id is its row in the last four sections, so
 * that ranking reads no country file.
 */
const SEARCH_FILE_LAYOUT = {
  townBlockOffsets: "uint32",
  townBytes: "uint8",
  townPostings: "uint32",
  placeBlockOffsets: "uint32",
  placeBytes: "uint8",
  placePostings: "uint32",
  placeCountries: "uint8",
  placeIndexes: "uint32",
  placeLats: "int32",
  placeLons: "int32",
} as const;

export const MICRODEGREES_PER_DEGREE = 1e6;

export interface SearchIndex extends Sections<typeof SEARCH_FILE_LAYOUT> {
  townTerms: TermTable;
  placeTerms: TermTable;
}

type IndexedPlace = Pick<Place, "name" | "nearestTown" | "lat" | "lon" | "countryCode">;

/** Tells the city district that is a place's `nearestTown` from its namesakes in other cities. */
const MAX_DISTRICT_DISTANCE_M = 5_000;

/** A place's `nearestTown` and, when that is a city district, the city: people type either. */
function createTownNamesLookup(towns: readonly Town[]): (place: IndexedPlace) => string[] {
  const districts = towns.filter((town) => town.isCityDistrict);
  const districtsByName = groupBy(districts, (town): string | null => town.name);
  return (place) => {
    const cityName = districtsByName
      .get(place.nearestTown)
      ?.find((town) => getDistanceM(place, town) <= MAX_DISTRICT_DISTANCE_M)?.district;
    return [place.nearestTown, cityName].filter((name) => typeof name === "string");
  };
}

function buildDocumentTable(termsByDocument: DocumentTerm[][]): TermTable {
  return buildTermTable(
    termsByDocument.flatMap((terms, documentId) =>
      terms.map(({ term, flags }) => ({
        term,
        posting: (documentId << POSTING_FLAG_BITS) | flags,
      })),
    ),
  );
}

interface PlaceDocument {
  place: IndexedPlace;
  countryIndex: number;
  /** Index in the country's points file. */
  index: number;
  terms: DocumentTerm[];
}

/** The named places, in the order of their document ids. */
export function listPlaceDocuments(
  towns: readonly Town[],
  places: readonly IndexedPlace[],
): PlaceDocument[] {
  const placesByCountry = groupBy(places, (place) => place.countryCode);
  const getTownNames = createTownNamesLookup(towns);
  return COUNTRY_CODES.flatMap((code, countryIndex) =>
    (placesByCountry.get(code) ?? []).flatMap((place, index) =>
      place.name === ""
        ? []
        : { place, countryIndex, index, terms: getPlaceTerms(place.name, getTownNames(place)) },
    ),
  );
}

/** `towns` and `places` must be in the order of the towns file and of the points files. */
export function encodeSearchIndex(
  towns: readonly Town[],
  places: readonly IndexedPlace[],
): Uint8Array {
  const rows = listPlaceDocuments(towns, places);
  const townTerms = buildDocumentTable(towns.map(getTownTerms));
  const placeTerms = buildDocumentTable(rows.map((row) => row.terms));
  const toMicrodegrees = (degrees: number) => Math.round(degrees * MICRODEGREES_PER_DEGREE);
  return encodeSections(SEARCH_FILE_LAYOUT, {
    townBlockOffsets: townTerms.blockOffsets,
    townBytes: townTerms.bytes,
    townPostings: townTerms.postings,
    placeBlockOffsets: placeTerms.blockOffsets,
    placeBytes: placeTerms.bytes,
    placePostings: placeTerms.postings,
    placeCountries: Uint8Array.from(rows, (row) => row.countryIndex),
    placeIndexes: Uint32Array.from(rows, (row) => row.index),
    placeLats: Int32Array.from(rows, (row) => toMicrodegrees(row.place.lat)),
    placeLons: Int32Array.from(rows, (row) => toMicrodegrees(row.place.lon)),
  });
}

export function decodeSearchIndex(bytes: Uint8Array): SearchIndex {
  const sections = decodeSections(SEARCH_FILE_LAYOUT, bytes);
  return {
    ...sections,
    townTerms: {
      blockOffsets: sections.townBlockOffsets,
      bytes: sections.townBytes,
      postings: sections.townPostings,
    },
    placeTerms: {
      blockOffsets: sections.placeBlockOffsets,
      bytes: sections.placeBytes,
      postings: sections.placePostings,
    },
  };
}

export function getPlaceRef(index: SearchIndex, documentId: number): PlaceRef {
  return {
    countryCode: COUNTRY_CODES[index.placeCountries[documentId]!]!,
    index: index.placeIndexes[documentId]!,
  };
}
