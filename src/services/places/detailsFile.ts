import { createRecordCodec } from "@/services/data/recordCodec";
import { decodeSections, encodeSections } from "@/services/data/sectionFile";
import { buildStringTable, readString } from "@/services/data/stringTable";
import type { Place } from "@/types/place";
import { findPartitionPoint } from "@/utils/binarySearch";
import { getOsmUrl } from "./osmUrl";

/** One record per place, in the order of the points file. `indexesById` is sorted by place id. */
const DETAILS_FILE_LAYOUT = { indexesById: "uint32", offsets: "uint32", bytes: "uint8" } as const;

export type PlaceDetails = Omit<
  Place,
  "type" | "lat" | "lon" | "countryCode" | "outline" | "extraOuterRings" | "innerRings"
>;

export interface DetailsFile {
  readDetails: (index: number) => PlaceDetails;
  findIndexById: (placeId: string) => number | null;
}

const { encodeRecord, decodeRecord } = createRecordCodec<PlaceDetails>({
  id: "",
  regionId: null,
  nearestTown: null,
  attributes: {},
  name: "",
  phone: null,
  openingHours: null,
  weeklyHours: null,
  areaM2: null,
  notes: null,
  open24h: false,
  extraPhones: [],
  sourceKind: "osm",
  // Empty when the URL follows from the id.
  sourceUrl: "",
});

/** `places` must be in the order of the points file. */
export function encodeDetailsFile(places: readonly Place[]): Uint8Array {
  const records = places.map((place) =>
    encodeRecord(place.sourceUrl === getOsmUrl(place.id) ? { ...place, sourceUrl: "" } : place),
  );
  const indexesById = places
    .map((_place, index) => index)
    .sort((first, second) => (places[first]!.id < places[second]!.id ? -1 : 1));
  return encodeSections(DETAILS_FILE_LAYOUT, {
    indexesById: Uint32Array.from(indexesById),
    ...buildStringTable(records),
  });
}

export function decodeDetailsFile(bytes: Uint8Array): DetailsFile {
  const sections = decodeSections(DETAILS_FILE_LAYOUT, bytes);
  const { indexesById } = sections;
  const readRecord = (index: number) => decodeRecord(readString(sections, index));
  return {
    readDetails(index) {
      const details = readRecord(index);
      return { ...details, sourceUrl: details.sourceUrl || (getOsmUrl(details.id) ?? "") };
    },
    findIndexById(placeId) {
      const rank = findPartitionPoint(
        0,
        indexesById.length,
        (at) => readRecord(indexesById[at]!).id < placeId,
      );
      const index = indexesById[rank];
      return index !== undefined && readRecord(index).id === placeId ? index : null;
    },
  };
}
