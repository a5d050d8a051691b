import type { CountryCode } from "@/constants/countries";
import type { Bounds } from "./geometry";
import type { PlaceType } from "./place";

/** One data source, as the attribution page lists it. */
export interface SourceCredit {
  id: string;
  title: string;
  /** The wording that the licence asks for. */
  credit: string;
  licence: string;
  url: string;
}

export interface ManifestSource extends SourceCredit {
  kind: "osm" | "official";
  /** `YYYY-MM-DD` of the oldest and the newest file; null when the source states no date. */
  dataDates: { oldest: string; newest: string } | null;
  placeCount: number;
}

export interface ManifestCountry {
  code: CountryCode;
  placeCount: number;
  /** Covers every marker and outline in the country's files. */
  bounds: Bounds;
}

/** Table of contents of a data build. */
export interface Manifest {
  formatVersion: number;
  isSample: boolean;
  placeCount: number;
  townCount: number;
  countByType: Record<PlaceType, number>;
  countries: ManifestCountry[];
  sources: ManifestSource[];
}
