import { existsSync, readdirSync } from "node:fs";
import path from "node:path";
import { readSourceJson } from "../readSourceJson";
import type { SourceContext, SourceImport, SourcePlace } from "../sourceTypes";
import { assignRecordIds } from "./assignRecordIds";
import { type LocatedRecord, type ParsedPublication, parsePublication } from "./parsePublication";
import type { Publication } from "./publication";
import { PUBLICATIONS } from "./publications";

function listPresentPublications(officialDirectory: string): Publication[] {
  if (!existsSync(officialDirectory)) return [];
  const fileNames = readdirSync(officialDirectory).filter((name) => !name.startsWith("."));
  for (const fileName of fileNames) {
    if (!PUBLICATIONS.some((publication) => publication.fileName === fileName)) {
      throw new Error(
        `${path.join(officialDirectory, fileName)}: no publication is defined for this file; ` +
          "remove it or add a definition in scripts/sources/official/publications",
      );
    }
  }
  return PUBLICATIONS.filter(({ fileName }) => fileNames.includes(fileName));
}

function readPublication(publication: Publication, filePath: string): ParsedPublication {
  const content = readSourceJson(filePath);
  try {
    return parsePublication(publication, content);
  } catch (error) {
    throw new Error(`${filePath}: ${(error as Error).message}`, { cause: error });
  }
}

function createPlaces(
  { source }: Publication,
  records: LocatedRecord[],
  context: SourceContext,
): SourcePlace[] {
  const recordById = assignRecordIds(source.id, records);
  for (let count = recordById.size; count < records.length; count++) {
    context.countDrop("duplicate city record");
  }

  const places: SourcePlace[] = [];
  for (const [id, { type, name, notes, areaM2, attributes, geometry }] of recordById) {
    const location = context.locateCoordinates(geometry);
    if (!location) {
      context.countDrop("city record outside the covered countries");
      continue;
    }
    places.push({
      id,
      type,
      name: name ?? "",
      ...geometry,
      areaM2: geometry.areaM2 ?? areaM2 ?? null,
      notes: notes ?? null,
      phone: null,
      extraPhones: [],
      open24h: false,
      openingHours: null,
      weeklyHours: null,
      attributes: attributes ?? {},
      ...location,
      sourceKind: "official",
      sourceUrl: source.url,
    });
  }
  return places.sort((first, second) => (first.id < second.id ? -1 : 1));
}

/** Imports the publications present in `officialDirectory`. Errors name the file and the cause. */
export function importOfficialSources(
  officialDirectory: string,
  context: SourceContext,
): SourceImport {
  const imports = listPresentPublications(officialDirectory).map((publication) => {
    const filePath = path.join(officialDirectory, publication.fileName);
    const { records, dropReasons, dataDate } = readPublication(publication, filePath);
    for (const reason of dropReasons) context.countDrop(reason);
    const places = createPlaces(publication, records, context);
    context.reportProgress(`${publication.fileName}: ${places.length} places`);

    const source = {
      ...publication.source,
      kind: "official" as const,
      dataDates: dataDate ? { oldest: dataDate, newest: dataDate } : null,
      placeCount: places.length,
    };
    return { places, source };
  });
  return {
    places: imports.flatMap(({ places }) => places),
    sources: imports.map(({ source }) => source),
  };
}
