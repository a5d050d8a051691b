import type { Ring } from "@/types/geometry";
import type { PlaceType } from "@/types/place";
import { METERS_PER_DEGREE } from "@/utils/distance";
import { createPlace } from "../../../test/fixtures/places";
import type { SourcePlace } from "../sourceTypes";
import { mergeOfficialPlaces } from "./mergeOfficialPlaces";

/** A sample place on the equator, `eastM` from the origin. */
function createPoint(
  type: PlaceType,
  eastM = 0,
  overrides: Partial<SourcePlace> = {},
): SourcePlace {
  return createPlace("", {
    type,
    lat: 0,
    lon: eastM / METERS_PER_DEGREE,
    regionId: null,
    ...overrides,
  });
}

function createRing(eastM: number, sideM: number): Ring {
  const lon = eastM / METERS_PER_DEGREE;
  const half = sideM / 2 / METERS_PER_DEGREE;
  // prettier-ignore
  return [[-half, lon - half], [-half, lon + half], [half, lon + half], [half, lon - half], [-half, lon - half]];
}

function createArea(type: PlaceType, eastM: number, sideM: number, overrides = {}): SourcePlace {
  return createPoint(type, eastM, {
    outline: createRing(eastM, sideM),
    areaM2: sideM ** 2,
    ...overrides,
  });
}

function mergePlaces(official: SourcePlace, osmPlaces: SourcePlace[], countDrop = jest.fn()) {
  return mergeOfficialPlaces(
    osmPlaces.map((place, index) => ({ ...place, id: `osm-${index}` })),
    [{ ...official, id: "city", sourceKind: "official" }],
    countDrop,
  );
}

test.each([
  ["two near fountains", createPoint("water"), createPoint("water", 10)],
  ["similar outlines", createArea("offLeash", 0, 100), createArea("dogZone", 10, 100)],
  [
    "one outline in two categories",
    createArea("noDogZone", 0, 100),
    createArea("offLeash", 2, 100),
  ],
  ["a dog park node in an outline", createArea("offLeash", 0, 300), createPoint("offLeash", 100)],
  [
    "a ban point in a ban of its size",
    createPoint("noDogZone", 40, { areaM2: 9000 }),
    createArea("noDogZone", 0, 100),
  ],
])("merges %s under the city's id and category", (_, official, osm) => {
  const countDrop = jest.fn();
  expect(mergePlaces(official, [osm], countDrop)).toMatchObject([
    { id: "city", type: official.type },
  ]);
  expect(countDrop).toHaveBeenCalledTimes(1);
});

test.each([
  ["two distant fountains", createPoint("water"), createPoint("water", 30)],
  ["a fountain and a dispenser", createPoint("water"), createPoint("wasteBags")],
  ["a ban point and a dog park around it", createPoint("noDogZone"), createArea("dogZone", 0, 30)],
  ["a ban and a dog park node in it", createArea("noDogZone", 0, 100), createPoint("dogZone")],
  ["a dog zone and a ban around it", createArea("dogZone", 0, 30), createArea("noDogZone", 0, 300)],
  ["adjacent dog zones", createArea("dogZone", 0, 30), createArea("dogZone", 30, 30)],
  [
    "a small ban point and a large ban",
    createPoint("noDogZone", 0, { areaM2: 400 }),
    createArea("noDogZone", 0, 300),
  ],
  [
    "a point and the area in whose hole it lies",
    createPoint("offLeash", 100),
    createArea("offLeash", 0, 400, { innerRings: [createRing(100, 50)] }),
  ],
  ["a ban and a reserve", createArea("noDogZone", 0, 100), createArea("wildlifeSanctuary", 0, 100)],
])("keeps %s apart", (_, official, osm) => {
  expect(mergePlaces(official, [osm])).toMatchObject([
    { id: "osm-0", type: osm.type, outline: osm.outline },
    { id: "city", type: official.type, outline: official.outline },
  ]);
});

test("gives a city point the outline and the missing details of its match", () => {
  const conditions = [{ text: "no @ (Apr-Sep)" }];
  const osm = createArea("offLeash", 0, 50, {
    attributes: { lit: true, fenced: false, conditions },
  });
  const official = createPoint("dogZone", 10, { attributes: { fenced: true } });
  expect(mergePlaces(official, [osm])).toMatchObject([
    { lon: osm.lon, outline: osm.outline, attributes: { lit: true, fenced: true, conditions } },
  ]);
});

test.each(["noDogZone", "offLeash"] as const)("a matching %s never limits a city's ban", (type) => {
  const osm = createArea(type, 2, 100, {
    attributes: { conditions: [{ text: "yes @ (Oct-Mar)" }] },
  });
  const official = createArea("noDogZone", 0, 100);
  expect(mergePlaces(official, [osm])).toEqual([
    { ...official, id: "city", sourceKind: "official" },
  ]);
});

test("merges only the nearest of two candidates", () => {
  const places = mergePlaces(createPoint("water"), [
    createPoint("water", 9),
    createPoint("water", 3),
  ]);
  expect(places.map(({ id }) => id)).toEqual(["osm-0", "city"]);
});

test("returns the OpenStreetMap places when there is no city record", () => {
  const osmPlaces = [createPoint("water")];
  expect(mergeOfficialPlaces(osmPlaces, [], jest.fn())).toEqual(osmPlaces);
});
