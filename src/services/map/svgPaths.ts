import type { Vertex } from "@/types/geometry";
import type { Camera, MapSize } from "@/types/map";
import {
  getWorldSizePx,
  projectCoordinates,
  projectLatitude,
  projectLongitude,
} from "@/utils/mercator";

export type ScreenPoint = [x: number, y: number];

/** Maps a vertex to pixels from the top left corner of a view. */
export type Projection = (vertex: Vertex) => ScreenPoint;

export function createProjection(camera: Camera, size: MapSize): Projection {
  const center = projectCoordinates(camera);
  const worldSizePx = getWorldSizePx(camera.zoom);
  return ([lat, lon]) => [
    (projectLongitude(lon) - center.x) * worldSizePx + size.width / 2,
    (projectLatitude(lat) - center.y) * worldSizePx + size.height / 2,
  ];
}

/** SVG path data with one subpath per ring. */
export function createPathData(rings: readonly Vertex[][], project: Projection): string {
  const formatVertex = (vertex: Vertex) => {
    const [x, y] = project(vertex);
    return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
  };
  return rings.map((ring) => `M${ring.map(formatVertex).join("L")}`).join("");
}

/** SVG path data of a square grid that is fixed to the world, 48 to 96 px wide at any zoom. */
export function createGridPathData(camera: Camera, size: MapSize): string {
  const spacingPx = 48 * 2 ** (camera.zoom % 1);
  const center = projectCoordinates(camera);
  const getLineOffsets = (worldCenter: number, lengthPx: number) => {
    const phasePx = (worldCenter * getWorldSizePx(camera.zoom) - lengthPx / 2) % spacingPx;
    return Array.from(
      { length: Math.ceil(lengthPx / spacingPx) + 1 },
      (_item, index) => index * spacingPx - phasePx,
    );
  };
  return [
    ...getLineOffsets(center.x, size.width).map((x) => `M${x} 0V${size.height}`),
    ...getLineOffsets(center.y, size.height).map((y) => `M0 ${y}H${size.width}`),
  ].join("");
}
