import { z } from "zod";
import type { CountryCode } from "@/constants/countries";
import type { Bounds } from "@/types/geometry";
import type { SourceCredit } from "@/types/manifest";
import type { PlaceAttributes, PlaceType } from "@/types/place";

/** What a record's fields say about its place. */
export interface RecordDetails {
  /**
   * Field values that survive a new export; never a row number. Records without a key, and
   * records that share one, are identified by their position.
   */
  stableKey?: string;
  name?: string;
  notes?: string;
  /** Used only for a record without an outline. */
  areaM2?: number;
  attributes?: PlaceAttributes;
}

export interface PublicationRecord extends RecordDetails {
  type: PlaceType;
}

interface PublicationMetadata {
  /** File in the `official` source directory. */
  fileName: string;
  /** Must return a GeoJSON feature collection in WGS 84, longitude first. */
  downloadUrl: string;
  countryCode: CountryCode;
  /** Encloses the city. A coordinate outside it means a wrong projection or axis order. */
  bounds: Bounds;
  /** `id` prefixes the place ids and must never change; `url` is a page that users can open. */
  source: SourceCredit;
}

interface PublicationDefinition<Fields> extends PublicationMetadata {
  fieldSchema: z.ZodType<Fields>;
  /** Every category of the publication; null for a known one that yields no place. */
  categories: Record<string, PlaceType | null>;
  getCategory: (fields: Fields) => string;
  getDetails: (fields: Fields, type: PlaceType) => RecordDetails;
}

export interface Publication extends PublicationMetadata {
  /** Null for a category that yields no place. Throws on a missing field or unknown category. */
  readRecord: (properties: unknown) => PublicationRecord | null;
}

/** A text field that must be present and not blank. */
export const requiredText = z.string().trim().min(1);

/** A text field that must be present; null and blank text become undefined. */
export const nullableText = z
  .string()
  .nullable()
  .transform((text) => text?.trim() || undefined);

export function formatIssues(error: z.ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length ? `field "${path.join(".")}": ${message}` : message))
    .join("; ");
}

export function definePublication<Fields>(definition: PublicationDefinition<Fields>): Publication {
  const { fieldSchema, categories, getCategory, getDetails, ...metadata } = definition;
  const typeByCategory = new Map(Object.entries(categories));

  function readRecord(properties: unknown): PublicationRecord | null {
    const fields = fieldSchema.safeParse(properties);
    if (!fields.success) throw new Error(formatIssues(fields.error));
    const category = getCategory(fields.data);
    const type = typeByCategory.get(category);
    if (type === undefined) throw new Error(`unknown category "${category}"`);
    if (type === null) return null;

    const details = getDetails(fields.data, type);
    const attributes = { ...details.attributes };
    if (type === "leashZone") attributes.leash = "required";
    if (type === "offLeash") attributes.leash = "notRequired";
    // As for OpenStreetMap dog parks, a dog zone is an off-leash area with a known fence.
    const isDogZone = type === "offLeash" && attributes.fenced === true;
    return { ...details, type: isDogZone ? "dogZone" : type, attributes };
  }

  return { ...metadata, readRecord };
}
