import { gpx as parseGpx } from "@tmcw/togeojson";
import { DOMParser } from "@xmldom/xmldom";
import fc from "fast-check";
import { SaxesParser } from "saxes";
import { createI18n } from "@/services/i18n/createI18n";
import { createPlace, MEADOW } from "../../../test/fixtures/places";
import { createNotedFavourite } from "../../../test/support/favouritesStorage";
import type { Favourite } from "./favouritesStore";
import { createGpx } from "./gpx";

const { t } = createI18n("en");

/** saxes throws on text that is not well-formed XML, which xmldom would tolerate. */
function parseDocument(favourites: Favourite[]): Document {
  const text = createGpx(favourites, t);
  new SaxesParser({ xmlns: true }).write(text).close();
  return new DOMParser().parseFromString(text, "text/xml");
}

function parseWaypoints(favourites: Favourite[]) {
  return parseGpx(parseDocument(favourites)).features;
}

test("each favourite is a waypoint with coordinates, name, type and note", () => {
  const unnamedPlace = createPlace("sample-water", { type: "water", lat: 51.48, lon: -0.000001 });
  const favourites = [
    createNotedFavourite(MEADOW, "shady corner"),
    createNotedFavourite(unnamedPlace),
  ];
  expect(parseWaypoints(favourites)).toMatchObject([
    {
      geometry: { type: "Point", coordinates: [MEADOW.lon, MEADOW.lat] },
      properties: { name: MEADOW.name, type: "Off-leash area", desc: "shady corner" },
    },
    {
      geometry: { coordinates: [-0.000001, 51.48] },
      properties: { name: "Water point near Bern" },
    },
  ]);
});

test("the document has the namespace, attributes and element order of GPX 1.1", () => {
  const root = parseDocument([createNotedFavourite(MEADOW, "note")]).documentElement;
  const waypoint = root.getElementsByTagName("wpt")[0]!;
  expect(root.namespaceURI).toBe("http://www.topografix.com/GPX/1/1");
  expect(root.getAttribute("version")).toBe("1.1");
  expect(root.getAttribute("creator")).toBe("Dog Park Map");
  expect(Array.from(waypoint.childNodes, (node) => node.nodeName)).toEqual([
    "time",
    "name",
    "desc",
    "type",
  ]);
});

test.each([
  "a < b & c > d",
  "</desc><wpt/>",
  "&amp; ]]> \"'",
  "🐕 👨‍👩‍👧 Αθήνα",
  "one\r\ntwo",
  "$& {{type}}",
])("%j stays text in a name and a note", (text) => {
  const waypoints = parseWaypoints([createNotedFavourite({ ...MEADOW, name: text }, text)]);
  expect(waypoints).toMatchObject([{ properties: { name: text, desc: text } }]);
});

test("characters that XML forbids become spaces", () => {
  const waypoints = parseWaypoints([createNotedFavourite(MEADOW, "a\u0000b\u000bc\ud83dd\uffffe")]);
  expect(waypoints).toMatchObject([{ properties: { desc: "a b c d e" } }]);
});

test("any UTF-16 note gives a well-formed document with one waypoint", () => {
  const codeUnit = fc.oneof(fc.nat(0x7f), fc.nat(0xffff)).map((code) => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({ unit: codeUnit }), (note) => {
      expect(parseWaypoints([createNotedFavourite(MEADOW, note)])).toHaveLength(1);
    }),
    { seed: 3 },
  );
});
