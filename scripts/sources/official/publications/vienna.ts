import { z } from "zod";
import type { PlaceAttributes } from "@/types/place";
import { definePublication, nullableText, requiredText } from "../publication";

// No layer's `TELEFON` is read: it is a city office's number, not the place's.

const CITY = {
  countryCode: "AT",
  bounds: { south: 48.08, west: 16.13, north: 48.36, east: 16.62 },
} as const;

const LICENCE = { credit: "Datenquelle: Stadt Wien – data.wien.gv.at", licence: "CC BY 4.0" };

function getLayerLocation(layer: string): { fileName: string; downloadUrl: string } {
  return {
    fileName: `AT-wien-${layer}.json`,
    downloadUrl: `https://data.wien.gv.at/daten/geo?service=WFS&request=GetFeature&version=1.1.0&srsName=EPSG:4326&outputFormat=json&typeName=ogdwien:${layer}`,
  };
}

function parseAreaM2(text = ""): number | undefined {
  const digits = /^(?:ca\. )?(\d+) m²$/.exec(text)?.[1];
  return digits ? Number(digits) : undefined;
}

export const viennaDogZones = definePublication({
  ...CITY,
  ...getLayerLocation("HUNDEZONEOGD"),
  source: {
    ...LICENCE,
    id: "vienna-zones",
    title: "Hundezonen und Hundeverbote in Wien",
    url: "https://www.wien.gv.at/umwelt/parks/hundezonen.html",
  },
  fieldSchema: z.object({
    PARK: requiredText,
    TYP: requiredText,
    FLAECHE: nullableText,
    EINFRIEDUNG: nullableText,
    HUNDETRAENKE: nullableText,
  }),
  categories: { Hundezone: "offLeash", Hundeauslaufplatz: "offLeash", Hundeverbot: "noDogZone" },
  getCategory: (fields) => fields.TYP,
  getDetails: ({ PARK, TYP, FLAECHE, EINFRIEDUNG, HUNDETRAENKE }, type) => {
    // Many parks hold both a dog zone and a ban.
    const details = { stableKey: `${TYP} ${PARK}`, name: PARK, areaM2: parseAreaM2(FLAECHE) };
    if (type === "noDogZone") {
      // One ban is published under the name "Hundezone", which would read as its opposite.
      return /Hundezone|Hundeauslauf/i.test(PARK) ? { ...details, name: "" } : details;
    }
    const attributes: PlaceAttributes = {};
    if (EINFRIEDUNG === "ja" || EINFRIEDUNG === "nein") attributes.fenced = EINFRIEDUNG === "ja";
    if (HUNDETRAENKE === "keine") attributes.dogWater = false;
    else if (Number(HUNDETRAENKE) > 0) attributes.dogWater = true;
    const notes = EINFRIEDUNG === "teilweise" ? "Einfriedung: teilweise" : undefined;
    return { ...details, notes, attributes };
  },
});

export const viennaBagDispensers = definePublication({
  ...CITY,
  ...getLayerLocation("HUNDESACKERLOGD"),
  source: {
    ...LICENCE,
    id: "vienna-bags",
    title: "Hundekotsackerlspender in Wien",
    url: "https://www.wien.gv.at/umwelt/ma48/sauberestadt/hundekotsackerl/index.html",
  },
  fieldSchema: z.object({ NUMMER: nullableText, STRNAM: requiredText, ONRTXT: nullableText }),
  // The layer has no category field: it holds only dispensers.
  categories: { Hundekotsackerlspender: "wasteBags" },
  getCategory: () => "Hundekotsackerlspender",
  getDetails: ({ NUMMER, STRNAM, ONRTXT = "" }) => ({
    stableKey: NUMMER,
    // `ONRTXT` is a house number, or "#" and a cross street.
    attributes: { address: `${STRNAM} ${ONRTXT.replace("#", "/")}`.trim() },
  }),
});

export const viennaFountains = definePublication({
  ...CITY,
  ...getLayerLocation("TRINKBRUNNENOGD"),
  source: {
    ...LICENCE,
    id: "vienna-water",
    title: "Trinkbrunnen in Wien",
    url: "https://data.wien.gv.at/",
  },
  fieldSchema: z.object({ BASIS_TYP_TXT: requiredText }),
  categories: {
    Trinkbrunnen: "water",
    "Trinkbrunnen mit Tränke": "water",
    Trinkhydrant: "water",
    "Trinkhydrant mit Tränke": "water",
    Auslaufbrunnen: "water",
    "Auslaufbrunnen mit Tränke": "water",
    Hundetrinkbrunnen: "water",
    "Mobiler Trinkbrunnen mit Sprühnebelfunktion": "water",
    // Not published as drinking water.
    Bodenfontäne: null,
    Grundwasserbrunnen: null,
    Spielbrunnen: null,
    Sprühnebeldusche: null,
    Wasserspielmöglichkeit: null,
    Zierbrunnen: null,
  },
  getCategory: (fields) => fields.BASIS_TYP_TXT,
  getDetails: ({ BASIS_TYP_TXT }) => ({
    notes: BASIS_TYP_TXT,
    attributes: /mit Tränke$|^Hundetrinkbrunnen$/.test(BASIS_TYP_TXT) ? { dogWater: true } : {},
  }),
});
