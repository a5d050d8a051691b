import { z } from "zod";
import type { Bounds } from "@/types/geometry";
import { containsCoordinates } from "@/utils/bounds";
import { type AreaGeometry, getAreaGeometry, getPointGeometry } from "../areaGeometry";

const positionSchema = z.tuple([z.number(), z.number()], z.number());
const ringSchema = z
  .array(positionSchema)
  .min(4)
  .refine((ring) => String(ring[0]) === String(ring.at(-1)));
const polygonSchema = z.array(ringSchema).min(1);
const geometrySchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("Point"), coordinates: positionSchema }),
  z.object({ type: z.literal("Polygon"), coordinates: polygonSchema }),
  z.object({ type: z.literal("MultiPolygon"), coordinates: z.array(polygonSchema).min(1) }),
]);

function listPositions(geometry: z.infer<typeof geometrySchema>): z.infer<typeof ringSchema> {
  if (geometry.type === "Point") return [geometry.coordinates];
  return geometry.type === "Polygon" ? geometry.coordinates.flat() : geometry.coordinates.flat(2);
}

/** Null when `value` is no valid point or area. Throws when a position is outside `cityBounds`. */
export function readFeatureGeometry(value: unknown, cityBounds: Bounds): AreaGeometry | null {
  const { data: geometry } = geometrySchema.safeParse(value);
  if (!geometry) return null;

  for (const [lon, lat] of listPositions(geometry)) {
    if (!containsCoordinates(cityBounds, { lat, lon })) {
      throw new Error(
        `position [${lon}, ${lat}] is outside the city; expected WGS 84, longitude first`,
      );
    }
  }
  if (geometry.type !== "Point") {
    try {
      return getAreaGeometry(geometry);
    } catch {
      // The rings enclose no area.
      return null;
    }
  }

  const [lon, lat] = geometry.coordinates;
  return getPointGeometry({ lat, lon });
}
