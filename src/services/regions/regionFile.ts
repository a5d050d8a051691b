import { COUNTRY_CODES, type CountryCode } from "@/constants/countries";
import { REGION_IDS, type RegionId } from "@/constants/regions";
import { decodeSections, encodeSections, type Sections } from "@/services/data/sectionFile";
import type { Ring } from "@/types/geometry";
import { getVertexBounds } from "@/utils/bounds";

export interface RegionBoundary {
  countryCode: CountryCode;
  /** Null for a whole country. England and Wales form the subdivision `GB`. */
  subdivisionId: RegionId | null;
  /** Outer rings and holes, filled by the even-odd rule. */
  rings: Ring[];
}

/** Coordinates are stored as integer multiples of 0.00001 degrees, about 1 m. */
export const UNITS_PER_DEGREE = 100_000;

export const NO_SUBDIVISION = 0xff;

const BANDS_PER_DEGREE = 20;

/**
 * Each boundary is cut into latitude bands, and each band lists the edges that touch it, so a query
 * reads a few dozen edges. Edge `i` joins vertices `i` and `i + 1`.
 */
const LAYOUT = {
  /** Per boundary: index into `COUNTRY_CODES`. */
  countryIndexes: "uint8",
  /** Per boundary: index into `REGION_IDS`, or `NO_SUBDIVISION`. */
  subdivisionIndexes: "uint8",
  /** Per boundary: south, west, north, east in degrees. */
  bounds: "float64",
  /** Per boundary: index of its southernmost band in `bandOffsets`. */
  firstBands: "uint32",
  /** Band `i` spans `bandOffsets[i]` to `bandOffsets[i + 1]` of `bandEdges`. */
  bandOffsets: "uint32",
  bandEdges: "uint32",
  latitudes: "int32",
  longitudes: "int32",
} as const;

export type RegionSections = Sections<typeof LAYOUT>;

/** Index of the band that holds `lat`, counted from a boundary's `south` edge. */
export function getBandIndex(south: number, lat: number): number {
  return Math.floor((lat - south) * BANDS_PER_DEGREE);
}

function toUnits(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE);
}

function quantizeRing(ring: Ring): Ring {
  return ring.map(([lat, lon]) => [
    toUnits(lat) / UNITS_PER_DEGREE,
    toUnits(lon) / UNITS_PER_DEGREE,
  ]);
}

export function encodeRegionFile(boundaries: readonly RegionBoundary[]): Uint8Array {
  const bounds: number[] = [];
  const firstBands: number[] = [];
  const bands: number[][] = [];
  const latitudes: number[] = [];
  const longitudes: number[] = [];

  for (const boundary of boundaries) {
    const rings = boundary.rings.map(quantizeRing);
    const { south, west, north, east } = getVertexBounds(rings.flat());
    const firstBand = bands.length;
    bounds.push(south, west, north, east);
    firstBands.push(firstBand);
    for (let band = 0; band <= getBandIndex(south, north); band++) bands.push([]);

    for (const ring of rings) {
      ring.forEach(([lat, lon], index) => {
        const edge = latitudes.length;
        latitudes.push(toUnits(lat));
        longitudes.push(toUnits(lon));
        const nextLat = ring[index + 1]?.[0];
        if (nextLat === undefined) return;
        const lastBand = getBandIndex(south, Math.max(lat, nextLat));
        for (let band = getBandIndex(south, Math.min(lat, nextLat)); band <= lastBand; band++) {
          bands[firstBand + band]!.push(edge);
        }
      });
    }
  }

  const bandOffsets = new Uint32Array(bands.length + 1);
  bands.forEach((edges, band) => {
    bandOffsets[band + 1] = bandOffsets[band]! + edges.length;
  });

  return encodeSections(LAYOUT, {
    countryIndexes: Uint8Array.from(boundaries, ({ countryCode }) =>
      COUNTRY_CODES.indexOf(countryCode),
    ),
    subdivisionIndexes: Uint8Array.from(boundaries, ({ subdivisionId }) =>
      subdivisionId === null ? NO_SUBDIVISION : REGION_IDS.indexOf(subdivisionId),
    ),
    bounds: Float64Array.from(bounds),
    firstBands: Uint32Array.from(firstBands),
    bandOffsets,
    bandEdges: Uint32Array.from(bands.flat()),
    latitudes: Int32Array.from(latitudes),
    longitudes: Int32Array.from(longitudes),
  });
}

export function decodeRegionFile(bytes: Uint8Array): RegionSections {
  return decodeSections(LAYOUT, bytes);
}
