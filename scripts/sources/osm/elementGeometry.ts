import { area as getAreaM2 } from "@turf/area";
import type { MultiPolygon, Polygon } from "geojson";
import convertOsmToGeoJson from "osm2geojson-lite";
import type { Coordinates } from "@/types/geometry";
import { type AreaGeometry, getAreaGeometry, getPointGeometry } from "../areaGeometry";
import type { OsmElement, OsmMember } from "./overpassFile";

const RING_ROLES = ["outer", "inner", ""];

function countSegments(lines: unknown[][]): number {
  return lines.reduce((sum, line) => sum + line.length - 1, 0);
}

/** Null unless every member is present and is part of a closed ring. */
function assembleArea(members: OsmMember[]): Polygon | MultiPolygon | null {
  const lines = members.map((member) => member.geometry ?? []);
  if (lines.length === 0 || lines.some((line) => line.length < 2 || line.includes(null))) {
    return null;
  }
  const ways = members.map(({ role, geometry }, index) => ({
    type: "way",
    ref: index + 1,
    role: role || "outer",
    geometry,
  }));
  const geometry = convertOsmToGeoJson(
    { elements: [{ type: "relation", id: 1, members: ways }] },
    { completeFeature: true },
  ).features[0]?.geometry;
  if (geometry?.type !== "Polygon" && geometry?.type !== "MultiPolygon") return null;

  // The converter silently omits open rings and holes without an outer ring.
  const rings = geometry.type === "Polygon" ? geometry.coordinates : geometry.coordinates.flat();
  const isComplete = countSegments(rings) === countSegments(lines);
  return isComplete && getAreaM2(geometry) > 0 ? geometry : null;
}

/** A vertex of the object itself: the centre of its bounds may lie far outside it. */
function getMiddleVertex(members: OsmMember[]): Coordinates | undefined {
  const vertices = members.flatMap(({ lat, lon, geometry = [] }) =>
    lat !== undefined && lon !== undefined
      ? [{ lat, lon }]
      : geometry.filter((vertex) => vertex !== null),
  );
  return vertices[Math.floor(vertices.length / 2)];
}

/** The element's area if it is complete, else a marker alone; null when it has no position. */
export function getElementGeometry(element: OsmElement): AreaGeometry | null {
  if (element.type === "node") return getPointGeometry(element);

  const members: OsmMember[] =
    element.type === "way"
      ? [{ type: "way", role: "outer", geometry: element.geometry }]
      : element.members;
  const isAreaElement =
    element.type === "way" ||
    ["multipolygon", "boundary"].includes(element.tags.type ?? "multipolygon");
  const ringMembers = members.filter(
    ({ type, role }) => type !== "node" && RING_ROLES.includes(role),
  );
  const area = isAreaElement ? assembleArea(ringMembers) : null;
  if (area) return getAreaGeometry(area);

  const marker = element.center ?? getMiddleVertex(members);
  return marker ? getPointGeometry(marker) : null;
}
