import { encodeShapeFile, type ShapeFile } from "@/services/data/shapeFile";
import type { Bounds, Vertex } from "@/types/geometry";

/** The area that the base map covers. */
export const BASE_MAP_BOUNDS: Bounds = { south: 20, west: -35, north: 82, east: 60 };

/** In drawing order. An index in this array is the shape tag in the base map files. */
export const BASE_MAP_LAYERS = ["land", "lake", "river", "border"] as const;

export type BaseMapLayer = (typeof BASE_MAP_LAYERS)[number];

export interface BaseMapFeature {
  kind: BaseMapLayer;
  /** Land and lakes: closed rings, filled even-odd without a stroke. Else open lines. */
  rings: Vertex[][];
}

export function encodeBaseMapFile(features: readonly BaseMapFeature[]): Uint8Array {
  return encodeShapeFile(
    features.map(({ kind, rings }) => ({
      tag: BASE_MAP_LAYERS.indexOf(kind),
      outerRings: rings,
      innerRings: [],
    })),
  );
}

/** All rings of one layer whose feature reaches into `bounds`. */
export function findLayerRings(
  baseMap: ShapeFile,
  layer: BaseMapLayer,
  bounds: Bounds,
): Vertex[][] {
  return baseMap
    .findShapes(bounds)
    .filter((match) => BASE_MAP_LAYERS[match.tag] === layer)
    .flatMap((match) => baseMap.readRings(match.shapeIndex).outerRings);
}
