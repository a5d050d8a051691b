import type { CountryCode } from "@/constants/countries";
import type { PlaceAttributes, PlaceCondition, PlaceType } from "@/types/place";
import { namesOtherSpeciesOnly } from "../values/vetSpecies";
import { parseWebsite } from "../values/website";
import { getSubtype } from "./subtypes";
import { getFenced, requiresLeash } from "./tagPredicates";
import { getTagTexts, hasFeature, hasTag, lookUpTags, type Tags, type TagTable } from "./tags";

const LIT = { lit: { yes: true, automatic: true, "dusk-dawn": true, "24/7": true, no: false } };
const SMALL_DOG_AREA = { small_dog: { yes: true, separate: true, shared: false, no: false } };
const FEE = { fee: { yes: true, no: false } };
/** On a water point, the `dog` tag says whether a dog can drink there. */
const DOG_WATER = { dog: { yes: true, designated: true, no: false }, bowl: { yes: true } };
const ACCESS: TagTable<PlaceAttributes["access"]> = {
  access: { customers: "customers", members: "members", permit: "permit", private: "private" },
};

const HOUSE_NUMBER_FIRST_COUNTRIES: CountryCode[] = ["FR", "GB", "IE", "LU", "MC", "MT"];

/** Tags that limit when a place can be used at all, whatever its opening hours say. */
const AVAILABILITY_KEYS = [
  "seasonal",
  "access:conditional",
  "opening_hours:conditional",
  "drinking_water:seasonal",
  "drinking_water:conditional",
];

function statesLimit(tags: Tags, key: string): boolean {
  return hasFeature(tags, key) && !hasTag(tags, key, "false", "unknown");
}

export function hasLimitedAvailability(tags: Tags): boolean {
  return AVAILABILITY_KEYS.some((key) => statesLimit(tags, key));
}

/** "seasonal: summer" for `seasonal=summer`, since the value alone does not say what it limits. */
function formatTag(tags: Tags, key: string): string {
  const label = key.replace(":conditional", "").replace(/[_:]/g, " ");
  return key.endsWith("seasonal") && hasTag(tags, key, "yes")
    ? "seasonal"
    : `${label}: ${tags[key]?.trim()}`;
}

function getConditions(tags: Tags, type: PlaceType): PlaceCondition[] | undefined {
  const keys = [...AVAILABILITY_KEYS, "leash:conditional"].filter((key) => statesLimit(tags, key));
  if (hasTag(tags, "access", "no")) keys.push("access");
  if (hasTag(tags, "dog", "permit", "private", "limited")) keys.push("dog");
  if (type === "water" && hasTag(tags, "drinking_water", "conditional", "seasonal", "boil")) {
    keys.push("drinking_water");
  }
  const texts = [
    ...getTagTexts(tags, "dog:conditional"),
    ...getTagTexts(tags, "dog").filter((text) => text.includes("@")),
    ...keys.map((key) => formatTag(tags, key)),
  ];
  return texts.length > 0 ? [...new Set(texts)].map((text) => ({ text })) : undefined;
}

function getLeash(tags: Tags): PlaceAttributes["leash"] {
  if (requiresLeash(tags)) return "required";
  return hasTag(tags, "dog", "unleashed") ? "notRequired" : undefined;
}

function getAddress(tags: Tags, countryCode: CountryCode): string | undefined {
  const [street] = getTagTexts(tags, "addr:street", "addr:place");
  if (!street) return getTagTexts(tags, "addr:full")[0];
  const streetParts = [street, ...getTagTexts(tags, "addr:housenumber")];
  if (HOUSE_NUMBER_FIRST_COUNTRIES.includes(countryCode)) streetParts.reverse();
  const locality = getTagTexts(tags, "addr:postcode", "addr:city").join(" ");
  return [streetParts.join(" "), locality].filter(Boolean).join(", ");
}

/** Only attributes that the tags state; an unknown one is absent. */
export function getAttributes(
  tags: Tags,
  type: PlaceType,
  countryCode: CountryCode,
): PlaceAttributes {
  const isOtherSpeciesVet = type === "vet" && namesOtherSpeciesOnly(tags.name ?? "");
  const attributes: PlaceAttributes = {
    subtype: getSubtype(tags, type),
    fenced: getFenced(tags),
    leash: getLeash(tags),
    lit: lookUpTags(tags, LIT),
    smallDogArea: lookUpTags(tags, SMALL_DOG_AREA),
    dogWater: type === "water" ? lookUpTags(tags, DOG_WATER) : undefined,
    fee: lookUpTags(tags, FEE),
    access: lookUpTags(tags, ACCESS),
    outsideOnly: hasTag(tags, "dog", "outside") || undefined,
    notForDogs: (isOtherSpeciesVet && !hasFeature(tags, "veterinary:treats:dog")) || undefined,
    address: getAddress(tags, countryCode),
    website: getTagTexts(tags, "website", "contact:website").flatMap(
      (text) => parseWebsite(text) ?? [],
    )[0],
    conditions: getConditions(tags, type),
  };
  return Object.fromEntries(Object.entries(attributes).filter(([, value]) => value !== undefined));
}
