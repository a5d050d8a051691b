import { booleanPointInPolygon } from "@turf/boolean-point-in-polygon";
import type { Coordinates } from "@/types/geometry";
import { getDistanceM } from "@/utils/distance";
import type { AreaGeometry } from "../areaGeometry";
import { foldText } from "@/utils/foldText";
import type { ClassifiedObject } from "./osmObject";
import { classifyTags } from "./tagRules";

const MAX_MARKER_DISTANCE_M = 50;

/** Null for an unnamed object. A dog park's fence is usually tagged on its way alone. */
function getMergeKey({ type, tags }: ClassifiedObject): string | null {
  const name = foldText(tags.name ?? "");
  return name ? `${type === "dogZone" ? "offLeash" : type} ${name}` : null;
}

function isAtArea(point: Coordinates, area: AreaGeometry): boolean {
  if (getDistanceM(point, area) <= MAX_MARKER_DISTANCE_M) return true;
  if (!area.outline) return false;
  // Rings are [lat, lon]; the test is planar, so the axis order only has to match.
  return [area.outline, ...area.extraOuterRings].some((ring) =>
    booleanPointInPolygon([point.lat, point.lon], { type: "Polygon", coordinates: [ring] }),
  );
}

/**
 * Merges each node into a way or relation of the same type and name at the same position.
 * The way keeps its id and geometry, and gains the tags that only the node has.
 */
export function mergeNamedDuplicates(
  objects: ClassifiedObject[],
  onMerge: () => void,
): ClassifiedObject[] {
  const areas = objects.filter((object) => object.elementType !== "node").map((o) => ({ ...o }));
  const areasByKey = new Map<string, ClassifiedObject[]>();
  for (const area of areas) {
    const key = getMergeKey(area);
    if (key) areasByKey.set(key, [...(areasByKey.get(key) ?? []), area]);
  }

  const remainingNodes: ClassifiedObject[] = [];
  for (const node of objects.filter((object) => object.elementType === "node")) {
    const candidates = areasByKey.get(getMergeKey(node) ?? "");
    const area = candidates?.find(({ geometry }) => isAtArea(node.geometry, geometry));
    if (!area) {
      remainingNodes.push(node);
      continue;
    }
    area.tags = { ...node.tags, ...area.tags };
    const classification = classifyTags(area.tags);
    if ("type" in classification) area.type = classification.type;
    onMerge();
  }
  return [...remainingNodes, ...areas];
}
