import fc from "fast-check";
import type { Ring } from "@/types/geometry";
import { PLACE_TYPES, type Place } from "@/types/place";
import { getBoundsAround } from "@/utils/bounds";
import { BERN, createPlace, MEADOW } from "../../../test/fixtures/places";
import { createTestDataSource } from "../../../test/support/createTestDataSource";
import { coordinatesArbitrary } from "../../../test/support/spatialArbitraries";
import { getOsmUrl } from "./osmUrl";
import { createPlaceRepository } from "./placeRepository";

const text = fc.string({ unit: "binary" });
const createRingsArbitrary = (minLength: number, maxLength: number): fc.Arbitrary<Ring[]> =>
  fc.array(
    fc.array(
      coordinatesArbitrary.map(({ lat, lon }): [number, number] => [lat, lon]),
      { minLength: 4 },
    ),
    { minLength, maxLength },
  );

const fieldsArbitrary = fc.record<
  Omit<Place, "id" | "lat" | "lon" | "outline" | "extraOuterRings" | "innerRings">
>({
  type: fc.constantFrom(...PLACE_TYPES),
  name: text,
  areaM2: fc.option(fc.nat()),
  notes: fc.option(text),
  phone: fc.option(text),
  extraPhones: fc.array(text, { maxLength: 2 }),
  open24h: fc.boolean(),
  openingHours: fc.option(text),
  weeklyHours: fc.option(
    fc.record({ timeZone: text, intervals: fc.array(fc.tuple(fc.nat(10_080), fc.nat(10_080))) }),
  ),
  attributes: fc.record(
    { fenced: fc.boolean(), address: text, conditions: fc.array(fc.record({ text })) },
    { requiredKeys: [] },
  ),
  countryCode: fc.constantFrom("CH", "DE"),
  regionId: fc.constantFrom(null, "CH-BE", "DE-BY"),
  nearestTown: fc.option(text),
  sourceKind: fc.constantFrom("osm", "official", "gazetteer"),
  sourceUrl: fc.webUrl(),
});

const placesArbitrary = fc
  .array(
    fc.tuple(
      fieldsArbitrary,
      coordinatesArbitrary,
      createRingsArbitrary(0, 3),
      createRingsArbitrary(0, 2),
      fc.boolean(),
    ),
    {
      maxLength: 40,
      size: "max",
    },
  )
  .map((rows) =>
    rows.map(
      (
        [fields, coordinates, [outline = null, ...extraOuterRings], innerRings, hasOsmUrl],
        index,
      ): Place => {
        const id = `osm-w${index + 1}`;
        const sourceUrl = hasOsmUrl ? getOsmUrl(id)! : fields.sourceUrl;
        return {
          ...fields,
          ...coordinates,
          id,
          sourceUrl,
          outline,
          extraOuterRings,
          innerRings: outline ? innerRings : [],
        };
      },
    ),
  );

test("restores every field of every place", async () => {
  await fc.assert(
    fc.asyncProperty(placesArbitrary, async (places) => {
      const repository = createPlaceRepository(createTestDataSource(places, []));
      expect(await Promise.all(places.map(({ id }) => repository.findPlace(id)))).toEqual(places);
    }),
    { seed: 9, numRuns: 40 },
  );
});

describe("findPlace", () => {
  it("tells apart ids with the same hash", async () => {
    // 3,000 ids in 65,536 hash values give about 70 collisions.
    const placeIds = Array.from({ length: 3000 }, (_item, index) => `osm-n${index * 7919}`);
    const repository = createPlaceRepository(
      createTestDataSource(
        placeIds.map((id) => createPlace(id)),
        [],
      ),
    );
    const places = await Promise.all(placeIds.map((id) => repository.findPlace(id)));
    const absentPlaces = await Promise.all(
      placeIds.map((id) => repository.findPlace(`${id}-absent`)),
    );
    expect(places.map((place) => place?.id)).toEqual(placeIds);
    expect(absentPlaces.filter((place) => place !== null)).toEqual([]);
  });

  it("reads only the countries that reach into the bounds", async () => {
    const dataSource = createTestDataSource();
    expect(
      await createPlaceRepository(dataSource).findPlace(MEADOW.id, getBoundsAround(BERN, 1000)),
    ).toEqual(MEADOW);
    expect(dataSource.readFileNames).not.toContain("details_de.bin");
  });

  it("finds a place while another country fails", async () => {
    const dataSource = createTestDataSource();
    dataSource.failingFileNames.add("details_de.bin");
    expect(await createPlaceRepository(dataSource).findPlace(MEADOW.id)).toEqual(MEADOW);
  });

  it("rejects while the place's country fails, and succeeds after it recovers", async () => {
    const dataSource = createTestDataSource();
    const repository = createPlaceRepository(dataSource);
    dataSource.failingFileNames.add("details_ch.bin");
    await expect(repository.findPlace(MEADOW.id)).rejects.toThrow("CH failed to load");
    dataSource.failingFileNames.clear();
    expect(await repository.findPlace(MEADOW.id)).toEqual(MEADOW);
  });
});

test("getPlaces keeps the order of the refs across countries", async () => {
  const repository = createPlaceRepository(createTestDataSource());
  const refs = [
    { countryCode: "DE", index: 1 },
    { countryCode: "CH", index: 3 },
    { countryCode: "DE", index: 0 },
  ] as const;
  expect((await repository.getPlaces(refs)).items).toEqual(
    await Promise.all(refs.map(repository.getPlace)),
  );
});

test("loadPoints reads its file once and no details", async () => {
  const dataSource = createTestDataSource();
  const repository = createPlaceRepository(dataSource);
  await Promise.all([repository.loadPoints("CH"), repository.loadPoints("CH")]);
  expect(dataSource.readFileNames).toEqual(["points_ch.bin"]);
});
