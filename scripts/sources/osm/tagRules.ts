import { isRestrictiveType } from "@/services/places/placeTypes";
import type { PlaceType } from "@/types/place";
import { ACTIVITY_SUBTYPES, AREA_SUBTYPES, HOST_SUBTYPES } from "./subtypes";
import {
  allowsDogs,
  bansDogs,
  getFenced,
  housesOtherSpeciesOnly,
  isArea,
  isDisused,
  isDogPark,
  requiresLeash,
  treatsOtherSpeciesOnly,
} from "./tagPredicates";
import { hasTag, lookUpTags, type Tags } from "./tags";

interface TagRule {
  type: PlaceType;
  matches: (tags: Tags) => boolean;
  /** An excluded object may still match a later rule; otherwise `reason` is its drop reason. */
  exclusion?: { reason: string; applies: (tags: Tags) => boolean };
}

const DOG_PARK_BAN = { reason: "dog park tagged dog=no", applies: bansDogs };

function isWaterSource(tags: Tags): boolean {
  const isOutlet =
    hasTag(tags, "amenity", "fountain", "water_point") ||
    hasTag(tags, "man_made", "water_tap") ||
    hasTag(tags, "natural", "spring");
  return (
    hasTag(tags, "amenity", "drinking_water") ||
    (isOutlet && hasTag(tags, "drinking_water", "yes")) ||
    (hasTag(tags, "amenity", "watering_place") && allowsDogs(tags))
  );
}

/** The first matching rule gives the type. */
const TAG_RULES: TagRule[] = [
  {
    type: "vet",
    matches: (tags) => hasTag(tags, "amenity", "veterinary"),
    exclusion: { reason: "vet for other species", applies: treatsOtherSpeciesOnly },
  },
  {
    type: "shelterCare",
    matches: (tags) => hasTag(tags, "amenity", "animal_shelter", "animal_boarding"),
    exclusion: { reason: "shelter for other species", applies: housesOtherSpeciesOnly },
  },
  { type: "activity", matches: (tags) => lookUpTags(tags, ACTIVITY_SUBTYPES) !== undefined },
  {
    type: "wasteBags",
    matches: (tags) => hasTag(tags, "vending", "excrement_bags", "dog_excrement_bag"),
  },
  {
    type: "water",
    matches: isWaterSource,
    exclusion: {
      reason: "not drinking water",
      applies: (tags) => hasTag(tags, "drinking_water", "no"),
    },
  },
  {
    type: "dogFriendly",
    matches: (tags) => allowsDogs(tags) && lookUpTags(tags, HOST_SUBTYPES) !== undefined,
  },
  { type: "noDogZone", matches: (tags) => bansDogs(tags) && isArea(tags) },
  {
    type: "dogBeach",
    matches: (tags) =>
      allowsDogs(tags) && isArea(tags) && lookUpTags(tags, AREA_SUBTYPES) === "beach",
  },
  {
    type: "dogZone",
    matches: (tags) => isDogPark(tags) && getFenced(tags) === true && !requiresLeash(tags),
    exclusion: DOG_PARK_BAN,
  },
  {
    type: "offLeash",
    matches: (tags) =>
      (isDogPark(tags) || (hasTag(tags, "dog", "unleashed") && isArea(tags))) &&
      !requiresLeash(tags),
    exclusion: DOG_PARK_BAN,
  },
  {
    type: "wildlifeSanctuary",
    matches: (tags) =>
      hasTag(tags, "leisure", "nature_reserve") ||
      (hasTag(tags, "boundary", "protected_area") &&
        hasTag(tags, "protect_class", "1a", "1b", "4")),
  },
  {
    type: "leashZone",
    matches: (tags) => requiresLeash(tags) && (isDogPark(tags) || isArea(tags)),
  },
];

export type Classification = { type: PlaceType } | { dropReason: string };

export function classifyTags(tags: Tags): Classification {
  if (isDisused(tags)) return { dropReason: "disused or abandoned" };
  let dropReason = "no matching tag rule";
  for (const { type, matches, exclusion } of TAG_RULES) {
    if (!matches(tags)) continue;
    if (exclusion?.applies(tags)) {
      dropReason = exclusion.reason;
      continue;
    }
    const isInaccessible = hasTag(tags, "access", "private", "no");
    // A restriction matters to passers-by even where the land is private.
    return isInaccessible && !isRestrictiveType(type)
      ? { dropReason: "private or no access" }
      : { type };
  }
  return { dropReason };
}
