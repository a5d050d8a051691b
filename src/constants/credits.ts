import type { SourceCredit } from "@/types/manifest";

/** The ODbL requires this credit, so it must not depend on a readable manifest. */
export const OSM_CREDIT: SourceCredit = {
  id: "osm",
  title: "OpenStreetMap",
  credit: "© OpenStreetMap contributors",
  licence: "ODbL 1.0",
  url: "https://www.openstreetmap.org/copyright",
};
