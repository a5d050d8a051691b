import { Delaunay } from "d3-delaunay";
import polygonClipping from "polygon-clipping";
import type { Ring } from "@/types/geometry";
import { getBoundsAround } from "@/utils/bounds";
import { RADIANS_PER_DEGREE } from "@/utils/distance";
import { containsPoint, getDistanceToRingsM } from "@/utils/polygon";
import { roundLine, toRectangle, type Polygons } from "./geometry";
import type { GeonamesRecord } from "./geonames";
import { getStatedRegionId, type Subdivision } from "./subdivisions";

/** A town further than this from its stated region more likely has a wrong code. */
const MAX_BORDER_ERROR_M = 5000;
/** Half the side of the square around a town that is assumed to lie in the town's region. */
const TOWN_RADIUS_M = 1000;
/** Natural Earth's Vienna lies about 2 km too far north: it covers Gerasdorf and misses Liesing. */
const VIENNA_LAT_OFFSET = -0.018;

/** Moves Vienna (`AT-9`) within Lower Austria (`AT-3`), which surrounds it. */
export function moveVienna(states: Subdivision[]): Subdivision[] {
  const vienna = states.find(({ id }) => id === "AT-9")!.polygons;
  const movedVienna: Polygons = vienna.map((rings) =>
    rings.map((ring) => ring.map(([lat, lon]) => [lat + VIENNA_LAT_OFFSET, lon])),
  );
  return states.map(({ id, polygons }) => {
    if (id === "AT-9") return { id, polygons: movedVienna };
    if (id !== "AT-3") return { id, polygons };
    return {
      id,
      polygons: polygonClipping.difference(polygonClipping.union(polygons, vienna), movedVienna),
    };
  });
}

/** For each town, the area that is nearer to it than to any other town. Null for a duplicate. */
function getVoronoiCells(towns: GeonamesRecord[]): (Ring | null)[] {
  const lonScale = Math.cos(towns[0]!.lat * RADIANS_PER_DEGREE);
  const voronoi = Delaunay.from(towns.map(({ lat, lon }) => [lat, lon * lonScale])).voronoi([
    -90, -180, 90, 180,
  ]);
  return towns.map((_, index) => {
    const cell = voronoi.cellPolygon(index) as Ring | null;
    return (
      cell &&
      roundLine(
        cell.map(([lat, scaledLon]) => [lat, scaledLon / lonScale]),
        5,
      )
    );
  });
}

/**
 * Natural Earth's borders are off by up to a few kilometres. This gives the surroundings of each
 * town near a border between `subdivisions` to the subdivision that GeoNames states for the town.
 */
export function correctBorders(
  subdivisions: Subdivision[],
  towns: GeonamesRecord[],
): Subdivision[] {
  const cells = getVoronoiCells(towns);
  const ringsById = new Map(
    subdivisions.map(({ id, polygons }) => [id as string, polygons.flat()]),
  );

  const patches = towns.flatMap((town, index) => {
    const regionId = getStatedRegionId(town);
    const statedRings = ringsById.get(regionId ?? "");
    const cell = cells[index];
    if (!statedRings || !cell) return [];
    const otherRings = [...ringsById.values()].filter((rings) => rings !== statedRings).flat();
    const isMisplaced = containsPoint(otherRings, town);
    const needsPatch = isMisplaced
      ? getDistanceToRingsM(statedRings, town) <= MAX_BORDER_ERROR_M
      : getDistanceToRingsM(otherRings, town) <= TOWN_RADIUS_M;
    if (!needsPatch) return [];
    const square = getBoundsAround(town, TOWN_RADIUS_M);
    const patch = polygonClipping.intersection([cell], toRectangle(square));
    return { regionId, polygons: patch.map((rings) => rings.map((ring) => roundLine(ring, 5))) };
  });

  return subdivisions.map(({ id, polygons }) => {
    const gained = patches.filter(({ regionId }) => regionId === id).map((patch) => patch.polygons);
    const lost = patches.filter(({ regionId }) => regionId !== id).map((patch) => patch.polygons);
    return {
      id,
      polygons: polygonClipping.difference(polygonClipping.union(polygons, ...gained), ...lost),
    };
  });
}
