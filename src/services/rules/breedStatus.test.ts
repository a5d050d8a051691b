import { REGION_IDS } from "@/constants/regions";
import { assessBreed } from "./breedStatus";
import { getRegionRules } from "./ruleContent";

describe("assessBreed", () => {
  it.each([
    ["rottweiler", "CH-ZH", "banned", null],
    ["rottweiler", "CH-VD", "restricted", null],
    ["rottweiler", "CH-BE", "notListed", null],
    ["labradorRetriever", "DE-BY", "notListed", null],
    // National law applies in a state without a list, and a state's ban outranks it.
    ["bullTerrier", "DE-NI", "importBanned", null],
    ["bullTerrier", "DE-HB", "banned", null],
    // Pedigree conditions.
    ["americanStaffordshireTerrier", "FR", "banned", "withoutPedigree"],
    ["americanPitBullTerrier", "FR", "banned", null],
    ["staffordshireBullTerrier", "HR", "importBanned", "withoutPedigree"],
    ["rottweiler", "FR", "restricted", null],
    // A listed type covers its breeds.
    ["americanPitBullTerrier", "CH-FR", "banned", null],
    ["xlBully", "CH-AG", "restricted", null],
    // Relatives of a listed breed.
    ["pitBullType", "IE", "notConfirmed", null],
    ["staffordshireBullTerrier", "GB", "notConfirmed", null],
    ["miniatureBullTerrier", "DE-NI", "notConfirmed", null],
    ["americanAkita", "ES", "notConfirmed", null],
    ["boerboel", "FR", "notConfirmed", null],
    // Lists that are unknown, local, incomplete or without a source.
    ["beagle", "AL", "notConfirmed", null],
    ["beagle", "BE", "notConfirmed", null],
    ["beagle", "UA", "notConfirmed", null],
    ["beagle", "CZ", "notConfirmed", null],
    ["tosaInu", "IS", "importBanned", "unconfirmed"],
    // A mix is cleared only where no list exists.
    ["other", "DK", "notConfirmed", null],
    ["other", "DE-NI", "notConfirmed", null],
    ["other", "IT", "notConfirmed", null],
    ["other", "CH-BE", "notListed", null],
  ] as const)("%s in %s is %s (qualifier %s)", (breed, regionId, status, qualifier) => {
    expect(assessBreed(breed, regionId)).toMatchObject({ status, qualifier });
  });

  it("keeps both the state's measures and the national import ban", () => {
    expect(assessBreed("bullTerrier", "DE-BE").listings).toMatchObject([
      { isNational: false, measures: ["leash", "muzzle"] },
      { isNational: true, measures: ["importBan"] },
    ]);
  });

  it("names the banned relatives of a restricted breed", () => {
    expect(assessBreed("americanStaffordshireTerrier", "LT")).toMatchObject({
      status: "restricted",
      relatedBreedIds: ["pitBullType", "americanPitBullTerrier"],
    });
  });

  it("reports every breed on a region's list as listed there", () => {
    const unlistedPairs = REGION_IDS.flatMap((regionId) => {
      const { value } = getRegionRules(regionId).breeds;
      const breedIds = value === "unknown" ? [] : value.groups.flatMap((group) => group.breedIds);
      return breedIds
        .filter((breedId) =>
          ["notListed", "notConfirmed"].includes(assessBreed(breedId, regionId).status),
        )
        .map((breedId) => [regionId, breedId]);
    });
    expect(unlistedPairs).toEqual([]);
  });
});
