import type { RegionId } from "@/constants/regions";
import { getRegion } from "@/services/regions/regionNames";
import type { BreedId } from "./breedNames";
import { canHaveRecognisedPedigree, isCoveredBy, isRelatedBreed } from "./breedRelations";
import type { DogBreed } from "./dogStore";
import { getNationalRules, getRegionRules } from "./ruleContent";
import type { BreedGroup, RegionRules } from "./ruleSchema";

/** Strictest first. */
const LISTED_STATUSES = ["banned", "importBanned", "restricted"] as const;

type ListedStatus = (typeof LISTED_STATUSES)[number];

export type BreedStatus = ListedStatus | "notListed" | "notConfirmed";

interface BreedListing extends BreedGroup {
  isNational: boolean;
  hasSource: boolean;
}

export interface BreedAssessment {
  /** The strictest outcome under regional and national law. */
  status: BreedStatus;
  /** `withoutPedigree`: papers can lift `status`. `unconfirmed`: no source confirms the listing. */
  qualifier: "withoutPedigree" | "unconfirmed" | null;
  /** The groups that cover the breed. */
  listings: BreedListing[];
  /** Relatives of the breed that face a stricter outcome than the breed itself. */
  relatedBreedIds: BreedId[];
  /** Why the dog may be covered although no listing names it. */
  doubt: "listUnknown" | "ancestry" | null;
}

type BreedFact = RegionRules["breeds"];

function getListings({ value, source }: BreedFact, isNational: boolean): BreedListing[] {
  if (value === "unknown") return [];
  return value.groups.map((group) => ({ ...group, isNational, hasSource: source !== null }));
}

function isConclusive({ value, source }: BreedFact): boolean {
  return value !== "unknown" && value.isComplete && source !== null;
}

function getListingStatus({ measures }: BreedGroup): ListedStatus {
  if (measures.includes("ban")) return "banned";
  return measures.includes("importBan") ? "importBanned" : "restricted";
}

function getQualifier(
  breedId: BreedId,
  decisiveListings: BreedListing[],
): BreedAssessment["qualifier"] {
  if (decisiveListings.every((listing) => !listing.hasSource)) return "unconfirmed";
  const isConditional = decisiveListings.every((listing) => listing.pedigree === "withoutPedigree");
  return isConditional && canHaveRecognisedPedigree(breedId) ? "withoutPedigree" : null;
}

function findRelatedBreedIds(breedId: BreedId, listings: BreedListing[]): BreedId[] {
  const listedIds = listings.flatMap((listing) => listing.breedIds);
  return [...new Set(listedIds)].filter((listedId) => isRelatedBreed(breedId, listedId));
}

/** Reports `notListed` only when complete, sourced lists name neither the breed nor a relative. */
export function assessBreed(breed: DogBreed, regionId: RegionId): BreedAssessment {
  const regionalFact = getRegionRules(regionId).breeds;
  const nationalFact = getNationalRules(getRegion(regionId).countryCode)?.breeds;
  const allListings = [
    ...getListings(regionalFact, false),
    ...(nationalFact ? getListings(nationalFact, true) : []),
  ];
  const areListsConclusive =
    isConclusive(regionalFact) && (!nationalFact || isConclusive(nationalFact));

  function assessUnlisted(
    relatedBreedIds: BreedId[],
    doubt: BreedAssessment["doubt"],
  ): BreedAssessment {
    const status = doubt || relatedBreedIds.length > 0 ? "notConfirmed" : "notListed";
    return { status, qualifier: null, listings: [], relatedBreedIds, doubt };
  }

  const listDoubt = areListsConclusive ? null : "listUnknown";
  if (breed === "other") return assessUnlisted([], allListings.length > 0 ? "ancestry" : listDoubt);

  const listings = allListings.filter((listing) => isCoveredBy(breed, listing.breedIds));
  const status = LISTED_STATUSES.find((candidate) =>
    listings.map(getListingStatus).includes(candidate),
  );
  if (!status) return assessUnlisted(findRelatedBreedIds(breed, allListings), listDoubt);

  const stricterStatuses = LISTED_STATUSES.slice(0, LISTED_STATUSES.indexOf(status));
  const stricterListings = allListings.filter((listing) =>
    stricterStatuses.includes(getListingStatus(listing)),
  );
  return {
    status,
    qualifier: getQualifier(
      breed,
      listings.filter((listing) => getListingStatus(listing) === status),
    ),
    listings,
    relatedBreedIds: findRelatedBreedIds(breed, stricterListings),
    doubt: null,
  };
}
