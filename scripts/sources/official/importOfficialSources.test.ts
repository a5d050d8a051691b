import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { importOfficialSources } from "./importOfficialSources";

// Every record below is an invented sample in the shape of the real publication.
const SAMPLES = {
  zurich: {
    fileName: "CH-zuerich-hundezonen.geojson",
    geometry: createSquare(8.54, 47.37),
    properties: {
      objectid: 1,
      zonenname: "Musterwiese",
      einschraenkungen: "Hundeverbot",
      zusatzbedingung: null,
      bemerkungen: null,
      gueltig_ab: null,
      guetlig_bis: null,
    },
  },
  berlin: {
    fileName: "DE-berlin-hundefreilauf.geojson",
    geometry: createSquare(13.4, 52.5),
    properties: { uid: "1", typ: "Hundefreilauf", bezeich: "Muster", adresse: "Weg 1", info: null },
  },
  hamburg: {
    fileName: "DE-hamburg-hundeauslaufzonen.geojson",
    geometry: createSquare(10, 53.55),
    properties: { bezeichnung: "Musterweg " },
  },
  vienna: {
    fileName: "AT-wien-HUNDEZONEOGD.json",
    geometry: { type: "Point", coordinates: [16.37, 48.2] },
    properties: {
      PARK: "Musterpark",
      TYP: "Hundezone",
      FLAECHE: "ca. 2521 m²",
      EINFRIEDUNG: "ja",
      HUNDETRAENKE: "1",
      TELEFON: "01 555 0123",
    },
  },
  bags: {
    fileName: "AT-wien-HUNDESACKERLOGD.json",
    geometry: { type: "Point", coordinates: [16.37, 48.2] },
    properties: { NUMMER: "0001", STRNAM: "Mustergasse", ONRTXT: "# Querweg" },
  },
  fountains: {
    fileName: "AT-wien-TRINKBRUNNENOGD.json",
    geometry: { type: "Point", coordinates: [16.37, 48.2] },
    properties: { BASIS_TYP_TXT: "Trinkbrunnen" },
  },
};

type SampleName = keyof typeof SAMPLES;
type RecordOverrides = { geometry?: unknown } & Record<string, unknown>;

let directory: string;
let dropReasons: string[];

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), "official-"));
  dropReasons = [];
});
afterEach(() => rmSync(directory, { recursive: true, force: true }));

function createSquare(lon: number, lat: number, size = 0.001) {
  // prettier-ignore
  const ring = [[lon, lat], [lon + size, lat], [lon + size, lat + size], [lon, lat + size], [lon, lat]];
  return { type: "MultiPolygon", coordinates: [[ring]] };
}

function importDirectory() {
  return importOfficialSources(directory, {
    locateCoordinates: () => ({ countryCode: "CH", regionId: "CH-ZH" }),
    countDrop: (reason) => dropReasons.push(reason),
    reportProgress: () => {},
  });
}

function importSample(name: SampleName, records: RecordOverrides[], members = {}) {
  const sample = SAMPLES[name];
  const features = records.map(({ geometry = sample.geometry, ...properties }) => ({
    type: "Feature",
    geometry,
    properties: { ...sample.properties, ...properties },
  }));
  const collection = { type: "FeatureCollection", features, ...members };
  writeFileSync(path.join(directory, sample.fileName), JSON.stringify(collection));
  return importDirectory();
}

test.each<[SampleName, RecordOverrides, object]>([
  ["zurich", {}, { type: "noDogZone", name: "Musterwiese", sourceKind: "official" }],
  ["zurich", { einschraenkungen: "Leinenpflicht" }, { type: "leashZone" }],
  ["zurich", { einschraenkungen: "Hundefreilaufzone" }, { type: "offLeash" }],
  ["berlin", {}, { type: "offLeash", name: "Muster" }],
  [
    "berlin",
    { typ: "Hundemitnahmeverbot", bezeich: "Hundemitnahmeverbot" },
    { type: "noDogZone", name: "Weg 1" },
  ],
  ["berlin", { bezeich: "Eingezäunter Hundeauslauf" }, { type: "dogZone" }],
  ["berlin", { info: "ca. 2900 qm" }, { notes: "ca. 2900 qm" }],
  ["berlin", { info: "https://example.org/" }, { attributes: { website: "https://example.org/" } }],
  ["hamburg", {}, { type: "offLeash", name: "Musterweg" }],
  [
    "vienna",
    {},
    { type: "dogZone", areaM2: 2521, phone: null, attributes: { fenced: true, dogWater: true } },
  ],
  [
    "vienna",
    { EINFRIEDUNG: "nein", HUNDETRAENKE: "keine" },
    { type: "offLeash", attributes: { fenced: false, dogWater: false } },
  ],
  ["vienna", { EINFRIEDUNG: "teilweise" }, { type: "offLeash", notes: "Einfriedung: teilweise" }],
  ["vienna", { TYP: "Hundeverbot" }, { type: "noDogZone", name: "Musterpark" }],
  ["vienna", { TYP: "Hundeverbot", PARK: "Hundezone" }, { type: "noDogZone", name: "" }],
  ["bags", {}, { type: "wasteBags", attributes: { address: "Mustergasse / Querweg" } }],
  ["fountains", { BASIS_TYP_TXT: "Trinkhydrant mit Tränke" }, { attributes: { dogWater: true } }],
])("reads %s with %j", (name, record, expected) => {
  expect(importSample(name, [record]).places).toMatchObject([expected]);
});

