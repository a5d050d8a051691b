import fc from "fast-check";
import { getDistanceM } from "@/utils/distance";
import { createPlace, createTown } from "../../test/fixtures/places";
import { coordinatesArbitrary } from "../../test/support/spatialArbitraries";
import { addNearestTowns } from "./addNearestTowns";

const { nearestTown: _nearestTown, ...SOURCE_PLACE } = createPlace("sample");

test("names the nearest town within 30 km, and the largest of equally near ones", () => {
  const positions = fc.array(coordinatesArbitrary, { minLength: 1, maxLength: 40 });
  fc.assert(
    fc.property(positions, coordinatesArbitrary, (townPositions, origin) => {
      const towns = townPositions.map((position, index) =>
        createTown(`Sample ${index}`, { ...position, population: index }),
      );
      const [expectedTown] = towns
        .filter((town) => getDistanceM(origin, town) <= 30_000)
        .sort(
          (first, second) =>
            getDistanceM(origin, first) - getDistanceM(origin, second) ||
            second.population - first.population,
        );
      const [place] = addNearestTowns([{ ...SOURCE_PLACE, ...origin }], towns);
      expect(place!.nearestTown).toBe(expectedTown?.name ?? null);
    }),
    { seed: 9, numRuns: 300 },
  );
});
