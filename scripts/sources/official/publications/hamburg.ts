import { z } from "zod";
import { definePublication, nullableText, requiredText } from "../publication";

export const hamburgOffLeashAreas = definePublication({
  fileName: "DE-hamburg-hundeauslaufzonen.geojson",
  downloadUrl:
    "https://geodienste.hamburg.de/HH_WFS_Hundeauslaufzonen_Paragraf_8?SERVICE=WFS&VERSION=2.0.0&REQUEST=GetFeature&typenames=de.hh.up%3Ahundeauslaufzonen_paragraf_8&outputFormat=application%2Fgeo%2Bjson&srsName=EPSG%3A4326",
  countryCode: "DE",
  bounds: { south: 53.35, west: 9.65, north: 53.78, east: 10.38 },
  source: {
    id: "hamburg-zones",
    title: "Hundeauslaufzonen nach § 8 Hamburger Hundegesetz",
    credit: "Freie und Hansestadt Hamburg, Bezirksämter",
    licence: "dl-de/by-2-0",
    url: "https://suche.transparenz.hamburg.de/dataset/hundeauslaufzonen-fur-hunde-nach-8-hamburger-hundeg",
  },
  // The service omits a field that has no value.
  fieldSchema: z.object({
    bezeichnung: requiredText,
    belegenheit: nullableText.optional(),
    anlagenname: nullableText.optional(),
  }),
  // The layer has no category field: it holds only § 8 areas, which are open to every dog.
  categories: { "§ 8": "offLeash" },
  getCategory: () => "§ 8",
  getDetails: ({ bezeichnung, belegenheit, anlagenname }) => ({
    stableKey: bezeichnung,
    name: bezeichnung,
    notes: anlagenname === bezeichnung ? undefined : anlagenname,
    attributes: belegenheit ? { address: belegenheit } : {},
  }),
});
