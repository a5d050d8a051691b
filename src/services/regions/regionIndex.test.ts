import fc from "fast-check";
import { REGION_IDS } from "@/constants/regions";
import type { Coordinates } from "@/types/geometry";
import { containsPoint, getDistanceToRingsM } from "@/utils/polygon";
import { readRegionBoundaries } from "../../../scripts/build/geographyFiles";
import regionPoints from "../../../test/fixtures/region_points.json";
import { createBoundaryShape } from "./boundaryShape";
import { decodeRegionFile, encodeRegionFile, type RegionBoundary } from "./regionFile";
import { createRegionIndex } from "./regionIndex";

const boundaries = readRegionBoundaries();
const bytes = encodeRegionFile(boundaries);
const regionIndex = createRegionIndex(bytes);

/** A point up to about 5 km from a boundary, and sometimes level with one of its vertices. */
const pointNearBoundary = fc
  .record({
    boundaryIndex: fc.nat(boundaries.length - 1),
    vertexIndex: fc.nat(),
    latOffset: fc.oneof(fc.constant(0), fc.integer({ min: -500, max: 500 })),
    lonOffset: fc.integer({ min: -500, max: 500 }),
  })
  .map(({ boundaryIndex, vertexIndex, latOffset, lonOffset }) => {
    const vertices = boundaries[boundaryIndex]!.rings.flat();
    const [lat, lon] = vertices[vertexIndex % vertices.length]!;
    return { boundaryIndex, point: { lat: lat + latOffset / 1e4, lon: lon + lonOffset / 1e4 } };
  });

function getBruteForceDistanceM({ rings }: RegionBoundary, point: Coordinates): number {
  return containsPoint(rings, point) ? 0 : getDistanceToRingsM(rings, point);
}

function findNearestByBruteForce(candidates: RegionBoundary[], point: Coordinates) {
  return candidates
    .map((boundary) => ({
      ...boundary,
      // Containment outranks a distance of 0, which a point on a shared border has to both sides.
      distanceM: containsPoint(boundary.rings, point)
        ? -1
        : getDistanceToRingsM(boundary.rings, point),
    }))
    .sort((first, second) => first.distanceM - second.distanceM)[0];
}

function locateByBruteForce(point: Coordinates) {
  const countries = boundaries.filter(({ subdivisionId }) => subdivisionId === null);
  const { countryCode, distanceM } = findNearestByBruteForce(countries, point)!;
  if (distanceM > 300) return null;
  const subdivisions = boundaries.filter(
    (boundary) => boundary.countryCode === countryCode && boundary.subdivisionId !== null,
  );
  return {
    countryCode,
    regionId: findNearestByBruteForce(subdivisions, point)?.subdivisionId ?? countryCode,
  };
}

describe("locateCoordinates", () => {
  test.each(regionPoints.points)("locates $name in $regionId", ({ lat, lon, regionId }) => {
    expect(regionIndex.locateCoordinates({ lat, lon })).toEqual({
      countryCode: regionId.slice(0, 2),
      regionId,
    });
  });

  test.each([
    ["Büsingen", 47.697, 8.69, "DE-BW"],
    ["Campione d'Italia", 45.9686, 8.9711, "IT"],
    ["Llívia", 42.4645, 1.9814, "ES"],
    ["Baarle-Hertog", 51.436, 4.927, "BE"],
    ["the countryside around Baarle", 51.46, 4.95, "NL"],
    ["Mariehamn", 60.0973, 19.9348, "FI"],
    ["Bremerhaven", 53.5502, 8.5767, "DE-HB"],
    ["Scottish coastal waters", 57.15, -2.0, "GB-SCT"],
    ["German coastal waters", 54.22, 12.05, "DE-MV"],
  ])("locates %s", (_, lat, lon, regionId) => {
    expect(regionIndex.locateCoordinates({ lat, lon })?.regionId).toBe(regionId);
  });

  test.each([
    ["the Atlantic", 45, -20],
    ["Kaliningrad", 54.71, 20.51],
    ["the Isle of Man", 54.15, -4.48],
    ["French Guiana", 4.93, -52.33],
    ["the North Pole", 90, 0],
    ["coordinates that are not numbers", NaN, NaN],
  ])("returns null for %s", (_, lat, lon) => {
    expect(regionIndex.locateCoordinates({ lat, lon })).toBeNull();
  });

  test("agrees with brute force near boundaries", () => {
    fc.assert(
      fc.property(pointNearBoundary, ({ point }) => {
        expect(regionIndex.locateCoordinates(point)).toEqual(locateByBruteForce(point));
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});

describe("findNeighbourRegions", () => {
  test.each([
    ["central Paris", 48.8566, 2.3522, 10_000, []],
    ["Konstanz", 47.6603, 9.1758, 2000, ["CH-TG"]],
    ["Potsdam", 52.3989, 13.0657, 5000, ["DE-BE"]],
    ["Kleinhüningen in Basel", 47.583, 7.593, 1500, ["FR", "DE-BW"]],
    ["Gretna in Scotland", 54.9938, -3.0659, 5000, ["GB"]],
    ["Berwick-upon-Tweed in England", 55.7687, -2.0054, 8000, ["GB-SCT"]],
    ["Derry", 54.9981, -7.3093, 10_000, ["IE"]],
    ["Lifford in Ireland", 54.8319, -7.4836, 2000, ["GB-NIR"]],
    ["Brest in Belarus", 52.0976, 23.6877, 10_000, ["PL"]],
  ])("lists the regions near %s, nearest first", (_, lat, lon, maxDistanceM, expected) => {
    expect(regionIndex.findNeighbourRegions({ lat, lon }, maxDistanceM)).toEqual(expected);
  });

  test("reaches every other region with a large enough distance", () => {
    const regionIds = regionIndex.findNeighbourRegions({ lat: 48.8566, lon: 2.3522 }, Infinity);
    expect(regionIds.sort()).toEqual(REGION_IDS.filter((id) => id !== "FR"));
  });
});

test("the distance to a boundary shape agrees with brute force", () => {
  const sections = decodeRegionFile(bytes);
  fc.assert(
    fc.property(
      pointNearBoundary,
      fc.integer({ min: 1, max: 8000 }),
      ({ boundaryIndex, point }, maxDistanceM) => {
        const distanceM = getBruteForceDistanceM(boundaries[boundaryIndex]!, point);
        expect(createBoundaryShape(sections, boundaryIndex).getDistanceM(point, maxDistanceM)).toBe(
          distanceM <= maxDistanceM ? distanceM : Infinity,
        );
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});
