const ELEMENT_TYPES: Record<string, string> = { n: "node", w: "way", r: "relation" };

/** The openstreetmap.org page of an id such as `osm-n123`; null for any other id. */
export function getOsmUrl(placeId: string): string | null {
  const match = /^osm-([nwr])(\d+)$/.exec(placeId);
  return match && `https://www.openstreetmap.org/${ELEMENT_TYPES[match[1]!]}/${match[2]}`;
}
