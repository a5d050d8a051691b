import type { Geometry } from "geojson";
import polygonClipping from "polygon-clipping";
import simplify from "simplify-js";
import type { Bounds, Ring, Vertex } from "@/types/geometry";
import { getDistanceM, METERS_PER_DEGREE, RADIANS_PER_DEGREE } from "@/utils/distance";

/** Polygons, each an outer ring followed by its holes. */
export type Polygons = Ring[][];

function toVertices(positions: number[][]): Vertex[] {
  return positions.map(([lon, lat]) => [lat!, lon!]);
}

export function toPolygons(geometry: Geometry): Polygons {
  if (geometry.type === "Polygon") return [geometry.coordinates.map(toVertices)];
  if (geometry.type === "MultiPolygon") {
    return geometry.coordinates.map((polygon) => polygon.map(toVertices));
  }
  if (geometry.type === "GeometryCollection") return geometry.geometries.flatMap(toPolygons);
  throw new Error(`Expected a polygon geometry, got ${geometry.type}`);
}

export function toLines(geometry: Geometry): Vertex[][] {
  if (geometry.type === "LineString") return [toVertices(geometry.coordinates)];
  if (geometry.type === "MultiLineString") return geometry.coordinates.map(toVertices);
  throw new Error(`Expected a line geometry, got ${geometry.type}`);
}

export function mergePolygons(parts: Polygons[]): Polygons {
  return polygonClipping.union([], ...parts);
}

export function toRectangle({ south, west, north, east }: Bounds): Polygons {
  // prettier-ignore
  return [[[[south, west], [south, east], [north, east], [north, west], [south, west]]]];
}

export function toCoordinates([lat, lon]: Vertex): { lat: number; lon: number } {
  return { lat, lon };
}

export function getLineLengthM(line: Vertex[]): number {
  return line
    .slice(1)
    .reduce(
      (sum, end, index) => sum + getDistanceM(toCoordinates(line[index]!), toCoordinates(end)),
      0,
    );
}

/** Douglas-Peucker simplification. Keeps both ends, so a closed ring stays closed. */
export function simplifyLine(line: Vertex[], toleranceM: number): Vertex[] {
  const meanLat = line.reduce((sum, [lat]) => sum + lat, 0) / line.length;
  const lonScale = Math.cos(meanLat * RADIANS_PER_DEGREE);
  const points = line.map((vertex) => ({ x: vertex[1] * lonScale, y: vertex[0], vertex }));
  const keptPoints = simplify(points, toleranceM / METERS_PER_DEGREE, true) as typeof points;
  return keptPoints.map(({ vertex }) => vertex);
}

/** Rounds to `decimalCount` decimals and drops vertices that then repeat their predecessor. */
export function roundLine(line: Vertex[], decimalCount: number): Vertex[] {
  return line
    .map(([lat, lon]): Vertex => [
      Number(lat.toFixed(decimalCount)),
      Number(lon.toFixed(decimalCount)),
    ])
    .filter(([lat, lon], index, rounded) => {
      const previous = rounded[index - 1];
      return lat !== previous?.[0] || lon !== previous[1];
    });
}

export function enclosesArea(ring: Ring): boolean {
  return ring.length >= 4;
}
