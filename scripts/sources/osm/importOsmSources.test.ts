import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import type { LocateCoordinates, SourceImport } from "../sourceTypes";
import { importOsmSources } from "./importOsmSources";
import type { Tags } from "./tags";

const DOG_PARK = { leisure: "dog_park", name: "Sample Park" };

let directory: string;
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), "osm-sources-"));
});
afterEach(() => rmSync(directory, { recursive: true }));

const locateCoordinates: LocateCoordinates = ({ lat }) => {
  if (lat < 40) return null;
  return lat < 46
    ? { countryCode: "IT", regionId: "IT" }
    : { countryCode: "CH", regionId: "CH-BE" };
};

function importFiles(files: Record<string, unknown>): SourceImport & { drops: string[] } {
  for (const [fileName, content] of Object.entries(files)) {
    const text = typeof content === "string" ? content : JSON.stringify(content);
    writeFileSync(path.join(directory, fileName), text);
  }
  const drops: string[] = [];
  const countDrop = (reason: string): void => void drops.push(reason);
  const context = { locateCoordinates, countDrop, reportProgress: jest.fn() };
  return { ...importOsmSources(directory, context), drops };
}

function createNode(id: number, tags: Tags, lat = 47.0005): object {
  return { type: "node", id, lat, lon: 7.0005, tags };
}

function createWay(id: number, tags: Tags): object {
  // prettier-ignore
  const vertices = [[47, 7], [47, 7.01], [47.01, 7.01], [47.01, 7], [47, 7]];
  return { type: "way", id, tags, geometry: vertices.map(([lat, lon]) => ({ lat, lon })) };
}

test("gives an empty import for a missing directory", () => {
  const context = { locateCoordinates, countDrop: jest.fn(), reportProgress: jest.fn() };
  const result = importOsmSources(path.join(directory, "missing"), context);
  expect(result).toEqual({ places: [], sources: [] });
});

test("reads country files in any case and ignores other files", () => {
  const file = { elements: [createNode(1, DOG_PARK)] };
  expect(
    importFiles({ "ch.JSON": file, "DE.json.tmp": "<", "notes.json": "<" }).places,
  ).toHaveLength(1);
});

test.each([
  ["a remark", { elements: [], remark: "runtime error: Query timed out" }, /CH\.json: .*timed out/],
  ["HTML", "<html></html>", /CH\.json: .*HTML/],
  ["no elements", { version: 0.6 }, /CH\.json: .*elements: expected an array/],
])("names the file and the cause for a response with %s", (_label, content, message) => {
  expect(() => importFiles({ "CH.json": content })).toThrow(message);
});

test("skips and counts malformed records", () => {
  const elements = [
    null,
    { type: "node", id: 1 },
    createNode(2, DOG_PARK, 95),
    createNode(3, DOG_PARK),
  ];
  const { places, drops } = importFiles({ "CH.json": { elements } });
  expect(places.map((place) => place.id)).toEqual(["osm-n3"]);
  expect(drops).toEqual(Array(3).fill("malformed record"));
});

test("drops and counts a place outside the covered countries", () => {
  const result = importFiles({ "CH.json": { elements: [createNode(1, DOG_PARK, 30)] } });
  expect(result).toMatchObject({ places: [], drops: ["outside covered countries"] });
});

test("keeps one id from two files once, in the country that contains it", () => {
  const file = { elements: [createNode(1, { amenity: "veterinary", phone: "06 555 01234" }, 45)] };
  expect(importFiles({ "CH.json": file, "IT.json": file })).toMatchObject({
    places: [{ countryCode: "IT", regionId: "IT", phone: "+390655501234" }],
    drops: ["repeated id"],
  });
});

test.each([
  ["CH.json", "IT.json"],
  ["IT.json", "CH.json"],
])("prefers the record with an outline in %s to the one in %s", (first, second) => {
  const center = { lat: 47, lon: 7 };
  const { places } = importFiles({
    [first]: { elements: [createWay(1, DOG_PARK)] },
    [second]: { elements: [{ type: "way", id: 1, center, tags: { ...DOG_PARK, lit: "yes" } }] },
  });
  expect(places.map((place) => place.outline?.length)).toEqual([5]);
});

test("merges a node into the way of the same name that contains it", () => {
  const node = createNode(1, { ...DOG_PARK, name: "SAMPLE  park", fenced: "yes" });
  expect(importFiles({ "CH.json": { elements: [node, createWay(2, DOG_PARK)] } })).toMatchObject({
    places: [{ id: "osm-w2", name: "Sample Park", type: "dogZone" }],
    drops: ["node merged into its area"],
  });
});

test.each([
  ["another name", createNode(1, { ...DOG_PARK, name: "Other" })],
  ["another type", createNode(1, { ...DOG_PARK, dog: "leashed" })],
  ["another position", createNode(1, DOG_PARK, 47.1)],
])("keeps a node with %s beside the way", (_label, node) => {
  const elements = [node, createWay(2, DOG_PARK)];
  expect(importFiles({ "CH.json": { elements } }).places).toHaveLength(2);
});

test("gives the building of a vet no outline", () => {
  const { places } = importFiles({
    "CH.json": { elements: [createWay(1, { amenity: "veterinary" })] },
  });
  expect(places).toMatchObject([{ outline: null, areaM2: null }]);
});

test("gives the same places for any order of the elements", () => {
  const elements = [
    createWay(5, DOG_PARK),
    createNode(2, { club: "dog" }),
    createNode(1, { club: "dog" }),
  ];
  const { places } = importFiles({ "CH.json": { elements } });
  expect(importFiles({ "CH.json": { elements: elements.reverse() } }).places).toEqual(places);
});

test("records the credit and the range of data dates", () => {
  const { sources } = importFiles({
    "CH.json": {
      osm3s: { timestamp_osm_base: "2026-03-29T10:00:00Z" },
      elements: [createNode(1, DOG_PARK)],
    },
    "IT.json": { osm3s: { timestamp_osm_base: "2025-01-02T10:00:00Z" }, elements: [] },
  });
  const dataDates = { oldest: "2025-01-02", newest: "2026-03-29" };
  expect(sources).toMatchObject([{ id: "osm", licence: "ODbL 1.0", placeCount: 1, dataDates }]);
});

test("records no data dates when the files state none", () => {
  expect(importFiles({ "CH.json": { elements: [] } }).sources[0]?.dataDates).toBeNull();
});
