import { existsSync, readdirSync } from "node:fs";
import path from "node:path";
import { OSM_CREDIT } from "@/constants/credits";
import type { ManifestSource } from "@/types/manifest";
import type { SourceContext, SourceImport, SourcePlace } from "../sourceTypes";
import { createPlace } from "./createPlace";
import { getElementGeometry } from "./elementGeometry";
import { mergeNamedDuplicates } from "./mergeNamedDuplicates";
import { type ClassifiedObject, getPlaceId, type OsmObject } from "./osmObject";
import { elementSchema, readOverpassFile } from "./overpassFile";
import { classifyTags } from "./tagRules";

const COUNTRY_FILE_NAME = /^[a-z]{2}\.json$/i;

function listCountryFiles(osmDirectory: string): string[] {
  if (!existsSync(osmDirectory)) return [];
  return readdirSync(osmDirectory)
    .filter((fileName) => COUNTRY_FILE_NAME.test(fileName))
    .sort((first, second) => first.localeCompare(second, "en"));
}

function parseObject(record: unknown, context: SourceContext): OsmObject | null {
  const element = elementSchema.safeParse(record).data;
  const geometry = element && getElementGeometry(element);
  if (!element || !geometry) {
    context.countDrop(element ? "no position" : "malformed record");
    return null;
  }
  return { elementType: element.type, elementId: element.id, tags: element.tags, geometry };
}

/** An outline outweighs any number of tags. */
function isMoreComplete(candidate: OsmObject, current: OsmObject): boolean {
  const hasOutline = candidate.geometry.outline !== null;
  if (hasOutline !== (current.geometry.outline !== null)) return hasOutline;
  return Object.keys(candidate.tags).length > Object.keys(current.tags).length;
}

/** Reads one file at a time and returns one object per id, sorted by id. */
function readObjects(
  filePaths: string[],
  context: SourceContext,
): { objects: OsmObject[]; dataDates: string[] } {
  const objectsById = new Map<string, OsmObject>();
  const dataDates: string[] = [];
  for (const [index, filePath] of filePaths.entries()) {
    context.reportProgress(`Reading ${path.basename(filePath)} (${index + 1}/${filePaths.length})`);
    const { elements, dataDate } = readOverpassFile(filePath);
    if (dataDate) dataDates.push(dataDate);
    for (const record of elements) {
      const object = parseObject(record, context);
      if (!object) continue;
      const id = getPlaceId(object);
      const current = objectsById.get(id);
      if (current) context.countDrop("repeated id");
      if (!current || isMoreComplete(object, current)) objectsById.set(id, object);
    }
  }
  const objects = [...objectsById.keys()].sort().map((id) => objectsById.get(id)!);
  return { objects, dataDates };
}

function createPlaces(objects: OsmObject[], context: SourceContext): SourcePlace[] {
  const classifiedObjects = objects.flatMap((object): ClassifiedObject[] => {
    const classification = classifyTags(object.tags);
    // With the spread first, V8 gives each object its own hidden class, which slows every later pass.
    if ("type" in classification) return [{ type: classification.type, ...object }];
    context.countDrop(classification.dropReason);
    return [];
  });
  const mergedObjects = mergeNamedDuplicates(classifiedObjects, () =>
    context.countDrop("node merged into its area"),
  );
  return mergedObjects.flatMap((object) => {
    const location = context.locateCoordinates(object.geometry);
    if (location) return [createPlace(object, location)];
    context.countDrop("outside covered countries");
    return [];
  });
}

function getDateRange(dates: string[]): ManifestSource["dataDates"] {
  const sortedDates = [...dates].sort();
  const [oldest, newest] = [sortedDates[0], sortedDates.at(-1)];
  return oldest && newest ? { oldest, newest } : null;
}

/**
 * Imports every `XX.json` Overpass response in `osmDirectory`; the places are sorted by id.
 * Throws on a malformed file. Each record that yields no place is counted in `context`.
 */
export function importOsmSources(osmDirectory: string, context: SourceContext): SourceImport {
  const filePaths = listCountryFiles(osmDirectory).map((name) => path.join(osmDirectory, name));
  if (filePaths.length === 0) return { places: [], sources: [] };

  const { objects, dataDates } = readObjects(filePaths, context);
  context.reportProgress(`Converting ${objects.length} OpenStreetMap objects`);
  const places = createPlaces(objects, context);
  const source: ManifestSource = {
    ...OSM_CREDIT,
    kind: "osm",
    dataDates: getDateRange(dataDates),
    placeCount: places.length,
  };
  return { places, sources: [source] };
}
