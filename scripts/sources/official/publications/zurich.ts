import { z } from "zod";
import type { PlaceCondition } from "@/types/place";
import { parseGermanPeriod } from "../parseGermanPeriod";
import { definePublication, nullableText, requiredText } from "../publication";

const CLOSURE_PATTERN = /nicht (be)?nutzbar|geschlossen|gesperrt|aufgehoben|ausser betrieb/i;

const fieldSchema = z.object({
  zonenname: requiredText,
  einschraenkungen: requiredText,
  zusatzbedingung: nullableText,
  bemerkungen: nullableText,
  gueltig_ab: nullableText,
  // The publisher's spelling.
  guetlig_bis: nullableText,
});

/**
 * Validity dates and closures stay text, so the build does not depend on the current date. They
 * share one condition with the period, which on its own would then overstate when the zone applies.
 */
function getCondition(
  fields: z.infer<typeof fieldSchema>,
  closureRemark: string | undefined,
): PlaceCondition | undefined {
  const text = [
    closureRemark,
    fields.zusatzbedingung,
    fields.gueltig_ab && `gültig ab ${fields.gueltig_ab}`,
    fields.guetlig_bis && `gültig bis ${fields.guetlig_bis}`,
  ]
    .filter(Boolean)
    .join(", ");
  if (!text) return undefined;
  const appliesDuring = parseGermanPeriod(text);
  return appliesDuring ? { text, appliesDuring } : { text };
}

export const zurichDogZones = definePublication({
  fileName: "CH-zuerich-hundezonen.geojson",
  downloadUrl:
    "https://www.ogd.stadt-zuerich.ch/wfs/geoportal/Hundezonen?service=WFS&version=1.1.0&request=GetFeature&typename=hundezone&outputFormat=application%2Fvnd.geo%2Bjson&srsName=EPSG%3A4326",
  countryCode: "CH",
  bounds: { south: 47.28, west: 8.4, north: 47.48, east: 8.68 },
  source: {
    id: "zurich-zones",
    title: "Hundezonen der Stadt Zürich",
    credit: "Stadt Zürich, Grün Stadt Zürich",
    licence: "CC0",
    url: "https://data.stadt-zuerich.ch/dataset/geo_hundezonen",
  },
  fieldSchema,
  categories: {
    Hundeverbot: "noDogZone",
    Leinenpflicht: "leashZone",
    Hundefreilaufzone: "offLeash",
  },
  getCategory: (fields) => fields.einschraenkungen,
  getDetails: (fields, type) => {
    const isClosed = type === "offLeash" && CLOSURE_PATTERN.test(fields.bemerkungen ?? "");
    const condition = getCondition(fields, isClosed ? fields.bemerkungen : undefined);
    return {
      stableKey: fields.zonenname,
      name: fields.zonenname,
      notes: isClosed ? undefined : fields.bemerkungen,
      attributes: condition && { conditions: [condition] },
    };
  },
});
