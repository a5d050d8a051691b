import { createRecordCodec } from "@/services/data/recordCodec";
import {
  buildRecordTable,
  createRecordReader,
  RECORD_TABLE_LAYOUT,
} from "@/services/data/recordTable";
import { decodeSections, encodeSections } from "@/services/data/sectionFile";
import type { Place } from "@/types/place";
import { getOsmUrl } from "./osmUrl";

/** One id hash and one record per place, in the order of the points file. */
const DETAILS_FILE_LAYOUT = { idHashes: "uint16", ...RECORD_TABLE_LAYOUT } as const;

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

/** FNV-1a, folded to 16 bits. A lookup scans the hashes and inflates only the records that match. */
function hashPlaceId(placeId: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < placeId.length; index++) {
    hash = Math.imul(hash ^ placeId.charCodeAt(index), 0x01000193);
  }
  return (hash ^ (hash >>> 16)) & 0xffff;
}

/** `places` must be in the order of the points file. */
export function encodeDetailsFile(places: readonly Place[]): Uint8Array {
  const records = places.map((place) =>
    encodeRecord(place.sourceUrl === getOsmUrl(place.id) ? { ...place, sourceUrl: "" } : place),
  );
  return encodeSections(DETAILS_FILE_LAYOUT, {
    idHashes: Uint16Array.from(places, (place) => hashPlaceId(place.id)),
    ...buildRecordTable(records),
  });
}

export function decodeDetailsFile(bytes: Uint8Array): DetailsFile {
  const sections = decodeSections(DETAILS_FILE_LAYOUT, bytes);
  const { idHashes } = sections;
  const readRecord = createRecordReader(sections);

  function readDetails(index: number): PlaceDetails {
    const details = decodeRecord(readRecord(index));
    details.sourceUrl ||= getOsmUrl(details.id) ?? "";
    return details;
  }

  function findIndexById(placeId: string): number | null {
    const hash = hashPlaceId(placeId);
    let index = idHashes.indexOf(hash);
    while (index !== -1 && readDetails(index).id !== placeId)
      index = idHashes.indexOf(hash, index + 1);
    return index === -1 ? null : index;
  }

  return { readDetails, findIndexById };
}
