import type { TFunction } from "i18next";
import { getPlaceTitle } from "@/services/places/placeText";
import type { Favourite } from "./favouritesStore";

export const GPX_FILE_FORMAT = {
  fileName: "dog-park-map.gpx",
  mimeType: "application/gpx+xml",
  uti: "com.topografix.gpx",
};

const COORDINATE_DECIMALS = 6;

/** Outside the `Char` production of XML 1.0: most control characters, and unpaired surrogates. */
const ILLEGAL_XML_CHARACTER = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function createTextElement(tagName: string, text: string): string {
  const escapedText = text
    .replace(ILLEGAL_XML_CHARACTER, " ")
    // A parser would turn a literal carriage return into a line feed.
    .replace(/[&<>\r]/g, (character) => `&#${character.charCodeAt(0)};`);
  return `<${tagName}>${escapedText}</${tagName}>`;
}

function createWaypoint(favourite: Favourite, t: TFunction): string {
  const { lat, lon, type, note, createdAt } = favourite;
  // The GPX schema fixes this order, and allows no exponent in coordinates.
  return [
    `  <wpt lat="${lat.toFixed(COORDINATE_DECIMALS)}" lon="${lon.toFixed(COORDINATE_DECIMALS)}">`,
    createTextElement("time", createdAt),
    createTextElement("name", getPlaceTitle(favourite, t)),
    note && createTextElement("desc", note),
    createTextElement("type", t(`placeTypes.${type}.name`)),
    "</wpt>",
  ].join("");
}

/** A GPX 1.1 document with one waypoint per favourite. */
export function createGpx(favourites: readonly Favourite[], t: TFunction): string {
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Dog Park Map" xmlns="http://www.topografix.com/GPX/1/1">',
    `  <metadata>${createTextElement("name", "Dog Park Map")}${createTextElement("desc", t("saved.export.credit"))}</metadata>`,
    ...favourites.map((favourite) => createWaypoint(favourite, t)),
    "</gpx>\n",
  ].join("\n");
}
