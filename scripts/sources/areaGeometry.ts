import { area as getAreaM2 } from "@turf/area";
import type { MultiPolygon, Polygon, Position } from "geojson";
import polylabel from "polylabel";
import simplify from "simplify-js";
import type { Coordinates, Ring } from "@/types/geometry";
import type { Place } from "@/types/place";
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from "@/utils/distance";

export type AreaGeometry = Pick<
  Place,
  "lat" | "lon" | "outline" | "extraOuterRings" | "innerRings" | "areaM2"
>;

/** Upper limit for the vertices of all rings of one place. */
export const MAX_VERTEX_COUNT = 1000;

const MIN_RING_LENGTH = 4;
const MIN_TOLERANCE_M = 0.5;
/** Tolerance per metre of the side of a square with the same area: 1 m at 25 ha. */
const TOLERANCE_RATIO = 1 / 500;

/** Rounds to 6 decimals, about 0.1 m. */
export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

/** A position in metres on a local plane, with the degrees that it was projected from. */
interface ProjectedVertex {
  x: number;
  y: number;
  lat: number;
  lon: number;
}

/** The outer ring, then its holes. */
type ProjectedPolygon = ProjectedVertex[][];

function projectRing(ring: Position[], metersPerLonDegree: number): ProjectedVertex[] {
  return ring.map((position) => {
    const lon = roundCoordinate(position[0]!);
    const lat = roundCoordinate(position[1]!);
    return { x: lon * metersPerLonDegree, y: lat * METERS_PER_DEGREE, lat, lon };
  });
}

/** A ring that would collapse at `toleranceM` is simplified less, so that it stays a ring. */
function simplifyRing(ring: ProjectedVertex[], toleranceM: number): ProjectedVertex[] {
  const simplified = simplify(ring, toleranceM, true) as ProjectedVertex[];
  if (simplified.length >= MIN_RING_LENGTH) return simplified;
  return toleranceM < 0.01 ? ring : simplifyRing(ring, toleranceM / 2);
}

function exceedsTolerance(ring: ProjectedVertex[], toleranceM: number): boolean {
  const first = ring[0]!;
  return ring.some(({ x, y }) => Math.hypot(x - first.x, y - first.y) > toleranceM);
}

/** Omits rings smaller than the tolerance, except the outer ring of the first polygon. */
function simplifyPolygons(polygons: ProjectedPolygon[], toleranceM: number): ProjectedPolygon[] {
  const simplified = polygons
    .filter((rings, index) => index === 0 || exceedsTolerance(rings[0]!, toleranceM))
    .map((rings) =>
      rings
        .filter((ring, index) => index === 0 || exceedsTolerance(ring, toleranceM))
        .map((ring) => simplifyRing(ring, toleranceM)),
    );
  const vertexCount = simplified.flat().reduce((sum, ring) => sum + ring.length, 0);
  return vertexCount <= MAX_VERTEX_COUNT
    ? simplified
    : simplifyPolygons(polygons, toleranceM * 1.5);
}

function toRing(vertices: ProjectedVertex[]): Ring {
  return vertices.map(({ lat, lon }) => [lat, lon]);
}

/**
 * Converts a GeoJSON area with closed rings to a marker, simplified rings and the area size.
 * The marker is the point of the largest part that is farthest from its edges and holes.
 * Throws when `geometry` encloses no area.
 */
export function getAreaGeometry(geometry: Polygon | MultiPolygon): AreaGeometry {
  const parts = (geometry.type === "Polygon" ? [geometry.coordinates] : geometry.coordinates)
    .map((coordinates) => ({ coordinates, areaM2: getAreaM2({ type: "Polygon", coordinates }) }))
    .filter((part) => part.areaM2 > 0)
    .sort((first, second) => second.areaM2 - first.areaM2);
  const referenceLat = parts[0]?.coordinates[0]?.[0]?.[1];
  if (referenceLat === undefined) throw new Error("geometry encloses no area");

  const areaM2 = parts.reduce((sum, part) => sum + part.areaM2, 0);
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(referenceLat * RADIANS_PER_DEGREE);
  const toleranceM = Math.max(MIN_TOLERANCE_M, Math.sqrt(areaM2) * TOLERANCE_RATIO);
  const polygons = simplifyPolygons(
    parts.map((part) => part.coordinates.map((ring) => projectRing(ring, metersPerLonDegree))),
    toleranceM,
  );

  const [markerX, markerY] = polylabel(
    polygons[0]!.map((ring) => ring.map(({ x, y }): [number, number] => [x, y])),
    toleranceM / 5,
  );
  const [outline, ...extraOuterRings] = polygons.map((rings) => toRing(rings[0]!));
  return {
    lat: roundCoordinate(markerY! / METERS_PER_DEGREE),
    lon: roundCoordinate(markerX! / metersPerLonDegree),
    outline: outline!,
    extraOuterRings,
    innerRings: polygons.flatMap((rings) => rings.slice(1).map(toRing)),
    areaM2: Math.max(1, Math.round(areaM2)),
  };
}

export function getPointGeometry({ lat, lon }: Coordinates): AreaGeometry {
  return {
    lat: roundCoordinate(lat),
    lon: roundCoordinate(lon),
    outline: null,
    extraOuterRings: [],
    innerRings: [],
    areaM2: null,
  };
}
