import type { CountryCode } from "@/constants/countries";
import type { RegionId } from "@/constants/regions";
import type { Coordinates, Ring } from "./geometry";

/** The order is the filter sheet's, and an index in this array is the type code in data files. */
export const PLACE_TYPES = [
  "offLeash",
  "dogBeach",
  "activity",
  "vet",
  "shelterCare",
  "dogFriendly",
  "wasteBags",
  "water",
  "leashZone",
  "noDogZone",
  "wildlifeSanctuary",
  "dogZone",
] as const;

export type PlaceType = (typeof PLACE_TYPES)[number];

export type PlaceFilters = Record<PlaceType, boolean>;

// prettier-ignore
export type PlaceSubtype =
  | "dogPark" | "park" | "garden" | "wood" | "meadow" | "recreationGround" | "playground" | "beach"
  | "natureReserve" | "protectedArea"
  | "dogSchool" | "dogClub" | "agility"
  | "shelter" | "boarding"
  | "hotel" | "guestHouse" | "hostel" | "holidayHome" | "campsite"
  | "cafe" | "restaurant" | "pub" | "bar" | "beerGarden"
  | "fountain" | "tap" | "spring" | "wateringPlace";

/** Daily period in minutes after local midnight. `end <= start` spans midnight. */
export interface DailyPeriod {
  start: number;
  end: number;
}

/** Yearly period as `MM-DD`, both days included. `end < start` spans New Year. */
export interface Season {
  start: string;
  end: string;
}

/** A published limit on when or whether the place's type holds. */
export interface PlaceCondition {
  /** The source's own wording, untranslated. */
  text: string;
  /**
   * Present only when `text` was parsed in full and says when the place's type applies.
   * With both fields, the type applies when both match.
   */
  appliesDuring?: { hours?: DailyPeriod; season?: Season };
}

/** An absent attribute is unknown, which is different from `false`. */
export interface PlaceAttributes {
  subtype?: PlaceSubtype;
  fenced?: boolean;
  leash?: "required" | "notRequired";
  lit?: boolean;
  smallDogArea?: boolean;
  dogWater?: boolean;
  fee?: boolean;
  access?: "customers" | "members" | "permit" | "private";
  outsideOnly?: true;
  /** A vet for horses, livestock, wildlife or exotics. It stays off the emergency list. */
  notForDogs?: true;
  address?: string;
  /** Always an http(s) URL. */
  website?: string;
  conditions?: PlaceCondition[];
}

/** Minutes after Monday 00:00 in the place's time zone; `start < end <= 10080`. */
export type WeeklyInterval = [start: number, end: number];

/** Opening hours that repeat every week of the year, public holidays aside. */
export interface WeeklyHours {
  /** IANA time zone of the place. */
  timeZone: string;
  /** Sorted and disjoint. */
  intervals: WeeklyInterval[];
}

/** A point of interest. Its description is derived per language by `describePlace`. */
export interface Place extends Coordinates {
  id: string;
  type: PlaceType;
  /** Local name; empty when the source has none. */
  name: string;
  /** Largest outer ring of an area. */
  outline: Ring | null;
  extraOuterRings: Ring[];
  innerRings: Ring[];
  areaM2: number | null;
  notes: string | null;
  /** E.164. */
  phone: string | null;
  extraPhones: string[];
  open24h: boolean;
  /** The source's own text. */
  openingHours: string | null;
  /** Null when `openingHours` is absent, seasonal, conditional or unparsed. */
  weeklyHours: WeeklyHours | null;
  attributes: PlaceAttributes;
  countryCode: CountryCode;
  regionId: RegionId | null;
  /** Local name of the nearest town, used in the title of an unnamed place. */
  nearestTown: string | null;
  sourceKind: "osm" | "official" | "gazetteer";
  sourceUrl: string;
}
