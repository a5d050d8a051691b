import type { ShapeFile, ShapeRings } from "@/services/data/shapeFile";
import type { CountryPoints } from "@/services/places/pointsFile";
import { isTypeSelected, type TypeMask } from "@/services/spatial/pointIndex";
import type { Bounds, Ring } from "@/types/geometry";
import { PLACE_TYPES, type PlaceType } from "@/types/place";
import { RADIANS_PER_DEGREE } from "@/utils/distance";
import { getWorldSizePx } from "@/utils/mercator";
import { getBoundsSizePx } from "./camera";
import { getZoomStep } from "./clusters";

export const MIN_OUTLINE_ZOOM = 13;
export const MAX_OUTLINE_VERTEX_COUNT = 6000;

/** Each outline is one or more native views. */
const MAX_OUTLINE_COUNT = 150;
const MIN_VERTEX_SPACING_PX = 2;

/** Outlines with equal keys are equal, as long as the data build is the same. */
export interface MapOutline extends ShapeRings {
  key: string;
  type: PlaceType;
}

export interface CountryOutlines {
  points: CountryPoints;
  shapes: ShapeFile;
}

/** Drops vertices that lie within `MIN_VERTEX_SPACING_PX` of the previous one at `zoom`. */
function thinRing(ring: Ring, zoom: number): Ring {
  const lonSpacing = (360 * MIN_VERTEX_SPACING_PX) / getWorldSizePx(zoom);
  const latSpacing = lonSpacing * Math.cos(ring[0]![0] * RADIANS_PER_DEGREE);
  let previous = ring[0]!;
  return ring.filter((vertex, index) => {
    const isKept =
      index === 0 ||
      index === ring.length - 1 ||
      Math.abs(vertex[0] - previous[0]) >= latSpacing ||
      Math.abs(vertex[1] - previous[1]) >= lonSpacing;
    if (isKept) previous = vertex;
    return isKept;
  });
}

/**
 * Outlines of the selected types whose bounding box reaches into `bounds`. Past the outline or
 * vertex limit the smallest are left out; they keep their markers and appear at a closer zoom.
 */
export function getMapOutlines(
  countries: readonly CountryOutlines[],
  bounds: Bounds,
  zoom: number,
  typeMask: TypeMask,
): MapOutline[] {
  const zoomStep = getZoomStep(zoom);
  if (zoomStep < MIN_OUTLINE_ZOOM) return [];

  const candidates = countries
    .flatMap((country) =>
      country.shapes
        .findShapes(bounds)
        .filter((match) => isTypeSelected(typeMask, country.points.types[match.tag]!))
        .map((match) => {
          const { width, height } = getBoundsSizePx(match.bounds, zoomStep);
          return { country, match, extentPx: width + height };
        }),
    )
    .sort((first, second) => second.extentPx - first.extentPx)
    .slice(0, MAX_OUTLINE_COUNT);

  const outlines: MapOutline[] = [];
  let remainingVertexCount = MAX_OUTLINE_VERTEX_COUNT;
  for (const { country, match } of candidates) {
    const rings = country.shapes.readRings(match.shapeIndex);
    const outerRings = rings.outerRings.map((ring) => thinRing(ring, zoomStep));
    const innerRings = rings.innerRings.map((ring) => thinRing(ring, zoomStep));
    const vertexCount = [...outerRings, ...innerRings].reduce((sum, ring) => sum + ring.length, 0);
    if (vertexCount > remainingVertexCount) continue;
    remainingVertexCount -= vertexCount;
    outlines.push({
      key: `${country.points.countryCode}/${match.tag}/${zoomStep}`,
      type: PLACE_TYPES[country.points.types[match.tag]!]!,
      outerRings,
      innerRings,
    });
  }
  return outlines;
}
