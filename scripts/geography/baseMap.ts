import polygonClipping from "polygon-clipping";
import type { Bounds, Ring, Vertex } from "@/types/geometry";
import { containsPoint } from "@/utils/polygon";
import { BASE_MAP_BOUNDS, type BaseMapFeature } from "@/services/map/baseMap";
import type { BaseMap } from "../build/geographyFiles";
import { readLakes, readLand, readRivers, selectPolygons } from "./baseMapSources";
import {
  enclosesArea,
  getLineLengthM,
  roundLine,
  simplifyLine,
  toCoordinates,
  toRectangle,
  type Polygons,
} from "./geometry";
import { findLandBorders } from "./landBorders";

interface DetailLevel {
  toleranceM: number;
  /** Shorter rings and lines are left out. */
  minLengthM: number;
  decimalCount: number;
}

const COARSE: DetailLevel = { toleranceM: 4800, minLengthM: 60_000, decimalCount: 2 };
const FINE: DetailLevel = { toleranceM: 350, minLengthM: 1000, decimalCount: 3 };

/** Caps the tolerance for short rings, so that a small island does not collapse. */
const MAX_TOLERANCE_PER_LENGTH = 1 / 40;

/** Tiles touch without overlapping, so all land in view can be filled as one even-odd path. */
const TILE_DEGREES = 4;

function simplifyLines(lines: Vertex[][], level: DetailLevel): Vertex[][] {
  return lines.flatMap((line) => {
    const lengthM = getLineLengthM(line);
    if (lengthM < level.minLengthM) return [];
    const toleranceM = Math.min(level.toleranceM, lengthM * MAX_TOLERANCE_PER_LENGTH);
    return [roundLine(simplifyLine(line, toleranceM), level.decimalCount)];
  });
}

function simplifyPolygons(polygons: Polygons, level: DetailLevel): Polygons {
  return polygons
    .map((rings) => simplifyLines(rings, level).filter(enclosesArea))
    .filter((rings) => rings.length > 0);
}

function clipPolygons(polygons: Polygons, bounds: Bounds): Polygons {
  return polygonClipping.intersection(selectPolygons(polygons, bounds), toRectangle(bounds));
}

function getTileKey([lat, lon]: Vertex): string {
  const row = Math.floor((lat - BASE_MAP_BOUNDS.south) / TILE_DEGREES);
  const column = Math.floor((lon - BASE_MAP_BOUNDS.west) / TILE_DEGREES);
  return `${row},${column}`;
}

function cutLandIntoTiles(land: Polygons): Map<string, Ring[]> {
  const tiles = new Map<string, Ring[]>();
  for (let south = BASE_MAP_BOUNDS.south; south < BASE_MAP_BOUNDS.north; south += TILE_DEGREES) {
    const north = south + TILE_DEGREES;
    const tileRow = clipPolygons(land, { ...BASE_MAP_BOUNDS, south, north });
    for (let west = BASE_MAP_BOUNDS.west; west < BASE_MAP_BOUNDS.east; west += TILE_DEGREES) {
      const east = west + TILE_DEGREES;
      const rings = clipPolygons(tileRow, { south, west, north, east })
        .flat()
        .map((ring) => roundLine(ring, FINE.decimalCount))
        .filter(enclosesArea);
      if (rings.length > 0) tiles.set(getTileKey([south, west]), rings);
    }
  }
  return tiles;
}

/** Cuts a line at its first vertex in each new tile. Consecutive pieces share that vertex. */
function cutLineIntoTiles(line: Vertex[]): Vertex[][] {
  const pieces: Vertex[][] = [[line[0]!]];
  for (const vertex of line.slice(1)) {
    const piece = pieces.at(-1)!;
    piece.push(vertex);
    if (getTileKey(vertex) !== getTileKey(piece[0]!)) pieces.push([vertex]);
  }
  return pieces.filter((piece) => piece.length >= 2);
}

/** One feature per tile. Each shape goes to the tile of its first vertex. */
function groupByTile(kind: BaseMapFeature["kind"], shapes: Vertex[][][]): BaseMapFeature[] {
  const ringsByTile = new Map<string, Vertex[][]>();
  for (const rings of shapes) {
    const tileKey = getTileKey(rings[0]![0]!);
    ringsByTile.set(tileKey, [...(ringsByTile.get(tileKey) ?? []), ...rings]);
  }
  return [...ringsByTile.values()].map((rings) => ({ kind, rings }));
}

function buildFineLines(kind: BaseMapFeature["kind"], lines: Vertex[][]): BaseMapFeature[] {
  const pieces = simplifyLines(lines, FINE).flatMap(cutLineIntoTiles);
  return groupByTile(
    kind,
    pieces.map((piece) => [piece]),
  );
}

export function buildBaseMap(countryOutlines: Iterable<Polygons>): BaseMap {
  const land = clipPolygons(readLand(), BASE_MAP_BOUNDS);
  const lakes = readLakes();
  const rivers = readRivers();
  const landTiles = cutLandIntoTiles(simplifyPolygons(land, FINE));
  const borders = findLandBorders(countryOutlines, (vertex) =>
    containsPoint(landTiles.get(getTileKey(vertex)) ?? [], toCoordinates(vertex)),
  );

  return {
    coarse: [
      ...simplifyPolygons(land, COARSE).map((rings) => ({ kind: "land" as const, rings })),
      ...groupByTile("lake", simplifyPolygons(lakes, COARSE)),
      { kind: "river", rings: simplifyLines(rivers, COARSE) },
      // Short pieces join longer borders, or outline a microstate.
      { kind: "border", rings: simplifyLines(borders, { ...COARSE, minLengthM: 10_000 }) },
    ],
    fine: [
      ...[...landTiles.values()].map((rings) => ({ kind: "land" as const, rings })),
      ...groupByTile("lake", simplifyPolygons(lakes, FINE)),
      ...buildFineLines("river", rivers),
      ...buildFineLines("border", borders),
    ],
  };
}
