import { AREA_SUBTYPES } from "./subtypes";
import { getTagValues, hasFeature, hasTag, lookUpTags, type Tags } from "./tags";

const LIFECYCLE_KEY = /^(?:disused|abandoned)(?::(amenity|leisure|tourism|man_made|natural))?$/;
// prettier-ignore
const INOPERATIVE_STATUSES = ["broken", "closed", "out_of_order", "out_of_service", "non_operational", "under_construction"];
const DOG_SPECIES = ["dog", "dogs", "pet", "pets", "small_animal", "small_animals", "all"];
/** The `veterinary` tag also holds values that are no species, such as `practice`. */
const OTHER_SPECIES =
  /^(cat|horse|equine|cattle|cow|pig|livestock|farm_animal|large_animal|bird|poultry|reptile|fish|exotic|wildlife)s?$/;
const TREATS_PREFIX = "veterinary:treats:";

export function bansDogs(tags: Tags): boolean {
  return hasTag(tags, "dog", "no");
}

export function allowsDogs(tags: Tags): boolean {
  return (
    hasTag(tags, "dog", "yes", "designated", "unleashed", "leashed", "outside") && !bansDogs(tags)
  );
}

export function requiresLeash(tags: Tags): boolean {
  return hasTag(tags, "dog", "leashed") || (isDogPark(tags) && hasTag(tags, "leash", "yes"));
}

export function isDogPark(tags: Tags): boolean {
  return hasTag(tags, "leisure", "dog_park");
}

export function isArea(tags: Tags): boolean {
  return (
    lookUpTags(tags, AREA_SUBTYPES) !== undefined &&
    !["highway", "shop", "building"].some((key) => hasFeature(tags, key))
  );
}

/** Undefined when unknown. A hedge or a lone gate does not say that a dog stays in. */
export function getFenced(tags: Tags): boolean | undefined {
  if (hasTag(tags, "fenced", "no") || hasTag(tags, "barrier", "no")) return false;
  if (hasTag(tags, "fenced", "partial", "partially")) return undefined;
  const isFenced =
    hasTag(tags, "barrier", "fence", "wall") ||
    hasTag(tags, "fenced", "yes") ||
    hasTag(tags, "fence", "yes") ||
    hasFeature(tags, "fence_type");
  return isFenced || undefined;
}

/** `disused:amenity=x` beside a different `amenity` describes an earlier use, not this one. */
export function isDisused(tags: Tags): boolean {
  if (hasTag(tags, "operational_status", ...INOPERATIVE_STATUSES)) return true;
  return Object.keys(tags).some((key) => {
    const match = LIFECYCLE_KEY.exec(key);
    if (!match) return false;
    const featureKey = match[1];
    return featureKey ? tags[featureKey] === tags[key] : hasFeature(tags, key);
  });
}

function excludesDogs(tags: Tags, species: string[]): boolean {
  if (bansDogs(tags)) return true;
  return species.length > 0 && !species.some((name) => DOG_SPECIES.includes(name));
}

export function treatsOtherSpeciesOnly(tags: Tags): boolean {
  if (hasTag(tags, `${TREATS_PREFIX}dog`, "no")) return true;
  const treatedSpecies = Object.keys(tags)
    .filter((key) => key.startsWith(TREATS_PREFIX) && hasFeature(tags, key))
    .map((key) => key.slice(TREATS_PREFIX.length));
  const listedSpecies = ["veterinary", "veterinary:for", "animal"]
    .flatMap((key) => getTagValues(tags, key))
    .filter((value) => DOG_SPECIES.includes(value) || OTHER_SPECIES.test(value));
  return excludesDogs(tags, [...treatedSpecies, ...listedSpecies]);
}

export function housesOtherSpeciesOnly(tags: Tags): boolean {
  const species = ["animal_shelter", "animal_boarding", "animal"]
    .flatMap((key) => getTagValues(tags, key))
    .flatMap((value) => value.split(/\s*,\s*/))
    .filter((value) => value !== "yes" && value !== "no");
  return excludesDogs(tags, species);
}
