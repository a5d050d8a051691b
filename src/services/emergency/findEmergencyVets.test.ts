import { getCountryFileName } from "@/services/data/dataSource";
import type { NearbyPlace } from "@/services/places/nearestPlaces";
import { createPlaceRepository } from "@/services/places/placeRepository";
import type { Place } from "@/types/place";
import { BERN, createPlace } from "../../../test/fixtures/places";
import { createTestDataSource } from "../../../test/support/createTestDataSource";
import { findEmergencyVets } from "./findEmergencyVets";

const KM_PER_DEGREE = 111.2;

function createVet(id: string, distanceKm: number, fields: Partial<Place> = {}): Place {
  const lat = BERN.lat + distanceKm / KM_PER_DEGREE;
  return createPlace(id, { type: "vet", lat, phone: "+41315550123", ...fields });
}

function findVetsAroundBern(places: Place[], failingFileName?: string) {
  const dataSource = createTestDataSource(places, []);
  if (failingFileName) dataSource.failingFileNames.add(failingFileName);
  return findEmergencyVets(createPlaceRepository(dataSource), BERN);
}

function getIds(vets: NearbyPlace[]): string[] {
  return vets.map(({ place }) => place.id);
}

test.each<[string, Place[], string[]]>([
  [
    "the nearest vet, then the nearest 24-hour vet",
    [
      createVet("practice", 1),
      createVet("far", 2),
      createVet("clinic", 9, { open24h: true }),
      createVet("far-clinic", 12, { open24h: true }),
    ],
    ["practice", "clinic"],
  ],
  [
    "one vet when the nearest is open 24 hours",
    [createVet("clinic", 1, { open24h: true }), createVet("practice", 2)],
    ["clinic"],
  ],
  [
    "no vet without a phone",
    [createVet("clinic", 1, { phone: null, open24h: true }), createVet("practice", 2)],
    ["practice"],
  ],
  [
    "no vet for other animals",
    [createVet("equine", 1, { attributes: { notForDogs: true } }), createVet("practice", 2)],
    ["practice"],
  ],
  [
    "no vet beyond 100 km",
    [createVet("practice", 99), createVet("clinic", 101, { open24h: true })],
    ["practice"],
  ],
])("pins %s", async (_description, places, expectedIds) => {
  expect(getIds((await findVetsAroundBern(places)).pinnedVets)).toEqual(expectedIds);
});

test("pins a practice 300 m away that the cap of the list excludes", async () => {
  const clinics = Array.from({ length: 25 }, (_item, index) =>
    createVet(`clinic-${index}`, 10 + index, { open24h: true }),
  );
  const { listedVets, pinnedVets } = await findVetsAroundBern([
    ...clinics,
    createVet("practice", 0.3),
  ]);

  expect(getIds(listedVets)).not.toContain("practice");
  expect(getIds(pinnedVets)).toEqual(["practice", "clinic-0"]);
});

test("returns the three nearest distant vets when none is in range", async () => {
  const vets = await findVetsAroundBern(
    [400, 110, 300, 200].map((distanceKm) => createVet(`${distanceKm}`, distanceKm)),
  );

  expect(vets.listedVets).toEqual([]);
  expect(getIds(vets.distantVets)).toEqual(["110", "200", "300"]);
});

test.each(["points", "details"] as const)(
  "rejects when the list is empty because the %s file failed to load",
  async (fileKind) => {
    await expect(
      findVetsAroundBern([createVet("practice", 1)], getCountryFileName(fileKind, "CH")),
    ).rejects.toThrow("CH failed to load");
  },
);

test("rejects when the build has no places", async () => {
  await expect(findVetsAroundBern([])).rejects.toThrow("placeCount is 0");
});
