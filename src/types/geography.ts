import type { CountryCode } from "@/constants/countries";
import type { Language } from "@/constants/languages";
import type { RegionId } from "@/constants/regions";
import type { Coordinates } from "./geometry";

export interface Town extends Coordinates {
  id: string;
  /** Local name, in the local script. */
  name: string;
  altNames: string[];
  /** For a section of a city, the city; else the administrative area, where a local name is known. */
  district: string | null;
  /** True for a section of a city, such as Kreuzberg. */
  isCityDistrict: boolean;
  population: number;
  countryCode: CountryCode;
  regionId: RegionId | null;
}

export type LocalizedNames = Record<Language, string>;

export interface Region {
  id: RegionId;
  countryCode: CountryCode;
  level: "country" | "state" | "canton";
  names: LocalizedNames;
}
