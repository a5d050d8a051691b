import fc from "fast-check";
import { getCountryFileName } from "@/services/data/dataSource";
import { createPlaceRepository } from "@/services/places/placeRepository";
import type { Coordinates } from "@/types/geometry";
import type { Place } from "@/types/place";
import { getDistanceM } from "@/utils/distance";
import { BERN, createPlace } from "../../../test/fixtures/places";
import { createTestDataSource } from "../../../test/support/createTestDataSource";
import { listVets } from "./listVets";

// About 330 by 300 km, so that both the radius and the cap apply. Five decimals survive encoding.
const coordinateFields = {
  lat: fc.integer({ min: 46e5, max: 49e5 }).map((value) => value / 1e5),
  lon: fc.integer({ min: 6e5, max: 10e5 }).map((value) => value / 1e5),
};

const placesArbitrary = fc
  .array(
    fc.record({
      ...coordinateFields,
      type: fc.constantFrom("vet", "vet", "vet", "shelterCare"),
      countryCode: fc.constantFrom("CH", "DE", "FR"),
      open24h: fc.boolean(),
      attributes: fc.constantFrom({}, {}, {}, { notForDogs: true }),
    }),
    { maxLength: 400, size: "max" },
  )
  .map((rows) => rows.map((fields, index) => createPlace(`sample-${index}`, fields)));

function listVetsByScan(places: Place[], origin: Coordinates) {
  return places
    .filter((place) => place.type === "vet" && !place.attributes.notForDogs)
    .map((place) => ({ open24h: place.open24h, distanceM: getDistanceM(origin, place) }))
    .filter(({ distanceM }) => distanceM <= 100_000)
    .sort((a, b) => Number(b.open24h) - Number(a.open24h) || a.distanceM - b.distanceM)
    .slice(0, 20);
}

test("matches a brute-force scan", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(placesArbitrary),
      fc.noBias(fc.record(coordinateFields)),
      async (places, origin) => {
        const repository = createPlaceRepository(createTestDataSource(places, []));
        const { items } = await listVets(repository, origin);
        expect(
          items.map(({ place, distanceM }) => ({ open24h: place.open24h, distanceM })),
        ).toEqual(listVetsByScan(places, origin));
      },
    ),
    { seed: 6, numRuns: 80 },
  );
});

test("reports a country that fails to load and lists the vets of the others", async () => {
  const dataSource = createTestDataSource([
    createPlace("sample-swiss", { type: "vet" }),
    createPlace("sample-french", { type: "vet", countryCode: "FR", lat: 47.2, lon: 6.7 }),
  ]);
  dataSource.failingFileNames.add(getCountryFileName("points", "CH"));

  const { items, failedCountryCodes } = await listVets(createPlaceRepository(dataSource), BERN);

  expect(items.map(({ place }) => place.id)).toEqual(["sample-french"]);
  expect(failedCountryCodes).toEqual(["CH"]);
});
