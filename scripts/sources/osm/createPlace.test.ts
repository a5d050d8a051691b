import type { PlaceType } from "@/types/place";
import type { SourcePlace } from "../sourceTypes";
import { createPlace } from "./createPlace";
import { getPointGeometry } from "../areaGeometry";
import type { Tags } from "./tags";

function createSwissPlace(type: PlaceType, tags: Tags): SourcePlace {
  const geometry = getPointGeometry({ lat: 46.948, lon: 7.447 });
  return createPlace(
    { elementType: "node", elementId: 7, type, tags, geometry },
    { countryCode: "CH", regionId: "CH-BE" },
  );
}

test("states no attribute that the tags do not state", () => {
  expect(createSwissPlace("vet", { emergency: "yes" })).toMatchObject({
    id: "osm-n7",
    name: "",
    open24h: false,
    weeklyHours: null,
    sourceUrl: "https://www.openstreetmap.org/node/7",
  });
  expect(createSwissPlace("dogBeach", { dog: "yes" }).attributes).toStrictEqual({});
});

test("takes the first valid number of all phone tags as phone", () => {
  const tags = {
    "emergency:phone": "+41 79 555 01 24",
    "contact:phone": "031 555 01 23",
    phone: "555",
  };
  expect(createSwissPlace("vet", tags)).toMatchObject({
    phone: "+41315550123",
    extraPhones: ["+41795550124"],
  });
});

test("keeps a 24/7 vet for horses and marks it as not for dogs", () => {
  const tags = { name: "Klinik für Nutztiere und Pferde", opening_hours: "24/7" };
  expect(createSwissPlace("vet", tags)).toMatchObject({
    open24h: true,
    weeklyHours: { timeZone: "Europe/Zurich", intervals: [[0, 10080]] },
    attributes: { notForDogs: true },
  });
});

test("makes no claim from the hours of a seasonal place", () => {
  expect(createSwissPlace("water", { opening_hours: "24/7", seasonal: "summer" })).toMatchObject({
    openingHours: "24/7",
    open24h: false,
    weeklyHours: null,
  });
});

test("keeps the description as notes", () => {
  expect(createSwissPlace("offLeash", { description: " Am Fluss " }).notes).toBe("Am Fluss");
});

// prettier-ignore
test.each<[PlaceType, Tags, SourcePlace["attributes"]]>([
  ["dogBeach", { natural: "beach", dog: "yes", "dog:conditional": "no @ (Apr-Sep)" }, { subtype: "beach", conditions: [{ text: "no @ (Apr-Sep)" }] }],
  ["dogBeach", { dog: "unleashed" }, { leash: "notRequired" }],
  ["offLeash", { "access:conditional": "no @ winter" }, { conditions: [{ text: "access: no @ winter" }] }],
  ["offLeash", { opening_hours: "06:00-22:00", seasonal: "no" }, {}],
  ["offLeash", { fenced: "no", lit: "no", fee: "no" }, { fenced: false, lit: false, fee: false }],
  ["dogZone", { leisure: "dog_park", barrier: "fence", small_dog: "yes", access: "members" }, { subtype: "dogPark", fenced: true, smallDogArea: true, access: "members" }],
  ["wildlifeSanctuary", { dog: "leashed", access: "no" }, { leash: "required", conditions: [{ text: "access: no" }] }],
  ["dogFriendly", { amenity: "cafe", dog: "outside" }, { subtype: "cafe", outsideOnly: true }],
  ["water", { natural: "spring", dog: "yes", seasonal: "yes" }, { subtype: "spring", dogWater: true, conditions: [{ text: "seasonal" }] }],
  ["vet", { name: "Pferdepraxis", "veterinary:treats:dog": "yes" }, {}],
  ["vet", { website: "javascript:alert(1)" }, {}],
  ["vet", { "contact:website": "example.org" }, { website: "https://example.org/" }],
  ["vet", { "addr:street": "Musterweg", "addr:housenumber": "1", "addr:postcode": "3000", "addr:city": "Bern" }, { address: "Musterweg 1, 3000 Bern" }],
  ["vet", { "addr:postcode": "3000" }, {}],
])("derives the attributes of %s from %j", (type, tags, expected) => {
  expect(createSwissPlace(type, tags).attributes).toStrictEqual(expected);
});