test.each<[SampleName, RecordOverrides, object | undefined]>([
  [
    "zurich",
    { zusatzbedingung: "10 bis 22 Uhr" },
    { text: "10 bis 22 Uhr", appliesDuring: { hours: { start: 600, end: 1320 } } },
  ],
  ["zurich", { zusatzbedingung: "bei Anlässen" }, { text: "bei Anlässen" }],
  [
    "zurich",
    { zusatzbedingung: "10 bis 22 Uhr", guetlig_bis: "2020-01-31" },
    { text: "10 bis 22 Uhr, gültig bis 2020-01-31" },
  ],
  [
    "zurich",
    { einschraenkungen: "Hundefreilaufzone", bemerkungen: "gesperrt" },
    { text: "gesperrt" },
  ],
  ["berlin", { info: "aktuell nicht nutzbar" }, { text: "aktuell nicht nutzbar" }],
  ["berlin", { info: "790 m², nur werktags" }, { text: "790 m², nur werktags" }],
  ["berlin", { info: "790 m²" }, undefined],
])("derives the condition of %s with %j", (name, record, expected) => {
  const [place] = importSample(name, [record]).places;
  expect(place?.attributes.conditions).toEqual(expected && [expected]);
});

test.each<[RecordOverrides, string]>([
  [{ einschraenkungen: "Hundebad" }, 'unknown category "Hundebad"'],
  [{ einschraenkungen: "constructor" }, 'unknown category "constructor"'],
  [{ einschraenkungen: undefined }, 'field "einschraenkungen"'],
  [{ zusatzbedingung: undefined }, 'field "zusatzbedingung"'],
  [{ geometry: createSquare(47.37, 8.54) }, "position [47.37, 8.54] is outside the city"],
  [{ geometry: createSquare(2683000, 1248000) }, "position [2683000, 1248000] is outside the city"],
])("fails the source by name for %j", (record, cause) => {
  expect(() => importSample("zurich", [{}, record])).toThrow(
    `${SAMPLES.zurich.fileName}: features[1]: ${cause}`,
  );
});

test.each([
  null,
  { type: "Point", coordinates: [] },
  { type: "Polygon", coordinates: [[[8.54, 47.37]]] },
  createSquare(8.54, 47.37, 0),
])("skips and counts a record with geometry %j", (geometry) => {
  expect(importSample("zurich", [{}, { geometry }]).places).toHaveLength(1);
  expect(dropReasons).toEqual(["city record with invalid geometry"]);
});

test.each(["Zierbrunnen", "Sprühnebeldusche"])("%s is no water point", (BASIS_TYP_TXT) => {
  const { places } = importSample("fountains", [{}, { BASIS_TYP_TXT }]);
  expect(places.map(({ notes }) => notes)).toEqual(["Trinkbrunnen"]);
  expect(dropReasons).toEqual(["city category without a place type"]);
});

test("fails on an empty or capped export", () => {
  expect(() => importSample("berlin", [])).toThrow("no usable record");
  expect(() => importSample("berlin", [{}], { numberMatched: 30 })).toThrow("1 of 30 features");
});

test("keeps an id when the row number and the outline change", () => {
  const [before] = importSample("zurich", [{}]).places;
  const [after] = importSample("zurich", [
    { objectid: 9, geometry: createSquare(8.54, 47.37, 0.002) },
  ]).places;
  expect(after?.id).toBe(before?.id);
});

test("gives records of one name distinct ids, whatever their order", () => {
  const records = [
    {},
    { geometry: createSquare(8.55, 47.37) },
    { einschraenkungen: "Leinenpflicht" },
  ];
  const { places } = importSample("zurich", records);
  expect(new Set(places.map(({ id }) => id)).size).toBe(3);
  expect(importSample("zurich", [...records].reverse()).places).toEqual(places);
});

test("keeps the more detailed of two fountains at one position", () => {
  const { places } = importSample("fountains", [{}, { BASIS_TYP_TXT: "Trinkbrunnen mit Tränke" }]);
  expect(places).toMatchObject([{ attributes: { dogWater: true } }]);
  expect(dropReasons).toEqual(["duplicate city record"]);
});

test("reports the credit, date and count of a source", () => {
  const { sources } = importSample("vienna", [{}], { timeStamp: "2026-01-02T09:00:00.000Z" });
  expect(sources).toMatchObject([
    {
      kind: "official",
      credit: "Datenquelle: Stadt Wien – data.wien.gv.at",
      dataDates: { oldest: "2026-01-02", newest: "2026-01-02" },
      placeCount: 1,
    },
  ]);
});

test("fails on a file without a definition", () => {
  writeFileSync(path.join(directory, "CH-bern.geojson"), "{}");
  expect(importDirectory).toThrow("CH-bern.geojson: no publication is defined");
});

test("imports nothing from an absent directory", () => {
  rmSync(directory, { recursive: true });
  expect(importDirectory()).toEqual({ places: [], sources: [] });
});
