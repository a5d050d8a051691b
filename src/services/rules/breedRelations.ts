import type { BreedId } from "./breedNames";

/** A list that names the broader type also covers the breed. */
const BROADER_TYPES: Partial<Record<BreedId, BreedId>> = {
  americanPitBullTerrier: "pitBullType",
  xlBully: "americanBully",
};

/**
 * Breeds that share a name, an ancestry or a look. This is no legal claim: it only keeps a dog from
 * being reported as "not listed" where a member of its family is listed.
 */
const BREED_FAMILIES: readonly (readonly BreedId[])[] = [
  [
    "pitBullType",
    "americanPitBullTerrier",
    "americanStaffordshireTerrier",
    "staffordshireBullTerrier",
    "bullTerrier",
    "miniatureBullTerrier",
    "americanBullTerrier",
    "americanBully",
    "xlBully",
    "americanBulldog",
    "alapahaBlueBloodBulldog",
    "bandog",
    "basicdog",
  ],
  [
    "boerbullType",
    "boerboel",
    "mastiff",
    "bullmastiff",
    "neapolitanMastiff",
    "dogueDeBordeaux",
    "broholmer",
    "bandog",
  ],
  ["alano", "presaCanario", "caDeBou", "caneCorso"],
  ["akitaInu", "americanAkita"],
  ["kangal", "anatolianKarabash", "anatolianShepherdDog", "akbash"],
  ["caucasianShepherdDog", "centralAsianShepherdDog", "moscowWatchdog"],
  [
    "germanShepherdDog",
    "eastEuropeanShepherd",
    "whiteSwissShepherdDog",
    "czechoslovakianWolfdog",
    "saarloosWolfdog",
  ],
  ["wolfHybrid", "czechoslovakianWolfdog", "saarloosWolfdog"],
];

/** Listed under a pedigree condition, although the FCI does not recognise them as breeds. */
const UNRECOGNISED_BREED_IDS: readonly BreedId[] = [
  "pitBullType",
  "americanPitBullTerrier",
  "boerbullType",
];

export function isCoveredBy(breedId: BreedId, listedBreedIds: readonly BreedId[]): boolean {
  return listedBreedIds.some(
    (listedId) => listedId === breedId || listedId === BROADER_TYPES[breedId],
  );
}

export function isRelatedBreed(breedId: BreedId, otherBreedId: BreedId): boolean {
  return BREED_FAMILIES.some((family) => family.includes(breedId) && family.includes(otherBreedId));
}

export function canHaveRecognisedPedigree(breedId: BreedId): boolean {
  return !UNRECOGNISED_BREED_IDS.includes(breedId);
}
