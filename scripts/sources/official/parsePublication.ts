import { z } from "zod";
import type { AreaGeometry } from "../areaGeometry";
import { formatIssues, type Publication, type PublicationRecord } from "./publication";
import { readFeatureGeometry } from "./readFeatureGeometry";

export interface LocatedRecord extends PublicationRecord {
  geometry: AreaGeometry;
}

export interface ParsedPublication {
  records: LocatedRecord[];
  /** One reason for each feature that yields no record. */
  dropReasons: string[];
  /** `YYYY-MM-DD` of the export; null when the file states none. */
  dataDate: string | null;
}

const collectionSchema = z.object({
  type: z.literal("FeatureCollection"),
  features: z.array(z.looseObject({}).nullable().catch(null)),
  /** WFS members. A server that caps its response reports more matches than features. */
  numberMatched: z.number().optional().catch(undefined),
  timeStamp: z.iso.datetime({ offset: true }).optional().catch(undefined),
});

/** Validates a publication's content against its definition. Errors leave out the file name. */
export function parsePublication(publication: Publication, content: unknown): ParsedPublication {
  const collection = collectionSchema.safeParse(content);
  if (!collection.success) {
    throw new Error(`not a GeoJSON feature collection (${formatIssues(collection.error)})`);
  }
  const { features, numberMatched = 0, timeStamp } = collection.data;
  if (numberMatched > features.length) {
    throw new Error(`incomplete export: ${features.length} of ${numberMatched} features`);
  }

  const records: LocatedRecord[] = [];
  const dropReasons: string[] = [];
  for (const [index, feature] of features.entries()) {
    if (!feature) {
      dropReasons.push("malformed city record");
      continue;
    }
    try {
      const record = publication.readRecord(feature.properties);
      const geometry = readFeatureGeometry(feature.geometry, publication.bounds);
      if (!record) dropReasons.push("city category without a place type");
      else if (!geometry) dropReasons.push("city record with invalid geometry");
      else records.push({ ...record, geometry });
    } catch (error) {
      throw new Error(`features[${index}]: ${(error as Error).message}`, { cause: error });
    }
  }
  if (records.length === 0) throw new Error(`no usable record in ${features.length} features`);

  const dataDate = timeStamp?.slice(0, 10) ?? null;
  return { records, dropReasons, dataDate };
}
