import type { Coordinates } from "@/types/geometry";
import { getElementGeometry } from "./elementGeometry";
import type { OsmMember } from "./overpassFile";

/** Vertices from offsets in thousandths of a degree. */
function createLine(...offsets: [number, number][]): Coordinates[] {
  return offsets.map(([x, y]) => ({ lat: y / 1000, lon: x / 1000 }));
}

function createMember(role: string, geometry: OsmMember["geometry"]): OsmMember {
  return { type: "way", role, geometry };
}

function getRelationGeometry(
  members: OsmMember[],
  type = "multipolygon",
): ReturnType<typeof getElementGeometry> {
  return getElementGeometry({ type: "relation", id: 1, tags: { type }, members });
}

const SOUTH_EAST = createMember("outer", createLine([0, 0], [4, 0], [4, 4]));
const NORTH_WEST = createMember("outer", createLine([0, 0], [0, 4], [4, 4]));
const HOLE = createMember("inner", createLine([1, 1], [3, 1], [3, 3], [1, 3], [1, 1]));
const ISLAND = createMember("outer", createLine([8, 8], [9, 8], [9, 9], [8, 8]));

test("joins member ways, subtracts the hole and keeps the marker out of it", () => {
  const solid = getRelationGeometry([SOUTH_EAST, NORTH_WEST])!;
  const result = getRelationGeometry([SOUTH_EAST, HOLE, NORTH_WEST])!;
  expect(result.innerRings).toHaveLength(1);
  expect(result.areaM2! / solid.areaM2!).toBeCloseTo(0.75, 3);
  expect([result.lat, result.lon].every((value) => value > 0.001 && value < 0.003)).toBe(false);
});

test("ignores a label node and a subarea", () => {
  const label: OsmMember = { type: "node", role: "label", lat: 0, lon: 0 };
  const subarea: OsmMember = { type: "relation", role: "subarea" };
  expect(getRelationGeometry([label, subarea, ISLAND], "boundary")?.outline).toHaveLength(4);
});

test.each<[string, OsmMember[]]>([
  ["an open outer ring", [SOUTH_EAST, ISLAND]],
  ["a member without geometry", [ISLAND, createMember("outer", undefined)]],
  ["an unresolved vertex", [createMember("outer", [null, ...ISLAND.geometry!])]],
  ["an open hole", [SOUTH_EAST, NORTH_WEST, createMember("inner", createLine([1, 1], [2, 2]))]],
  ["a nested relation", [ISLAND, { type: "relation", role: "outer" }]],
])("gives a relation with %s a marker and no outline", (_label, members) => {
  expect(getRelationGeometry(members)).toMatchObject({ outline: null, areaM2: null });
});

test("gives a circular route no outline", () => {
  expect(getRelationGeometry([ISLAND], "route")?.outline).toBeNull();
});

test("puts the marker of an open way on the way", () => {
  const way = { type: "way" as const, id: 1, tags: {}, geometry: SOUTH_EAST.geometry };
  expect(getElementGeometry(way)).toMatchObject({ lat: 0, lon: 0.004, outline: null });
});

test("gives an element with only a center no outline", () => {
  const center = { lat: 47.12345678, lon: 8 };
  expect(getElementGeometry({ type: "way", id: 1, tags: {}, center })).toMatchObject({
    lat: 47.123457,
    outline: null,
  });
});

test("returns null for a relation without any position", () => {
  expect(getRelationGeometry([{ type: "relation", role: "" }])).toBeNull();
});
