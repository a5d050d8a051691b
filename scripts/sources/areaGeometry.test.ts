import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import fc from "fast-check";
import type { Polygon, Position } from "geojson";
import { METERS_PER_DEGREE } from "@/utils/distance";
import { getAreaGeometry, MAX_VERTEX_COUNT, roundCoordinate } from "./areaGeometry";

/** Closed ring from offsets in metres at 60° N, where a longitude degree is half as long. */
function createRing(offsets: number[][]): Position[] {
  return [...offsets, offsets[0]!].map(([x, y]) => [
    10 + (2 * x!) / METERS_PER_DEGREE,
    60 + y! / METERS_PER_DEGREE,
  ]);
}

function createSquare(start: number, end: number): Position[] {
  // prettier-ignore
  return createRing([[start, start], [end, start], [end, end], [start, end]]);
}

function createStar(radii: number[]): Position[] {
  const angleStep = (2 * Math.PI) / radii.length;
  return createRing(
    radii.map((radius, i) => [radius * Math.cos(i * angleStep), radius * Math.sin(i * angleStep)]),
  );
}

function createPolygon(...coordinates: Position[][]): Polygon {
  return { type: "Polygon", coordinates };
}

function containsMarker(polygon: Polygon): boolean {
  const { lat, lon } = getAreaGeometry(polygon);
  return booleanPointInPolygon([lon, lat], polygon, { ignoreBoundary: true });
}

test("puts the marker inside a C-shaped outline", () => {
  // prettier-ignore
  const ring = createRing([[0, 0], [99, 0], [99, 9], [9, 9], [9, 90], [99, 90], [99, 99], [0, 99]]);
  expect(containsMarker(createPolygon(ring))).toBe(true);
});

test("subtracts a hole from the area and keeps the marker out of it", () => {
  const polygon = createPolygon(createSquare(0, 100), createSquare(10, 90));
  const { areaM2, innerRings } = getAreaGeometry(polygon);
  expect(areaM2).toBe(3600);
  expect(innerRings).toHaveLength(1);
  expect(containsMarker(polygon)).toBe(true);
});

test("takes the outline and the marker from the largest part", () => {
  const largeRing = createSquare(100, 200);
  const coordinates = [[createSquare(0, 10)], [largeRing]];
  const result = getAreaGeometry({ type: "MultiPolygon", coordinates });
  expect(result.outline).toEqual(largeRing.map((p) => [p[1]!, p[0]!].map(roundCoordinate)));
  expect(result.extraOuterRings).toHaveLength(1);
  expect(result.areaM2).toBe(10_100);
  expect(booleanPointInPolygon([result.lon, result.lat], createPolygon(largeRing))).toBe(true);
});

test.each([
  [1.5, 6],
  [0.2, 5],
])("simplifies a small zone with a %d m bulge to %d vertices", (bulgeM, vertexCount) => {
  // prettier-ignore
  const ring = createRing([[0, 0], [25, -bulgeM], [50, 0], [50, 50], [0, 50]]);
  expect(getAreaGeometry(createPolygon(ring)).outline).toHaveLength(vertexCount);
});

test("bounds the vertex count of a jagged outline with many islands", () => {
  const jaggedRing = createStar(Array.from({ length: 4000 }, (_, i) => 5000 + ((i * 37) % 200)));
  const islands = Array.from({ length: 500 }, (_, i) => [
    createSquare(6e3 + i * 90, 6050 + i * 90),
  ]);
  const result = getAreaGeometry({ type: "MultiPolygon", coordinates: [[jaggedRing], ...islands] });
  const vertices = [result.outline!, ...result.extraOuterRings].flat();
  expect(vertices.length).toBeLessThanOrEqual(MAX_VERTEX_COUNT);
});

test("rejects a geometry without area", () => {
  expect(() => getAreaGeometry({ type: "MultiPolygon", coordinates: [] })).toThrow("no area");
});

test("puts the marker inside any star-shaped polygon, outside its hole", () => {
  const radii = fc.array(fc.integer({ min: 30, max: 3000 }), { minLength: 5, maxLength: 40 });
  fc.assert(
    fc.property(radii, (values) =>
      containsMarker(createPolygon(createStar(values), createSquare(-10, 10))),
    ),
    { seed: 1, numRuns: 100 },
  );
});
