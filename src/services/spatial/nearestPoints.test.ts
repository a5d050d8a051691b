import fc from "fast-check";
import { getDistanceM } from "@/utils/distance";
import { BERN } from "../../../test/fixtures/places";
import { coordinatesArbitrary } from "../../../test/support/spatialArbitraries";
import { findNearestPoints } from "./nearestPoints";
import { buildPointIndex, isTypeSelected, sortByMortonOrder } from "./pointIndex";

const TYPE_COUNT = 4;

const worldCoordinates = fc
  .tuple(fc.integer({ min: -80e6, max: 80e6 }), fc.integer({ min: -179e6, max: 179e6 }))
  .map(([lat, lon]) => ({ lat: lat / 1e6, lon: lon / 1e6 }));

test.each([
  ["in Europe", coordinatesArbitrary],
  ["anywhere on Earth", worldCoordinates],
])("matches a haversine scan for points %s", (_label, coordinates) => {
  const point = fc
    .tuple(coordinates, fc.nat(TYPE_COUNT - 1))
    .map(([position, typeCode]) => ({ ...position, typeCode }));
  const queryArbitrary = fc.record({
    origin: coordinates,
    typeMask: fc.nat(2 ** TYPE_COUNT - 1),
    limit: fc.integer({ min: 1, max: 60 }),
    maxDistanceM: fc.constantFrom(Infinity, 500, 100_000),
  });
  fc.assert(
    fc.property(
      fc.noBias(fc.array(point, { maxLength: 800, size: "max" })),
      fc.noBias(queryArbitrary),
      (unsortedPoints, query) => {
        const points = sortByMortonOrder(unsortedPoints);
        const expectedDistancesM = points
          .filter(({ typeCode }) => isTypeSelected(query.typeMask, typeCode))
          .map((candidate) => getDistanceM(query.origin, candidate))
          .filter((distanceM) => distanceM <= query.maxDistanceM)
          .sort((first, second) => first - second)
          .slice(0, query.limit);
        const results = findNearestPoints(buildPointIndex(points, TYPE_COUNT), query);
        expect(results.map(({ index }) => getDistanceM(query.origin, points[index]!))).toEqual(
          expectedDistancesM,
        );
      },
    ),
    { seed: 9, numRuns: 100, endOnFailure: true },
  );
});

test.each([
  [0, 0],
  [500, 5],
])("of %s points at one position returns %s distinct ones", (pointCount, resultCount) => {
  const points = Array.from({ length: pointCount }, () => ({ ...BERN, typeCode: 0 }));
  const results = findNearestPoints(buildPointIndex(points, 1), {
    origin: BERN,
    typeMask: 1,
    limit: 5,
  });
  expect(new Set(results.map(({ index }) => index)).size).toBe(resultCount);
});
