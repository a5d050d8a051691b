import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import type { Coordinates } from "@/types/geometry";
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from "@/utils/distance";
import { SAMPLE_TEMPLATES, SAMPLE_TOWNS } from "./sampleTemplates";

/** Far above every real OpenStreetMap id, so that no source link reaches a real object. */
const FIRST_SAMPLE_ID = 900_000_000_000;

/** Successive multiples of the golden angle spread points evenly. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const SPIRAL_STEP_M = 280;
const RELATIVE_CORNER_DISTANCES = [1, 0.8, 1.15, 0.9, 1.1, 0.75];

function offsetCoordinates(
  { lat, lon }: Coordinates,
  distanceM: number,
  angle: number,
): Coordinates {
  const degrees = distanceM / METERS_PER_DEGREE;
  return {
    lat: lat + degrees * Math.cos(angle),
    lon: lon + (degrees * Math.sin(angle)) / Math.cos(lat * RADIANS_PER_DEGREE),
  };
}

function createRing(center: Coordinates, radiusM: number, rotation: number): Coordinates[] {
  const corners = RELATIVE_CORNER_DISTANCES.map((ratio, index, { length }) =>
    offsetCoordinates(center, radiusM * ratio, rotation + (2 * Math.PI * index) / length),
  );
  return [...corners, corners[0]!];
}

function createTownElements(town: (typeof SAMPLE_TOWNS)[number], townIndex: number): object[] {
  const templates = SAMPLE_TEMPLATES.flatMap((template) =>
    Array.from({ length: template.countPerTown ?? 1 }, () => template),
  );
  return templates.map(({ tags, radiusM, hasPhone, isAtPreviousPosition }, index) => {
    const spiralIndex = isAtPreviousPosition ? index - 1 : index;
    const angle = spiralIndex * GOLDEN_ANGLE + townIndex;
    const center = offsetCoordinates(town, SPIRAL_STEP_M * Math.sqrt(spiralIndex + 1), angle);
    const element = {
      id: FIRST_SAMPLE_ID + townIndex * templates.length + index,
      tags: hasPhone ? { ...tags, phone: `${town.phonePrefix}${10 + index}` } : tags,
    };
    return radiusM
      ? { ...element, type: "way", geometry: createRing(center, radiusM, angle) }
      : { ...element, type: "node", ...center };
  });
}

/** Writes fictional places as Overpass responses, in the layout that `data:fetch` writes. */
export function writeSampleSources(sourceDirectory: string): void {
  const osmDirectory = path.join(sourceDirectory, "osm");
  mkdirSync(osmDirectory, { recursive: true });
  for (const countryCode of new Set(SAMPLE_TOWNS.map((town) => town.countryCode))) {
    const elements = SAMPLE_TOWNS.flatMap((town, townIndex) =>
      town.countryCode === countryCode ? createTownElements(town, townIndex) : [],
    );
    writeFileSync(path.join(osmDirectory, `${countryCode}.json`), JSON.stringify({ elements }));
  }
}
