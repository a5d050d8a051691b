import { z } from "zod";
import { readSourceJson } from "../readSourceJson";

const coordinateFields = { lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) };
const coordinatesSchema = z.object(coordinateFields);
/** Overpass writes null for a vertex that it could not resolve. */
const lineSchema = z.array(coordinatesSchema.nullable());
const commonFields = {
  id: z.int().positive(),
  tags: z.record(z.string(), z.string()).default({}),
};

const memberSchema = z.object({
  type: z.enum(["node", "way", "relation"]),
  role: z.string().default(""),
  lat: coordinateFields.lat.optional(),
  lon: coordinateFields.lon.optional(),
  geometry: lineSchema.optional(),
});

export const elementSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("node"), ...commonFields, ...coordinateFields }),
  z.object({
    type: z.literal("way"),
    ...commonFields,
    center: coordinatesSchema.optional(),
    geometry: lineSchema.optional(),
  }),
  z.object({
    type: z.literal("relation"),
    ...commonFields,
    center: coordinatesSchema.optional(),
    members: z.array(memberSchema).default([]),
  }),
]);

export type OsmElement = z.infer<typeof elementSchema>;
export type OsmMember = z.infer<typeof memberSchema>;

const responseSchema = z.object({
  remark: z.string().optional(),
  osm3s: z.object({ timestamp_osm_base: z.string().optional() }).optional(),
  elements: z.array(z.unknown(), "expected an array"),
});

export interface OverpassFile {
  /** Unvalidated, so that one malformed element does not fail the file. */
  elements: unknown[];
  /** `YYYY-MM-DD` of the server's database, if the file states it. */
  dataDate: string | null;
}

/** Throws an error that names `filePath` and the cause unless the file is a complete response. */
export function readOverpassFile(filePath: string): OverpassFile {
  const response = responseSchema.safeParse(readSourceJson(filePath));
  if (!response.success) {
    const causes = response.error.issues.map(
      (issue) => `${issue.path.join(".") || "root"}: ${issue.message}`,
    );
    throw new Error(`${filePath}: not an Overpass response (${causes.join("; ")})`);
  }
  const { remark, osm3s, elements } = response.data;
  if (remark !== undefined) {
    throw new Error(`${filePath}: incomplete Overpass response with remark "${remark}"`);
  }
  const dataDate = z.iso.date().safeParse(osm3s?.timestamp_osm_base?.slice(0, 10)).data ?? null;
  return { elements, dataDate };
}
