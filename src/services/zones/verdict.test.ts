import { createPlaceRepository } from "@/services/places/placeRepository";
import type { Ring } from "@/types/geometry";
import type { Place } from "@/types/place";
import { BERN, createPlace } from "../../../test/fixtures/places";
import { createTestDataSource } from "../../../test/support/createTestDataSource";
import { findSurroundings } from "./surroundings";
import { getVerdict } from "./verdict";

// Local times, since the verdict follows the device's clock.
const NOON = new Date(2027, 4, 12, 12);
const MIDNIGHT = new Date(2027, 4, 12, 0);
const POSITION = { ...BERN, accuracyM: 10 };

function createSquare(halfSize: number, lat = BERN.lat): Ring {
  const [south, north, west, east] = [
    lat - halfSize,
    lat + halfSize,
    BERN.lon - halfSize,
    BERN.lon + halfSize,
  ];
  return [
    [south, west],
    [south, east],
    [north, east],
    [north, west],
    [south, west],
  ];
}

function createZone(type: Place["type"], fields: Partial<Place> = {}): Place {
  return createPlace(`sample-${type}`, { type, outline: createSquare(0.002), ...fields });
}

function loadSurroundings(
  places: Place[],
  position: typeof POSITION | { accuracyM: null } = POSITION,
) {
  return findSurroundings(createPlaceRepository(createTestDataSource(places)), {
    ...BERN,
    ...position,
  });
}

const DAYTIME = {
  conditions: [{ text: "10 bis 22 Uhr", appliesDuring: { hours: { start: 600, end: 1320 } } }],
};
const WINTER = {
  conditions: [{ text: "Winter", appliesDuring: { season: { start: "11-01", end: "02-28" } } }],
};
const UNPARSED = { conditions: [{ text: "aktuell nicht nutzbar" }] };
const BESIDE_POSITION = createSquare(0.002, BERN.lat + 0.00205);

test.each([
  [
    "a ban outranks a leash zone and an off-leash area",
    [createZone("offLeash"), createZone("leashZone"), createZone("noDogZone")],
    NOON,
    "ban",
  ],
  [
    "a leash zone outranks an off-leash area",
    [createZone("offLeash"), createZone("leashZone")],
    NOON,
    "leash",
  ],
  ["an off-leash area", [createZone("offLeash")], NOON, "offLeash"],
  [
    "no stored zone is never a yes",
    [createPlace("sample-vet", { type: "vet" })],
    NOON,
    "regionRule",
  ],
  [
    "a hole is outside its zone",
    [createZone("noDogZone", { innerRings: [createSquare(0.001)] })],
    NOON,
    "regionRule",
  ],
  [
    "a daytime leash zone at noon",
    [createZone("leashZone", { attributes: DAYTIME })],
    NOON,
    "leash",
  ],
  [
    "a daytime leash zone at midnight",
    [createZone("leashZone", { attributes: DAYTIME })],
    MIDNIGHT,
    "regionRule",
  ],
  ["a winter ban in May", [createZone("noDogZone", { attributes: WINTER })], NOON, "regionRule"],
  [
    "a ban with an unparsed condition",
    [createZone("noDogZone", { attributes: UNPARSED })],
    NOON,
    "possibleBan",
  ],
  [
    "an off-leash area with an unparsed condition",
    [createZone("offLeash", { attributes: UNPARSED })],
    NOON,
    "possibleOffLeash",
  ],
  [
    "an off-leash area with unparsed hours",
    [createZone("dogZone", { openingHours: "sunrise-sunset" })],
    NOON,
    "possibleOffLeash",
  ],
  [
    "a ban within the fix's accuracy",
    [createZone("noDogZone", { outline: BESIDE_POSITION })],
    NOON,
    "possibleBan",
  ],
  ["a dog beach with an unknown leash rule", [createZone("dogBeach")], NOON, "regionRule"],
])("verdict: %s", async (_name, places, date, expected) => {
  expect(getVerdict(await loadSurroundings(places), date)).toBe(expected);
});

test.each([500, null])("a fix with accuracy %p is too coarse to tell", async (accuracyM) => {
  const surroundings = await loadSurroundings([createZone("offLeash")], { ...BERN, accuracyM });

  expect(getVerdict(surroundings, NOON)).toBe("tooCoarse");
});

test("a failed outline file gives no verdict", async () => {
  const dataSource = createTestDataSource([createZone("noDogZone")]);
  dataSource.failingFileNames.add("outlines_ch.bin");

  const surroundings = await findSurroundings(createPlaceRepository(dataSource), POSITION);

  expect(getVerdict(surroundings, NOON)).toBe("dataMissing");
});

test("a ban without an outline is listed as a restriction nearby", async () => {
  const pointBan = createPlace("sample-point-ban", { type: "noDogZone", lat: 46.949 });

  const { pointRestrictions } = await loadSurroundings([pointBan, createZone("leashZone")]);

  expect(pointRestrictions.map(({ place }) => place.id)).toEqual([pointBan.id]);
});

test("the nearest off-leash area is not the one that contains the position", async () => {
  const otherArea = createPlace("sample-other", { type: "dogZone", lat: 46.96 });

  const { nearestOffLeashArea } = await loadSurroundings([createZone("offLeash"), otherArea]);

  expect(nearestOffLeashArea?.place.id).toBe(otherArea.id);
});
