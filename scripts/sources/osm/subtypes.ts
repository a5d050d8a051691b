import type { PlaceSubtype, PlaceType } from "@/types/place";
import { lookUpTags, type Tags, type TagTable } from "./tags";

export const AREA_SUBTYPES: TagTable<PlaceSubtype> = {
  natural: { beach: "beach", wood: "wood", grassland: "meadow" },
  leisure: {
    park: "park",
    garden: "garden",
    playground: "playground",
    recreation_ground: "recreationGround",
    beach_resort: "beach",
    nature_reserve: "natureReserve",
  },
  landuse: { forest: "wood", meadow: "meadow", recreation_ground: "recreationGround" },
  boundary: { protected_area: "protectedArea", national_park: "protectedArea" },
};

/** Null marks a kind of lodging that has no subtype. */
export const HOST_SUBTYPES: TagTable<PlaceSubtype | null> = {
  tourism: {
    hotel: "hotel",
    motel: "hotel",
    guest_house: "guestHouse",
    hostel: "hostel",
    chalet: "holidayHome",
    apartment: "holidayHome",
    camp_site: "campsite",
    caravan_site: "campsite",
    alpine_hut: null,
    wilderness_hut: null,
  },
  amenity: {
    cafe: "cafe",
    restaurant: "restaurant",
    pub: "pub",
    bar: "bar",
    biergarten: "beerGarden",
  },
};

export const ACTIVITY_SUBTYPES: TagTable<PlaceSubtype> = {
  animal_training: { dog: "dogSchool" },
  amenity: { dog_training: "dogSchool" },
  club: { dog: "dogClub" },
  sport: { dog_agility: "agility", dog_training: "dogSchool" },
};

const ZONE_SUBTYPES: TagTable<PlaceSubtype>[] = [
  { leisure: { dog_park: "dogPark" } },
  AREA_SUBTYPES,
];

const SUBTYPE_TABLES: Record<PlaceType, TagTable<PlaceSubtype | null>[]> = {
  vet: [],
  wasteBags: [],
  shelterCare: [{ amenity: { animal_shelter: "shelter", animal_boarding: "boarding" } }],
  activity: [ACTIVITY_SUBTYPES],
  water: [
    {
      natural: { spring: "spring" },
      amenity: { fountain: "fountain", watering_place: "wateringPlace", water_point: "tap" },
      man_made: { water_tap: "tap", drinking_fountain: "fountain" },
    },
  ],
  dogFriendly: [HOST_SUBTYPES],
  wildlifeSanctuary: [
    { leisure: { nature_reserve: "natureReserve" }, boundary: { protected_area: "protectedArea" } },
  ],
  dogBeach: [AREA_SUBTYPES],
  noDogZone: ZONE_SUBTYPES,
  dogZone: ZONE_SUBTYPES,
  offLeash: ZONE_SUBTYPES,
  leashZone: ZONE_SUBTYPES,
};

export function getSubtype(tags: Tags, type: PlaceType): PlaceSubtype | undefined {
  return SUBTYPE_TABLES[type].map((table) => lookUpTags(tags, table)).find(Boolean) ?? undefined;
}
