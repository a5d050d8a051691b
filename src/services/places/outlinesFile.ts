import { encodeShapeFile, type ShapeFile } from "@/services/data/shapeFile";
import type { Place } from "@/types/place";
import { findPartitionPoint } from "@/utils/binarySearch";

type PlaceOutline = Pick<Place, "outline" | "extraOuterRings" | "innerRings">;

/** A shape file whose tags are place indexes. `places` must be in the order of the points file. */
export function encodeOutlinesFile(places: readonly Place[]): Uint8Array {
  return encodeShapeFile(
    places.flatMap(({ outline, extraOuterRings, innerRings }, index) =>
      outline ? [{ tag: index, outerRings: [outline, ...extraOuterRings], innerRings }] : [],
    ),
  );
}

export function readPlaceOutline({ tags, readRings }: ShapeFile, placeIndex: number): PlaceOutline {
  const shapeIndex = findPartitionPoint(0, tags.length, (index) => tags[index]! < placeIndex);
  if (tags[shapeIndex] !== placeIndex)
    return { outline: null, extraOuterRings: [], innerRings: [] };
  const { outerRings, innerRings } = readRings(shapeIndex);
  return { outline: outerRings[0]!, extraOuterRings: outerRings.slice(1), innerRings };
}
