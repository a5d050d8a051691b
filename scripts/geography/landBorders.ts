import { BASE_MAP_BOUNDS } from "@/services/map/baseMap";
import type { Vertex } from "@/types/geometry";
import { containsCoordinates } from "@/utils/bounds";
import { selectPolygons } from "./baseMapSources";
import { simplifyLine, toCoordinates, type Polygons } from "./geometry";

const OUTLINE_TOLERANCE_M = 100;
/** Outlines are sampled at this step and match where their samples fall in adjacent grid cells. */
const CELL_DEGREES = 0.005;
const ADJACENT_OFFSETS = [-1, 0, 1];

function sampleLine(line: Vertex[]): Vertex[] {
  return line.flatMap(([lat, lon], index) => {
    const [nextLat, nextLon] = line[index + 1] ?? [lat, lon];
    const stepCount = Math.floor(Math.hypot(nextLat - lat, nextLon - lon) / CELL_DEGREES) + 1;
    return Array.from({ length: stepCount }, (_, step): Vertex => [
      lat + ((nextLat - lat) * step) / stepCount,
      lon + ((nextLon - lon) * step) / stepCount,
    ]);
  });
}

function getCellKey([lat, lon]: Vertex, rowOffset = 0, columnOffset = 0): string {
  return `${Math.floor(lat / CELL_DEGREES) + rowOffset},${Math.floor(lon / CELL_DEGREES) + columnOffset}`;
}

function splitIntoRuns(line: Vertex[], isKept: (vertex: Vertex) => boolean): Vertex[][] {
  const runs: Vertex[][] = [[]];
  for (const vertex of line) {
    const run = runs.at(-1)!;
    if (isKept(vertex)) run.push(vertex);
    else if (run.length > 0) runs.push([]);
  }
  return runs.filter((run) => run.length >= 2);
}

/** The lines that two country outlines share on land, each once. */
export function findLandBorders(
  countryOutlines: Iterable<Polygons>,
  isOnLand: (vertex: Vertex) => boolean,
): Vertex[][] {
  const visitedCells = new Set<string>();
  const borders: Vertex[][] = [];

  function isLandBorder(vertex: Vertex): boolean {
    const isShared = ADJACENT_OFFSETS.some((row) =>
      ADJACENT_OFFSETS.some((column) => visitedCells.has(getCellKey(vertex, row, column))),
    );
    return isShared && isOnLand(vertex);
  }

  for (const polygons of countryOutlines) {
    const lines = selectPolygons(polygons, BASE_MAP_BOUNDS)
      .flat()
      .map((ring) => sampleLine(simplifyLine(ring, OUTLINE_TOLERANCE_M)))
      .flatMap((line) =>
        splitIntoRuns(line, (vertex) =>
          containsCoordinates(BASE_MAP_BOUNDS, toCoordinates(vertex)),
        ),
      );
    borders.push(...lines.flatMap((line) => splitIntoRuns(line, isLandBorder)));
    for (const vertex of lines.flat()) visitedCells.add(getCellKey(vertex));
  }
  return borders;
}
