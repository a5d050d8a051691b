import fc from "fast-check";
import { PLACE_TYPES, type Place } from "@/types/place";
import { getDistanceM } from "@/utils/distance";
import { BERN, createPlace } from "../../../test/fixtures/places";
import { createTestDataSource } from "../../../test/support/createTestDataSource";
import {
  coordinatesArbitrary,
  placesArbitrary,
  typesArbitrary,
} from "../../../test/support/spatialArbitraries";
import { findNearestPlaces } from "./nearestPlaces";
import { createPlaceRepository } from "./placeRepository";
import { PLACE_FLAGS } from "./pointsFile";

const PLACES = [
  createPlace("sample-swiss"),
  createPlace("sample-french", { countryCode: "FR", lat: 47.2, lon: 6.7 }),
  createPlace("sample-german", { countryCode: "DE", lat: 52.5, lon: 13.4 }),
];
const QUERY = { origin: BERN, types: PLACE_TYPES, limit: 2 };

test("matches a scan across borders, with types, flags and a radius", async () => {
  const queryArbitrary = fc.record({
    origin: coordinatesArbitrary,
    types: typesArbitrary,
    limit: fc.integer({ min: 1, max: 60 }),
    maxDistanceM: fc.constantFrom(Infinity, 500, 100_000),
    requiredFlags: fc.constantFrom(0, PLACE_FLAGS.hasPhone),
    excludedFlags: fc.constantFrom(0, PLACE_FLAGS.open24h),
  });
  await fc.assert(
    fc.asyncProperty(placesArbitrary, fc.noBias(queryArbitrary), async (places, query) => {
      const isMatch = ({ type, phone, open24h }: Place) =>
        query.types.includes(type) &&
        (!query.requiredFlags || phone !== null) &&
        !(query.excludedFlags && open24h);
      const expectedDistancesM = places
        .filter(isMatch)
        .map((place) => getDistanceM(query.origin, place))
        .filter((distanceM) => distanceM <= query.maxDistanceM)
        .sort((first, second) => first - second)
        .slice(0, query.limit);
      const { items } = await findNearestPlaces(
        createPlaceRepository(createTestDataSource(places, [])),
        query,
      );
      expect(items.map((item) => item.distanceM)).toEqual(expectedDistancesM);
      expect(items.every(({ place }) => isMatch(place))).toBe(true);
    }),
    { seed: 9, numRuns: 50, endOnFailure: true },
  );
});

test.each([
  [PLACE_FLAGS.notForDogs, { notForDogs: true as const }],
  [PLACE_FLAGS.hasConditions, { conditions: [{ text: "Sample condition" }] }],
])("flag %s selects the place with %j", async (requiredFlags, attributes) => {
  const dataSource = createTestDataSource([
    ...PLACES,
    createPlace("sample-flagged", { attributes }),
  ]);
  const { items } = await findNearestPlaces(createPlaceRepository(dataSource), {
    ...QUERY,
    requiredFlags,
  });
  expect(items.map(({ place }) => place.id)).toEqual(["sample-flagged"]);
});

test("reads no file of a country that cannot hold a nearer place", async () => {
  const dataSource = createTestDataSource(PLACES);
  await findNearestPlaces(createPlaceRepository(dataSource), QUERY);
  expect(dataSource.readFileNames).toContain("points_fr.bin");
  expect(dataSource.readFileNames.filter((name) => name.endsWith("_de.bin"))).toEqual([]);
});

test.each([
  ["points_ch.bin", ["sample-french", "sample-german"]],
  ["details_ch.bin", ["sample-french"]],
])(
  "reports the country when %s fails, and keeps the other countries' places",
  async (fileName, expectedIds) => {
    const dataSource = createTestDataSource(PLACES);
    dataSource.failingFileNames.add(fileName);
    const { items, failedCountryCodes } = await findNearestPlaces(
      createPlaceRepository(dataSource),
      QUERY,
    );
    expect(items.map(({ place }) => place.id)).toEqual(expectedIds);
    expect(failedCountryCodes).toEqual(["CH"]);
  },
);
