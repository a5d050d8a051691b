import fc from "fast-check";
import type { Ring } from "@/types/geometry";
import { getDistanceM, METERS_PER_DEGREE } from "./distance";
import { containsPoint, getDistanceToRingsM } from "./polygon";

// prettier-ignore
const OUTER_RING: Ring = [[47, 8], [47, 8.4], [47.4, 8.4], [47.4, 8], [47, 8]];
// prettier-ignore
const HOLE: Ring = [[47.1, 8.1], [47.1, 8.3], [47.3, 8.3], [47.3, 8.1], [47.1, 8.1]];

describe("containsPoint", () => {
  test.each([
    ["between the outer ring and the hole", 47.05, 8.2, true],
    ["in the hole", 47.2, 8.2, false],
    ["outside", 47.2, 7.9, false],
    ["level with a horizontal edge of the hole", 47.1, 8.05, true],
    ["outside and level with a vertex", 47.4, 7.9, false],
  ])("classifies a point %s", (_, lat, lon, expected) => {
    expect(containsPoint([OUTER_RING, HOLE], { lat, lon })).toBe(expected);
  });
});

describe("getDistanceToRingsM", () => {
  test("measures to the edge of a hole from inside it", () => {
    const distanceM = getDistanceToRingsM([OUTER_RING, HOLE], { lat: 47.11, lon: 8.2 });
    expect(distanceM).toBeCloseTo(0.01 * METERS_PER_DEGREE, 1);
  });

  test("is infinite without rings", () => {
    expect(getDistanceToRingsM([], { lat: 47, lon: 8 })).toBe(Infinity);
  });

  test("accepts a repeated vertex", () => {
    const ring: Ring = [[47, 8], ...OUTER_RING];
    expect(getDistanceToRingsM([ring], { lat: 47, lon: 8 })).toBe(0);
  });

  test("is within 1% of the haversine distance to the nearest corner", () => {
    const offset = fc.double({ min: 0.001, max: 0.3, noNaN: true });
    fc.assert(
      fc.property(offset, offset, (latOffset, lonOffset) => {
        const point = { lat: 47 - latOffset, lon: 8 - lonOffset };
        const ratio =
          getDistanceToRingsM([OUTER_RING], point) / getDistanceM(point, { lat: 47, lon: 8 });
        expect(Math.abs(ratio - 1)).toBeLessThan(0.01);
      }),
      { seed: 1 },
    );
  });
});
