import type { CountryCode } from "@/constants/countries";
import type { RegionId } from "@/constants/regions";
import type { Coordinates } from "@/types/geometry";
import type { ManifestSource } from "@/types/manifest";
import type { Place } from "@/types/place";

/** A place as read from a source; the build adds the nearest town. */
export type SourcePlace = Omit<Place, "nearestTown">;

/** Null outside the covered countries. */
export type LocateCoordinates = (
  coordinates: Coordinates,
) => { countryCode: CountryCode; regionId: RegionId } | null;

export interface SourceContext {
  locateCoordinates: LocateCoordinates;
  /** Counts one record that yields no place, under a short technical reason. */
  countDrop: (reason: string) => void;
  reportProgress: (message: string) => void;
}

export interface SourceImport {
  places: SourcePlace[];
  sources: ManifestSource[];
}
