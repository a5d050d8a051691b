import { z } from "zod";
import type { PlaceAttributes } from "@/types/place";
import { definePublication, nullableText, requiredText } from "../publication";

/** Values of `bezeich` that repeat the category instead of naming the place. */
const GENERIC_NAME_PATTERN = /^(Hundemitnahmeverbot|Eingezäunter? (Auslauffläche|Hundeauslauf))$/;

/** Values of `info` known to restrict nothing. Any other text becomes a condition. */
const PLAIN_INFO_PATTERNS = [
  /^(Flächengröße )?(ca\. )?\d+ (m²|qm)(\. Auch für große Hunde geeignet)?( \(Zaunhöhe [\d,]+ m\))?$/,
  /^Wegen des hohen Nutzungsdrucks und des besonderen Charakt?ers der Anlagenteile$/,
];

export const berlinDogAreas = definePublication({
  fileName: "DE-berlin-hundefreilauf.geojson",
  downloadUrl:
    "https://gdi.berlin.de/services/wfs/hundefreilauf?service=WFS&version=2.0.0&request=GetFeature&typeNames=hundefreilauf%3Ahundefreilauf&outputFormat=application%2Fjson&srsName=EPSG%3A4326",
  countryCode: "DE",
  bounds: { south: 52.3, west: 13.03, north: 52.72, east: 13.82 },
  source: {
    id: "berlin-zones",
    title: "Hundefreilauf in Berlin",
    credit: "Land Berlin",
    licence: "dl-de/zero-2-0",
    url: "https://daten.berlin.de/",
  },
  fieldSchema: z.object({
    uid: requiredText,
    typ: requiredText,
    bezeich: requiredText,
    adresse: nullableText,
    info: nullableText,
  }),
  categories: { Hundefreilauf: "offLeash", Hundemitnahmeverbot: "noDogZone" },
  getCategory: (fields) => fields.typ,
  getDetails: ({ uid, bezeich, adresse, info }) => {
    const attributes: PlaceAttributes = {};
    let notes: string | undefined;
    if (adresse) attributes.address = adresse;
    if (bezeich.startsWith("Eingezäunt")) attributes.fenced = true;
    if (info) {
      if (/^https?:\/\/\S+$/.test(info)) attributes.website = info;
      else if (PLAIN_INFO_PATTERNS.some((pattern) => pattern.test(info))) notes = info;
      else attributes.conditions = [{ text: info }];
    }
    const name = GENERIC_NAME_PATTERN.test(bezeich) ? adresse : bezeich;
    return { stableKey: uid, name, notes, attributes };
  },
});
